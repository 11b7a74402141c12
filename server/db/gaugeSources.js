import { lockForTransaction } from './locks.js';
import { withTransaction } from './transaction.js';

/** One transaction at a time writes a source's gauges and readings, so none undoes or deadlocks another. */
export const withSourceLock = (pool, source, work) =>
  withTransaction(pool, async (client) => {
    await lockForTransaction(client, `gauges:${source}`);
    return work(client);
  });

/** `{catalogFetchedAt, fetchedAt, unbrokenSince}`, each null until there is one. */
export async function readSource(db, source) {
  const { rows } = await db.query('SELECT * FROM gauge_sources WHERE source = $1', [source]);
  const timeOf = (column) => rows[0]?.[column]?.getTime() ?? null;
  return {
    catalogFetchedAt: timeOf('catalog_fetched_at'),
    fetchedAt: timeOf('latest_fetched_at'),
    unbrokenSince: timeOf('unbroken_since'),
  };
}

export async function readRevision(db) {
  const { rows } = await db.query('SELECT sum(revision) AS revision FROM gauge_sources');
  return rows[0].revision;
}

export async function markChanged(db, source) {
  await db.query('UPDATE gauge_sources SET revision = revision + 1 WHERE source = $1', [source]);
}

export async function recordCatalogFetch(db, source, fetchedAt) {
  await db.query(
    `INSERT INTO gauge_sources (source, catalog_fetched_at) VALUES ($1, $2)
     ON CONFLICT (source) DO UPDATE SET catalog_fetched_at = $2, revision = gauge_sources.revision + 1`,
    [source, new Date(fetchedAt)],
  );
}

export async function recordLatestFetch(db, source, { fetchedAt, unbrokenSince }) {
  await db.query(
    `UPDATE gauge_sources SET latest_fetched_at = $2, unbroken_since = $3, revision = revision + 1
     WHERE source = $1`,
    [source, new Date(fetchedAt), new Date(unbrokenSince)],
  );
}
