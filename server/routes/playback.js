import { z } from 'zod';
import { STATE_BY_CODE } from '../../rules/states.js';
import { parse } from './parse.js';
import { sendAnswer, sendJson } from './send.js';

const playbackQuery = z.object({
  state: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => STATE_BY_CODE.has(code), 'must be a postal code such as WA'),
});

export function playbackRoutes(router, { domain, limits }) {
  router.get('/playback', async (req, res) => {
    const { state } = parse(playbackQuery, req.query);
    const { answer, progress } = await domain.playback.forState(state, limits.caller(req, 'chart'));
    if (answer) sendAnswer(req, res, answer);
    else sendJson(res.status(202), { progress });
  });
}
