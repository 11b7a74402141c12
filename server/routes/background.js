import { setTimeout as sleep } from 'node:timers/promises';

const GATHER_MS = 20;

export const isBackground = (req) => req.headers['x-background'] === '1';

/** Nobody is waiting for a background request. Those of a moment go on together, and so share their queries. */
export function gatherBackground() {
  let gathering = null;
  return (req, _res, next) => {
    if (!isBackground(req)) return next();
    gathering ??= sleep(GATHER_MS).then(() => void (gathering = null));
    return gathering.then(next);
  };
}
