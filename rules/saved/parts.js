// A saved area or spot is made of parts, one for each answer: `{kind, bytes, savedAt, isWhole}`. A part that is
// not on the phone has 0 bytes and a null `savedAt`.
import { countOf, listed } from '../logbook/text.js';
import { formatNumber } from '../units.js';

const USUAL_BYTES = {
  alerts: 200,
  creeks: 1500,
  outlook: 3500,
  series: 18_000,
  reading: 2200,
  reports: 200,
  rivers: 12_000,
};

export const PART_KINDS = Object.keys(USUAL_BYTES);

const bytesOf = (parts) => parts.reduce((sum, { bytes }) => sum + bytes, 0);
const ofKind = (parts, kind) => parts.filter((part) => part.kind === kind);

/** About how many bytes the parts that are not on the phone will take. */
export const bytesToCome = (parts) =>
  parts.reduce((sum, { kind, savedAt }) => sum + (savedAt === null ? USUAL_BYTES[kind] : 0), 0);

/** "3 charts, 1 outlook and part of the river map" for some of `all` the parts, or null for none. */
function partsWords(some, all) {
  const count = (kind) => ofKind(some, kind).length;
  const counted = (number, noun) => number > 0 && countOf(number, noun);
  const words = [
    counted(count('alerts'), 'flood alert check'),
    counted(count('outlook'), 'outlook'),
    counted(count('creeks'), 'creek outlook'),
    // A gauge's own answer holds the usual flows that its chart shows.
    counted(Math.max(count('series'), count('reading')), 'chart'),
    count('reports') > 0 && 'reports',
    count('rivers') > 0 && `${count('rivers') < ofKind(all, 'rivers').length ? 'part of ' : ''}the river map`,
  ];
  return listed(words.filter(Boolean)) || null;
}

/** `{bytes, savedAt, missing}`. It is as old as its oldest part, leaving out the rivers, which do not move. */
export function summaryOf(parts) {
  const saved = parts.filter(({ savedAt }) => savedAt !== null);
  const perishable = saved.filter(({ kind }) => kind !== 'rivers');
  const times = (perishable.length > 0 ? perishable : saved).map(({ savedAt }) => savedAt);
  const lacking = parts.filter(({ isWhole }) => !isWhole);
  return {
    bytes: bytesOf(parts),
    savedAt: times.length > 0 ? Math.min(...times) : null,
    missing: partsWords(lacking, parts),
  };
}

const CUT_OFF_WORDS = {
  stopped: 'Stopped.',
  offline: 'There is no signal.',
  noRoom: 'There is no more room. Remove a saved area, or free up space on this phone.',
};

/** Why a save left some of `all` its parts `unsaved`, and which of those are on the phone from before. Or null. */
export function failureWords(cutOff, unsaved, all) {
  if (unsaved.length === 0) return null;
  const why = CUT_OFF_WORDS[cutOff] ?? 'The server couldn’t send everything.';
  const older = partsWords(
    unsaved.filter(({ kind, isWhole }) => isWhole && kind !== 'rivers'),
    all,
  );
  return older ? `${why} Not refreshed: ${older}.` : why;
}

/** "340 kB" or "1.2 MB". */
export const formatBytes = (bytes) =>
  bytes < 999_000 ? `${Math.ceil(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6, 1)} MB`;
