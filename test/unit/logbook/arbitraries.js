import * as fc from 'fast-check';
import { RATINGS } from '../../../rules/logbook/entry.js';
import { NO_WORDS, toggleWord } from '../../../rules/reports/words.js';
import { DAY, toIso } from '../../../rules/time.js';
import { entryWith, POTOMAC } from '../../support/entries.js';
import { NOW } from './install.js';

export const SEEDED = { seed: 3, numRuns: 150 };

const AWKWARD = [
  '=',
  '+',
  '-',
  '@',
  '"',
  ',',
  ';',
  '\n',
  '\r\n',
  '\t',
  ' ',
  '\\',
  '🎣',
  '\uFFFD',
  '\uFEFF',
  '\u2028',
];

const anyNote = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});

// Few ids and few times, so that two logbooks overlap and tie.
const anyTime = fc.nat(3).map((days) => toIso(NOW - days * DAY));

export const anyEntry = fc
  .record({
    id: fc.nat(9).map((number) => `entry-${number}`),
    gauge: fc.constantFrom({}, POTOMAC, { siteId: 'NWS-BRKM2', gaugeName: 'Potomac River at Little Falls' }),
    at: anyTime,
    updatedAt: anyTime,
    cfs: fc.option(fc.integer({ min: -500, max: 2_000_000 })),
    note: anyNote,
    rating: fc.option(fc.constantFrom(...RATINGS)),
    words: fc
      .subarray(['clear', 'muddy', 'rising', 'debris'])
      .map((taps) => taps.reduce(toggleWord, NO_WORDS)),
  })
  .map(({ gauge, ...fields }) => entryWith({ ...gauge, ...fields }));

export const anyLogbook = fc.uniqueArray(anyEntry, { selector: ({ id }) => id, maxLength: 8 });
