import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { locateWater } from '../../../rules/rivers/proximity.js';
import { tileAt } from '../../../rules/rivers/tiles.js';
import { tileSchema } from '../../../rules/rivers/wire.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { POTOMAC } from '../../support/potomac.js';
import { waitFor } from '../plumbing/waitFor.js';
import { POTOMAC_TILE, smallWorld, startRiverStack } from './riverStack.js';

const KANSAS = { lat: 38.48, lon: -98.5 };
const MANY_CREEKS = Array.from({ length: 1100 }, (_, i) => ({
  id: i + 1,
  name: null,
  order: 1,
  levelPath: i + 1,
  drainageSqMi: 1,
  widthM: 2,
  coords: [0, 0.001].map((north) => [KANSAS.lon + i / 1e5, KANSAS.lat + north]),
}));

const world = smallWorld();
const newcomer = world.examples.high;
let newcomerReports = false;
let stack;

before(async () => {
  const isSilent = (siteId) => siteId === newcomer.siteId && !newcomerReports;
  stack = await startRiverStack({
    world: {
      ...world,
      reaches: (box, minOrder) => (box[0] < -90 ? MANY_CREEKS : world.reaches(box, minOrder)),
      latest: (siteId, ...rest) => (isSilent(siteId) ? null : world.latest(siteId, ...rest)),
      readings: (siteId, ...rest) => (isSilent(siteId) ? [] : world.readings(siteId, ...rest)),
    },
  });
});
after(() => stack.close());

const parsedTile = async (key) => tileSchema.parse((await stack.tile(key)).body);
const riverOf = (tile, { siteId }) => tile.gauges.find((gauge) => gauge.siteId === siteId)?.levelPath;

async function countFeedRequests(work) {
  const before = stack.fabricRequests().length;
  await work();
  return stack.fabricRequests().length - before;
}

test('a tile is fetched once, however many ask, and then comes from PostgreSQL', async () => {
  const askTogether = () => Promise.all(Array.from({ length: 20 }, () => parsedTile(POTOMAC_TILE)));
  assert.equal(await countFeedRequests(askTogether), 3);

  const first = await stack.tile(POTOMAC_TILE);
  const other = await stack.addServer();
  assert.deepEqual((await stack.tile(POTOMAC_TILE, other)).body, first.body);
  await other.stop();
  const headers = { 'If-None-Match': first.headers.get('etag'), 'Cache-Control': 'max-age=0' };
  assert.equal((await stack.tile(POTOMAC_TILE, { headers })).status, 304);
  assert.equal(stack.fabricRequests().length, 3);
});

test("each level has its stream orders and names the gauge's river; only the finest has banks", async () => {
  for (const [z, minOrder] of [
    [7, 5],
    [9, 3],
    [11, 1],
  ]) {
    const tile = await parsedTile(tileAt(POTOMAC, z));
    assert.ok(tile.lines.every(({ order }) => order >= minOrder));
    assert.equal(tile.banks.length > 0, z === 11);
    assert.equal(riverOf(tile, POTOMAC), world.site(POTOMAC.siteId).levelPath);
  }
});

test("a report from the Potomac's bank belongs to its gauge", async () => {
  const tile = await parsedTile(POTOMAC_TILE);
  const [ring] = tile.banks.find(({ levelPaths }) => levelPaths[0] === riverOf(tile, POTOMAC)).rings;
  const place = locateWater({ point: { lon: ring[4], lat: ring[5] }, gauges: [POTOMAC], tiles: [tile] });
  assert.deepEqual(place, { kind: 'atWater', gauge: POTOMAC, riverName: 'Potomac River' });
});

test('every page of a long answer is read', async () => {
  const tile = await parsedTile(tileAt(KANSAS, 11));
  assert.equal(new Set(tile.lines.map(({ levelPath }) => levelPath)).size, MANY_CREEKS.length);
});

test('Alaska, Hawaii and Puerto Rico get empty tiles without asking the feed', async () => {
  const asked = await countFeedRequests(async () => {
    for (const [lat, lon] of [
      [61, -150],
      [19.7, -155.1],
      [18.2, -66.5],
    ]) {
      assert.deepEqual((await parsedTile(tileAt({ lat, lon }, 11))).lines, []);
    }
  });
  assert.equal(asked, 0);
});

