import { HOUR } from '../../../../rules/time.js';

/** Roughly the real network's shares. The rest are 'plain'. */
const SHARES = { heightOnly: 0.17, noMedian: 0.06, freezes: 0.2, stale: 0.015, silent: 0.005, broken: 0.005 };
const DRY_SHARE_OF_DESERT_CREEKS = 0.45;

export function chooseKind(cell, roll) {
  const isDesertCreek = cell.runoff < 0.12 && cell.basin.cfs < 50;
  if (isDesertCreek && roll() < DRY_SHARE_OF_DESERT_CREEKS) return 'dry';
  let left = roll();
  return Object.keys(SHARES).find((kind) => (left -= SHARES[kind]) < 0) ?? 'plain';
}

const scripted = (kind, ratio, ...rises) => ({ kind, script: { ratio, rises } });

/**
 * What a small world holds whatever the date and the weather, for tests to rely on. A script takes the
 * place of the weather: a steady ratio to the median, and rises timed from the world's `now`.
 */
export const ONE_OF_EACH = [
  scripted('high', 2),
  scripted('normal', 1),
  scripted('low', 0.5),
  scripted('veryHigh', 4),
  scripted('veryLow', 0.15),
  scripted('risingFast', 1, { start: -5 * HOUR, riseMs: 10 * HOUR, size: 14 }),
  scripted('falling', 1, { start: -20 * HOUR, riseMs: 9 * HOUR, size: 3 }),
  scripted('dry', 0),
  ...['heightOnly', 'iced', 'stale', 'silent', 'broken', 'noMedian'].map((kind) => scripted(kind, 1)),
];
