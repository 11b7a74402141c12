import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { FeedError } from '../../../server/lib/errors.js';
import { fetchCatalog } from '../../../server/feeds/usgs/catalog.js';
import { fetchLatest, fetchReadings } from '../../../server/feeds/usgs/readings.js';
import { fetchNormals } from '../../../server/feeds/usgs/statistics.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const SPAN = { from: Date.parse('2026-06-10'), to: Date.parse('2026-06-24') };
const FLOW = { siteId: '01646500', param: 'flow', seriesId: 'a' };

/** A connection whose every answer is `answerTo(url, how many came before)`. */
function connectionTo(answerTo) {
  const urls = [];
  const getJson = async (url, { schema }) =>
    schema.parse(answerTo(new URL(url), urls.push(new URL(url)) - 1));
  return { service: 'USGS', baseUrl: 'https://usgs.example', feedClient: { getJson }, urls };
}

const answering = (...pages) => connectionTo((_url, index) => pages[index]);

const rows = (...list) => ({
  features: list.map((row) => ({
    properties: { time_series_id: 'a', time: '2026-06-11T00:00:00+00:00', ...row },
  })),
});

const recording = (name) =>
  JSON.parse(
    readFileSync(sharedPath('recordings', 'usgs', `${name}.json`), 'utf8').replaceAll(
      'api.waterdata.usgs.gov',
      'usgs.example',
    ),
  );

/** The page with fields that its request did not ask for. */
const withFields = (page, fields) => ({
  ...page,
  features: page.features.map(({ properties, geometry }) => ({
    properties: { ...fields, ...properties },
    geometry: geometry ?? { coordinates: [-88, 34] },
  })),
});

test('what is no possible number becomes null, with its reason, and never 0', async () => {
  const cases = [
    [{ value: '181' }, 181, null],
    [{ value: '0.0000' }, 0, null],
    [{ value: '-210', qualifier: ['ESTIMATED'] }, -210, null],
    [{ value: '-999999' }, null, 'unavailable'],
    [{ value: '-999999.0', qualifier: ['ICE'] }, null, 'ice'],
    [{ value: null, qualifier: ['EQUIP', 'ICE'] }, null, 'ice'],
    [{ value: null, qualifier: ['EQUIP'] }, null, 'equipment'],
    [{ value: null, qualifier: ['SEASONAL'] }, null, 'seasonal'],
    [{ value: null, qualifier: ['FLOOD'] }, null, 'flood'],
    [{ value: null, qualifier: ['DRY'] }, null, 'dry'],
    [{ value: ' ', qualifier: ['RATINGDEV'] }, null, 'unavailable'],
    [{ value: '1e30' }, null, 'unavailable'],
    [{ value: '5', unit_of_measure: 'm^3/s' }, null, 'unavailable'],
  ];
  for (const [row, ...expected] of cases) {
    const { value, status } = (await fetchLatest(answering(rows(row)), ['flow'])).get('a');
    assert.deepEqual([value, status], expected, JSON.stringify(row));
  }
});

test('a number keeps its caveat, and an odd side field costs nothing', async () => {
  const cases = [
    [{ qualifier: ['ESTIMATED'] }, 'estimated'],
    [{ qualifier: ['ESTIMATED', 'ICE'] }, 'ice'],
    [{ qualifier: ['BACKWATER'] }, 'backwater'],
    [{ qualifier: 'GREATERTHAN' }, 'over'],
    [{ qualifier: [null, 'LESSTHAN'] }, 'under'],
    [{ qualifier: [null], approval_status: 7, unit_of_measure: {} }, null],
  ];
  for (const [row, expected] of cases) {
    const { value, caveat } = (await fetchLatest(answering(rows({ value: '120', ...row })), ['flow'])).get(
      'a',
    );
    assert.deepEqual([value, caveat], [120, expected], JSON.stringify(row));
  }
});

async function siteWith(...series) {
  const site = {
    monitoring_location_id: 'USGS-12000000',
    monitoring_location_name: 'A',
    site_type_code: 'ST-TS',
  };
  const features = series.map((properties) => ({ properties }));
  return (await fetchCatalog(answering(withFields({ features }, site))))[0];
}

