import { Router } from 'express';

export function gaugesRoutes() {
  return Router();
}
