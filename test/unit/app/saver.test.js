import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { z } from 'zod';
import { areaOf } from '../../../rules/geo.js';
import { areaInView, cellsOfArea } from '../../../rules/saved/areas.js';
import { summaryOf } from '../../../rules/saved/parts.js';
import { HOUR } from '../../../rules/time.js';
import { createBackoff } from '../../../src/api/failures.js';
import { BackendError } from '../../../src/api/services/backend.js';
import { createCache, RANK } from '../../../src/api/storage/cache.js';
import { createSaver } from '../../../src/api/sync/saver.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { createClock } from '../../support/clock.js';

const RESOURCES = [...'abcdef'].map((path) => ({ key: [path], path, schema: z.any(), freshMs: HOUR }));

/** `answer(path, state)` gives a body or throws. Every answer takes 100 characters of the `budget`. */
function startSaver(answer, budget) {
  const state = { offline: false };
  const clock = createClock();
  const connection = {
    getState: () => state,
    async request(path) {
      const body = answer(path, state);
      return { status: 200, body, text: JSON.stringify(body).padEnd(100) };
    },
  };
  const cache = createCache(createAndroidStorage(), { budget });
  const core = { cache, clock, connection, backoff: createBackoff(clock), queryClient: new QueryClient() };
  cache.protect(RESOURCES.map(({ path }) => [path, RANK.pinned]));
  async function save() {
    const { cutOff, partial, unsaved } = await createSaver(core).save('trip', RESOURCES);
    return [cutOff, ...[partial, unsaved].map((resources) => resources.map(({ path }) => path).join(''))];
  }
  return { cache, save };
}

test('a save goes on past a failure, tries a partial answer twice, and names both', async () => {
  const asked = new Set();
  const { save } = startSaver((path) => {
    if (path === 'b') throw new BackendError('server');
    const isFirstTry = !asked.has(path) && asked.add(path);
    return { partial: path === 'c', pending: path === 'd' && isFirstTry ? ['rain'] : [] };
  });
  assert.deepEqual(await save(), [null, 'c', 'b']);
});

test('a save ends when the signal or the room does, and says which', async () => {
  const losingSignal = startSaver((path, state) => {
    state.offline = path >= 'c';
    if (state.offline) throw new BackendError('unreachable');
    return {};
  });
  assert.deepEqual(await losingSignal.save(), ['offline', '', 'cdef']);
  assert.deepEqual(await startSaver(() => ({}), 300).save(), ['noRoom', '', 'def']);
});

test('what was saved outlasts all that is looked at afterwards', async () => {
  const { cache, save } = startSaver(() => ({}), 1000);
  await save();
  for (let chart = 0; chart < 30; chart++) await cache.set(`chart ${chart}`, 'x'.repeat(100), chart);
  assert.deepEqual(
    RESOURCES.filter(({ path }) => !cache.has(path)),
    [],
  );
  assert.deepEqual([cache.roomForPinned(), cache.roomForPinned(['a'])], [200, 300]);
});

test('a saved thing is as old as its oldest reading, and lists what it lacks', () => {
  const part = (kind, savedAt) => ({ kind, savedAt, bytes: savedAt ? 10 : 0, isWhole: savedAt !== null });
  const parts = [
    part('rivers', 1),
    part('rivers', null),
    part('alerts', 7),
    part('series', 5),
    part('series', null),
  ];
  assert.deepEqual(summaryOf(parts), { bytes: 30, savedAt: 5, missing: '1 chart and part of the river map' });
});

test('an area holds the whole view, and its edges lie on the 0.05° grid', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  const property = fc.property(degrees(20, 60), degrees(-170, -60), degrees(0, 2), (lat, lon, span) => {
    const { box } = areaInView({ lat, lon, box: [lon, lat, lon + span, lat + span] }, []);
    assert.ok(box[0] <= lon && box[1] <= lat && box[2] >= lon + span - 1e-9 && box[3] >= lat + span - 1e-9);
    assert.deepEqual(
      box,
      box.map((edge) => Math.round(edge * 20) / 20),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('an area holds the cell of every creek in view, unless it is large or has no river map', () => {
  const cellsIn = (box) => cellsOfArea(areaInView({ lat: box[1], lon: box[0], box }, []));
  const share = fc.integer({ min: 0, max: 1e5 }).map((n) => n / 1e5);
  const property = fc.property(share, share, share, share, (x, y, across, up) => {
    const [west, south] = [-120 + 40 * x, 30 + 15 * y];
    const cell = areaOf({ lon: west + 0.6 * across, lat: south + up });
    assert.ok(
      cellsIn([west, south, west + 0.6, south + 1]).some(
        ({ lat, lon }) => lat === cell.lat && lon === cell.lon,
      ),
    );
  });
  fc.assert(property, { seed: 1 });
  assert.deepEqual([cellsIn([-78, 38, -77, 40]), cellsIn([-150, 61, -149.9, 61.1])], [[], []]);
});
