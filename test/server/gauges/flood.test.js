import assert from 'node:assert/strict';
import { test } from 'node:test';
import pMap from 'p-map';
import { loadReplayWorld } from '../../../dev/server/world/replay.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { pick, startGauges } from './gaugeStack.js';
import { expectedChart, expectedWeek, readRecording } from './rawRecording.js';

const SAUK_TO_SKAGIT = ['12186000', '12189500', '12194000', '12200500'];

const isAscending = (numbers) => numbers.every((number, index) => index === 0 || number > numbers[index - 1]);

test('the December 2025 flood', needsShared, async (t) => {
  const at = Date.parse('2025-12-15T22:00Z');
  const world = await loadReplayWorld(sharedPath('rivers', 'pnw-2025-12'), at);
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

  const recorded = readRecording(sharedPath('rivers', 'pnw-2025-12'), at);

  await t.test("every gauge's latest values and chart are those of the raw file", async () => {
    const { gauges } = await stack.get('/gauges?bbox=-180,-90,180,90');
    assert.deepEqual(
      gauges.map(({ siteId }) => siteId),
      [...recorded.keys()].sort(),
    );
    const isAsRecorded = async ({ siteId, latestCfs, latestHeightFt }) => {
      const { flow, height } = recorded.get(siteId);
      const latest = [flow, height].map((rows) => rows.at(-1)?.value ?? null);
      assert.deepEqual([latestCfs, latestHeightFt], latest, siteId);
      const chart = pick(await stack.series(siteId), 'flow', 'height');
      assert.deepEqual(chart, [expectedChart(flow, at), expectedChart(height, at)], siteId);
    };
    await pMap(gauges, isAsRecorded, { concurrency: 3 });
  });

  await t.test("so is every gauge's week", async () => {
    let [checked, all] = [0, 0];
    for (const state of new Set([...recorded.values()].map((site) => site.state))) {
      const week = await stack.playback(state);
      week.siteIds.forEach((siteId, row) => {
        for (const [field, pattern] of Object.entries(expectedWeek(recorded.get(siteId), at))) {
          assert.match(
            week[field][row],
            new RegExp(`^${pattern}$`),
            `${field} of ${siteId}: ${week[field][row]} ${pattern}`,
          );
          checked += pattern.replaceAll('.', '').length;
          all += pattern.length;
        }
      });
    }
    t.diagnostic(`${checked} of ${all} steps`);
    assert.ok(all === 2 * 168 * recorded.size && checked > 0.95 * all, `${checked} of ${all}`);
  });
});
