import { parse, siteParams } from './parse.js';
import { sendAnswer } from './send.js';

export function historyRoutes(router, { domain: { history }, limits }) {
  router.get('/gauges/:siteId/history', async (req, res) => {
    const { siteId } = parse(siteParams, req.params);
    sendAnswer(req, res, await history.answer(siteId, limits.caller(req, 'history')));
  });
}
