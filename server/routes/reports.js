import { z } from 'zod';
import { newReportSchema } from '../../rules/reports/schemas.js';
import { weatherSchema } from '../../rules/reports/weather.js';
import { siteIdSchema } from '../../rules/schemas.js';
import { publicClientOf } from './address.js';
import { bboxParam, jsonBody, keyInHeader, parse } from './parse.js';
import { sendAnswer, sendJson } from './send.js';

const areasQuery = z.object({ bbox: bboxParam });
const listQuery = z
  .object({ siteId: siteIdSchema.optional(), bbox: bboxParam.optional() })
  .refine(({ siteId, bbox }) => !siteId !== !bbox, 'needs either siteId or bbox');

const authorKeyOf = keyInHeader('X-Author-Key');

export function reportsRoutes(router, { domain: { reports }, limits }) {
  router.get('/reports', async (req, res) => {
    const { siteId, bbox } = parse(listQuery, req.query);
    sendAnswer(req, res, await (siteId ? reports.listForSite(siteId) : reports.listInBox(bbox)));
  });

  router.get('/reports/areas', async (req, res) => {
    sendAnswer(req, res, await reports.areasInBox(parse(areasQuery, req.query).bbox));
  });

  router.post('/reports', jsonBody, async (req, res) => {
    const authorKey = authorKeyOf(req);
    const draft = parse(newReportSchema, req.body ?? {});
    const { report, created } = await reports.post(draft, authorKey, () => limits.post(req));
    sendJson(res.status(created ? 201 : 200), report);
  });

  router.put('/reports/:id/weather', jsonBody, async (req, res) => {
    const authorKey = authorKeyOf(req);
    await reports.addWeather(req.params.id, authorKey, parse(weatherSchema, req.body ?? {}));
    res.status(204).end();
  });

  router.post('/reports/:id/flag', async (req, res) => {
    const authorKey = authorKeyOf(req);
    await limits.flag(req);
    await reports.flag(req.params.id, authorKey, publicClientOf(req));
    res.status(204).end();
  });

  router.delete('/reports/:id', async (req, res) => {
    const authorKey = authorKeyOf(req);
    await reports.remove(req.params.id, authorKey);
    res.status(204).end();
  });
}
