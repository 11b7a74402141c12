import { readFileSync } from 'node:fs';
import { createNldi } from '../../../server/feeds/nldi.js';
import { createNwps } from '../../../server/feeds/noaa/nwps.js';
import { createNws } from '../../../server/feeds/nws.js';
import { sharedPath } from '../../support/shared.js';

export const recordedText = (...parts) => readFileSync(sharedPath('recordings', ...parts), 'utf8');
export const recorded = (folder, name) => JSON.parse(recordedText(folder, `${name}.json`));

/** The adapters, with `body` as the answer to every request. */
export function answering(body) {
  const feedClient = { getJson: async (_url, { schema }) => schema.parse(body), getText: async () => body };
  const context = { settings: {}, feedClient, now: () => 0 };
  return { ...createNwps(context), ...createNws(context), ...createNldi(context) };
}