test('a bad tile address is a 400 that names the cause', async () => {
  const cases = {
    '8/1/1': /^z must be one of: 7, 9, 11/,
    'constructor/1/1': /^z must be one of/,
    '7/128/1': /^x must be a whole number from 0 to 127/,
    '9/1.5/1': /^x must be a whole number/,
    '11/1/-1': /^y must be a whole number from 0 to 2047/,
    '11/1/1.json': /^y must be a whole number/,
  };
  for (const [key, message] of Object.entries(cases)) {
    const { status, body } = await stack.tile(key);
    assert.equal(status, 400);
    assert.match(body.error.message, message);
  }
});

test('a stored tile learns of a new gauge without asking the feed', async () => {
  const key = tileAt(newcomer, 11);
  assert.equal(riverOf(await parsedTile(key), newcomer), undefined);
  newcomerReports = true;
  await stack.advance(DAY + 60000);
  const asked = await countFeedRequests(async () => {
    assert.equal(riverOf(await parsedTile(key), newcomer), newcomer.levelPath);
  });
  assert.equal(asked, 0);
});

test('a line has the area that it drains, and learns from the tile at its mouth what it flows into', async () => {
  const reaches = world.reaches([-79, 38, -77, 40], 2);
  const byId = new Map(reaches.map((reach) => [reach.id, reach]));
  const tileOf = (reach, end = 0) =>
    tileAt({ lon: reach.coords.at(end)[0], lat: reach.coords.at(end)[1] }, 11);
  const isFarAbove = (mouth) => (reach) =>
    reach.levelPath === mouth.levelPath && Math.abs(reach.coords[0][1] - mouth.coords[0][1]) > 0.3;
  const mouth = reaches.find((reach) => {
    const next = byId.get(reach.nextId);
    return next?.name && next.levelPath !== reach.levelPath && reaches.some(isFarAbove(reach));
  });
  const above = reaches.find(isFarAbove(mouth));
  const linesAbove = async () =>
    (await parsedTile(tileOf(above))).lines.filter(({ levelPath }) => levelPath === mouth.levelPath);

  await stack.pool.query('DELETE FROM river_mouths; DELETE FROM river_tiles');
  const area = Number(above.drainageSqMi.toPrecision(3));
  const line = (await linesAbove()).find(
    ({ startSqMi, drainageSqMi }) => startSqMi <= area && area <= drainageSqMi,
  );
  assert.deepEqual([line.name, line.into], [above.name, null]);

  await stack.tile(tileOf(mouth, -1));
  await stack.advance(HOUR);
  assert.equal((await linesAbove())[0].into, byId.get(mouth.nextId).name);
});

test('a background request for a new tile is a 202 at once, and has it fetched', async () => {
  const inBackground = () => stack.tile('11/580/780', { headers: { 'X-Background': '1' } });
  const { status, body } = await inBackground();
  assert.deepEqual([status, body], [202, { pending: true }]);
  await waitFor(async () => (await inBackground()).status === 200);
});

test('the country is filled within its share of the quota: coarse tiles, those with gauges, the rest', async (t) => {
  const region = tileAt(POTOMAC, 7);
  const sites = world.sites.filter((site) => tileAt(site, 7) === region);
  const filling = await startRiverStack({
    world: { ...world, sites, noaaOnlySites: [] },
    env: { FILL: 'country' },
    withoutJobs: ['usgsFill', 'noaaFill'],
  });
  t.after(filling.close);
  const storedKeys = async () =>
    (await filling.pool.query('SELECT key FROM river_tiles')).rows.map(({ key }) => key);

  const first = await storedKeys();
  const { gauges } = await filling.app.domain.gauges.snapshot();
  const gauged = [7, 9, 11].flatMap((z) => gauges.map((gauge) => tileAt(gauge, z)));
  assert.deepEqual(
    gauged.filter((key) => !first.includes(key)),
    [],
  );
  assert.ok(filling.fabricRequests().length <= 220);

  await filling.addServer();
  await filling.advance(5 * MINUTE);
  const urls = filling.fabricRequests().map(({ url }) => url);
  assert.equal(new Set(urls).size, urls.length, 'nothing is fetched twice');
  assert.equal((await storedKeys()).length, first.length + 70);
  const filled = await filling.app.domain.rivers.filled();
  assert.ok(filled > 0.4 && filled < 0.8, `${filled}`);
});
