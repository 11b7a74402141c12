import { batchedByKey } from './batched.js';

// For freshness a tile counts as fetched when the feed was last asked, even if the stored one was then kept.
const toState = (row) => ({
  fetchedAt: row.checked_at.getTime(),
  doubts: row.doubts,
  isEmpty: row.line_count === 0,
});

/** A Map from every stored tile's key to its state. */
export async function readTileStates(db) {
  const { rows } = await db.query('SELECT key, checked_at, doubts, line_count FROM river_tiles');
  return new Map(rows.map((row) => [row.key, toState(row)]));
}

export const countTiles = async (db) =>
  (await db.query('SELECT count(*)::int FROM river_tiles')).rows[0].count;

export async function countStoredTiles(db, keys) {
  const sql =
    "SELECT count(*)::int FROM river_tiles JOIN unnest(string_to_array($1, ',')) AS key USING (key)";
  return (await db.query(sql, [keys.join()])).rows[0].count;
}

/**
 * The tile's state with the tile itself, `packed`, or null. It has `mouths`: by level path, the name of the river that it
 * flows into, where that is known. Those and its shapes are JSON text, for `unpackTile`.
 */
export const readTile = batchedByKey(
  'tiles',
  `SELECT key, checked_at, doubts, line_count, fetched_at, partial, lines::text, banks::text, reaches::text,
     (SELECT json_object_agg(level_path, into_name)::text FROM river_mouths WHERE level_path = ANY(level_paths)) AS mouths
   FROM river_tiles WHERE key = ANY($1)`,
  (row) => {
    const { key, fetched_at, partial, lines, banks, reaches, mouths } = row;
    return {
      packed: { key, fetchedAt: fetched_at.getTime(), partial, lines, banks, reaches, mouths },
      ...toState(row),
    };
  },
);

export const unpackTile = ({ lines, banks, reaches, mouths, ...tile }) => ({
  lines: JSON.parse(lines),
  banks: JSON.parse(banks),
  reaches: JSON.parse(reaches),
  mouths: JSON.parse(mouths),
  ...tile,
});

export async function saveTile(db, { key, fetchedAt, partial, lines, banks, reaches }, doubts) {
  const shapes = [lines, banks, reaches].map((list) => JSON.stringify(list));
  const levelPaths = [...new Set(lines.flatMap(({ levelPath }) => levelPath ?? []))];
  await db.query(
    `INSERT INTO river_tiles (key, fetched_at, checked_at, doubts, partial, line_count, level_paths, lines, banks, reaches)
     VALUES ($1, $2, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (key) DO UPDATE SET fetched_at = $2, checked_at = $2, doubts = $3, partial = $4, line_count = $5,
       level_paths = $6, lines = $7, banks = $8, reaches = $9`,
    [key, new Date(fetchedAt), doubts, partial, lines.length, levelPaths, ...shapes],
  );
}

export async function recordDoubt(db, key, at) {
  await db.query('UPDATE river_tiles SET checked_at = $2, doubts = doubts + 1 WHERE key = $1', [
    key,
    new Date(at),
  ]);
}

/** `mouths` are `{levelPath, into}`. Saved in order, so that two tiles that share some cannot deadlock. */
export async function saveMouths(db, mouths) {
  await db.query(
    `INSERT INTO river_mouths
     SELECT DISTINCT ON (1) * FROM json_to_recordset($1) AS mouth ("levelPath" float8, "into" text) ORDER BY 1
     ON CONFLICT (level_path) DO UPDATE SET into_name = excluded.into_name`,
    [JSON.stringify(mouths)],
  );
}
