import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dateOf, dayOf } from '../../../rules/history/days.js';
import { bandsOf, monthsOf, monthWords } from '../../../rules/history/seasons.js';
import { US_UNITS } from '../../../rules/units.js';
import { needsShared } from '../../support/shared.js';
import { historyOf, recordedHistory, SEEDED } from './support.js';

const JUNE = 5;
const flowRange = (low, high) => ({ param: 'flow', low, high });
const wordsFor = (history, range) => monthWords(monthsOf(history, range, US_UNITS), JUNE, range, US_UNITS);

test('a band needs ten earlier years of its date, and leaves out the year on the chart', () => {
  const means = Object.fromEntries(Array.from({ length: 11 }, (_, i) => [`${2015 + i}-06-01`, 10 * (i + 1)]));
  const history = historyOf({ start: '2015-01-01', means: { ...means, '2020-06-02': null } });
  const { bands, years } = bandsOf(history, dayOf('2025-06-01'), dayOf('2025-06-02'));
  const { p10, p25, p75, p90 } = bands[0];
  assert.deepEqual(
    [p10, p25, p75, p90].map((flow) => Math.round(flow * 10) / 10),
    [11, 27.5, 82.5, 99],
  );
  assert.equal(bands[1], null);
  assert.equal(years, '2015 to 2024');
});

test('February 29 takes the band of the 28th', () => {
  const { bands } = bandsOf(
    historyOf({ means: { '2001-02-28': 900, '2002-02-28': 800, '2003-02-28': 700 } }),
    dayOf('2024-02-28'),
    dayOf('2024-03-01'),
  );
  assert.deepEqual(
    bands.map(({ p90 }) => p90),
    [750, 750, 100],
  );
});

test('a month’s shares are those of counting its days one by one', () => {
  const flows = fc.array(fc.option(fc.nat(30), { freq: 10 }), { minLength: 800, maxLength: 900 });
  fc.assert(
    fc.property(flows, fc.nat(400), fc.nat(15), fc.nat(15), (flow, offset, low, width) => {
      const startDay = dayOf('1999-01-01') + offset;
      const { shares } = monthsOf({ start: dateOf(startDay), flow }, flowRange(low, low + width), US_UNITS)[
        JUNE
      ];
      const june = flow.filter((mean, day) => mean !== null && dateOf(startDay + day).includes('-06-'));
      assert.equal(Math.round(shares.below * june.length), june.filter((mean) => mean < low).length);
      assert.equal(Math.round(shares.above * june.length), june.filter((mean) => mean > low + width).length);
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('a month is worded by my range, else by its usual flow, and a rare day is never rounded away', () => {
  const history = historyOf({ means: { '2010-06-10': 900 } });
  assert.deepEqual(wordsFor(history, flowRange(50, 200)), {
    title: 'In your range on over 99% of June days',
    detail: '50 to 200 cfs. The rest are above it.',
  });
  assert.equal(wordsFor(history, { param: 'height', low: 1, high: 2 }).title, 'Usually 100 cfs in June');
  assert.equal(wordsFor(historyOf({ start: '2025-06-20' }), null).title, 'No record for June');
});

test('the Sauk is between 2,500 and 6,000 cfs on 36% of June days', needsShared, async () => {
  const { title } = wordsFor(await recordedHistory('12189500'), flowRange(2500, 6000));
  assert.equal(title, 'In your range on 36% of June days');
});
