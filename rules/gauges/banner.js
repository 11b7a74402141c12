// Why the numbers on a screen are old.
import { MINUTE } from '../time.js';
import { formatMoment } from '../timeText.js';

/** Readings that are older than this when they reach the phone come from a delayed feed. */
export const DELAYED_AFTER = 30 * MINUTE;

function causeOf({ fetchedAt, savedAt, error }, offline) {
  if (offline) return 'Offline';
  if (error?.kind === 'rateLimited') return 'Server is busy';
  if (error?.kind === 'server') return 'Server problem';
  if (error && error.kind !== 'rejected') return 'Couldn’t update';
  return savedAt - fetchedAt > DELAYED_AFTER ? 'Gauge feed is delayed' : null;
}

/** The banner's sentence, or null. `shownAt` dates the data, if `fetchedAt` does not. */
export function warningOf(data, { offline, now }) {
  const { fetchedAt, shownAt = fetchedAt, isPartial } = data;
  const cause = shownAt === null ? null : causeOf(data, offline);
  const what = isPartial ? 'only some gauges,' : 'data';
  return cause && `${cause} – showing ${what} from ${formatMoment(shownAt, now)}`;
}
