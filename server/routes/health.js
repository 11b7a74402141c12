import { sendJson } from './send.js';

export function healthRoutes(router, { domain }) {
  router.get('/health', async (_req, res) => sendJson(res, await domain.health.check()));
}
