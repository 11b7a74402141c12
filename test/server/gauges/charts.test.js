import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seriesSchema } from '../../../rules/gauges/schemas.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { isForReadings, pick, START, startGauges, valueAt } from './gaugeStack.js';

const distinct = (values) => [...new Set(values)];

function icedForSixHours(time) {
  if (time <= START - 7 * HOUR) return 120;
  return time <= START - HOUR ? 'ICE' : 118;
}

test('charts', async (t) => {
  const spikeAt = START - 2 * HOUR;
  const scripts = {
    // The stand-in adds a temperature sensor that died in 2019 to the first site, and a backup at 0 to the third.
    10000001: { flow: icedForSixHours },
    10000002: { flow: (time) => new Date(time).getUTCDate(), height: 3.2, temperature: 12.5, turbidity: 4.2 },
    10000003: { flow: 500 },
    10000004: { flow: (time) => (time === spikeAt ? 190 : 100) },
    10000005: { flow: (time) => (time < START - 30 * DAY ? 70 : undefined) },
    10000006: { flow: 60, height: 1.5 },
  };
  const stack = await startGauges(t, scripts);

  await t.test('span 14 days in quarter-hours, and ice leaves a gap', async () => {
    const chart = seriesSchema.parse(await stack.series('10000001', 'days=14'));
    assert.deepEqual(pick(chart, 'start', 'stepMinutes', 'provisional', 'partial'), [
      START - 14 * DAY + QUARTER_HOUR,
      15,
      true,
      false,
    ]);
    assert.deepEqual(chart.flow, [...Array(1316).fill(120), ...Array(24).fill(null), ...Array(4).fill(118)]);
    assert.deepEqual(distinct(chart.height), [null]);
  });

  await t.test('have a temperature only from a live sensor, and one sensor of each kind', async () => {
    assert.deepEqual((await stack.series('10000001')).temperature, []);
    assert.deepEqual((await stack.series('10000002', 'days=2')).temperature, Array(192).fill(12.5));
    assert.deepEqual(distinct((await stack.series('10000003')).flow), [500]);
  });

  await t.test('of a past week cost one request, or none within the last 14 days', async () => {
    stack.takeRequests();
    assert.deepEqual(distinct((await stack.series('10000002', 'days=3&end=2027-01-12')).flow), [10, 11, 12]);
    assert.deepEqual(distinct((await stack.series('10000002', 'days=7&end=2027-01-24')).flow), [18, 19, 20]);
    assert.equal(stack.takeRequests().length, 0);

    const spring = await stack.series('10000002', 'days=7&end=2026-04-07');
    assert.deepEqual([spring.flow.length, spring.provisional], [672, false]);
    assert.deepEqual(distinct(spring.flow), [1, 2, 3, 4, 5, 6, 7]);
    await stack.restart();
    assert.deepEqual(await stack.series('10000002', 'days=7&end=2026-04-07'), spring);
    assert.equal(stack.takeRequests().filter(isForReadings).length, 1);
  });

  await t.test('of the past outlive their gauge', async () => {
    assert.equal((await stack.call('/gauges/10000005/series')).status, 404);
    assert.deepEqual(distinct((await stack.series('10000005', 'end=2026-04-07')).flow), [70]);
  });

  await t.test('reach back 30 days, with turbidity and the changes between true readings', async () => {
    const chart = seriesSchema.parse(await stack.series('10000002', 'days=30'));
    assert.deepEqual([chart.flow.length, chart.flow[0], chart.partial], [2880, 21, false]);
    assert.deepEqual(distinct(chart.turbidity), [4.2]);
    assert.deepEqual(chart.changes.flow, [
      { hours: 3, change: 0, t: START },
      { hours: 24, change: 1, t: START },
    ]);
    assert.deepEqual((await stack.series('10000001')).turbidity, []);
  });

  await t.test('lose a withdrawn value, and so does playback', async () => {
    const spike = async () => [
      valueAt(await stack.series('10000004'), 'flow', spikeAt),
      (await stack.playback()).classes[3].slice(-4),
    ];
    assert.deepEqual(await spike(), [190, '2322']);
    scripts[10000004].flow = (time) => (time === spikeAt ? 'EQUIP' : 100);
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(await spike(), [null, '2522']);
    const chart = await stack.series('10000004');
    assert.deepEqual([chart.flow.length, valueAt(chart, 'flow', START + QUARTER_HOUR)], [1344, 100]);
  });

  await t.test('give what is stored while USGS is down, and say so', async () => {
    stack.feeds.setFault('usgs', { kind: 'html' });
    const chart = await stack.series('10000006');
    assert.deepEqual(
      [chart.partial, chart.flow[0], chart.flow.at(-1), chart.height.at(-1)],
      [true, null, 60, 1.5],
    );
    assert.equal((await stack.call('/gauges/10000006/series?end=2026-04-07')).status, 502);

    stack.feeds.setFault('usgs', null);
    await stack.advance(MINUTE);
    assert.deepEqual(distinct((await stack.series('10000006')).flow), [60]);
  });

  await t.test('are fetched whole after a revision, and never mix a sensor with its backup', async () => {
    scripts[10000006].flow = 66;
    await stack.advance(DAY + HOUR);
    assert.deepEqual(distinct((await stack.series('10000006')).flow), [66]);

    assert.deepEqual(distinct((await stack.series('10000003')).flow), [500]);
    await stack.pool.query(`UPDATE gauges SET series_ids = json_build_object(
      'flow', json_build_array(series_ids -> 'flow' -> 1, series_ids -> 'flow' -> 0)) WHERE site_id = '10000003'`);
    await stack.advance(5 * MINUTE);
    assert.deepEqual(pick(await stack.gauge('10000003'), 'latestCfs', 'trend', 'status'), [
      0,
      'steady',
      null,
    ]);
    assert.deepEqual(distinct((await stack.series('10000003')).flow), [0]);
  });
});
