// Pieces of SQL that several tables' queries share.

/** A time as milliseconds, which are far quicker to read than a date's text. */
export const inMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;

/** A parameter for a list of whole numbers. pg would quote and escape each one. */
export const intArray = (numbers) => `{${numbers}}`;

// A national job reads the country in batches. Given `site_id = ANY(batch)`, PostgreSQL scans the whole table
// for each one, above all while a new table has no statistics. These keep it to the index.

/** Starts a FROM clause with the site ids in $1. */
export const WANTED_SITES = 'unnest($1::text[]) AS wanted';

/** A table's rows for each wanted site. OFFSET stops the planner from making a plain join of it. */
export const rowsOfSite = (table, condition = 'true') =>
  `LATERAL (SELECT * FROM ${table} WHERE site_id = wanted AND ${condition} OFFSET 0)`;
