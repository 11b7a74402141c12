import { randomUUID } from 'node:crypto';
import { BLANK_ENTRY } from '../../rules/logbook/entry.js';

export const POTOMAC = {
  siteId: '01646500',
  gaugeName: 'POTOMAC RIVER NEAR WASH, DC LITTLE FALLS PUMP STA',
};

export const POTOMAC_FAVORITE = {
  siteId: POTOMAC.siteId,
  addedAt: '2026-05-01T12:00:00.000Z',
  name: POTOMAC.gaugeName,
  lat: 38.9495,
  lon: -77.1276,
};

export const AWKWARD_NOTE = 'Two "keepers" 🎣🐟, it’s 5°C;\nthen a \\ cañon\n\n👨‍👩‍👧 <b>went home</b>';

export function entryWith({ at = '2026-05-02T14:00:00.000Z', ...fields } = {}) {
  return { ...BLANK_ENTRY, id: randomUUID(), at, createdAt: at, updatedAt: at, ...fields };
}

/** Entries as the keys and texts that a phone holds. */
export const asStored = (entries) =>
  Object.fromEntries(
    entries.map((entry) => [`user:entry:${entry.id}`, JSON.stringify({ version: 1, value: entry })]),
  );
