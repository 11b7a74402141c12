import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { METERS_PER_DEGREE } from '../../../rules/geo.js';
import { toRegions } from '../../../server/domain/networks/noaaRegions.js';
import { pairSites } from '../../../server/domain/networks/twins.js';
import { stationSchema } from '../../../server/feeds/colorado/rows.js';
import { parseStations } from '../../../server/feeds/noaa/stations.js';
import { rowsThatFit } from '../../../server/feeds/rows.js';
import { toUsgsNumber } from '../../../server/feeds/usgs/ids.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const north = (meters) => ({ lat: 40 + meters / METERS_PER_DEGREE, lon: -100 });

const gauge = (name, fields) => ({
  ...{ siteId: '06845000', gaugeId: '06845000', usgsNumber: '6845000', source: 'USGS', hasFlow: true },
  ...{ name, ...north(0), ...fields },
});

const station = (name, meters, fields) => ({
  ...{ siteId: `${name} ${meters}`, source: 'other', isLive: true, hasFlow: true },
  ...{ name, ...north(meters), ...fields },
});

/** The twins that names and positions make by themselves. */
async function matchTwins(sites, shown) {
  const pairs = (await pairSites(sites, shown)).filter(({ ground }) => ground !== 'nearby');
  return new Map(pairs.map(({ site, twin }) => [site.siteId, twin]));
}

const isTwin = async (site, shown) => (await matchTwins([site], [shown])).size === 1;

test('a station is a twin by its number, or by its position and name', async () => {
  const cases = [
    ['Any Name', 8000, true, { usgsNumber: '6845000' }],
    ['Any Name', 40_000, false, { usgsNumber: '6845000' }],
    ['North Fork Pine Creek (NE) at Highway 6', 400, true],
    ['Lower North Fork Pine River at Highway 6', 400, true],
    ['North Fork Pine Creek at Highway 6', 900, false],
    ['North Fork Pine Creek at Elm', 900, true],
    ['North Fork Pine Creek near Elm', 2500, true],
    ['North Fork Pine Creek at Elm', 2500, false],
    ['North Fork Pine Creek near Elm', 4000, false],
    ['North Fork Pine Creek at Highway 6 near Elm', 900, true],
    ['Platte River Basin at North Fork Pine Creek near Elm', 90, true],
    ['North Fork Pine Creek near Elm', 2500, false, { usgsNumber: '6845010' }],
  ];
  for (const [name, meters, expected, fields] of cases) {
    assert.equal(
      await isTwin(station(name, meters, fields), gauge('NF PINE C NR ELM, NE')),
      expected,
      `${name} ${meters}`,
    );
  }
});

test('two rivers side by side stay two', async () => {
  const pairs = [
    ['NF PINE C NR ELM, NE', 'Pine Creek near Elm'],
    ['NF PINE C NR ELM, NE', 'South Fork Pine Creek near Elm'],
    ['CLEAR CREEK AT ELM, NE', 'Bear Creek at Elm'],
    ['LITTLE PINE CREEK AT ELM, NE', 'Pine Creek at Elm'],
    ['SALMON RIVER AB EAST FORK NR CLAYTON ID', 'East Fork Salmon River near Clayton'],
    ['TARRYALL CREEK AT COMO, CO', 'Rock Creek above confluence with Tarryall Creek at Como'],
    ['TARRYALL CREEK AT COMO, CO', 'Rock Creek at Tarryall Creek at Como'],
    ['OTTER TAIL RIVER DIVERSION AT ELM, MN', 'Otter Tail River at Elm'],
    ['PINE CREEK ABOVE ELM DITCH, CO', 'Pine Creek below Elm Ditch'],
    ['PINE CREEK BELOW ELM DAM, CO', 'Pine Creek at Elm Dam HW near Oak'],
  ];
  for (const [ours, theirs] of pairs)
    assert.equal(await isTwin(station(theirs, 40), gauge(ours)), false, theirs);
});

test('readings may join sites whose names leave it open, but none whose names oppose each other', async () => {
  const cases = [
    ['Los Pinos River near Oak', 0, 'nearby'],
    ['Los Pinos River near Oak', 200, undefined],
    ['Pine River below Elm Dam', 9000, 'nearby'],
    ['Pine River above Elm Dam', 300, undefined],
  ];
  for (const [name, meters, ground] of cases) {
    const [pair] = await pairSites([station(name, meters)], [gauge('PINE RIVER BELOW ELM DAM, CO')]);
    assert.equal(pair?.ground, ground, `${name} ${meters}`);
  }
});

test("a dam's release is the twin of the gauge below it", async () => {
  const cases = [
    ['Indian Fork bl Atwood Dam near New Cumberland OH', 223, true],
    ['Indian Fork at Atwood OH', 1800, true],
    ['Indian Fork at Atwood OH', 2500, false],
    ['Indian Fork near New Cumberland OH', 223, true],
    ['Dry Run near New Cumberland OH', 223, false, { hasFlow: false }],
    ['Dry Run near New Cumberland OH', 900, false],
    ['Indian Fork above Atwood Lake OH', 400, false],
  ];
  for (const [name, meters, expected, fields] of cases) {
    const dam = station('Atwood Dam Release, OH', meters, { belowDam: true });
    assert.equal(await isTwin(dam, gauge(name, fields)), expected, `${name} ${meters}`);
  }
});

test('of a station that one network lists twice, the live one is shown', async () => {
  const [dead, live, far] = [0, 30, 300].map((meters) =>
    station('Pine Creek at Elm', meters, { isLive: meters > 0 }),
  );
  const twins = await matchTwins([dead, live, far], []);
  assert.deepEqual(
    [...twins].map(([siteId, twin]) => [siteId, twin.gaugeId]),
    [[dead.siteId, live.siteId]],
  );
});

