import { expect } from '@playwright/test';

export const COUNTRY = ['/gauges/catalog', '/gauges/latest'];

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** As on a filled server. Background work waits 20 seconds before it asks again for a tile that is not ready. */
export const fillTiles = (stack, keys) =>
  Promise.all(keys.map((key) => fetch(`${stack.url}/flowlines/${key}`)));

/** Waits until each text is in a cached answer or in its path. */
export async function untilSaved(app, ...texts) {
  async function unsaved() {
    const stored = Object.entries(await app.storage.all());
    const cached = stored.filter(([key]) => key.startsWith('cache:')).join();
    return texts.filter((text) => !cached.includes(text));
  }
  await expect.poll(unsaved, { intervals: [200], timeout: 60_000 }).toEqual([]);
}