test('the whole river is preferred to an older series of a part of it', async () => {
  const site = await siteWith(
    { id: 'a', parameter_code: '00060', web_description: 'Spillway', begin: '1990-01-01' },
    {
      id: 'b',
      parameter_code: '00060',
      web_description: 'Total, spillway and turbines',
      begin: '2010-01-01',
    },
  );
  assert.deepEqual([site.seriesIds.flow, site.tidal], [['b', 'a'], true]);
});

test('an elevation is the height only of a site that has no gage height, or has long given it up', async () => {
  const elevation = { id: 'elevation', parameter_code: '63160', end: '2026-06-01' };
  const heightsWith = async (...ends) =>
    (await siteWith(elevation, ...ends.map((end) => ({ id: 'stage', parameter_code: '00065', end }))))
      .seriesIds.height;
  assert.deepEqual(await heightsWith(), ['elevation']);
  assert.deepEqual(await heightsWith('2026-03-01'), ['stage']);
  assert.deepEqual(await heightsWith('2019-10-01'), ['elevation']);
});

test('readings are sorted by instant, once each, across a clock change', async () => {
  const [first, second] = ['2026-11-01T01:00:00-04:00', '2026-11-01T01:00:00-05:00'];
  const page = rows(
    { time: second, value: '2' },
    { time: first, value: '1' },
    { time: second, value: '2' },
    { time: 'noon', value: '9' },
  );
  const readings = (await fetchReadings(answering(page), [FLOW], SPAN)).get('a');
  assert.deepEqual(
    readings.map(({ t, value }) => [t - Date.parse(first), value]),
    [
      [0, 1],
      [HOUR, 2],
    ],
  );
});

test('a slow, cancelled or overlong query is split, and any other refusal is final', async () => {
  const series = ['1', '2', '3'].map((id) => ({ siteId: id, param: 'flow', seriesId: `USGS-${id}` }));
  const refusingLists = (refusal) =>
    connectionTo((url) => {
      const ids = url.searchParams.get('time_series_id');
      if (ids.includes(',')) throw new FeedError('USGS', refusal.kind ?? 'rejected', refusal);
      return rows({ time_series_id: ids, value: '1' });
    });
  const tooMuch = [
    { status: 400, body: '{"code":"InvalidQuery","description":"Long running query has been cancelled."}' },
    { status: 403, body: '<html>' },
    { status: 414 },
    { kind: 'serverError', status: 504 },
    { kind: 'timeout' },
  ];
  for (const refusal of tooMuch)
    assert.equal((await fetchReadings(refusingLists(refusal), series, SPAN)).size, 3);

  const badKey = refusingLists({ status: 403, body: '{"error":{"code":"API_KEY_INVALID"}}' });
  await assert.rejects(fetchReadings(badKey, series, SPAN), { status: 403 });
  assert.equal(badKey.urls.length, 1);
});

