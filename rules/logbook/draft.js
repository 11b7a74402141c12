// A draft is the part of an entry that its form can change.
import { chosenWords } from '../reports/words.js';
import { MINUTE, toIso } from '../time.js';
import { NOTE_LIMIT, noteLength } from './entry.js';
import { betterSnapshot, isSameMoment } from './snapshot.js';
import { countOf } from './text.js';

// The picker shows the phone's own time, which can be a little ahead of the corrected one.
const CLOCK_SLACK = 2 * MINUTE;

export function draftOf({ siteId, gaugeName, at, note, rating, words }) {
  return { siteId, gaugeName, at, note, rating, words };
}

export const isChanged = (entry, draft) =>
  ['siteId', 'gaugeName', 'at', 'note', 'rating'].some((field) => draft[field] !== entry[field]) ||
  chosenWords(draft.words).join() !== chosenWords(entry.words).join();

/** What stops a draft from being saved, as a message or null by field. */
export function problemsOf(entry, draft, now) {
  const excess = noteLength(draft.note) - NOTE_LIMIT;
  const isAhead = draft.at !== entry.at && Date.parse(draft.at) > now + CLOCK_SLACK;
  return {
    at: isAhead ? 'Choose a time that isn’t in the future.' : null,
    note: excess > 0 ? `Shorten your note by ${countOf(excess, 'character')}.` : null,
  };
}

/** A report's weather describes one time and place, so it does not follow the entry to another. */
export function weatherAfter(entry, draft) {
  const isElsewhere = entry.siteId !== null && draft.siteId !== null && entry.siteId !== draft.siteId;
  return isElsewhere || entry.at !== draft.at ? null : entry.weather;
}

/** The fields that saving `draft`, with the `snapshot` found for it, changes in `entry`. */
export const editOf = (entry, draft, snapshot, now) => ({
  ...draft,
  ...(isSameMoment(entry, draft) ? betterSnapshot(entry, snapshot) : snapshot),
  weather: weatherAfter(entry, draft),
  // Later than before even if the clock has gone back, because a restore keeps the later edit.
  updatedAt: toIso(Math.max(now, Date.parse(entry.updatedAt) + 1)),
});
