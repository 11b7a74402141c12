import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playbackSchema } from '../../../rules/playback.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { copiesOf, isForReadings, START, startGauges } from './gaugeStack.js';

test("a week has 168 steps across a clock change, each against its own day's median", async (t) => {
  const lastStep = Date.parse('2026-11-03T20:00Z');
  const stepUp = (from, to) => (time) => (time < lastStep - 10 * HOUR ? from : to);
  const scripts = {
    10000001: { flow: 100, median: (month, day) => (month === 11 && day === 1 ? 50 : 100) },
    10000002: { flow: stepUp(100, 400) },
    10000003: { height: stepUp(2, 2.2) },
    10000004: { flow: (time) => (time <= lastStep - 5 * HOUR ? 10 : undefined) },
    10000005: { flow: 100, stateCd: 'OR' },
  };
  const stack = await startGauges(t, scripts, { at: lastStep + 50 * MINUTE });
  const loading = await stack.call('/playback?state=wa');
  assert.equal(loading.status, 202);
  assert.ok(loading.body.progress < 1);

  const week = playbackSchema.parse(await stack.playback());
  assert.equal(week.start, lastStep - 167 * HOUR);
  assert.deepEqual(week.siteIds, ['10000001', '10000002', '10000003', '10000004']);
  assert.deepEqual(week.classes, [
    '2'.repeat(106) + '3'.repeat(25) + '2'.repeat(37),
    '4'.repeat(11).padStart(168, '2'),
    '5'.repeat(168),
    '555'.padStart(168, '0'),
  ]);
  const [never, forThreeHours] = ['', '11100000000'].map((end) => end.padStart(168, '0'));
  assert.deepEqual(week.rising, [never, forThreeHours, forThreeHours, never]);
  assert.deepEqual((await stack.playback('VI')).siteIds, []);
});

test('a week rises with a slow flood, and shows neither a glitch nor a tide', async (t) => {
  const hoursTo = (time) => Math.max(-12, (time - START) / HOUR);
  const stack = await startGauges(t, {
    10000001: { flow: (time) => 60_000 + 900 * hoursTo(time), height: (time) => 28 + 0.2 * hoursTo(time) },
    10000002: { flow: (time) => (time === START - 5 * HOUR ? 30 : 100) },
    10000005: { flow: (time) => Math.round(5000 + 30_000 * Math.sin(time / (2 * HOUR))), median: 5000 },
  });
  const { classes, rising } = await stack.playback();
  assert.equal(rising[0], '1'.repeat(12).padStart(168, '0'));
  assert.deepEqual([classes[1], rising[1]], ['2'.repeat(168), '0'.repeat(168)]);
  assert.equal(classes[2], '5'.repeat(168));
  assert.equal((await stack.gauge('10000005')).caveat, 'tidal');
});

test('a whole week is built anew 5 minutes after the last time, however often the store changes', async (t) => {
  const scripts = { 10000001: { flow: 100 } };
  const stack = await startGauges(t, scripts);
  const lastStep = async () => (await stack.playback()).classes[0].at(-1);
  assert.equal(await lastStep(), '2');

  scripts[10000001].flow = (time) => (time < START ? 100 : 190);
  await stack.app.schedule.runNow('usgsLatest');
  assert.equal((await stack.gauge('10000001')).latestCfs, 190);
  assert.equal(await lastStep(), '2');
  await stack.advance(5 * MINUTE);
  assert.equal(await lastStep(), '3');
});

test("a state's week", async (t) => {
  const stack = await startGauges(t, copiesOf({ flow: 100 }, 60));
  const seriesAsked = () =>
    stack
      .takeRequests()
      .filter(isForReadings)
      .flatMap((url) => new URL(url).searchParams.get('time_series_id').split(','));
  const lastSeries = seriesAsked().at(-1);
  const wholeWeeks = ({ classes }) => classes.filter((week) => week === '2'.repeat(168)).length;

  await t.test('plays the hours that are stored when USGS gives no more, and says so', async () => {
    stack.feeds.setFault('usgs', { kind: 'empty' });
    const { partial, classes } = await stack.playback();
    assert.deepEqual([partial, classes[0]], [true, '2'.repeat(7).padStart(168, '5')]);
  });

  await t.test('keeps what came before USGS failed, and a restart fetches only the rest', async () => {
    stack.feeds.setFault('usgs', { kind: 'html', match: lastSeries });
    await stack.advance(MINUTE);
    const week = await stack.playback();
    assert.ok(week.partial && wholeWeeks(week) > 30);

    stack.feeds.setFault('usgs', null);
    await stack.restart();
    stack.takeRequests();
    const whole = await stack.playback();
    assert.deepEqual([whole.partial, wholeWeeks(whole)], [false, 60]);
    assert.equal(seriesAsked().length, 60 - wholeWeeks(week));
  });
});
