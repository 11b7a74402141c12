// A tile as it is sent.
import { toIso } from '../../../rules/time.js';
import { unpackTile } from '../../db/rivers.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { threaded } from '../../lib/threads.js';
import { gaugeRivers } from './gaugeRivers.js';

export const packTile = ({ key, fetchedAt, partial, lines, banks, mouths }, gauges) =>
  packAnswer({
    key,
    fetchedAt: toIso(fetchedAt),
    partial,
    lines: lines.map((line) => ({
      into: mouths?.[line.levelPath] ?? null,
      drainageSqMi: null,
      startSqMi: null,
      ...line,
    })),
    banks,
    gauges,
  });

/** A stored tile, with the rivers of the `sites` in it. */
export const packStoredTile = threaded(import.meta.url, function packStoredTile({ packed, sites }) {
  const tile = unpackTile(packed);
  return packTile(tile, gaugeRivers(tile.key, tile.reaches, sites));
});
