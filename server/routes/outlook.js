import { Router } from 'express';

export function outlookRoutes() {
  return Router();
}
