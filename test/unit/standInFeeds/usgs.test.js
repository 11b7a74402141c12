import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseTimeRange } from '../../../dev/server/feeds/usgs/timeRange.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { nextOf, NORMALS, NOW, openFeeds, usgsPath, world } from './support.js';

const ALL = 'limit=50000';
const POTOMAC_FLOW = 'monitoring_location_id=USGS-01646500&parameter_code=00060';
const flowAt = ({ siteId }) => `monitoring_location_id=USGS-${siteId}&parameter_code=00060`;

test('values are text, a missing one is null with its reason, and none is from the future', async (t) => {
  const { rows } = await openFeeds(t);
  const [latest] = await rows(usgsPath('latest-continuous', POTOMAC_FLOW));
  assert.deepEqual([latest.value, latest.qualifier, latest.unit_of_measure], ['8120', null, 'ft^3/s']);

  const iced = await rows(
    usgsPath('latest-continuous', `${flowAt(world.examples.iced)}&properties=value,qualifier`),
  );
  assert.deepEqual(
    iced.find(({ value }) => value === null),
    { value: null, qualifier: ['ICE'] },
  );

  const readings = await rows(usgsPath('continuous', `${POTOMAC_FLOW}&${ALL}&time=${toIso(NOW - DAY)}/..`));
  assert.equal(readings.at(-1).time, latest.time);
});

test('the rules for choosing a series see past every decoy to exactly the world’s values', async (t) => {
  const { json, rows } = await openFeeds(t);
  const { features } = await json(usgsPath('combined-metadata', `statistic_id=00011&${ALL}`));
  const recent = await rows(usgsPath('latest-continuous', `time=P14D&${ALL}`));
  const latestById = new Map(recent.map((row) => [row.time_series_id, row]));

  const rules = {
    placed: ({ geometry }) => geometry !== null,
    river: ({ properties }) => properties.site_type_code === 'ST',
    reporting: ({ id }) => latestById.has(id),
    primary: ({ properties }) => properties.primary === 'Primary',
    noSublocation: ({ properties }) => properties.sublocation_identifier === null,
    wholeRiver: ({ properties }) => properties.web_description === null,
  };
  let chosen = features;
  for (const [name, rule] of Object.entries(rules)) {
    assert.ok(!chosen.every(rule), `nothing breaks the rule "${name}"`);
    chosen = chosen.filter(rule);
  }

  const served = chosen
    .map(({ id }) => latestById.get(id))
    .map((row) => `${row.monitoring_location_id} ${row.value}`);
  const expected = world.sites.flatMap(({ siteId, params }) =>
    params.map((param) => `USGS-${siteId} ${world.latest(siteId, param, NOW).value}`),
  );
  assert.deepEqual(served.sort(), expected.sort());
  assert.ok((await rows(usgsPath('latest-continuous', ALL))).some(({ time }) => time.startsWith('2019')));
});

test('queries are read as USGS reads them', async (t) => {
  const { json } = await openFeeds(t);
  const count = async (query) => (await json(usgsPath('latest-continuous', query))).numberReturned;

  assert.equal(await count(''), 10);
  assert.equal(await count('monitoring_location_id=USGS-01646500&parameter_code=00060,00065'), 2);
  assert.equal(await count(`parameter_code=00065&${POTOMAC_FLOW}`), 1);
  assert.equal(await count('monitoring_location_id=01646500'), 0);
  assert.equal(await count(`${POTOMAC_FLOW}&state_code=24`), 1);
  assert.equal(await count(`${POTOMAC_FLOW}&state_code=MD`), 0);
  assert.equal(await count(`${POTOMAC_FLOW}&state_code=24,51`), 0);
  assert.equal(await count(`${POTOMAC_FLOW}&bbox=-78,38,-77,39`), 1);
  assert.equal(await count(`${POTOMAC_FLOW}&bbox=-77,38,-76,39`), 0);
  assert.equal(
    await count(`filter=${encodeURIComponent("(site_type_code='LK' OR site_type_code LIKE 'E%')")}`),
    2,
  );
  assert.equal(
    (await json(usgsPath('latest-continuous', `${POTOMAC_FLOW}&skipGeometry=true`))).features[0].geometry,
    null,
  );
});

test('bad and long queries are refused', async (t) => {
  const { status } = await openFeeds(t);
  const bad = `limit=50001 limit=0 offset=40001 properties=monitoring_location_name colour=red bbox=1,2,3
    time=2027-01-01/P7D datetime=PT2H time=P1101D time=../2027-01-01 cursor=x filter=colour=1`;
  for (const query of bad.split(/\s+/)) assert.equal(await status(usgsPath('continuous', query)), 400, query);
  assert.equal(await status(usgsPath('continuous', `time_series_id=${'a'.repeat(8200)}`)), 414);
});

test('time is an instant, an interval or a duration', () => {
  const newYear = Date.UTC(2027, 0, 1);
  assert.deepEqual(parseTimeRange('P1DT3H', NOW), { from: NOW - 27 * HOUR, to: NOW });
  assert.deepEqual(parseTimeRange('2027-01-01', NOW), { from: newYear, to: newYear });
  assert.deepEqual(parseTimeRange('../2026-12-31T19:00:00-05:00', NOW), { from: -Infinity, to: newYear });
  for (const text of ['', 'P', 'PT', '../..', '2027-01-02/2027-01-01', 'today']) {
    assert.equal(parseTimeRange(text, NOW), null, text);
  }
});

