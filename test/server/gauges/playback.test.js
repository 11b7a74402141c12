import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playbackSchema } from '../../../rules/playback.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { copiesOf, isForReadings, START, startGauges } from './gaugeStack.js';

const isWhole = (week) => week.partial === false;
const datesAsked = (stack) =>
  stack
    .takeRequests()
    .filter(isForReadings)
    .map((url) => new URL(url).searchParams.get('time').slice(5, 10))
    .sort();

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

test("a state's history", async (t) => {
  const scripts = copiesOf({ flow: 100 }, 10);
  const stack = await startGauges(t, scripts);
  const allNormal = Array(10).fill('2'.repeat(168));

  await t.test('is a 502 when USGS gives none of it', async () => {
    stack.feeds.setFault('usgs', { kind: 'empty' });
    assert.equal((await stack.playback()).error.code, 'feedDown');
  });

  await t.test('plays the days that it has when USGS fails partway', async () => {
    stack.feeds.setFault('usgs', { kind: 'html', match: /time=2027-01-1[345]/ });
    await stack.advance(MINUTE);
    const week = await stack.playback('WA', (body) => !body.error);
    assert.equal(week.partial, true);
    assert.equal(week.classes[0], '2'.repeat(116).padStart(168, '5'));
  });

  await t.test('resumes after a restart with the days that it lacks', async () => {
    stack.feeds.setFault('usgs', null);
    await stack.restart();
    stack.takeRequests();
    assert.deepEqual((await stack.playback()).classes, allNormal);
    assert.deepEqual(datesAsked(stack), ['01-13', '01-14', '01-15']);
  });

  await t.test('grows from latest values, at no cost', async () => {
    for (let turn = 0; turn < 6; turn++) await stack.advance(30 * MINUTE);
    const { start, classes } = await stack.get('/playback?state=WA');
    assert.deepEqual([start, classes], [toIso(START - 164 * HOUR), allNormal]);
    assert.deepEqual(datesAsked(stack), []);
  });

  await t.test('closes the gap of a day with the server off, and takes in revisions', async () => {
    await stack.stop();
    stack.clock.advance(DAY);
    scripts[12000000].flow = (time) => (time === START - 3 * DAY ? 'EQUIP' : 100);
    await stack.start();
    assert.equal((await stack.gauge('12000000')).trend, 'steady');
    assert.equal((await stack.call('/playback?state=WA')).status, 202);
    const week = await stack.playback('WA', (body) => isWhole(body) && body.classes[0].includes('5'));
    assert.equal(week.classes[0], `${'2'.repeat(68)}5${'2'.repeat(99)}`);
  });

  await t.test('is purged after 8 days', async () => {
    await stack.advance(10 * DAY);
    const { rows } = await stack.pool.query(
      'SELECT day FROM hourly_readings UNION SELECT day FROM history_loads',
    );
    assert.deepEqual(rows, [{ day: Math.floor(stack.clock.now() / DAY) }]);
  });
});
