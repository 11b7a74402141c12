import { Router } from 'express';

export function reportsRoutes() {
  return Router();
}
