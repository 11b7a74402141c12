// A logbook entry, as stored on the phone and in a backup. Every later release must read this shape.
import { z } from 'zod';
import { surelyExpiredAt } from '../reports/expiry.js';
import { readingsAtPosting } from '../reports/rise.js';
import { weatherSchema } from '../reports/weather.js';
import { NO_WORDS, wordsSchema } from '../reports/words.js';
import { siteIdSchema } from '../schemas.js';
import { NO_SNAPSHOT } from './snapshot.js';

export const NOTE_LIMIT = 1000;
export const RATINGS = [1, 2, 3, 4, 5];

/** In code points, so that a fish emoji is one character and not two. */
export const noteLength = (note) => [...note].length;

// A code point is one or two units long, so only a note between those lengths has to be counted.
const fitsNote = (note) =>
  note.length <= NOTE_LIMIT || (note.length <= 2 * NOTE_LIMIT && noteLength(note) <= NOTE_LIMIT);

// Always as `toISOString` writes it, so that times sort as text.
const storedTime = z.iso.datetime({ precision: 3 });

/**
 * `gaugeName` is the gauge's name as the server gives it, or the river's where there is no gauge.
 * `timeZone` is the gauge's, in which `at` is typed and shown.
 * The fields from `cfs` on are the snapshot for `at`; once `snapshotFinal`, no better one is looked for.
 */
export const entrySchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  kind: z.enum(['visit', 'report']),
  siteId: siteIdSchema.nullable(),
  gaugeName: z.string().max(500).nullable(),
  timeZone: z.string().max(64).nullable().default(null),
  at: storedTime,
  cfs: z.number().nullable(),
  heightFt: z.number().nullable(),
  waterTempC: z.number().nullable().default(null),
  turbidityFnu: z.number().nullable().default(null),
  cfsIsDailyMean: z.boolean().default(false),
  snapshotFinal: z.boolean(),
  note: z.string().refine(fitsNote),
  rating: z.literal(RATINGS).nullable(),
  words: wordsSchema,
  weather: weatherSchema.nullable(),
  reportId: z.guid().nullable(),
  sharing: z.enum(['private', 'waiting', 'shared', 'notShared', 'unconfirmed']),
  createdAt: storedTime,
  updatedAt: storedTime,
});

export const BLANK_ENTRY = {
  kind: 'visit',
  siteId: null,
  gaugeName: null,
  timeZone: null,
  ...NO_SNAPSHOT,
  note: '',
  rating: null,
  words: NO_WORDS,
  weather: null,
  reportId: null,
  sharing: 'private',
};

/** Whether others can have read this entry's report, or may be about to. */
export const mayBeShared = ({ sharing }) => ['waiting', 'shared', 'unconfirmed'].includes(sharing);

export const mayBePublic = (entry, now) =>
  mayBeShared(entry) && entry.reportId !== null && now < surelyExpiredAt(entry.at);

const descending = (a, b) => Number(a < b) - Number(a > b);

export const newestFirst = (a, b) =>
  descending(a.at, b.at) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);

/** The entry's fields for a report that is made now, about a `subjectOf`. */
export const logbookCopy = ({ gauge, river }, words, weather, now) => ({
  kind: 'report',
  siteId: gauge?.siteId ?? null,
  gaugeName: gauge?.name ?? river,
  timeZone: gauge?.timeZone ?? null,
  ...readingsAtPosting(gauge, now),
  words,
  weather,
});
