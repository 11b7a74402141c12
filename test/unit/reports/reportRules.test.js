import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isShown } from '../../../rules/reports/expiry.js';
import { limitOnPosting } from '../../../rules/reports/limits.js';
import { hasRisenSince, wadingWarning, readingsAtPosting } from '../../../rules/reports/rise.js';
import { newReportSchema } from '../../../rules/reports/schemas.js';
import { formatWeather } from '../../../rules/reports/weather.js';
import { chosenWords, NO_WORDS, toggleWord } from '../../../rules/reports/words.js';
import { areaOf } from '../../../rules/geo.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';

const NOW = Date.parse('2027-01-07T12:00Z');
const SEEDED = { seed: 4 };

test('a tap turns a word on or off, and its opposite off', () => {
  const after = (...taps) => chosenWords(taps.reduce(toggleWord, NO_WORDS));
  assert.deepEqual(after('debris', 'rising', 'clear'), ['clear', 'rising', 'debris']);
  assert.deepEqual(after('clear', 'muddy'), ['muddy']);
  assert.deepEqual(after('glassy', 'crowds', 'glassy', 'crowds'), []);
});

test('every rounded area is accepted unchanged, and a finer one is not', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
    const area = areaOf({ lat, lon });
    const draft = { areaLat: area.lat, areaLon: area.lon, debris: true };
    const { areaLat, areaLon } = newReportSchema.parse(draft);
    assert.deepEqual({ lat: areaLat, lon: areaLon }, area);
    assert.equal(newReportSchema.safeParse({ ...draft, areaLon: area.lon + 1e-6 }).success, false);
  });
  fc.assert(property, SEEDED);
});

test('one report per gauge, or per area without one, every 30 minutes', () => {
  const atGauge = { siteId: '01646500', areaLat: 38.95, areaLon: -77.15 };
  const inArea = { ...atGauge, siteId: null };
  const retryAt = NOW + 30 * MINUTE;
  const posted = (place) => [{ ...place, createdAt: NOW }];

  assert.deepEqual(limitOnPosting(atGauge, posted(atGauge), retryAt - 1), { kind: 'gauge', retryAt });
  assert.deepEqual(limitOnPosting(inArea, posted(inArea), NOW), { kind: 'area', retryAt });
  assert.equal(limitOnPosting(atGauge, posted(atGauge), retryAt), null);
  assert.equal(limitOnPosting({ ...atGauge, siteId: '01646000' }, posted(atGauge), NOW), null);
  assert.equal(limitOnPosting({ ...inArea, areaLat: 39 }, posted(inArea), NOW), null);
});

test('no run of attempts passes ten a day, and the stated time is the first that works', () => {
  const attempt = fc.record({ wait: fc.nat(100 * MINUTE), siteId: fc.constantFrom('a', 'b', 'c') });
  const kinds = new Set();
  const property = fc.property(fc.array(attempt, { minLength: 40, maxLength: 60 }), (attempts) => {
    const posts = [];
    let now = NOW;
    for (const draft of attempts) {
      now += draft.wait;
      const limit = limitOnPosting(draft, posts, now);
      if (limit) {
        kinds.add(limit.kind);
        assert.notEqual(limitOnPosting(draft, posts, limit.retryAt - 1), null);
        assert.equal(limitOnPosting(draft, posts, limit.retryAt), null);
      } else posts.push({ ...draft, createdAt: now });
      assert.ok(posts.filter((post) => now - post.createdAt < DAY).length <= 10);
    }
  });
  fc.assert(property, SEEDED);
  assert.deepEqual([...kinds].sort(), ['day', 'gauge']);
});

test('a report shows for 72 hours, and until its third flag', () => {
  const report = { createdAt: NOW, flagCount: 2 };
  assert.equal(isShown(report, NOW + 72 * HOUR), true);
  assert.equal(isShown(report, NOW + 72 * HOUR + 1), false);
  assert.equal(isShown({ ...report, flagCount: 3 }, NOW), false);
});

