// How often one install may post. The phone checks first, and the server has the last word.
import { DAY, MINUTE } from '../time.js';

const PLACE_COOLDOWN = 30 * MINUTE;
const REPORTS_PER_DAY = 10;

/** How far back the limits look. */
export const LIMIT_SPAN = DAY;

export const LIMIT_WORDS = {
  gauge: 'You can post one report per gauge every 30 minutes.',
  area: 'You can post one report per area every 30 minutes.',
  day: 'You can post 10 reports a day.',
};

const placeOf = ({ siteId, areaLat, areaLon }) => siteId ?? `${areaLat},${areaLon}`;

const timesNewestFirst = (posts) => posts.map((post) => post.createdAt).sort((a, b) => b - a);

/**
 * What stops `draft` from being posted now, as `{kind, retryAt}` with a key of LIMIT_WORDS, or null.
 * `posts` are the install's own, deleted ones included, as `{siteId, areaLat, areaLon, createdAt}`.
 */
export function limitOnPosting(draft, posts, now) {
  const lastHere = timesNewestFirst(posts.filter((post) => placeOf(post) === placeOf(draft)))[0];
  const placeFreeAt = (lastHere ?? -Infinity) + PLACE_COOLDOWN;
  const dayFreeAt = (timesNewestFirst(posts)[REPORTS_PER_DAY - 1] ?? -Infinity) + LIMIT_SPAN;
  if (now >= Math.max(placeFreeAt, dayFreeAt)) return null;
  if (dayFreeAt >= placeFreeAt) return { kind: 'day', retryAt: dayFreeAt };
  return { kind: draft.siteId ? 'gauge' : 'area', retryAt: placeFreeAt };
}
