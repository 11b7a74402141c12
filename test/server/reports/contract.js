// What every reports server must do.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fullName } from '../../../rules/gauges/names/index.js';
import { reportListSchema } from '../../../rules/reports/schemas.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { call, countStatuses, createInstall, draftAt } from './install.js';

const WEATHER = { tempC: 11.1, condition: 'light rain', windKph: 14.5, precipMm: 0.4 };

/** `clock` stands still unless it is moved. */
export function testReportsContract(name, { url, world, clock }) {
  const check = (title, body) => test(`${name}: ${title}`, () => body(createInstall(url)));
  const potomac = world.site('01646500');
  const idsIn = async (bbox) => (await createInstall(url).list({ bbox })).map((report) => report.id);

  check("a report gets its label, its times and its gauge's readings from the server", async (me) => {
    const claims = {
      areaLabel: 'Buy now',
      cfs: 1,
      flagCount: -9,
      createdAt: '2099-01-01T00:00:00Z',
      lat: 38.94951,
    };
    const draft = draftAt(potomac, {
      level: 'rising',
      wadeable: true,
      weather: { ...WEATHER, ad: 'x' },
      ...claims,
    });
    const { status, body } = await me.post({ ...draft, areaLat: 39 });
    assert.equal(status, 201);
    assert.deepEqual(body, {
      id: draft.id,
      siteId: '01646500',
      areaLat: 38.95,
      areaLon: -77.15,
      areaLabel: `near ${fullName(potomac.name)}`,
      ...{ clarity: 'clear', surface: null, level: 'rising', debris: false, crowds: false, wadeable: true },
      weather: WEATHER,
      cfs: 8120,
      heightFt: 4.61,
      flagCount: 0,
      delaySeconds: 0,
      createdAt: toIso(clock.now()),
      expiresAt: toIso(clock.now() + 72 * HOUR),
    });
    const reports = await me.list({ siteId: '01646500' });
    assert.deepEqual(reports, [body]);
    assert.equal(reportListSchema.parse({ reports }).reports[0].createdAt, clock.now());
  });

  check('a stale gauge lends its report no reading', async (me) => {
    const { body } = await me.post(draftAt(world.examples.stale));
    assert.deepEqual([body.cfs, body.heightFt], [null, null]);
  });

  check('gaugeless reports take the name of their state, and are read by box, newest first', async (me) => {
    const first = await me.post(draftAt({ lat: 52.9, lon: 173.1 }, { id: undefined }));
    assert.equal(first.body.areaLabel, 'Alaska');
    assert.deepEqual(await idsIn('170,50,-160,56'), [first.body.id]);
    clock.advance(1);
    const second = await me.post(draftAt({ lat: 53.85, lon: -166.55 }));
    assert.deepEqual(await idsIn('170,50,-160,56'), [second.body.id, first.body.id]);
    assert.deepEqual(await idsIn('-167,53,-166,54'), [second.body.id]);
    assert.deepEqual(await idsIn('-160,50,170,56'), []);
  });

  check('a bad report is refused with its cause', async (me) => {
    const refusals = [
      [{ clarity: null }, /at least one word/],
      [{ clarity: 'murky' }, /clarity must be one of: clear, muddy/],
      [{ debris: 'yes' }, /debris must be true or false/],
      [{ areaLat: 38.9495 }, /areaLat must be rounded to 0.05/],
      [{ areaLon: 200 }, /areaLon must be a number from -180 to 180/],
      [{ areaLat: 39.2 }, /over 15 miles/],
      [{ siteId: '99999999' }, /not a known gauge/],
      [{ siteId: null, areaLat: 51.5, areaLon: -0.1 }, /outside the United States/],
      [{ weather: { ...WEATHER, condition: 'call 555-0100' } }, /weather.condition must be one of/],
      [{ id: '7' }, /id must be a UUID/],
    ];
    for (const [changes, cause] of refusals) {
      const { status, body } = await me.post(draftAt(potomac, changes));
      assert.equal(status, 400);
      assert.match(body.error.message, cause);
    }
    assert.match((await createInstall(url, '').post(draftAt(potomac))).body.error.message, /X-Author-Key/);
    assert.equal((await me.post(draftAt(potomac, { note: 'x'.repeat(8200) }))).status, 413);
    assert.equal((await me.post(draftAt(potomac))).status, 201);
  });

  check("a resent post is stored once, and its id is nobody else's to use", async (me) => {
    const draft = draftAt({ lat: 46.85, lon: -114.5 });
    const first = await me.post(draft);
    clock.advance(1);
    const again = await createInstall(url, me.key.toUpperCase()).post({
      ...draft,
      id: draft.id.toUpperCase(),
    });
    assert.deepEqual([first.status, again.status, again.body], [201, 200, first.body]);
    assert.equal((await createInstall(url).post(draft)).status, 400);
    assert.deepEqual(await idsIn('-115,46,-114,47'), [draft.id]);
  });

  check('only its author deletes a report, which stays deleted and still counts', async (me) => {
    const place = { lat: 44.5, lon: -110.5 };
    const draft = draftAt(place);
    await me.post(draft);
    assert.equal((await createInstall(url).remove(draft.id)).status, 403);
    assert.deepEqual(await idsIn('-111,44,-110,45'), [draft.id]);
    assert.equal((await me.remove(draft.id)).status, 204);
    assert.equal((await me.remove(draft.id)).status, 404);
    assert.equal((await me.post(draft)).status, 404);
    assert.equal((await me.post(draftAt(place))).status, 429);
    assert.deepEqual(await idsIn('-111,44,-110,45'), []);
  });

  check('areas count the reports that are shown, and name the newest', async () => {
    const postAt = async (lon) => (await createInstall(url).post(draftAt({ lat: 41, lon }))).body;
    const [hidden] = [await postAt(-101), await postAt(-101), await postAt(-103)];
    clock.advance(MINUTE);
    const { createdAt } = await postAt(-101);
    for (let flags = 0; flags < 3; flags++) await createInstall(url).flag(hidden.id);
    const { body } = await call(`${url}/reports/areas?bbox=-102,40,-100,42`);
    assert.deepEqual(body.areas, [{ areaLat: 41, areaLon: -101, count: 2, newestAt: createdAt }]);
    assert.equal((await call(`${url}/reports/areas`)).body.error.message, 'bbox is required.');
  });

  check('it takes three installs to hide a report', async (me) => {
    const bbox = '-106,39,-105,40';
    const { id } = (await createInstall(url).post(draftAt({ lat: 39.5, lon: -105.5 }))).body;
    const flags = await Promise.all([
      me.flag(id),
      me.flag(id),
      createInstall(url, me.key.toUpperCase()).flag(id),
    ]);
    assert.deepEqual(countStatuses(flags), { 204: 3 });
    await createInstall(url).flag(id);
    assert.equal((await me.list({ bbox }))[0].flagCount, 2);
    await createInstall(url).flag(id);
    assert.deepEqual(await idsIn(bbox), []);
    for (const unknown of [randomUUID(), 'no-such-id']) assert.equal((await me.flag(unknown)).status, 404);
  });

  check('reinstalling at one public address flags once, and private addresses count by install', async () => {
    // The ids are fixed, because two addresses share their byte for one report in 256.
    async function countAfter(number, addresses) {
      const id = `00000000-0000-4000-8000-00000000000${number}`;
      await createInstall(url).post(draftAt({ lat: 44, lon: -110 }, { id }));
      await Promise.all(addresses.map((address) => createInstall(url).flag(id, address)));
      const reports = await createInstall(url).list({ bbox: '-110,44,-110,44' });
      return reports.find((report) => report.id === id)?.flagCount ?? 'hidden';
    }
    assert.equal(await countAfter(1, ['203.0.113.7', '203.0.113.7', '::ffff:203.0.113.7']), 1);
    assert.equal(await countAfter(2, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::3']), 1);
    assert.equal(await countAfter(3, ['203.0.113.7', '203.0.113.8', '2001:db8::1']), 'hidden');
    assert.equal(await countAfter(4, ['10.0.0.5', '10.0.0.5', '::ffff:10.0.0.5']), 'hidden');
  });

  check('weather can follow its report, from its author and only once', async (me) => {
    const { id } = (await me.post(draftAt({ lat: 44, lon: -109 }))).body;
    const listed = async () => (await me.list({ bbox: '-109,44,-109,44' }))[0].weather;
    assert.equal((await createInstall(url).addWeather(id, WEATHER)).status, 403);
    assert.equal((await me.addWeather(id, { ...WEATHER, condition: 'Buy now' })).status, 400);
    assert.equal(await listed(), null);
    assert.equal((await me.addWeather(id, WEATHER)).status, 204);
    assert.equal((await me.addWeather(id, { ...WEATHER, tempC: 30 })).status, 204);
    assert.deepEqual(await listed(), WEATHER);
  });

  check('the limits say when to try again, and lift at that time', async (me) => {
    const waitOf = async (draft) => {
      const { status, headers, body } = await me.post(draft);
      assert.deepEqual([status, body.error?.code], [429, 'reportLimit']);
      return Number(headers.get('Retry-After')) * 1000;
    };
    const site = world.examples.normal;
    await me.post(draftAt(site));
    clock.advance(10 * MINUTE);
    assert.equal(await waitOf(draftAt(site)), 20 * MINUTE);
    clock.advance(20 * MINUTE);
    assert.equal((await me.post(draftAt(site))).status, 201);

    const kansas = (step) => draftAt({ lat: 38 + step / 10, lon: -99 });
    const burst = await Promise.all(Array.from({ length: 12 }, (_, step) => me.post(kansas(step))));
    assert.deepEqual(countStatuses(burst), { 201: 8, 429: 4 });
    assert.equal(await waitOf(kansas(13)), DAY - 30 * MINUTE);
    clock.advance(DAY - 30 * MINUTE);
    assert.equal((await me.post(kansas(13))).status, 201);
  });

  check('a report is gone after 72 hours', async (me) => {
    const site = world.examples.low;
    const { body } = await me.post(draftAt(site));
    clock.advance(72 * HOUR);
    assert.deepEqual(await me.list({ siteId: site.siteId }), [body]);
    clock.advance(1);
    assert.deepEqual(await me.list({ siteId: site.siteId }), []);
    assert.deepEqual(await idsIn('-180,-90,180,90'), []);
    assert.equal((await me.flag(body.id)).status, 404);
  });
}
