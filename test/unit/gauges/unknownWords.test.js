import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  catalogSchema,
  encodeCatalog,
  encodeLatest,
  joinColumns,
  latestSchema,
} from '../../../rules/gauges/columns.js';
import { gaugeSchema, toWireGauge } from '../../../rules/gauges/schemas.js';
import { alertsSchema, outlookSchema } from '../../../rules/outlook/schemas.js';
import { reportListSchema } from '../../../rules/reports/schemas.js';
import { toIso } from '../../../rules/time.js';
import { gaugeWith, NOW } from '../chart/support.js';

const TIME = toIso(NOW);
const GAUGE = gaugeWith({
  name: 'POTOMAC RIVER',
  lat: 39,
  lon: -77,
  stateCd: 'MD',
  latestCfs: 8120,
  flowClass: 'high',
  trend: 'rising',
  floodAlert: 'warning',
  fetchedAt: NOW,
});

const WITHOUT = {
  lead: 'flow',
  flowClass: 'unknown',
  trend: 'unknown',
  status: null,
  caveat: null,
  floodCategory: null,
  forecastCategory: null,
  floodAlert: null,
};

test('an unknown word costs one field of one gauge, alone or in the country’s columns', () => {
  for (const [field, fallback] of Object.entries(WITHOUT)) {
    const odd = { ...GAUGE, siteId: '01646501', [field]: 'newWord' };
    const expected = { ...odd, [field]: fallback };
    assert.deepEqual(gaugeSchema.parse(toWireGauge(odd)), expected);
    const country = { gauges: [GAUGE, odd], fetchedAt: NOW };
    assert.deepEqual(
      joinColumns(catalogSchema.parse(encodeCatalog(country)), latestSchema.parse(encodeLatest(country))),
      [GAUGE, expected],
    );
  }
});

test('an outlook outlasts an unknown category or stage', () => {
  const floodStages = { action: 5, minor: 10, moderate: 12, major: 14 };
  const outlook = outlookSchema.parse({
    checkedAt: TIME,
    forecast: null,
    floodStages: { ...floodStages, record: 28 },
    floodCategory: 'low_water',
    floodCategoryAt: TIME,
    rain: null,
    upstream: null,
    failed: ['tides'],
  });
  assert.deepEqual([outlook.floodStages, outlook.floodCategory], [floodStages, null]);
});

test('an alert of an unknown level is kept, as a warning', () => {
  const blank = { headline: null, description: null, instruction: null, onset: null, ends: null };
  const alert = { ...blank, id: '1', event: 'Dam Break Warning', level: 'evacuation', expires: TIME };
  assert.equal(alertsSchema.parse({ alerts: [alert], checkedAt: TIME }).alerts[0].level, 'warning');
});

test('a report keeps its other words', () => {
  const report = {
    id: '7b0c0f5e-0000-4000-8000-000000000000',
    areaLat: 39,
    areaLon: -77,
    areaLabel: 'Maryland',
    clarity: 'stained',
    level: 'rising',
    cfs: null,
    heightFt: null,
    createdAt: TIME,
    expiresAt: TIME,
    flagCount: 0,
  };
  const [{ clarity, level }] = reportListSchema.parse({ reports: [report] }).reports;
  assert.deepEqual([clarity, level], [null, 'rising']);
});
