import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dateOf, dayOf, formatMonth, formatRecordDate } from '../../../rules/history/days.js';
import { floodsOf, highestFloods } from '../../../rules/history/floods.js';
import { rankCrest, recordOf } from '../../../rules/history/ranking.js';
import { US_UNITS } from '../../../rules/units.js';
import { needsShared } from '../../support/shared.js';
import { flood, historyOf, recordedHistory, SEEDED } from './support.js';

function wordsFor(history, { date = '2026-01-01', flow = null, height = null }) {
  const crest = { day: dayOf(date), highestFromDay: dayOf(date) - 10, flow, height };
  return rankCrest({ history, floods: floodsOf(history), crest, units: US_UNITS }).map(({ words }) => words);
}

const yearlyPeaks = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, i) => flood(`${from + i}-03-01`, 150, 4));

test('a date shows no more than is known', () => {
  assert.deepEqual(['2003-10-21', '1926-12', '1906'].map(formatRecordDate), [
    'Oct 21, 2003',
    'December 1926',
    '1906',
  ]);
});

test('a flood that both agencies list, one of them twice, counts once, with USGS’s figures first', () => {
  const history = historyOf({
    end: '2021-12-01',
    means: { '2021-11-16': 800 },
    peaks: [flood('1926-12', 700), flood('2021-11-16', 1000)],
    crests: [flood('1926-12-01', 690, 8), flood('2021-11-15', 980, 9.4), flood('2021-11-16', 990, 9.5)],
  });
  assert.deepEqual(floodsOf(history), [flood('1926-12', 700, 8), flood('2021-11-16', 1000, 9.5)]);
});

test('no height from before a change of datum is shown or compared', () => {
  const peaks = [
    flood('1930-05-01', 300, 30),
    flood('1936-03-19', 4840, 28.1, { otherDatum: true }),
    ...yearlyPeaks(2000, 2025),
  ];
  const history = historyOf({ peaks });
  assert.deepEqual(
    highestFloods(floodsOf(history), 3).map(({ height }) => height),
    [null, null, 4],
  );
  assert.equal(recordOf(floodsOf(history), 'height'), null);
  assert.deepEqual(
    wordsFor(history, { flow: 2000, height: 40 }).at(-1),
    '2,840 cfs below the record of 4,840 cfs in 1936',
  );
});

test('"since" agrees with the daily record and with NOAA where the annual peaks have not caught up', () => {
  const peaks = [...yearlyPeaks(2000, 2021), flood('2021-11-16', 1200), flood('2023-03-01', 150)];
  const sinceOf = (more) =>
    wordsFor(historyOf({ peaks, ...more, means: { '2021-11-16': 950, ...more.means } }), { flow: 1000 })[0];
  assert.equal(sinceOf({}), 'Highest since November 2021');
  assert.equal(sinceOf({ means: { '2025-02-10': 1001 } }), 'Highest since February 2025');
  assert.equal(sinceOf({ crests: [flood('2024-06-03', 1100)] }), 'Highest since June 2024');
  assert.equal(sinceOf({ means: { '2025-02-10': 900 } }), 'Highest since at least February 2025');
  assert.equal(
    sinceOf({ means: { '2025-02-10': 900 }, crests: [flood('2025-02-10', 950)] }),
    'Highest since November 2021',
  );
  assert.equal(sinceOf({ means: { '2024-01-20': null } }), 'Highest since at least January 2024');
  assert.equal(sinceOf({ end: '2024-06-01' }), '200 cfs below the record of 1,200 cfs in 2021');
});

test('a short record has no record flood, and one of daily means says so', () => {
  assert.deepEqual(wordsFor(historyOf({ start: '2020-01-01' }), { flow: 900 }), []);
  assert.deepEqual(wordsFor(historyOf({ means: { '2006-11-07': 400 } }), { flow: 900 }), [
    'Above the highest daily mean on record, 400 cfs in 2006',
  ]);
});

test('a height that NOAA would not have listed is not the highest since anything', () => {
  const crests = Array.from({ length: 12 }, (_, i) => flood(`${2000 + i}-03-01`, null, 30 - i));
  const history = { ...historyOf({ crests }), start: null, flow: [] };
  assert.deepEqual(wordsFor(history, { height: 5 }), ['25.00 ft below the record of 30.00 ft in 2000']);
  assert.equal(wordsFor(history, { height: 27.5 })[0], 'Highest since March 2002');
});

test('whatever the record, nothing in it after the month named was as high', () => {
  // Each source has days of its own, so that none overrules another.
  const events = (offset) =>
    fc.array(
      fc.record({
        day: fc.nat(620).map((step) => dayOf('2000-01-02') + 15 * step + offset),
        flow: fc.integer({ min: 101, max: 2000 }),
      }),
      { maxLength: 8 },
    );
  let claims = 0;
  fc.assert(
    fc.property(
      events(0),
      events(5),
      events(10),
      fc.integer({ min: 300, max: 2000 }),
      (days, peaks, crests, flow) => {
        const asFloods = (list) => list.map((one) => flood(dateOf(one.day), one.flow));
        const means = Object.fromEntries(days.map((one) => [dateOf(one.day), one.flow]));
        const words = wordsFor(historyOf({ means, peaks: asFloods(peaks), crests: asFloods(crests) }), {
          flow,
        }).join('|');
        const asHigh = [...days, ...peaks, ...crests].filter((one) => one.flow >= flow);
        if (words.startsWith('Above')) assert.deepEqual(asHigh, []);
        const month = words.match(/since (?:at least )?(\w+ \d+)/)?.[1];
        if (month) claims++;
        const startOf = (text) => Date.parse(`1 ${text}`);
        for (const { day } of month ? asHigh : [])
          assert.ok(startOf(formatMonth(dateOf(day))) <= startOf(month), words);
      },
    ),
    SEEDED,
  );
  assert.ok(claims > 30);
});

test('the Skagit’s 2025 crest is a record in height and not in flow', needsShared, async () => {
  const skagit = await recordedHistory('12200500');
  assert.deepEqual(wordsFor(skagit, { date: '2025-12-12', flow: 133_000, height: 37.73 }), [
    'Above the record of 37.37 ft in 1990',
    'Highest flow since November 2006',
  ]);
  assert.equal(
    wordsFor(skagit, { date: '2025-12-11', flow: 100_000, height: 33 })[0],
    'Highest since November 2021',
  );
  const sauk = await recordedHistory('12189500');
  assert.equal(wordsFor(sauk, { date: '2025-12-11', flow: 84_800 })[0], 'Highest since November 2006');
  assert.deepEqual(highestFloods(floodsOf(sauk), 2), [
    flood('2003-10-21', 106_000, 18.96),
    flood('1980-12-26', 98_600, 18.24),
  ]);
});