test('cursor pages of any size add up to the whole answer', async (t) => {
  const { json, rows } = await openFeeds(t);
  const paths = [
    usgsPath('continuous', 'time=PT2H&parameter_code=00060'),
    usgsPath('latest-continuous', 'skipGeometry=true'),
    usgsPath('combined-metadata', 'properties=id'),
  ];
  const addsUp = async (path, limit) => {
    const paged = [];
    let next = `${path}&limit=${limit}`;
    do {
      const page = await json(next);
      paged.push(...page.features.map((feature) => feature.properties));
      next = nextOf(page);
    } while (next?.includes('cursor='));
    assert.deepEqual(paged, await rows(`${path}&${ALL}`));
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...paths), fc.integer({ min: 30, max: 250 }), addsUp), {
    seed: 1,
    numRuns: 12,
  });
});

test('a full last page links back to page 2', async (t) => {
  const { json } = await openFeeds(t);
  const pages = [
    await json(usgsPath('continuous', `${POTOMAC_FLOW}&time=2027-01-01/2027-01-01T01:15:00Z&limit=2`)),
  ];
  while (pages.length < 4) pages.push(await json(nextOf(pages.at(-1))));

  assert.match(nextOf(pages[2]), /offset=2/);
  assert.doesNotMatch(nextOf(pages[2]), /cursor=/);
  const starts = pages.map((page) => page.features[0].properties.time.slice(11, 16));
  assert.deepEqual(starts, ['00:00', '00:30', '01:00', '00:30']);
});

test('a later page does not read the earlier ones again', async (t) => {
  const readings = t.mock.fn(world.readings);
  const { json } = await openFeeds(t, { world: { ...world, readings } });
  let page = await json(usgsPath('continuous', 'time=P1D&limit=500'));
  for (let turn = 0; turn < 5; turn++) {
    readings.mock.resetCalls();
    page = await json(nextOf(page));
    assert.ok(readings.mock.callCount() <= 8);
  }
});

test('the hourly quota counts down, refuses, and comes back', async (t) => {
  const { get, status, clock } = await openFeeds(t);
  const path = usgsPath('latest-continuous', 'limit=1');
  const { headers } = await get(path);
  assert.deepEqual([headers.get('X-Ratelimit-Limit'), headers.get('X-Ratelimit-Remaining')], ['1000', '999']);

  const keyless = { headers: {} };
  for (let sent = 0; sent < 50; sent++) assert.equal(await status(path, keyless), 200);
  clock.time += 20 * MINUTE;
  const refused = await get(path, keyless);
  assert.deepEqual([refused.status, refused.headers.get('Retry-After')], [429, '2400']);
  assert.equal((await refused.json()).error.code, 'OVER_RATE_LIMIT');
  assert.equal(await status(`${NORMALS}&page_size=1`, keyless), 200);

  clock.time += 40 * MINUTE;
  assert.equal(await status(path, keyless), 200);
});

test('answers are compressed only when that is asked for', async (t) => {
  const { get } = await openFeeds(t);
  const encodingFor = async (accepted) => {
    const answer = await get(usgsPath('latest-continuous', ''), { headers: { 'Accept-Encoding': accepted } });
    return answer.headers.get('Content-Encoding');
  };
  assert.equal(await encodingFor('gzip'), 'gzip');
  assert.equal(await encodingFor('identity'), null);
});

test('among the normals, only the longest daily mean is the world’s', async (t) => {
  const { rows } = await openFeeds(t);
  const sites = await rows(`${NORMALS}&start_date=02-29&end_date=02-29`);
  assert.equal(sites.length, world.sites.filter(({ siteId }) => world.normals(siteId, 2, 29)).length);
  assert.ok(sites.some(({ data }) => data.length === 4));
  assert.ok(sites.some(({ data }) => data[0].values[0].values.includes('nan')));

  for (const { monitoring_location_id: id, data } of sites) {
    const means = data
      .filter((series) => series.parent_statistic_id === '00003')
      .map(({ values }) => values[0]);
    const [longest] = means.sort((a, b) => b.sample_count - a.sample_count);
    assert.equal(Number(longest.values[3]), world.normals(id.slice(5), 2, 29).p50);
  }
});

test('normals page by token, even within a site, and refuse what the real service does', async (t) => {
  const { json, rows, status } = await openFeeds(t);
  const valuesIn = ({ features }) =>
    features.flatMap((site) => site.properties.data).flatMap(({ values }) => values);
  const path = `${NORMALS}&state_code=US:24&start_date=01-01&end_date=01-07`;

  let page = await json(`${path}&page_size=25`);
  const paged = valuesIn(page);
  assert.equal(paged.length, 25);
  while (page.next) {
    page = await json(`${path}&page_size=25&next_token=${page.next}`);
    paged.push(...valuesIn(page));
  }
  const sorted = (values) => values.map((value) => JSON.stringify(value)).sort();
  assert.deepEqual(sorted(paged), sorted(valuesIn(await json(`${path}&page_size=10000`))));

  assert.deepEqual(await rows(`${path}&monitoring_location_id=USGS-01646500,USGS-01646500`), []);
  assert.equal(await status(path + '&monitoring_location_id=USGS-01646500'.repeat(53)), 403);
  assert.equal(await status(`${path}&f=json`), 422);
  assert.equal(await status(`${path}&page_size=10001`), 422);
});
