// A lookup is `{value, fetchedAt, tag}`: what an outside service last said about one key of one kind.
import { batched } from './batched.js';
import { inMs } from './sql.js';

/** The tag of a lookup for which the service had nothing when it was last asked. */
export const MISSING = 'missing';

const STAMP = `${inMs('fetched_at')} AS "fetchedAt", tag`;

const readLookup = batched(async (db, wanted) => {
  const { rows } = await db.query({
    name: 'lookups',
    text: `SELECT value, ${STAMP} FROM unnest($1::text[], $2::text[]) WITH ORDINALITY wanted (kind, key, n)
           LEFT JOIN LATERAL (SELECT * FROM lookups WHERE kind = wanted.kind AND key = wanted.key LIMIT 1) found
           ON true ORDER BY n`,
    values: [wanted.map(({ kind }) => kind), wanted.map(({ key }) => key)],
  });
  return rows.map((row) => (row.fetchedAt === null ? null : row));
});

export function createLookups(pool) {
  /** The lookups of one kind. */
  const of = (kind) => ({
    /** The lookup, or null. */
    read: (key) => readLookup(pool, { kind, key }),

    /** A Map from every key to its lookup, without the value. */
    async list() {
      const { rows } = await pool.query(`SELECT key, ${STAMP} FROM lookups WHERE kind = $1`, [kind]);
      return new Map(rows.map((row) => [row.key, row]));
    },

    /** Takes any number of lookups, each with its `key`. */
    async save(...lookups) {
      const column = (read) => lookups.map(read);
      await pool.query(
        `INSERT INTO lookups SELECT $1, * FROM unnest($2::text[], $3::json[], $4::timestamptz[], $5::text[])
         ON CONFLICT (kind, key) DO UPDATE SET value = excluded.value, fetched_at = excluded.fetched_at, tag = excluded.tag`,
        [
          kind,
          column(({ key }) => key),
          column(({ value }) => JSON.stringify(value)),
          column(({ fetchedAt }) => new Date(fetchedAt)),
          column(({ tag }) => tag),
        ],
      );
    },

    /** Keeps any earlier value, since the service may only be in trouble. */
    async markMissing(key, fetchedAt) {
      await pool.query(
        `INSERT INTO lookups VALUES ($1, $2, 'null', $3, $4) ON CONFLICT (kind, key) DO UPDATE SET fetched_at = $3, tag = $4`,
        [kind, key, new Date(fetchedAt), MISSING],
      );
    },

    async deleteBefore(time) {
      await pool.query('DELETE FROM lookups WHERE kind = $1 AND fetched_at < $2', [kind, new Date(time)]);
    },
  });

  return { of };
}
