import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { needsShared, sharedPath } from '../../support/shared.js';
import * as support from './support.js';

const { fabricPath, openFeeds, usgsPath } = support;

const readRecording = (name) => readFileSync(sharedPath('recordings', name), 'utf8');

/** Every place in a document with the types found there, as `'.features[].id' => Set {'string'}`. */
function shapeOf(value, path = '', shape = new Map()) {
  if (!shape.has(path)) shape.set(path, new Set());
  if (value === null) return shape;
  shape.get(path).add(Array.isArray(value) ? 'array' : typeof value);
  if (typeof value !== 'object') return shape;
  for (const [key, inner] of Object.entries(value)) {
    shapeOf(inner, Array.isArray(value) ? `${path}[]` : `${path}.${key}`, shape);
  }
  return shape;
}

/** The same fields as the recording asked for. */
const likeRecorded = (collection, query) => (recorded) =>
  usgsPath(collection, `${query}&properties=${Object.keys(recorded.features[0].properties)}`);

const FLOODED = { lat: 30.3, lon: -98.4 };
const WEATHER = 'temperature_2m,weather_code,wind_speed_10m';

// [recording, path]. These have every recorded key.
const WHOLE = [
  ['usgs/v1_combined-metadata_catalog_page1.json', likeRecorded('combined-metadata', 'limit=200')],
  [
    'usgs/v1_continuous_chain_page1.json',
    likeRecorded('continuous', 'monitoring_location_id=USGS-01646500&time=P1D&skipGeometry=true'),
  ],
  ['usgs/v1_latest-continuous_bbox_P7D.json', likeRecorded('latest-continuous', 'skipGeometry=true')],
  ['usgs/error_400_limit.json', usgsPath('continuous', 'limit=50001')],
  ['usgs/stats_normals_nan.json', support.NORMALS],
  ['usgs/stats_normals_empty.json', `${support.NORMALS}&monitoring_location_id=USGS-0`],
  ['rivers/nldi-upstream-nwissite-01646500.json', support.UPSTREAM],
  ['rivers/nldi-site-05427718.json', '/nldi/linked-data/nwissite/USGS-01646500'],
  ['rivers/fabric-flowlines-empty.json', fabricPath('nhdflowline_network', 'bbox=-150,61,-149,62')],
  ['noaa/gauges-bbox-skagit-nooksack.json', '/nwps/v1/gauges'],
  ['noaa/gauge-404.json', '/nwps/v1/gauges/ZZZZ9'],
  ['noaa/stageflow-forecast-AMAT2.json', '/nwps/v1/gauges/BRKM2/stageflow/forecast'],
  ['noaa/stageflow-forecast-empty.json', '/nwps/v1/gauges/POOL0/stageflow/forecast'],
  ['noaa/alerts-point-empty-nyc.json', `${support.ALERTS}&event=Tsunami Warning`],
];

// These leave out keys that describe more than the world knows.
const TRIMMED = [
  ['rivers/fabric-flowlines-bbox.json', fabricPath('nhdflowline_network', '')],
  ['rivers/fabric-nhdarea-submerged-stream.json', fabricPath('nhdarea', '')],
  ['rivers/fabric-nhdwaterbody-bbox.json', fabricPath('nhdwaterbody', '')],
  [
    'weather/openmeteo-current-metric.json',
    support.weatherPath(support.potomac, `current=${WEATHER}&hourly=precipitation,${WEATHER}`),
  ],
  ['noaa/gauge-01646500-BRKM2.json', '/nwps/v1/gauges/BRKM2'],
  ['noaa/EDITED-alerts-national-2026-07-15.json', support.ALERTS],
];

for (const entry of [...WHOLE, ...TRIMMED]) {
  const [name, path] = entry;
  test(`keys and types agree with ${name}`, needsShared, async (t) => {
    const { feeds, json } = await openFeeds(t);
    feeds.setAlerts(FLOODED, [{ event: 'Flood Warning' }, { event: 'Flood Watch' }]);
    const recording = JSON.parse(readRecording(name));
    const answer = await json(typeof path === 'string' ? path : path(recording));
    assert.equal(answer.features?.length > 0, recording.features?.length > 0);

    // The JSON-LD context is an object in some recordings and a list in others.
    const [recorded, served] = [recording, answer].map((body) => shapeOf({ ...body, '@context': null }));
    for (const [place, types] of served) {
      assert.ok(recorded.has(place), `${place} was never recorded`);
      const known = recorded.get(place);
      for (const type of types) assert.ok(known.size === 0 || known.has(type), `${place} is a ${type}`);
    }
    if (WHOLE.includes(entry)) assert.deepEqual([...served.keys()].sort(), [...recorded.keys()].sort());
  });
}

test('the report’s columns are NOAA’s, in order', needsShared, async (t) => {
  const { get } = await openFeeds(t);
  const headerOf = (text) => text.slice(0, text.indexOf('\n')).trim().split(',');
  const served = headerOf(await (await get(support.REPORT)).text());
  const recorded = headerOf(readRecording('noaa/EDITED-all-gauges-report-2024-07.csv'));
  assert.deepEqual(
    served,
    recorded.filter((column) => served.includes(column)),
  );
});
