import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadReplayWorld } from '../../../dev/server/world/replay.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { pick, startGauges } from './gaugeStack.js';

const SAUK_TO_SKAGIT = ['12186000', '12189500', '12194000', '12200500'];

const isAscending = (numbers) => numbers.every((number, index) => index === 0 || number > numbers[index - 1]);

test('the December 2025 flood', needsShared, async (t) => {
  const at = Date.parse('2025-12-15T22:00Z');
  const world = await loadReplayWorld(sharedPath('rivers', 'pnw-2025-12'), at, {
    siteFilter: (site) => site.stateCd === 'WA',
  });
  const stack = await startGauges(t, {}, { world, at });

  await t.test('the Skagit is very high and steady, and the dip on the Puyallup is doubted', async () => {
    const shown = async (siteId) =>
      pick(await stack.gauge(siteId), 'latestCfs', 'flowClass', 'trend', 'status');
    assert.deepEqual(await shown('12200500'), [60700, 'veryHigh', 'steady', null]);
    assert.equal((await stack.gauge('12200500')).latestHeightFt, 27.01);
    assert.deepEqual(await shown('12093500'), [938, 'unknown', 'unknown', 'unconfirmed']);
  });

  await t.test('charts show the crest passing downstream', async () => {
    const flows = await Promise.all(SAUK_TO_SKAGIT.map(async (siteId) => (await stack.series(siteId)).flow));
    const peaks = flows.map((flow) => Math.max(...flow));
    assert.deepEqual(peaks, [23800, 84800, 152000, 133000]);
    assert.ok(isAscending(flows.map((flow, index) => flow.indexOf(peaks[index]))));
  });

  await t.test("so does the ring in Washington's playback, which takes under 15 kB", async () => {
    const { siteIds, classes, rising } = await stack.playback('WA');
    const midweek = 84;
    const riseEnds = SAUK_TO_SKAGIT.map((siteId) =>
      rising[siteIds.indexOf(siteId)].lastIndexOf('111111', midweek),
    );
    assert.ok(riseEnds[0] > 0 && isAscending(riseEnds), `${riseEnds}`);
    assert.match(classes[siteIds.indexOf('12093500')], /44$/);
    const { headers } = await stack.call('/playback?state=WA');
    assert.ok(Number(headers.get('content-length')) <= 15_000, headers.get('content-length'));
  });
});
