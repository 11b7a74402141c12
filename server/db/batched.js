import DataLoader from 'dataloader';
import { letRequestsIn } from '../lib/letRequestsIn.js';

/**
 * Gives `read(db, key)`. All that are called in one turn of the event loop become one `readMany(db, keys)`, which
 * gives a result for each key, in order. The busier the server, the fewer queries each request costs.
 */
export function batched(readMany) {
  const loaders = new WeakMap();
  const options = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };
  return (db, key) => {
    if (!loaders.has(db)) loaders.set(db, new DataLoader((keys) => readMany(db, keys), options));
    return loaders.get(db).load(key);
  };
}

/** The same for a query that takes a list of keys, and gives rows with a `key`. A key with no row gives null. */
export const batchedByKey = (name, text, toResult) =>
  batched(async (db, keys) => {
    const { rows } = await db.query({ name, text, values: [keys] });
    const byKey = new Map(rows.map((row) => [row.key, row]));
    return keys.map((key) => (byKey.has(key) ? toResult(byKey.get(key)) : null));
  });

const ROWS_PER_PAGE = 1000;

/**
 * The rows of a long query, read a page at a time so that parsing them holds up no request. It must be ordered by
 * `field`, and take from its last placeholder the value to begin after, which is `first` at first.
 */
export async function readInPages(db, { text, values, field, first }) {
  const all = [];
  for (let rows; rows === undefined || rows.length === ROWS_PER_PAGE; all.push(...rows)) {
    if (rows) await letRequestsIn();
    ({ rows } = await db.query(`${text} LIMIT ${ROWS_PER_PAGE}`, [...values, all.at(-1)?.[field] ?? first]));
  }
  return all;
}
