import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { HOUR, toIso } from '../../../rules/time.js';
import { observationSchema, seriesSchema } from '../../../server/feeds/noaa/points.js';
import { parseStations } from '../../../server/feeds/noaa/stations.js';
import { answering } from './adapters.js';

const NOON = Date.parse('2027-01-07T12:00Z');
const SEEDED = { seed: 6, numRuns: 150 };

const status = (fields) => ({
  primary: 3,
  primaryUnit: 'ft',
  secondary: 1.43,
  secondaryUnit: 'kcfs',
  floodCategory: 'no_flooding',
  validTime: toIso(NOON),
  ...fields,
});

const rowAt = (hour, primary, secondary) => ({ validTime: toIso(NOON + hour * HOUR), primary, secondary });

const pointsOf = (data, [primaryUnits, secondaryUnits] = ['ft', 'kcfs']) =>
  seriesSchema.parse({ issuedTime: toIso(NOON), primaryUnits, secondaryUnits, data }).points;

test('sentinels become null before any arithmetic, and a negative stage stays', () => {
  assert.deepEqual(pointsOf([rowAt(0, -9999, -999), rowAt(1, -0.4, -9999), rowAt(2, -999, 0)]), [
    { t: NOON, height: null, flow: null },
    { t: NOON + HOUR, height: -0.4, flow: null },
    { t: NOON + 2 * HOUR, height: null, flow: 0 },
  ]);
});

test('a value is read by its unit, and not at all in a unit that we do not know', () => {
  const read = (fields) => observationSchema.parse(status(fields));
  assert.equal(read().flow, 1430);
  assert.equal(read({ secondaryUnit: 'cfs' }).flow, 1.43);
  assert.equal(read({ secondaryUnit: 'cms' }).flow, null);
  assert.equal(read({ primaryUnit: 'm' }).height, null);
  assert.equal(read({ secondary: 85_000 }).flow, null);
});

test('only a judgment of the river is a flood category', () => {
  const categoryOf = (floodCategory) =>
    observationSchema.parse(status({ floodCategory }))?.floodCategory ?? null;
  const words = ['major', 'not_defined', 'obs_not_current', 'low_threshold', 'out_of_service'];
  assert.deepEqual(words.map(categoryOf), ['major', null, null, null, null]);
});

test('flood stages that are out of order, in another unit or a flow are left out', async () => {
  async function stagesOf([action, minor, moderate, major], stageUnits = 'ft') {
    const stages = Object.entries({ action, minor, moderate, major }).map(([name, stage]) => [
      name,
      { stage },
    ]);
    const gauge = {
      lid: 'ABCD1',
      latitude: 40,
      longitude: -100,
      pedts: { observed: 'HGIRG' },
      status: { observed: status(), forecast: status() },
      flood: { stageUnits, categories: Object.fromEntries(stages) },
    };
    return (await answering(gauge).floodRecord('ABCD1')).floodStages;
  }
  assert.deepEqual(await stagesOf([-9999, 13, 14, 18]), { action: null, minor: 13, moderate: 14, major: 18 });
  assert.equal(await stagesOf([18, 10, 12, 15]), null);
  assert.equal(await stagesOf([85_000, -9999, -9999, -9999]), null);
  assert.equal(await stagesOf([5, 10, 12, 14], 'kcfs'), null);
});

test('any series reads the same in any order, with its columns swapped and rubbish among its rows', () => {
  const hundredths = fc.integer({ min: -2000, max: 900_000 }).map((number) => number / 100);
  const point = fc.record({
    hour: fc.nat(700),
    flow: fc.option(fc.nat(2_000_000)),
    height: fc.option(hundredths),
  });
  const series = fc.uniqueArray(point, { selector: ({ hour }) => hour });

  const property = fc.property(series, fc.array(fc.jsonValue()), (points, rubbish) => {
    const rows = points.map(({ hour, flow, height }) =>
      rowAt(hour, height ?? -9999, flow === null ? -999 : flow / 1000),
    );
    const swapped = rows.map((row) => ({ ...row, primary: row.secondary, secondary: row.primary }));
    const expected = points
      .toSorted((a, b) => a.hour - b.hour)
      .map(({ hour, flow, height }) => ({ t: NOON + hour * HOUR, flow, height }));
    assert.deepEqual(pointsOf([...rubbish, ...rows, ...rows]), expected);
    assert.deepEqual(pointsOf(swapped, ['kcfs', 'ft']), expected);
  });
  fc.assert(property, SEEDED);
});

const reportRow = (fields) => ({
  'location name': 'Pine Creek near Town',
  'nws shef id': 'ABCD1',
  'usgs id': '1646500',
  latitude: 40,
  longitude: -100,
  state: 'NE',
  timezone: 'CST6CDT',
  pedts: 'HGIRG',
  'in service': 'TRUE',
  ...fields,
});

const STATION = {
  lid: 'ABCD1',
  name: 'Pine Creek near Town',
  lat: 40,
  lon: -100,
  stateCd: 'NE',
  timeZone: 'America/Chicago',
  usgsNumber: '1646500',
};

test('the report gives only river stations in service, with a position', async () => {
  const count = async (fields) => (await parseStations(Papa.unparse([reportRow(fields)]))).length;
  const named = (name) => ({ 'location name': name });
  const kept = [
    { pedts: 'QRIRZ' },
    { pedts: 'HTIRG' },
    named('Lake Creek'),
    named('Elk River at Sutton Lake'),
  ];
  for (const fields of kept) assert.equal(await count(fields), 1, JSON.stringify(fields));
  const left = [
    { pedts: 'HPIRG' },
    { 'in service': 'FALSE' },
    { latitude: '' },
    { 'nws shef id': '9-Apr' },
    named('Keuka Lake at Mill Creek'),
    named('Pungo River at Belhaven (in MLLW)'),
  ];
  for (const fields of left) assert.equal(await count(fields), 0, JSON.stringify(fields));
  assert.deepEqual(await parseStations('<html>Down for maintenance</html>'), []);
});

test('the report reads the same however it is ordered, quoted, padded or saved', async () => {
  const names = [...Object.keys(reportRow()), 'remarks'];
  const saving = fc.record({
    columns: fc.shuffledSubarray(names, { minLength: names.length }),
    quotes: fc.boolean(),
    newline: fc.constantFrom('\n', '\r\n'),
  });
  const fields = fc.record({
    remarks: fc.string(),
    'usgs id': fc.constantFrom('1646500', '01646500', ' 01646500 '),
    'nws shef id': fc.constantFrom('ABCD1', 'abcd1'),
    'in service': fc.constantFrom('TRUE', 'true'),
  });
  const property = fc.asyncProperty(
    saving,
    fields,
    fc.constantFrom('', '\uFEFF'),
    async (options, row, mark) => {
      const csv = mark + Papa.unparse([reportRow(row), reportRow(row)], options);
      assert.deepEqual(await parseStations(csv), [STATION]);
    },
  );
  await fc.assert(property, SEEDED);
});

test('a long report loses no row where it is cut into pieces', async () => {
  const lids = Array.from({ length: 4000 }, (_, index) => `A${1000 + index}`);
  const rows = lids.map((lid) => reportRow({ 'nws shef id': lid, remarks: 'Two,\r\n"lines"', again: 'NE' }));
  const expected = lids.map((lid) => ({ ...STATION, lid }));
  assert.deepEqual(await parseStations(Papa.unparse(rows)), expected);
});
