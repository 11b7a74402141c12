import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toReading } from '../../../rules/gauges/qualifiers.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { fromRuns, toRuns } from '../../../server/db/readings.js';
import { withLatest, withSpan } from '../../../server/domain/readings/merge.js';
import { isWhole, spanToRead, tailAt, toRequests } from '../../../server/domain/readings/spans.js';

const TODAY = 20_840;
const NOW = TODAY * DAY;

test('a packed day gives back every time, value, qualifier and approval', () => {
  const offset = fc.oneof(
    fc.nat(40).map((step) => step * 5 * MINUTE),
    fc.nat(DAY - 1),
  );
  const value = fc.option(fc.integer({ min: -1e9, max: 1e9 }).map((n) => n / 1000));
  const row = fc.tuple(offset, value, fc.constantFrom([], [], ['ICE'], ['ICE', 'EQUIP']), fc.boolean());
  const roundTrips = fc.property(fc.uniqueArray(row, { selector: ([ms]) => ms, size: 'medium' }), (rows) => {
    const readings = rows.map(([ms, ...rest]) => toReading(NOW + ms, ...rest)).sort((a, b) => a.t - b.t);
    const stored = JSON.parse(JSON.stringify(toRuns(TODAY, readings)));
    assert.deepEqual(fromRuns(TODAY, stored, { from: NOW, to: NOW + DAY }), readings);
  });
  fc.assert(roundTrips, { seed: 12, numRuns: 300 });
  assert.equal(
    toRuns(
      TODAY,
      Array.from({ length: 96 }, (_, n) => toReading(NOW + n * 15 * MINUTE, n)),
    ).length,
    1,
  );
});

test('requests hold every series once, cover its span, and keep within their limits', () => {
  const fits = fc.property(
    fc.array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 31 })), { size: 'medium' }),
    (rows) => {
      const series = rows.map(([siteId, days], key) => ({
        key,
        siteId,
        span: { from: NOW - days * DAY, to: NOW },
      }));
      const requests = toRequests(series, ({ span }) => span, { sites: 5, seriesDays: 100 });
      assert.deepEqual(
        requests.flatMap((request) => request.series).sort((a, b) => a.key - b.key),
        series,
      );
      for (const { series: own, span } of requests) {
        const sites = new Set(own.map(({ siteId }) => siteId)).size;
        assert.ok(own.every((one) => one.span.from >= span.from));
        assert.ok(sites === 1 || (sites <= 5 && own.length * (span.to - span.from) <= 100 * DAY));
      }
    },
  );
  fc.assert(fits, { seed: 12 });
});

test('after any revisions, withdrawals and missed fetches, two reads make a series equal to its source', () => {
  const hour = fc.nat(60);
  const event = fc.oneof(
    fc.record({ wait: fc.integer({ min: 1, max: 30 }) }),
    fc.record({ revise: hour }),
    fc.record({ withdraw: hour, count: fc.nat(20) }),
    fc.constantFrom({ latest: true }, { sweep: true }, { fill: true }),
  );
  const converges = fc.property(fc.array(event, { maxLength: 30 }), (events) => {
    let now = NOW;
    let source = Array.from({ length: 200 }, (_, n) => toReading(NOW - (199 - n) * HOUR, n));
    const begun = { latestAt: NOW, wholeFrom: NOW, wholeTo: NOW, checkedAt: NOW };
    let store = {
      readings: [],
      series: { param: 'flow', listed: null, doubted: false, sweptAt: null, ...begun },
    };
    const since = NOW - 3 * DAY;

    const takeLatest = () =>
      withLatest(store.series, store.readings, {
        reading: source.at(-1),
        fetchedAt: now,
        network: { keptWhole: true },
      });
    function read(span) {
      const readings = source.filter(({ t }) => t >= span.from && t <= span.to);
      return withSpan(store.series, store.readings, { readings, span, fetchedAt: now, keptWhole: true });
    }

    for (const { wait = 0, revise, withdraw, count, latest, sweep, fill } of [{ latest: true }, ...events]) {
      for (let n = 0; n < wait && now < NOW + 10 * DAY; n++) source.push(toReading((now += HOUR), 7));
      const isWithdrawn = ({ t }) => t <= now - withdraw * HOUR && t >= now - (withdraw + count) * HOUR;
      source = source.filter((one) => !isWithdrawn(one));
      source = source.map((one) => (one.t === now - revise * HOUR ? toReading(one.t, one.value + 1) : one));
      if (latest) store = takeLatest();
      if (sweep) store = read(tailAt(now));
      if (fill) store = read(spanToRead(store.series, { since }, now));
    }

    store = takeLatest();
    store = read(spanToRead(store.series, { since, checkWithinMs: 0 }, now));
    if (store.series.doubted) store = read(spanToRead(store.series, { since }, now));
    const [stored, published] = [store.readings, source].map((list) => list.filter(({ t }) => t >= since));
    assert.deepEqual(stored, published);
    assert.ok(isWhole(store.series, since) && store.series.latestAt === source.at(-1).t);
  });
  fc.assert(converges, { seed: 12, numRuns: 1000 });
});
