import { parse, siteParams } from './parse.js';
import { sendAnswer } from './send.js';

export function outlookRoutes(router, { domain: { outlook }, limits }) {
  router.get('/gauges/:siteId/outlook', async (req, res) => {
    const { siteId } = parse(siteParams, req.params);
    sendAnswer(req, res, await outlook.outlookAt(siteId, () => limits.outlook(req)));
  });

  router.get('/gauges/:siteId/alerts', async (req, res) => {
    const { siteId } = parse(siteParams, req.params);
    sendAnswer(req, res, await outlook.alertsAt(siteId, () => limits.alerts(req)));
  });
}
