import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { startFeeds } from '../../../dev/server/feeds/index.js';
import { loadReplayWorld } from '../../../dev/server/world/replay.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const NOW = Date.parse('2027-01-07T19:07:00Z');
const RECORDED_END = Date.parse('2020-03-10T12:30:00Z');
const [UPPER, LOWER] = ['01000100', '01000200'];

const line = (siteId, ...coordinates) => ({
  properties: { site_no: siteId },
  geometry: { type: 'LineString', coordinates },
});

const TABLES = {
  'sites.csv': `site_no,name,lat,lon,state,huc,drainage_sq_mi
01000100,ALDER CREEK NR HILLTOP,33.5,-111.5,,,20
01000200,ALDER CREEK AT LOWTOWN,33.5,-111.25,AZ,,300
01000300,LOST CREEK,,,,,
`,
  'readings.csv.gz': `site_no,parameter,time,value,qualifier
01000100,00060,2020-03-10T12:30:00Z,-12.5,P
01000100,00060,2020-03-10T12:00:00Z,10,P:e
01000100,00060,2020-03-10T12:15:00Z,,P
01000200,00065,2020-03-10T12:05:00Z,3.2,P
01000300,00065,2020-03-10T12:00:00Z,1,P
`,
  'medians.csv': `site_no,month,day,p50,p10,p25,p75,p90,n_years,source
01000100,3,10,8,,,,,30,test
01000100,3,5,6,2,4,9,15,30,test
`,
  'flood-stages.csv': `site_no,lid,action,minor,moderate,major
01000200,LOWA3,2.5,3,,6
`,
};
const FLOWLINES = [
  line(UPPER, [-111.5, 33.5], [-111.4, 33.5]),
  line(null, [-111.3, 33.5], [-111.4, 33.5]),
  line(LOWER, [-111.3, 33.5], [-111.25, 33.5], [-111.2, 33.5]),
  line(null, [-111.25, 33.51], [-111.25, 33.50001]),
];

const root = mkdtempSync(join(tmpdir(), 'creekword-replay-'));
after(() => rmSync(root, { recursive: true }));

function writeFolder(changes) {
  const dir = mkdtempSync(join(root, 'folder-'));
  const files = { ...TABLES, 'flowlines.geojson': JSON.stringify({ features: FLOWLINES }), ...changes };
  for (const [name, content] of Object.entries(files)) {
    const needsZipping = name.endsWith('.gz') && typeof content === 'string';
    if (content !== null) writeFileSync(join(dir, name), needsZipping ? gzipSync(content) : content);
  }
  return dir;
}

const load = (changes) => loadReplayWorld(writeFolder(changes), NOW);
const edit = (name, before, replacement) => ({ [name]: TABLES[name].replace(before, replacement) });

