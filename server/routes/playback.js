import { Router } from 'express';

export function playbackRoutes() {
  return Router();
}
