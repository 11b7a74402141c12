import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { frameOf } from '../../../rules/gauges/slots.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { createBackoff } from '../../../src/api/failures.js';
import { BackendError } from '../../../src/api/services/backend.js';
import { createSnapshotPlan } from '../../../src/api/snapshots.js';
import { createSync } from '../../../src/api/sync/queue.js';
import { POTOMAC } from '../../support/entries.js';
import { launch, NOW } from './install.js';

const SPRING = '2026-04-11T12:00:00.000Z';

// Every quarter-hour has a flow of its own.
const flowAt = (at) => new Date(at).getTime() / QUARTER_HOUR;

function chartFor(path, now, valueAt = flowAt) {
  const { days, end } = Object.fromEntries(new URLSearchParams(path.split('?')[1]));
  const { start, count } = frameOf({ days: Number(days), lastDay: end ? Date.parse(end) : null }, now);
  const flow = Array.from({ length: count }, (_, slot) => valueAt(start + slot * QUARTER_HOUR));
  const times = { start: toIso(start), stepMinutes: 15, fetchedAt: toIso(now) };
  return { siteId: path.split('/')[2], ...times, flow, height: flow, provisional: true };
}

/** A gauge with no readings, whose daily means are those of April 10 and 11. */
function withMeansOnly(path, now) {
  const history = {
    siteId: POTOMAC.siteId,
    start: '2026-04-10',
    flow: [410, 411],
    peaks: [],
    fetchedAt: toIso(now),
  };
  return path.endsWith('/history') ? history : chartFor(path, now, () => null);
}

/** An app whose server answers with `answer(path, now)`. */
async function launchWith(answer) {
  const app = { ...(await launch()), asked: [], offline: false };
  const connection = {
    getState: () => app,
    async request(path) {
      app.asked.push(path);
      const body = await answer(path, app.clock.now());
      return { body, text: JSON.stringify(body) };
    },
  };
  const core = { ...app, connection, backoff: createBackoff(app.clock), queryClient: new QueryClient() };
  const sync = createSync(core, [createSnapshotPlan()]);
  sync.start();

  function fill() {
    sync.pass();
    return sync.onIdle();
  }

  async function keepOpen(duration) {
    for (let passed = 0; passed < duration; passed += 5 * MINUTE) {
      await fill();
      app.clock.advance(5 * MINUTE);
    }
  }
  return Object.assign(app, { fill, keepOpen });
}

test('entries made offline get their own time’s flow later, one request a week, and count as no edit', async () => {
  const app = await launchWith(chartFor);
  app.offline = true;
  for (const at of [SPRING, '2026-04-12T09:00:00.000Z', toIso(NOW - 5 * DAY)])
    await app.logbook.add({ ...POTOMAC, at });
  await app.logbook.add({ at: toIso(0) });
  await app.keepOpen(HOUR);
  assert.deepEqual(app.asked, []);

  app.offline = false;
  await app.keepOpen(DAY);
  assert.deepEqual(app.asked, [
    '/gauges/01646500/series?days=14',
    '/gauges/01646500/series?days=7&end=2026-04-15',
  ]);
  for (const { siteId, at, cfs, updatedAt } of app.entries()) {
    assert.deepEqual([cfs, updatedAt], [siteId && flowAt(at), toIso(NOW)]);
  }
});

test('an answer that comes after an edit keeps the edit, and is not used for the new time', async () => {
  const moved = { at: '2026-06-06T12:00:00.000Z', note: 'It was June' };
  const app = await launchWith(async (path, now) => {
    await app.logbook.update('a', () => moved);
    return chartFor(path, now);
  });
  await app.logbook.add({ id: 'a', ...POTOMAC, at: SPRING });
  const flowsSeen = new Set();
  app.logbook.subscribe(({ entries }) => flowsSeen.add(entries[0].cfs));
  await app.fill();
  assert.deepEqual([...flowsSeen], [null, flowAt(moved.at)]);
  assert.equal(app.logbook.find('a').note, moved.note);
});

test('a report’s flow stays until the reading for its own time has come', async () => {
  const app = await launchWith((path, now) =>
    chartFor(path, now, (t) => (t < now - HOUR ? flowAt(t) : null)),
  );
  await app.logbook.add({ id: 'a', ...POTOMAC, cfs: 8120 });
  await app.fill();
  assert.equal(app.logbook.find('a').cfs, 8120);
  await app.keepOpen(3 * HOUR);
  assert.equal(app.logbook.find('a').cfs, flowAt(NOW));
});

test('an old visit with no reading takes the mean of its day at the gauge, marked as such', async () => {
  const app = await launchWith(withMeansOnly);
  await app.logbook.add({ ...POTOMAC, timeZone: 'America/New_York', at: '2026-04-11T01:00:00.000Z' });
  await app.fill();
  const [{ cfs, heightFt, cfsIsDailyMean, snapshotFinal }] = app.entries();
  assert.deepEqual([cfs, heightFt, cfsIsDailyMean, snapshotFinal], [410, null, true, true]);
});

const DEAD_ENDS = {
  'a gauge that stays silent': { answer: withMeansOnly, within: 5 * DAY },
  'a gauge that the server does not know': {
    answer: () => Promise.reject(new BackendError('rejected')),
    within: MINUTE,
  },
  'a chart that always fails': {
    answer: () => Promise.reject(new BackendError('server')),
    within: 125 * DAY,
  },
};

for (const [name, { answer, within }] of Object.entries(DEAD_ENDS)) {
  test(`${name} is not asked about forever`, async () => {
    const app = await launchWith(answer);
    const entry = await app.logbook.add(POTOMAC);
    await app.keepOpen(within);
    assert.deepEqual(app.entries(), [{ ...entry, snapshotFinal: true }]);
    assert.ok(app.asked.length < 25, `${app.asked.length} requests`);
  });
}

test('a long restored logbook is filled in slowly enough to leave the user some charts', async () => {
  const app = await launchWith(chartFor);
  for (let weeks = 3; weeks < 53; weeks++)
    await app.logbook.add({ ...POTOMAC, at: toIso(NOW - weeks * 7 * DAY) });
  await app.keepOpen(HOUR);
  assert.equal(app.asked.length, 40);
  await app.keepOpen(HOUR);
  assert.ok(app.entries().every(({ at, cfs }) => cfs === flowAt(at)));
});
