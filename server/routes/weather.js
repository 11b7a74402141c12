import { Router } from 'express';

export function weatherRoutes() {
  return Router();
}
