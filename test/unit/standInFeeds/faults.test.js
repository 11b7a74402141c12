import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as support from './support.js';

const { nextOf, openFeeds, potomac } = support;

const PATHS = {
  usgs: support.usgsPath('latest-continuous', 'limit=50000'),
  statistics: `${support.NORMALS}&start_date=01-07&end_date=01-07`,
  fabric: support.fabricPath('nhdflowline_network', 'limit=500'),
  nldi: support.UPSTREAM,
  weather: support.weatherPath(potomac, 'current=temperature_2m'),
  nwps: '/nwps/v1/gauges/BRKM2/stageflow/forecast',
  nws: support.ALERTS,
};

for (const [service, path] of Object.entries(PATHS)) {
  test(`${service} fails in each way, and recovers`, async (t) => {
    const { feeds, get, json } = await openFeeds(t);
    feeds.setAlerts(potomac, [{ event: 'Flood Watch' }]);
    const once = (kind) => {
      feeds.setFault(service, { kind, times: 1 });
      return get(path);
    };
    const rowCount = (body) => (body.features ?? body.data ?? Object.keys(body)).length;
    const goodRows = rowCount(await json(path));
    assert.ok(goodRows > 0);

    const limited = await once('rateLimit');
    assert.deepEqual([limited.status, limited.headers.get('Retry-After')], [429, '60']);
    assert.equal((await once('serverError')).status, 500);
    assert.equal((await once('refusedKey')).status, service === 'weather' ? 400 : 403);
    assert.match(await (await once('html')).text(), /^<!DOCTYPE html>/);
    await assert.rejects(async () => (await once('cutShort')).text());
    assert.equal(rowCount(await (await once('empty')).json()), 0);

    const malformed = await (await once('malformedRow')).json();
    assert.match(JSON.stringify(malformed), /garbled/);
    assert.equal(rowCount(malformed), service === 'weather' ? goodRows : goodRows + 1);
    assert.equal(rowCount(await json(path)), goodRows);

    feeds.setFault(service, { kind: 'hang' });
    await assert.rejects(get(path, { signal: AbortSignal.timeout(30) }), { name: 'TimeoutError' });
    feeds.setFault(service, null);
    assert.equal(rowCount(await json(path)), goodRows);
  });
}

test('failPage2 makes a second page even of a small answer, and fails only that', async (t) => {
  const { feeds, json, status } = await openFeeds(t);
  for (const service of ['usgs', 'fabric']) {
    const whole = await json(PATHS[service]);
    feeds.setFault(service, { kind: 'failPage2', times: 1 });
    const first = await json(PATHS[service]);
    assert.equal(await status(nextOf(first)), 500);
    assert.equal(first.numberReturned + (await json(nextOf(first))).numberReturned, whole.numberReturned);
  }

  feeds.setFault('statistics', { kind: 'failPage2' });
  const { next } = await json(PATHS.statistics);
  assert.equal(await status(`${PATHS.statistics}&next_token=${next}`), 500);
});

test('endless pages never repeat a link, and a service without pages redirects in a loop', async (t) => {
  const { feeds, get, json } = await openFeeds(t);
  feeds.setFault('usgs', { kind: 'endless' });
  const links = [PATHS.usgs];
  while (links.length < 20) links.push(nextOf(await json(links.at(-1))));
  assert.equal(new Set(links).size, 20);
  assert.match(links.at(-1), /cursor=/);

  feeds.setFault('nws', { kind: 'endless' });
  await assert.rejects(get(PATHS.nws));
});

test('a client that follows a foreign link is caught with its key', async (t) => {
  const { feeds, get, json } = await openFeeds(t);
  feeds.setFault('usgs', { kind: 'foreignNext' });
  const next = new URL(nextOf(await json(PATHS.usgs)));
  assert.equal(next.hostname, '127.0.0.1');
  assert.notEqual(next.origin, feeds.url);
  assert.ok(next.searchParams.has('cursor'));

  await get(next);
  const logged = feeds.requests.map(({ service, headers }) => `${service} ${headers['x-api-key']}`);
  assert.deepEqual(logged, ['usgs key', 'foreign key']);
});

test('a fault strikes only the URLs it matches, and a misspelled one is refused', async (t) => {
  const { feeds, status } = await openFeeds(t);
  for (const match of ['/latest-', /latest-/g, (url) => url.includes('latest')]) {
    feeds.setFault('usgs', { kind: 'serverError', match });
    assert.equal(await status(PATHS.usgs), 500);
    assert.equal(await status(support.usgsPath('combined-metadata', '')), 200);
  }
  assert.throws(() => feeds.setFault('usgs', { kind: 'slow' }), /No fault "slow"/);
  assert.throws(() => feeds.setFault('noaa', null), /No service "noaa"/);
});
