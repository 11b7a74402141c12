import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sharedPath } from '../../support/shared.js';

const PARAMS = { '00060': 'flow', '00065': 'height' };

/** The December 2025 floods: a Map from a site's id to its `{flow, height}` readings. */
export function readRecording() {
  const text = gunzipSync(readFileSync(sharedPath('rivers', 'pnw-2025-12', 'readings.csv.gz'))).toString();
  const sites = new Map();
  for (const [, siteId, code, time, value] of text.matchAll(/^(\d+),(\d+),([^,]+),([^,]*),/gm)) {
    if (!sites.has(siteId)) sites.set(siteId, { flow: [], height: [] });
    sites.get(siteId)[PARAMS[code]].push({ t: Date.parse(time), value: value === '' ? null : Number(value) });
  }
  return sites;
}