test('readings and medians move by whole quarter-hours to end at any moment', async () => {
  const dir = writeFolder();
  const anyTime = fc.integer({ min: NOW, max: NOW + 800 * DAY });
  const property = fc.asyncProperty(anyTime, async (now) => {
    const world = await loadReplayWorld(dir, now);
    const end = RECORDED_END + world.shiftMs;
    assert.ok(world.shiftMs % QUARTER_HOUR === 0 && end <= now && end > now - QUARTER_HOUR);
    assert.deepEqual(world.readings(UPPER, 'flow', end - 2 * QUARTER_HOUR, end), [
      { t: end - 2 * QUARTER_HOUR, value: 10, qualifier: 'ESTIMATED' },
      { t: end - QUARTER_HOUR, value: null, qualifier: 'UNAVAIL' },
      { t: end, value: -12.5, qualifier: null },
    ]);
    assert.equal(world.latest(UPPER, 'flow', now).value, -12.5);
    assert.equal(world.latest(UPPER, 'flow', end - HOUR), null);

    const medianDaysAgo = (days) => {
      const inArizona = new Date(end - 7 * HOUR - days * DAY);
      return world.normals(UPPER, inArizona.getUTCMonth() + 1, inArizona.getUTCDate()).p50;
    };
    assert.deepEqual([-14, 0, 2, 3, 14].map(medianDaysAgo), [8, 8, 8, 6, 6]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('sites get a state, a time zone and a river, and a stray line is turned downstream', async () => {
  const world = await load();
  assert.deepEqual(
    world.sites.map(({ siteId, params }) => [siteId, ...params]),
    [
      [UPPER, 'flow'],
      [LOWER, 'height'],
    ],
  );
  assert.equal(world.site(UPPER).stateCd, 'AZ');
  assert.deepEqual(world.site(UPPER).timeZone, { abbreviation: 'MST', daylightSaving: false });
  assert.deepEqual(world.upstream(LOWER), [UPPER]);

  const reaches = world.reaches([-112, 33, -111, 34]);
  assert.deepEqual(reaches[1].coords.flat(), [-111.4, 33.5, -111.3, 33.5]);
  assert.deepEqual(
    reaches.map(({ order }) => order),
    [3, 3, 5, 1],
  );
  assert.deepEqual(
    reaches.map(({ levelPath }) => levelPath === world.site(LOWER).levelPath),
    [true, true, true, false],
  );
});

test('`until` ends the recording early, and nothing follows as time passes', async () => {
  const world = await loadReplayWorld(writeFolder(), NOW, { until: Date.parse('2020-03-10T12:05:00Z') });
  assert.equal(world.latest(LOWER, 'height', NOW).t, Date.parse('2027-01-07T19:05:00Z'));
  assert.equal(world.latest(UPPER, 'flow', NOW + DAY).value, 10);
});

test('medians, flood stages and flowlines are optional', async () => {
  const world = await load({ 'medians.csv': null, 'flood-stages.csv': null, 'flowlines.geojson': null });
  assert.equal(world.site(LOWER).noaa, null);
  assert.equal(world.normals(UPPER, 1, 7), null);
  assert.deepEqual(world.reaches([-180, -90, 180, 90]), []);
});

test("NOAA's stand-in lists a site under its recorded id, with its stages and their category", async (t) => {
  const feeds = await startFeeds({ world: await load(), now: () => NOW });
  t.after(feeds.close);
  const { usgsId, flood, status } = await (await fetch(`${feeds.env.NWPS_URL}/gauges/LOWA3`)).json();
  assert.deepEqual([usgsId, status.observed.floodCategory], [LOWER, 'minor']);
  assert.deepEqual(
    Object.values(flood.categories).map(({ stage }) => stage),
    [2.5, 3, -9999, 6],
  );
});

test('files as spreadsheets save them give the same world', async () => {
  const summarize = (world) => [
    world.sites,
    world.readings(UPPER, 'flow', 0, NOW),
    world.normals(UPPER, 1, 7),
  ];
  const expected = summarize(await load());
  for (const save of [
    (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"')}`,
    (text) => `Rivers, 2020\n\n${text.replaceAll(',', ';').replaceAll('\n', '\n;;\n\n')}`,
    (text) => text.replace('\n', '\r\n').replace(/\n$/, '\r'),
    (text) => text.replace(/^0|(?<=,)000/gm, ''),
    (text) => text.replace(/T(\d\d:\d\d):00Z/g, ' $1'),
  ]) {
    const saved = Object.entries(TABLES).map(([name, text]) => [name, save(text)]);
    assert.deepEqual(summarize(await load(Object.fromEntries(saved))), expected, String(save));
  }
});

test('a fault in the folder is named', async () => {
  await assert.rejects(loadReplayWorld(join(root, 'nowhere'), NOW), /nowhere is not a folder/);
  const readings = 'readings.csv.gz';
  for (const [changes, message] of [
    [{ 'sites.csv': null }, /sites.csv is missing/],
    [{ 'sites.csv': '' }, /sites.csv needs a header row/],
    [edit('sites.csv', '01000200', '1000100'), /row 3: site_no is "1000100". It is listed twice/],
    [edit('sites.csv', '01000200', '4.7E+14'), /row 3: .* save the column as text/],
    [edit('sites.csv', '33.5,-111.5', '-111.5,33.5'), /row 2: lat is "-111.5"/],
    [{ [readings]: Buffer.from(TABLES[readings]) }, /readings.csv.gz cannot be read/],
    [{ [readings]: gzipSync(TABLES[readings]).subarray(0, -20) }, /cannot be read: unexpected end/],
    [edit(readings, /\n.*/s, ''), /has no readings/],
    [edit(readings, '-12.5', '1,250'), /row 2: found 6 values for 5 columns/],
    [edit(readings, '-12.5', '"1,250"'), /row 2: value is "1,250"/],
    [edit(readings, '2020-03-10T12:30:00Z', '3/10/2020 12:30'), /row 2: time is/],
    [edit(readings, '2020-03-10', '2020-02-30'), /row 2: time is/],
    [edit(readings, '01000200', '01000900'), /row 5: .* a site that sites.csv lists/],
    [edit('medians.csv', '3,10', '13,10'), /medians.csv, row 2: month is "13"/],
    [edit('flood-stages.csv', 'LOWA3', 'Lowtown'), /flood-stages.csv, row 2: lid is "Lowtown"/],
    [{ 'flowlines.geojson': '{"features": [{}]}' }, /LineStrings \(at features.0.geometry/],
  ]) {
    await assert.rejects(load(changes), { name: 'ReplayError', message });
  }
});

test('the December 2025 flood replays as it was measured', needsShared, async () => {
  const siteFilter = ({ name }) => /SKAGIT|STILLAGUAMISH/.test(name);
  const world = await loadReplayWorld(sharedPath('rivers', 'pnw-2025-12'), NOW, { siteFilter });
  const mountVernon = '12200500';
  assert.equal(world.latest(mountVernon, 'flow', NOW).value, 60_700);
  assert.equal(world.latest(mountVernon, 'height', NOW).value, 27.01);
  const flows = world.readings(mountVernon, 'flow', NOW - 14 * DAY, NOW).map(({ value }) => value);
  assert.equal(Math.max(...flows), 133_000);
  assert.equal(world.normals(mountVernon, 1, 7).p50, 16_400);
  assert.ok(world.upstream(mountVernon).includes('12194000'));
  assert.deepEqual(world.upstream('12170300'), ['12167000', '12161000']);
});
