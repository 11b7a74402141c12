// What a network's remarks on a reading mean. They are kept in USGS's words, which other networks' are put into.

// In both lists, the first that applies is the one that matters most at the water.
const STATUSES = Object.entries({
  FLOOD: 'flood',
  ICE: 'ice',
  DRY: 'dry',
  ZEROFLOW: 'dry',
  EQUIP: 'equipment',
  MAINT: 'equipment',
  SEASONAL: 'seasonal',
});

const CAVEATS = Object.entries({
  GREATERTHAN: 'over',
  ICE: 'ice',
  BACKWATER: 'backwater',
  LESSTHAN: 'under',
  ESTIMATED: 'estimated',
});

const NONE = Object.freeze([]);

const firstOf = (meanings, qualifiers) =>
  qualifiers.length === 0 ? undefined : meanings.find(([word]) => qualifiers.includes(word))?.[1];

/**
 * A Reading: `{t, value, qualifiers, provisional, status, caveat}`.
 * `status` says why a value is null, and `caveat` what is to be said beside a number.
 */
export const toReading = (t, value, qualifiers = NONE, provisional = true) => ({
  t,
  value,
  qualifiers,
  provisional,
  status: value === null ? (firstOf(STATUSES, qualifiers) ?? 'unavailable') : null,
  caveat: value === null ? null : (firstOf(CAVEATS, qualifiers) ?? null),
});

const ABSENT = Object.freeze(['ABSENT']);

/** For a network that writes "no value just now" and "not measured here" alike. */
export const toReadingOrAbsent = (t, value) => toReading(t, value, value === null ? ABSENT : NONE);

export const isAbsent = (reading) => reading.qualifiers[0] === ABSENT[0];
