import { DAY, HOUR, MINUTE, SECOND } from '../../../../rules/time.js';

const DURATION =
  /^P(?=.)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?(?:T(?=.)(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/;
const DURATION_UNITS = [365 * DAY, 30 * DAY, 7 * DAY, DAY, HOUR, MINUTE, SECOND];
const INSTANT = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d))?$/;

const parseInstant = (text) => (INSTANT.test(text) ? Date.parse(text) : NaN);

/** `{from, to}`, ends included, for an instant, `a/b`, `a/..`, `../b` or a duration back from now; else null. */
export function parseTimeRange(text, now) {
  const counts = DURATION.exec(text)?.slice(1);
  if (counts) {
    const length = DURATION_UNITS.reduce((sum, unit, index) => sum + unit * (counts[index] ?? 0), 0);
    return { from: now - length, to: now };
  }

  const [start, end = start, ...extra] = text.split('/');
  if (extra.length > 0 || (start === '..' && end === '..')) return null;
  const from = start === '..' ? -Infinity : parseInstant(start);
  const to = end === '..' ? Infinity : parseInstant(end);
  return from <= to ? { from, to } : null;
}
