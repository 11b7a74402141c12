import assert from 'node:assert/strict';
import { test } from 'node:test';
import { floorTo, HOUR, MINUTE } from '../../../rules/time.js';
import { BOX, fabricPath, nextOf, NOW, openFeeds, potomac, UPSTREAM, weatherPath, world } from './support.js';

test('the fabric pages the world’s rivers by offset, and filters them by order', async (t) => {
  const { json } = await openFeeds(t);
  const reaches = world.reaches(BOX, 2).sort((a, b) => a.id - b.id);
  let page = await json(fabricPath('nhdflowline_network', 'filter=streamorde > 1'));
  assert.deepEqual([page.numberReturned, page.numberMatched], [10, reaches.length]);

  const { features } = page;
  while (nextOf(page)) {
    page = await json(nextOf(page));
    features.push(...page.features);
  }
  assert.deepEqual(
    features.map(({ geometry }) => geometry),
    reaches.map(({ coords }) => ({ type: 'MultiLineString', coordinates: [coords] })),
  );
  assert.equal((features[0].properties.totdasqkm / reaches[0].drainageSqMi).toFixed(2), '2.59');

  const mixed = await json(
    fabricPath('nhdflowline_network', "filter=streamorde IN (2, 3) AND ftype <> 'Pipeline'"),
  );
  assert.equal(mixed.numberMatched, reaches.filter(({ order }) => order <= 3).length);
});

test('the fabric has banks as river, and ponds off the network', async (t) => {
  const { rows } = await openFeeds(t);
  const query = 'limit=500&properties=ftype,onoffnet';
  const banks = await rows(fabricPath('nhdarea', query));
  assert.equal(banks.length, world.banks(BOX).length);
  assert.deepEqual(banks[0], { ftype: 'StreamRiver', onoffnet: 1 });
  assert.deepEqual((await rows(fabricPath('nhdwaterbody', query)))[0], { ftype: 'LakePond', onoffnet: 0 });
});

test('NLDI lists upstream gauges with the starting site and one that is no gauge', async (t) => {
  const { rows, status } = await openFeeds(t);
  const idsAt = async (path) => (await rows(path)).map(({ identifier }) => identifier.slice(5)).sort();
  const extras = ['01646500', '016465007777777'];

  assert.ok(world.upstream('01646500').length > 0);
  assert.deepEqual(await idsAt(UPSTREAM), [...world.upstream('01646500'), ...extras].sort());
  assert.deepEqual(await idsAt(UPSTREAM.replace('distance=500', 'distance=0.1')), extras);
  assert.equal(await status(UPSTREAM.replace('01646500', '00000000')), 404);
  assert.equal(await status(UPSTREAM.replace('/UM/', '/UP/')), 400);
});

test('hourly rain is the world’s rain of the hour before each time', async (t) => {
  const { json, clock } = await openFeeds(t);
  let wetHour = floorTo(NOW, HOUR);
  while (world.rainMm(potomac, wetHour) < 1) wetHour += HOUR;
  clock.time = wetHour + 40 * MINUTE;

  const query = 'current=precipitation,weather_code&hourly=precipitation&past_hours=24&forecast_hours=48';
  const { current, hourly } = await json(weatherPath(potomac, `${query}&timeformat=unixtime`));
  assert.deepEqual([hourly.time.length, hourly.time[24] * 1000], [72, wetHour]);
  assert.equal(hourly.precipitation[25], world.rainMm(potomac, wetHour));
  assert.ok(Math.abs(current.precipitation - hourly.precipitation[25] / 4) < 0.06);
  assert.ok(current.weather_code >= 61);
});

test('weather follows the season and the latitude, and days start at midnight', async (t) => {
  const { json, status, clock } = await openFeeds(t);
  const { hourly } = await json(weatherPath(potomac, 'hourly=precipitation&past_days=1&forecast_days=3'));
  assert.deepEqual([hourly.time[0], hourly.time.at(-1)], ['2027-01-06T00:00', '2027-01-09T23:00']);
  assert.equal(await status(weatherPath({ lat: 200, lon: 0 }, 'current=precipitation')), 400);

  const celsiusAt = async (point) =>
    (await json(weatherPath(point, 'current=temperature_2m'))).current.temperature_2m;
  const duluth = { lat: 46.8, lon: -92.1 };
  assert.ok((await celsiusAt(duluth)) < 0);
  assert.ok((await celsiusAt({ lat: 25.8, lon: -80.2 })) > 15);
  clock.time = Date.UTC(2027, 6, 15, 19);
  assert.ok((await celsiusAt(duluth)) > 18);
});
