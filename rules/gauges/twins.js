// One gauge can have several ids, one from each agency, and which of them is shown can change.
import { z } from 'zod';
import { siteIdSchema } from '../schemas.js';

/**
 * From each id that is not shown to the one that is. The two agencies may count heights from different zeros:
 * `heightOffset` is what to add, in feet, to a height under the first id.
 */
export const twinsSchema = z
  .record(z.string(), z.object({ siteId: siteIdSchema, heightOffset: z.number() }))
  .default({});

/** `known` with the twins of an answer from `fetchedAt`. Where two answers disagree, the later one holds. */
export function withTwins(known, twins, fetchedAt) {
  const isNews = ([id, { siteId, heightOffset }]) =>
    (known[id]?.siteId !== siteId || known[id].heightOffset !== heightOffset) &&
    ![id, siteId].some((one) => known[one]?.fetchedAt > fetchedAt);
  const news = Object.entries(twins).filter(isNews);
  if (news.length === 0) return known;
  const merged = { ...known };
  for (const [id, twin] of news) {
    merged[id] = { ...twin, fetchedAt };
    delete merged[twin.siteId];
  }
  return merged;
}

export const shownId = (twins, siteId) => twins[siteId]?.siteId ?? siteId;

export const raise = (feet, by) => (feet === null ? null : Number((feet + by).toFixed(6)));

function shifted(quantity, fields, { heightOffset }) {
  if (quantity?.param !== 'height') return quantity;
  return {
    ...quantity,
    ...Object.fromEntries(fields.map((field) => [field, raise(quantity[field], heightOffset)])),
  };
}

// What the user has set under the shown id stands.
const followInRecord = (move) => (record, twins) => {
  const entries = Object.entries(record);
  const moved = entries
    .filter(([id]) => twins[id])
    .map(([id, value]) => [twins[id].siteId, move(value, twins[id])]);
  return moved.length === 0
    ? record
    : Object.fromEntries([...moved, ...entries.filter(([id]) => !twins[id])]);
};

function followInList(list, twins) {
  if (!list.some(({ siteId }) => twins[siteId])) return list;
  const byId = new Map();
  for (const item of list) {
    const siteId = shownId(twins, item.siteId);
    byId.set(siteId, { ...item, ...byId.get(siteId), siteId });
  }
  return [...byId.values()];
}

/** For each of the user's records that names gauges, `(value, twins) =>` the same under the ids that are shown. */
export const FOLLOW_TWINS = {
  ranges: followInRecord((range, twin) => shifted(range, ['low', 'high'], twin)),
  notifications: followInRecord((choice, twin) => ({
    ...choice,
    above: shifted(choice.above, ['value'], twin),
  })),
  charts: followInList,
  favorites: followInList,
};
