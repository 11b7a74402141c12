import { withLockedTransaction } from './locks.js';

/** One transaction at a time writes a network's sites and readings, so none undoes or deadlocks another. */
export const withNetworkLock = (pool, source, work) => withLockedTransaction(pool, `network:${source}`, work);

/** A Map from each network's name to `{catalogFetchedAt, fetchedAt, revision, sitesRevision}`. `fetchedAt` can be null. */
export async function readFetchTimes(db) {
  const { rows } = await db.query('SELECT * FROM networks');
  return new Map(
    rows.map((row) => [
      row.source,
      {
        catalogFetchedAt: row.catalog_fetched_at.getTime(),
        fetchedAt: row.latest_fetched_at?.getTime() ?? null,
        revision: Number(row.revision),
        sitesRevision: Number(row.sites_revision),
      },
    ]),
  );
}

export async function readRevision(db) {
  const { rows } = await db.query('SELECT sum(revision) AS revision FROM networks');
  return rows[0].revision;
}

/** Has every server show what has been stored. `fetchedAt` is given when that includes new latest values. */
export async function markChanged(db, source, fetchedAt = null) {
  await db.query(
    `UPDATE networks SET latest_fetched_at = coalesce($2, latest_fetched_at), revision = revision + 1
     WHERE source = $1`,
    [source, fetchedAt && new Date(fetchedAt)],
  );
}

/** It shows at the next `markChanged`. */
export async function markSitesChanged(db, source) {
  await db.query('UPDATE networks SET sites_revision = sites_revision + 1 WHERE source = $1', [source]);
}

export async function recordCatalogFetch(db, source, fetchedAt) {
  await db.query(
    `INSERT INTO networks (source, catalog_fetched_at) VALUES ($1, $2)
     ON CONFLICT (source) DO UPDATE SET catalog_fetched_at = $2, revision = networks.revision + 1`,
    [source, new Date(fetchedAt)],
  );
}
