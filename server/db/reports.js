import { FLAGS_TO_HIDE } from '../../rules/reports/expiry.js';
import { withLockedTransaction } from './locks.js';
import { inMs } from './sql.js';

// A post is what the limits need to know of a report, and is all that outlasts its deletion.
const POST_COLUMNS = 'id, author_hash, site_id, area_lat, area_lon, created_at';
const POSTS = `(SELECT ${POST_COLUMNS} FROM reports UNION ALL SELECT ${POST_COLUMNS} FROM deleted_reports) posts`;

const PLACE_AND_TIME = `id, site_id AS "siteId", area_lat AS "areaLat", area_lon AS "areaLon",
  ${inMs('created_at')} AS "createdAt"`;
const AUTHOR = 'author_hash AS "authorHash"';
const POST = `${PLACE_AND_TIME}, ${AUTHOR}`;
const REPORT = `${PLACE_AND_TIME}, area_label AS "areaLabel", clarity, surface, level, debris, crowds, wadeable, weather,
  cfs, height_ft AS "heightFt", flag_count AS "flagCount", delay_seconds AS "delaySeconds"`;

const SHOWN = 'reports WHERE created_at >= $1 AND flag_count < $2';

const inBox = ([west, , east]) =>
  `${west <= east ? 'area_lon BETWEEN $3 AND $5' : '(area_lon >= $3 OR area_lon <= $5)'} AND area_lat BETWEEN $4 AND $6`;

const shownWhere = (where, values, { since, limit }) => ({
  text: `SELECT ${REPORT} FROM ${SHOWN} AND ${where} ORDER BY created_at DESC, id LIMIT $${values.length + 3}`,
  values: [new Date(since), FLAGS_TO_HIDE, ...values, limit],
});

const shownInBox = (box, range) => shownWhere(inBox(box), box, range);

const list = async (db, query) => (await db.query(query)).rows;

/** Reports in PostgreSQL. Lists are newest first, and take `{since, limit}`. */
export const createReportStore = (db) => ({
  /** Runs `work(store)` in a transaction, one at a time for each author among all servers. */
  asAuthor: (authorHash, work) =>
    withLockedTransaction(db, `author:${authorHash}`, async (client) => {
      return work(createReportStore(client));
    }),

  async find(id) {
    const { rows } = await db.query(`SELECT ${REPORT}, ${AUTHOR} FROM reports WHERE id = $1`, [id]);
    return rows[0] ?? null;
  },

  async findPost(id) {
    const { rows } = await db.query(`SELECT ${POST} FROM ${POSTS} WHERE id = $1`, [id]);
    return rows[0] ?? null;
  },

  async postsBy(authorHash) {
    const { rows } = await db.query(`SELECT ${POST} FROM ${POSTS} WHERE author_hash = $1`, [authorHash]);
    return rows;
  },

  listForSites: (siteIds, range) => list(db, shownWhere('site_id = ANY($3)', [siteIds], range)),
  listInBox: (box, range) => list(db, shownInBox(box, range)),

  /** `{areaLat, areaLon, count, newestAt}` for every area in the box that has a report. */
  async areasInBox(box, { since }) {
    const { rows } = await db.query(
      `SELECT area_lat AS "areaLat", area_lon AS "areaLon", count(*)::int, max(created_at) AS "newestAt"
       FROM ${SHOWN} AND ${inBox(box)} GROUP BY 1, 2 ORDER BY 1, 2`,
      [new Date(since), FLAGS_TO_HIDE, ...box],
    );
    return rows.map((area) => ({ ...area, newestAt: area.newestAt.getTime() }));
  },

  /** The newest report of each gauge that says how clear it is. */
  latestClarity: (siteIds, { since }) =>
    list(db, {
      text: `SELECT DISTINCT ON (site_id) ${REPORT} FROM reports
             WHERE site_id = ANY($1) AND created_at >= $2 AND flag_count < $3 AND clarity IS NOT NULL
             ORDER BY site_id, created_at DESC`,
      values: [siteIds, new Date(since), FLAGS_TO_HIDE],
    }),

  /** Changes whenever `listInBox` would, and costs far less to read. */
  async versionOfBox(box, range) {
    const { text, values } = shownInBox(box, range);
    const sql = `SELECT md5(string_agg(id::text || "flagCount" || (weather IS NULL), '')) FROM (${text}) shown`;
    return (await db.query(sql, values)).rows[0].md5;
  },

  /** Gives false if the id is taken. */
  async insert(report) {
    const { id, authorHash, siteId, areaLat, areaLon, createdAt, areaLabel, weather, cfs, heightFt } = report;
    const { clarity, surface, level, debris, crowds, wadeable, delaySeconds = 0 } = report;
    const post = [id, authorHash, siteId, areaLat, areaLon, new Date(createdAt)];
    const stamps = [areaLabel, weather, cfs, heightFt, delaySeconds];
    const { rowCount } = await db.query(
      `INSERT INTO reports (${POST_COLUMNS}, area_label, weather, cfs, height_ft, delay_seconds,
         clarity, surface, level, debris, crowds, wadeable)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
       ON CONFLICT DO NOTHING`,
      [...post, ...stamps, clarity, surface, level, debris, crowds, wadeable],
    );
    return rowCount === 1;
  },

  async addWeather(id, weather) {
    await db.query('UPDATE reports SET weather = $2 WHERE id = $1 AND weather IS NULL', [id, weather]);
  },

  /** Counts once for each flagger and each address byte. The row lock keeps a deletion from slipping in between. */
  async addFlag(id, flaggerHash, addressByte = null) {
    await db.query(
      `WITH added AS (
         INSERT INTO report_flags (report_id, flagger_hash, address_byte)
         SELECT id, $2, $3 FROM reports WHERE id = $1 FOR NO KEY UPDATE
         ON CONFLICT DO NOTHING RETURNING report_id
       )
       UPDATE reports SET flag_count = flag_count + 1 FROM added WHERE id = report_id`,
      [id, flaggerHash, addressByte],
    );
  },

  async remove(id) {
    await db.query(
      `WITH removed AS (DELETE FROM reports WHERE id = $1 RETURNING ${POST_COLUMNS})
       INSERT INTO deleted_reports (${POST_COLUMNS}) SELECT * FROM removed ON CONFLICT DO NOTHING`,
      [id],
    );
  },

  async purge({ reportsBefore, deletedBefore }) {
    await db.query('DELETE FROM reports WHERE created_at < $1', [new Date(reportsBefore)]);
    await db.query('DELETE FROM deleted_reports WHERE created_at < $1', [new Date(deletedBefore)]);
  },
});