describe('recorded answers', needsShared, () => {
  test('paging stops at the link that leads back to page 2', async () => {
    const pages = ['1', '2', '3', '4_echo'].map((page) =>
      withFields(recording(`v1_continuous_chain_page${page}`), { time_series_id: 'a' }),
    );
    const connection = answering(...pages);
    const readings = (await fetchReadings(connection, [FLOW], SPAN)).get('a');
    assert.deepEqual([connection.urls.length, readings.length], [3, 6]);
    assert.deepEqual(readings.at(-1), {
      t: Date.parse('2026-10-01T00:25Z'),
      value: 2700,
      qualifiers: [],
      status: null,
      caveat: null,
      provisional: true,
    });
  });

  test('every flow, height and temperature is read as published', async () => {
    const params = { '00060': 'flow', '00065': 'height', '00010': 'temperature' };
    const names = [
      'v0_latest-continuous_01646500',
      'v0_latest-continuous_07374000',
      'v0_continuous_15484000_2days',
      'v0_continuous_2sites_7series_post',
    ];
    for (const page of names.map(recording)) {
      const published = page.features
        .map((row) => row.properties)
        .filter((row) => params[row.parameter_code]);
      const series = published.map((row) => ({
        siteId: row.monitoring_location_id,
        seriesId: row.time_series_id,
        param: params[row.parameter_code],
      }));
      const readings = await fetchReadings(answering({ features: page.features }), series, SPAN);
      assert.ok(published.length > 0);
      for (const row of published) {
        const { value } = readings.get(row.time_series_id).find(({ t }) => t === Date.parse(row.time));
        assert.equal(value, row.value && Number(row.value));
      }
    }
    assert.equal((await fetchReadings(answering(recording('v0_continuous_empty')), [FLOW], SPAN)).size, 0);
  });

  test('the national sample keeps its numbers, and a reason for each missing one', async () => {
    const { features } = recording('v1_latest-continuous_national_sample');
    const published = features.map(({ properties }, index) => ({
      ...properties,
      time_series_id: `${index}`,
    }));
    const latest = [...(await fetchLatest(answering(rows(...published)), ['flow'])).values()].flat();
    assert.deepEqual(
      latest.map(({ value }) => value),
      published.map(({ value }) => value && Number(value)),
    );
    assert.ok(latest.every(({ value, status }) => (value === null) === (status !== null)));
    assert.ok(latest.some(({ status }) => status === 'ice'));
  });

  test('the catalog keeps leading zeros, and only rivers', async () => {
    const { features } = recording('v1_combined-metadata_catalog_page1');
    const fields = {
      state_code: '06',
      time_zone_abbreviation: 'MST',
      uses_daylight_savings: 'N',
      drainage_area: null,
    };
    const sitesOfType = (type) =>
      fetchCatalog(answering(withFields({ features }, { ...fields, site_type_code: type })));
    assert.deepEqual((await sitesOfType('ST-DCH'))[0], {
      siteId: '0204289402',
      name: 'STORM DRAIN AT CRANEYBROOK LANE AT EDGEFIELD, VA',
      lat: 36.8835444444444,
      lon: -76.3806361111111,
      stateCd: 'CA',
      timeZone: 'America/Phoenix',
      drainageSqMi: null,
      seriesIds: { flow: [], height: ['02d8b2a80bec4b09840092611dd2e94f'], temperature: [], turbidity: [] },
      tidal: false,
      heightIsElevation: false,
      usgsNumber: '204289402',
    });
    assert.deepEqual(await sitesOfType('LK'), []);
  });

  test('tied series are ranked the same in any order', async () => {
    const site = {
      monitoring_location_id: 'MD007-02431011',
      monitoring_location_name: 'LOCK',
      site_type_code: 'ST',
    };
    const { features } = withFields(recording('v1_combined-metadata_sublocations'), site);
    for (const order of [features, features.toReversed()]) {
      const [{ siteId, seriesIds }] = await fetchCatalog(answering({ features: order }));
      assert.equal(siteId, 'MD007-02431011');
      assert.deepEqual(
        seriesIds.height.map((id) => id.slice(0, 4)),
        ['0001', '4f9b', 'e415'],
      );
    }
  });

  test('percentiles are found by month and day, from the longer record of flow', async () => {
    const normalsIn = async (page, siteId) =>
      (await fetchNormals(answering(page), [siteId], SPAN)).get(siteId);
    assert.deepEqual(await normalsIn(recording('stats_normals_feb29'), '01646500'), {
      '02-29': { p25: 9655, p50: 14000, p75: 29500 },
    });
    assert.equal((await normalsIn(recording('stats_normals_nan'), '12100490'))['06-18'].p50, 1770);
    assert.equal(await normalsIn(recording('stats_normals_empty'), '01646500'), undefined);

    const ofHeight = recording('stats_normals_two_series');
    const ofFlow = JSON.parse(JSON.stringify(ofHeight).replaceAll('00065', '00060'));
    assert.equal(await normalsIn(ofHeight, '12396500'), undefined);
    assert.equal((await normalsIn(ofFlow, '12396500'))['11-10'].p50, 87.75);
  });
});
