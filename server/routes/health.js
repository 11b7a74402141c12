import { Router } from 'express';
import { sendJson } from './send.js';

export function healthRoutes({ domain }) {
  return Router().get('/health', async (_req, res) => sendJson(res, await domain.health.check()));
}
