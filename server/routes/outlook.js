import { packAnswer } from '../lib/packAnswer.js';
import { parse, pointQuery, siteParams } from './parse.js';
import { sendAnswer } from './send.js';

export function outlookRoutes(router, { domain: { outlook }, limits }) {
  const siteIdOf = (req) => parse(siteParams, req.params).siteId;
  const serve = (path, read) =>
    router.get(path, async (req, res) => {
      sendAnswer(req, res, await packAnswer(await read(req, limits.caller(req, 'outlook'))));
    });

  serve('/gauges/:siteId/outlook', (req, caller) => outlook.read(siteIdOf(req), caller));
  serve('/gauges/:siteId/alerts', (req) => outlook.readAlerts(siteIdOf(req)));
  serve('/outlook', (req, caller) => outlook.readArea(parse(pointQuery, req.query), caller));
}
