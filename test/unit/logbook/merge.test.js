import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { entriesToRestore, mergeFavorites, mergeRanges } from '../../../rules/logbook/merge.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { asStored, entryWith, POTOMAC_FAVORITE } from '../../support/entries.js';
import { anyEntry, anyLogbook, SEEDED } from './arbitraries.js';
import { launch } from './install.js';

test('a restore leaves each entry once, as its latest edit, and a second restore changes nothing', async () => {
  const property = fc.asyncProperty(anyLogbook, fc.array(anyEntry), async (onPhone, inBackup) => {
    const app = await launch(createAndroidStorage({ entries: asStored(onPhone) }));
    await app.logbook.restore(inBackup);

    const all = [...onPhone, ...inBackup];
    assert.deepEqual(
      app
        .entries()
        .map(({ id }) => id)
        .sort(),
      [...new Set(all.map(({ id }) => id))].sort(),
    );
    // The sort is stable, so the phone's copy comes first on a tie.
    const latestFirst = all.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    for (const entry of app.entries())
      assert.deepEqual(
        entry,
        latestFirst.find(({ id }) => id === entry.id),
      );
    assert.equal(await app.logbook.restore(inBackup), 0);
  });
  await fc.assert(property, SEEDED);
});

test('a restored report never waits for a queue that the backup does not have', () => {
  const waiting = entryWith({ kind: 'report', sharing: 'waiting', updatedAt: '2026-06-01T00:00:00.000Z' });
  const sentSince = { ...waiting, sharing: 'shared', updatedAt: waiting.createdAt };
  assert.equal(entriesToRestore([], [waiting])[0].sharing, 'unconfirmed');
  assert.equal(entriesToRestore([sentSince], [waiting])[0].sharing, 'shared');
});

test('the phone’s favorites and ranges stay as they are, and the backup’s others join them', () => {
  const other = { ...POTOMAC_FAVORITE, siteId: '12096500' };
  const renamed = { ...POTOMAC_FAVORITE, name: 'OLD NAME' };
  assert.deepEqual(mergeFavorites([POTOMAC_FAVORITE], [other, renamed, other]), [POTOMAC_FAVORITE, other]);

  const [mine, older] = [100, 200].map((low) => ({ param: 'flow', low, high: null }));
  assert.deepEqual(mergeRanges({ '01646500': mine }, { '01646500': older, '01638500': older }), {
    '01646500': mine,
    '01638500': older,
  });
});