test('only fresh and trusted readings are kept with a report', () => {
  const gauge = { latestCfs: 0, latestHeightFt: 3.2, latestAt: NOW - HOUR, heightAt: NOW, status: null };
  const stamp = (changes) => Object.values(readingsAtPosting({ ...gauge, ...changes }, NOW));
  assert.deepEqual(stamp({}), [0, 3.2]);
  assert.deepEqual(stamp({ latestAt: NOW - 3 * HOUR }), [null, 3.2]);
  assert.deepEqual(stamp({ heightAt: NOW - 3 * HOUR }), [0, null]);
  assert.deepEqual(stamp({ status: 'unconfirmed' }), [null, null]);
});

test('the river has risen once flow is up 25% or height 0.5 ft', () => {
  const risen = ([cfs, heightFt], [latestCfs, latestHeightFt]) =>
    hasRisenSince({ cfs, heightFt }, { latestCfs, latestHeightFt });
  assert.equal(risen([400, 3.6], [499, 4.09]), false);
  assert.equal(risen([400, 3.6], [500, 3.7]), true);
  assert.equal(risen([400, 3.6], [null, 4.1]), true);
  assert.equal(risen([0, null], [0, null]), false);
  assert.equal(risen([0, null], [5, null]), true);
  assert.equal(risen([null, null], [9000, 12]), false);
  assert.equal(hasRisenSince({ cfs: 400, heightFt: 3.6 }, null), false);

  const savedTheDayBefore = { latestCfs: 900, latestHeightFt: 5, latestAt: 0, heightAt: 0 };
  assert.equal(hasRisenSince({ cfs: 400, heightFt: 3.6, createdAt: DAY }, savedTheDayBefore), false);
});

test('a rise is still told when a flood silences the gauge, or only its flow has stopped', () => {
  const report = { cfs: 400, heightFt: 3.6, createdAt: NOW - HOUR };
  const silent = { latestCfs: null, latestHeightFt: null, latestAt: NOW, heightAt: NOW };
  assert.equal(hasRisenSince(report, { ...silent, status: 'flood' }), true);
  assert.equal(hasRisenSince(report, { ...silent, status: 'ice' }), false);
  assert.equal(
    hasRisenSince({ ...report, cfs: null, heightFt: null }, { ...silent, status: 'flood' }),
    false,
  );
  const deadFlow = { ...silent, lead: 'height', latestCfs: 300, latestAt: NOW - 2 * DAY, latestHeightFt: 6 };
  assert.equal(hasRisenSince({ ...report, cfs: null }, deadFlow), true);
});

test('"Wadeable" carries a warning while its gauge speaks against it, in the past tense once that is old', () => {
  const calm = { latestCfs: 400, latestHeightFt: null, latestAt: NOW, fetchedAt: NOW, flowClass: 'high' };
  const warning = (changes, now = NOW) => wadingWarning({ wadeable: true }, { ...calm, ...changes }, now);
  for (const [changes, state] of [
    [{ flowClass: 'veryHigh' }, 'very high'],
    [{ risingFast: true }, 'rising fast'],
    [{ floodCategory: 'minor' }, 'flooding'],
    [{ status: 'flood', latestCfs: null }, 'flooding'],
    [{ floodAlert: 'warning' }, 'under a flood warning'],
  ]) {
    assert.equal(warning(changes), `May not be wadeable: the river is ${state}`);
    assert.equal(
      warning(changes, NOW + 2 * DAY),
      `May not be wadeable: the river was ${state} when last checked`,
    );
    assert.equal(wadingWarning({ wadeable: false }, { ...calm, ...changes }, NOW), null);
  }
  assert.match(warning({ status: 'unconfirmed' }), /can’t show a rise/);
  assert.equal(warning({ floodAlert: 'watch' }), null);
});

test('weather reads in the units of the height setting', () => {
  const weather = { tempC: 11.1, condition: 'light rain', windKph: 14.5, precipMm: 0.4 };
  assert.equal(formatWeather(weather, US_UNITS), '52°F, light rain, wind 9 mph');
  assert.equal(formatWeather(weather, { ...US_UNITS, heightUnit: 'm' }), '11°C, light rain, wind 15 km/h');
  assert.equal(formatWeather(null, US_UNITS), 'Weather unavailable');
});
