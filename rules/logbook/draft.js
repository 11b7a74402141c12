// A draft holds only the fields that the user has changed, so saving it can undo no edit made elsewhere.
import { z } from 'zod';
import { gaugesNear } from '../gauges/nearby.js';
import { chosenWords, hasAnyWord } from '../reports/words.js';
import { MINUTE, toIso } from '../time.js';
import { entrySchema, NOTE_LIMIT, noteLength } from './entry.js';
import { betterSnapshot, isSameMoment } from './snapshot.js';
import { countOf } from './text.js';
import { atAfterMove } from './zones.js';

// The picker shows the phone's own time, which can be a little ahead of the corrected one.
const CLOCK_SLACK = 2 * MINUTE;
// A note that is too long to save is kept for its author to shorten, but not a pasted book.
const LONGEST_KEPT_NOTE = 20 * NOTE_LIMIT;

const changesSchema = entrySchema
  .pick({ siteId: true, gaugeName: true, at: true, rating: true, words: true })
  .extend({
    timeZone: z.string().nullable(),
    note: z.string().transform((note) => note.slice(0, LONGEST_KEPT_NOTE)),
  })
  .partial();

/** Drafts by their form's address. `start` is what a new entry began as, and null for a saved one. */
export const draftsSchema = z.record(
  z.string(),
  z.object({ start: entrySchema.nullable(), changes: changesSchema }),
);

/** An entry's fields for a gauge. A favorite that has left the list of `gauges` takes its neighbor's zone. */
export const placeOf = (gauge, gauges) => ({
  siteId: gauge.siteId,
  gaugeName: gauge.name,
  timeZone:
    gauge.timeZone ?? (gauge.lat === undefined ? null : gaugesNear(gauges, gauge)[0]?.timeZone) ?? null,
});

/** `changes` and `more`. A time stays as it reads in another gauge's zone, but a new entry's "now" stays now. */
export function withChanges(entry, changes, more, { isNew }) {
  const edited = { ...entry, ...changes };
  const keepsClock = 'timeZone' in more && (!isNew || 'at' in changes);
  return { ...changes, ...(keepsClock && { at: atAfterMove(edited, more) }), ...more };
}

export const isChanged = (entry, edited) =>
  ['siteId', 'gaugeName', 'at', 'note', 'rating'].some((field) => edited[field] !== entry[field]) ||
  chosenWords(edited.words).join() !== chosenWords(entry.words).join();

const isBlank = ({ siteId, gaugeName, note, rating, words }) =>
  !siteId && !gaugeName && note.trim() === '' && rating === null && !hasAnyWord(words);

/** What stops the `edited` entry from being saved, as a message or null for each fault. */
export function problemsOf(entry, edited, now) {
  const excess = noteLength(edited.note) - NOTE_LIMIT;
  const isAhead = edited.at !== entry.at && Date.parse(edited.at) > now + CLOCK_SLACK;
  return {
    at: isAhead ? 'Choose a time that isn’t in the future.' : null,
    note: excess > 0 ? `Shorten your note by ${countOf(excess, 'character')}.` : null,
    blank: isBlank(edited) ? 'Add a gauge, a rating or a note first.' : null,
  };
}

/** A report's weather describes one time and place, so it does not follow the entry to another. */
export function weatherAfter(entry, edited) {
  const isElsewhere = entry.siteId !== null && edited.siteId !== null && entry.siteId !== edited.siteId;
  return isElsewhere || entry.at !== edited.at ? null : entry.weather;
}

/** The fields that saving `changes`, with the `snapshot` found for them, sets in `entry`. */
export function editOf(entry, changes, snapshot, now) {
  const edited = { ...entry, ...changes };
  return {
    ...changes,
    ...(isSameMoment(entry, edited) ? betterSnapshot(entry, snapshot) : snapshot),
    weather: weatherAfter(entry, edited),
    // Later than before even if the clock has gone back, because a restore keeps the later edit.
    ...(isChanged(entry, edited) && { updatedAt: toIso(Math.max(now, Date.parse(entry.updatedAt) + 1)) }),
  };
}