test('the real station lists', needsShared, async (t) => {
  const file = (...path) => readFileSync(sharedPath(...path));
  const table = (bytes) => Papa.parse(String(bytes), { header: true, skipEmptyLines: true }).data;
  const isIn = (list, name) => list.some((site) => site.name === name);

  const usgs = table(file('rivers', 'national', 'sites.csv')).map(({ site_no: siteId, name, lat, lon }) =>
    gauge(name, {
      siteId,
      gaugeId: siteId,
      usgsNumber: toUsgsNumber(siteId),
      lat: Number(lat),
      lon: Number(lon),
    }),
  );
  const report = String(file('recordings', 'noaa', 'EDITED-all-gauges-report-2024-07.csv'));
  const noaa = (await parseStations(report)).map((one) =>
    station('', 0, { ...one, siteId: one.lid, source: 'NOAA' }),
  );
  const twins = await matchTwins(noaa, usgs);

  await t.test("NOAA's adds about 2,280 river gauges to USGS's", () => {
    const own = noaa.filter(({ siteId }) => !twins.has(siteId));
    t.diagnostic(`NOAA: ${own.length} of ${noaa.length}`);
    assert.ok(Math.abs(own.length - 2280) < 20);
    const doubles = [
      'Williamson Creek at Manchaca Road at Austin', // its number has lost a zero
      'Sand Creek (CO) near Commerce City', // its number is 3.94839E+14
      'Mustinka River at Wheaton', // its number is mistyped
      'Guyandotte River at Pineville', // it has no number
      'Columbia River at Vancouver', // no number, and placed 2 km off
      'Atchafalaya River at Morgan City', // USGS calls it the Lower Atchafalaya
    ];
    for (const name of doubles) assert.ok(isIn(noaa, name) && !isIn(own, name), name);
    const neighbors = [
      'South Fork Powell River at Big Stone Gap',
      'Chowchilla Bypass at Ripperdan',
      'Pilchuck River at Menzel Lk Rd',
      'Pilchuck Creek above Pilchuck Creek',
      'Platte River near Cozad (North Channel)',
      'Platte River near Cozad (South Channel)',
    ];
    for (const name of neighbors) assert.ok(isIn(own, name), name);
    assert.equal(toRegions(noaa).length, 7);
  });

  await t.test('the hardest pairs come out as they were model-labelled', () => {
    const gaugeIds = {
      BRKM2: '01646500',
      LTWT1: '03410210', // the Big South Fork, which USGS calls the South Fork
      MEPO1: '03131300', // the Black Fork, with and without its parent
      NEEW1: '12211190', // an overflow channel, listed under its river
      OBIC1: '11313405', // the Old River, listed under its delta
      PRXC1: '11313460', // the San Joaquin, listed under its delta and after its place
      DLRT2: '08451800', // a town on each bank
      KELW1: '14244180', // a street and its town
      WRGW3: '04084500', // a dam that is spelled in two ways
      PARA1: '02454000', // its number is that of the next gauge downstream
      OMRC1: undefined, // the sum of two rivers
      SLSL1: undefined, // the other side of a lock
      MLPI1: undefined, // a power plant's share of the river
      NOLT1: undefined, // the pool above a dam
      BBCC2: undefined, // "at" a town, and the other "above" it
      ETNM4: undefined, // "at" a town, and the other "near" it
      BOON4: undefined, // a reservoir, with another station at the gauge below it
      SCLO3: undefined, // above a lake, with the number and position of the gauge below it
      BECU1: undefined, // in another town, with the same
      QSGC1: undefined, // a second station in a town, with the first at the gauge
    };
    for (const [lid, gaugeId] of Object.entries(gaugeIds)) {
      assert.ok(noaa.some(({ siteId }) => siteId === lid));
      assert.equal(twins.get(lid)?.gaugeId, gaugeId, lid);
    }
  });

  await t.test("Colorado's adds about 200 more", async () => {
    const exported = file('recordings', 'networks', 'EDITED-cdss-mapviewer-stream-gages-2018-08-13.csv.gz');
    const rows = table(gunzipSync(exported))
      .filter((row) => Date.parse(`${row.datetime} UTC`) > Date.parse('2018-07-30'))
      .map((row) => ({
        ...{
          abbrev: row.dwrabbrev,
          stationName: row.statname,
          stationType: 'Stream Gage',
          parameter: row.variable,
        },
        ...{ latitude: row.latdecdeg, longitude: row.longdecdeg, usgsStationId: row.usgsstatid },
        dataSourceAbbrev: row.datasource.includes('Geological') ? 'USGS' : 'DWR',
      }));
    const rivers = rowsThatFit(stationSchema, rows).map((one) =>
      station('', 0, { ...one, siteId: one.abbrev }),
    );
    const shown = [
      ...usgs,
      ...noaa.map((one) => ({ ...one, gaugeId: twins.get(one.siteId)?.gaugeId ?? one.siteId })),
    ];
    const matched = await matchTwins(rivers, shown);
    const own = rivers.filter(({ siteId }) => !matched.has(siteId));
    t.diagnostic(`Colorado: ${own.length} of ${rivers.length}`);
    assert.ok(Math.abs(own.length - 200) < 10);
    assert.ok(isIn(rivers, 'ARKANSAS RIVER NEAR WELLSVILLE') && isIn(own, 'CHALK CREEK AT NATHROP'));
    assert.ok(isIn(rivers, 'FRYINGPAN RIVER AT MEREDITH') && !isIn(own, 'FRYINGPAN RIVER AT MEREDITH'));
    assert.ok(!rivers.some(({ name }) => /^[^ ]+ (DITCH|CANAL|RESERVOIR)/.test(name)));
  });
});
