import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sampleReports, storeReports } from '../../../dev/server/reports/sampleReports.js';
import { reportAreasSchema, reportListSchema } from '../../../rules/reports/schemas.js';
import { startStack } from '../../support/stack.js';
import { call, countStatuses, createInstall, draftAt } from './install.js';

const stack = await startStack();
const servers = [stack, await stack.addServer()];
const potomac = stack.world.site('01646500');
after(stack.close);

const rowsOf = async (table) => (await stack.pool.query(`SELECT * FROM ${table}`)).rows;
const emptyTables = () => stack.pool.query('TRUNCATE reports, deleted_reports CASCADE');

function postFiftyAtOnce(draftOf) {
  const key = randomUUID();
  return Promise.all(
    Array.from({ length: 50 }, (_, i) => createInstall(servers[i % 2].url, key).post(draftOf())),
  );
}

test('of 50 simultaneous posts by one install, across two servers, one is stored', async (t) => {
  t.after(emptyTables);
  assert.deepEqual(countStatuses(await postFiftyAtOnce(() => draftAt(potomac))), { 201: 1, 429: 49 });
  assert.equal((await rowsOf('reports')).length, 1);
});

test('one post sent 50 times at once gets the same report every time', async (t) => {
  t.after(emptyTables);
  const draft = draftAt(potomac);
  const answers = await postFiftyAtOnce(() => draft);
  assert.deepEqual(countStatuses(answers), { 200: 49, 201: 1 });
  for (const { body } of answers) assert.deepEqual(body, answers[0].body);
  assert.equal((await rowsOf('reports')).length, 1);
});

test('600 reports at one gauge hide no other area from the map', async (t) => {
  t.after(emptyTables);
  await stack.pool.query(
    `INSERT INTO reports (id, author_hash, area_lat, area_lon, area_label, debris, crowds, wadeable, created_at)
     SELECT gen_random_uuid(), '', 40, -100 + least(n, 36) * 0.25, '', true, false, false, now() + (n - 999) * interval '1 s'
     FROM generate_series(0, 635) n`,
  );
  const { areas } = reportAreasSchema.parse(
    (await call(`${stack.url}/reports/areas?bbox=-100,39,-90,41`)).body,
  );
  assert.deepEqual(
    areas.map(({ count }) => count),
    [...Array(36).fill(1), 600],
  );
});

test('flags that race a deletion never fail', async (t) => {
  t.after(emptyTables);
  const author = createInstall(stack.url);
  const { id } = (await author.post(draftAt(potomac))).body;
  const flags = () => Array.from({ length: 8 }, (_, i) => createInstall(servers[i % 2].url).flag(id));
  const answers = await Promise.all([...flags(), author.remove(id), ...flags()]);
  assert.deepEqual(
    answers.filter(({ status }) => status !== 204 && status !== 404),
    [],
  );
  assert.deepEqual([await rowsOf('reports'), await rowsOf('report_flags')], [[], []]);
});

test('no answer or log line holds a key, its hash or a place, and no table holds a key', async (t) => {
  t.after(emptyTables);
  stack.logs.length = 0;
  const me = createInstall(stack.url);
  const draft = draftAt(potomac, { authorKey: me.key });
  const answers = [
    await me.post(draft),
    await me.post(draft),
    await me.post(draftAt(potomac)),
    await me.post({ ...draft, clarity: me.key }),
    await call(`${stack.url}/reports`, { method: 'POST', body: `{"authorKey": ${me.key}}` }),
    await call(`${stack.url}/${me.key}?lat=38.95`),
    await call(`${stack.url}/reports?siteId=01646500`),
    await call(`${stack.url}/reports?bbox=-78,38,-77,39`),
    await me.flag(draft.id),
  ];
  const tables = [await rowsOf('reports'), await rowsOf('report_flags')];
  const authorHash = tables[0][0].author_hash;
  assert.notEqual(tables[1][0].flagger_hash, authorHash);
  answers.push(await me.remove(draft.id));

  assert.doesNotMatch(JSON.stringify(tables), new RegExp(`${me.key}|38\\.9495`));
  const answered = JSON.stringify(answers.map(({ headers, text }) => [[...headers], text]));
  assert.doesNotMatch(answered, new RegExp(`${me.key}|${authorHash}`));
  const secrets = [me.key, authorHash, draft.id, '01646500', '38.95', '127.0.0.1'];
  assert.deepEqual(
    secrets.filter((secret) => JSON.stringify(stack.logs).includes(secret)),
    [],
  );

  const logged = stack.logs.map(({ method, route, status }) => `${method} ${route} ${status}`);
  assert.ok(logged.includes('POST /reports/:id/flag 204'));
  assert.ok(!logged.includes('GET /reports 200'));
});

test('the purge erases expired reports, their flags and day-old deletions, and nothing else', async (t) => {
  t.after(emptyTables);
  const me = createInstall(stack.url);
  const ids = [];
  for (const hoursOld of [73, 71, 25, 23]) {
    const { id } = (await me.post(draftAt({ lat: 39, lon: -100 - hoursOld / 10 }))).body;
    await me.flag(id);
    const sql = "UPDATE reports SET created_at = created_at - $2 * interval '1 hour' WHERE id = $1";
    await stack.pool.query(sql, [id, hoursOld]);
    if (hoursOld < 48) await me.remove(id);
    ids.push(id);
  }
  await stack.app.schedule.runNow('purgeReports');
  assert.deepEqual(
    (await rowsOf('reports')).map((row) => row.id),
    [ids[1]],
  );
  assert.deepEqual(
    (await rowsOf('report_flags')).map((row) => row.report_id),
    [ids[1]],
  );
  assert.deepEqual(
    (await rowsOf('deleted_reports')).map((row) => row.id),
    [ids[3]],
  );
});

test('sample reports are valid and stored once, and a long list keeps its newest 500', async () => {
  const readAll = async () =>
    reportListSchema.parse((await call(`${stack.url}/reports?siteId=01646500`)).body);
  const samples = sampleReports(stack.world, stack.clock.now());
  await storeReports(stack.env.DATABASE_URL, [...samples, ...samples]);
  const { reports, truncated } = await readAll();
  assert.ok(reports.length >= 2 && reports.every((report) => report.weather) && !truncated);

  const now = stack.clock.now();
  const copy = (_, age) => ({ ...reports[0], id: randomUUID(), authorHash: '', createdAt: now - age });
  await storeReports(stack.env.DATABASE_URL, Array.from({ length: 500 }, copy));
  const long = await readAll();
  assert.deepEqual([long.reports.length, long.reports[0].createdAt, long.truncated], [500, now, true]);
});
