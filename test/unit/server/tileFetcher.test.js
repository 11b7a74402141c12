import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '../../../rules/time.js';
import { createTileFetcher } from '../../../server/domain/rivers/tileFetcher.js';
import { flowline } from '../rivers/water.js';

const FINE = '11/585/783';
const COARSE = '9/146/195';

/** `featuresAt(url)` plays the feed. */
function fetcherOver(featuresAt, now = () => 0) {
  async function getJson(url) {
    const features = await featuresAt(url);
    return { features, numberMatched: features.length };
  }
  const budget = { allowance: () => null };
  return createTileFetcher({ settings: {}, feedClient: { getJson }, budget, logger: { warn() {} }, now });
}

test('a full queue of coarse tiles turns more away, drops those that waited too long, and delays no fine one', async () => {
  let time = 0;
  let answerCoarse;
  const coarseAnswer = new Promise((resolve) => (answerCoarse = resolve));
  const fetchTile = fetcherOver(
    (url) => (url.includes('filter=') ? coarseAnswer : []),
    () => time,
  );
  const outcomes = [];
  while (outcomes.length < 103) {
    outcomes.push(
      fetchTile(COARSE).then(
        () => 'built',
        ({ kind }) => kind,
      ),
    );
    await nextTurn();
  }
  await assert.rejects(fetchTile(COARSE), { kind: 'overBudget' });
  assert.equal((await fetchTile(FINE)).key, FINE);

  time += MINUTE;
  answerCoarse([]);
  assert.deepEqual(await Promise.all(outcomes), [
    ...Array(3).fill('built'),
    ...Array(100).fill('overBudget'),
  ]);
});

test('a fine tile is partial when its river runs through an outline that did not come', async () => {
  const line = flowline([
    [-77.13, 38.95],
    [-77.12, 38.94],
  ]);
  async function isPartial(key, wbareatype) {
    const reach = { ...line, properties: { ...line.properties, wbareatype } };
    return (await fetcherOver((url) => (url.includes('nhdflowline') ? [reach] : []))(key)).partial;
  }
  assert.equal(await isPartial(FINE, 'StreamRiver'), true);
  assert.equal(await isPartial(FINE, 'LakePond'), true);
  assert.equal(await isPartial(FINE, ' '), false);
  assert.equal(await isPartial(COARSE, 'StreamRiver'), false);
});
