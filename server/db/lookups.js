/** `{answer, fetchedAt}`, or null if the gauge has no lookup of this kind. */
export async function readLookup(db, siteId, kind) {
  const sql = 'SELECT answer, fetched_at FROM gauge_lookups WHERE site_id = $1 AND kind = $2';
  const [row] = (await db.query(sql, [siteId, kind])).rows;
  return row ? { answer: row.answer, fetchedAt: row.fetched_at.getTime() } : null;
}

/** Of two servers' answers, the one that was asked for later stays. */
export async function saveLookup(db, siteId, kind, { answer, fetchedAt }) {
  await db.query(
    `INSERT INTO gauge_lookups AS stored (site_id, kind, answer, fetched_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (site_id, kind) DO UPDATE SET answer = $3, fetched_at = $4 WHERE stored.fetched_at <= $4`,
    [siteId, kind, JSON.stringify(answer), new Date(fetchedAt)],
  );
}

/** The Set of sites with a lookup of this kind from `since` on. */
export async function readSitesLookedUp(db, kind, since) {
  const sql = 'SELECT site_id FROM gauge_lookups WHERE kind = $1 AND fetched_at >= $2';
  return new Set((await db.query(sql, [kind, new Date(since)])).rows.map((row) => row.site_id));
}
