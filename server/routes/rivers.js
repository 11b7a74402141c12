import { Router } from 'express';

export function riversRoutes() {
  return Router();
}
