import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import {
  catalogSchema,
  encodeCatalog,
  encodeLatest,
  joinColumns,
  latestSchema,
} from '../../../rules/gauges/columns.js';
import { CAVEAT_WORDS, STATUS_WORDS } from '../../../rules/gauges/condition.js';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { classifyFlow, FLOW_CLASSES } from '../../../rules/gauges/flowClass.js';
import { ALERT_LEVELS, FLOOD_STAGES } from '../../../rules/gauges/schemas.js';
import { TRENDS } from '../../../rules/gauges/trend.js';
import { HOUR } from '../../../rules/time.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const fetchedAt = Date.parse('2012-07-11T14:00:01.234Z');

const time = fc.integer({ min: fetchedAt - 1e9, max: fetchedAt + 1e6 });
const maybeNumber = fc.option(fc.integer().map((n) => n / 100));
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
const anyGauge = fc.record(
  {
    siteId: fc.stringMatching(/^(\d{8}|0\d{7}|\d{9,15}|NWS-[A-Z]{4}\d)$/),
    name: fc.string(),
    lat: degrees(90),
    lon: degrees(180),
    stateCd: fc.constantFrom('WA', 'AK', null),
    timeZone: fc.constantFrom('America/Denver', null),
    latestCfs: maybeNumber,
    latestHeightFt: maybeNumber,
    latestAt: time,
    heightAt: fc.option(time),
    medianCfsToday: maybeNumber,
    flowClass: fc.constantFrom(...FLOW_CLASSES),
    trend: fc.constantFrom(...TRENDS),
    risingFast: fc.boolean(),
    status: fc.constantFrom(null, ...Object.keys(STATUS_WORDS)),
    drainageSqMi: fc.constantFrom(null, 0.42, 12, 3100),
    belowDam: fc.boolean(),
    lead: fc.constantFrom('flow', 'height'),
    risingSlowly: fc.boolean(),
    caveat: fc.constantFrom(null, ...Object.keys(CAVEAT_WORDS)),
    otherCaveat: fc.constantFrom(null, 'estimated'),
    floodCategory: fc.constantFrom(null, ...FLOOD_STAGES),
    floodSeenAt: fc.option(time),
    forecastCategory: fc.constantFrom(null, ...FLOOD_STAGES),
    forecastPeakAt: fc.option(time),
    forecastSeenAt: fc.option(time),
    floodAlert: fc.constantFrom(null, ...ALERT_LEVELS),
    alertSeenAt: fc.option(time),
    fetchedAt: fc.constant(fetchedAt),
  },
  { noNullPrototype: true },
);
const anyGauges = fc.uniqueArray(anyGauge, { selector: (gauge) => gauge.siteId, minLength: 3 });

const overTheWire = (encode, gauges) => JSON.parse(JSON.stringify(encode({ gauges, fetchedAt })));

test('the gauges in both answers come through unchanged, and no others', () => {
  const losesNothing = fc.property(anyGauges, (gauges) => {
    const catalog = catalogSchema.parse(overTheWire(encodeCatalog, gauges.slice(1)));
    const latest = latestSchema.parse(overTheWire(encodeLatest, gauges.slice(0, -1)));
    const inBoth = gauges.slice(1, -1).sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
    assert.deepEqual(joinColumns(catalog, latest), inBoth);
  });
  fc.assert(losesNothing, { seed: 1 });
});

test('a damaged answer is refused, so no number lands on another gauge', () => {
  const [gauges] = fc.sample(anyGauges, { seed: 1, numRuns: 1 });
  const latest = overTheWire(encodeLatest, gauges);
  const damages = [
    { flows: latest.flows.slice(1) },
    { heights: latest.heights.with(0, '3.2') },
    { siteIds: latest.siteIds.with(0, null) },
    { ages: { ...latest.ages, picks: latest.ages.picks.with(0, 999) } },
    { conditions: null },
  ];
  for (const damage of damages) assert.equal(latestSchema.safeParse({ ...latest, ...damage }).success, false);
  assert.equal(catalogSchema.safeParse({ ...overTheWire(encodeCatalog, gauges), names: [] }).success, false);
});

test('a national refresh takes 9 bytes a gauge, and the catalog 25', needsShared, () => {
  const read = (file) =>
    Papa.parse(readFileSync(sharedPath('rivers', 'national-2012-07', file), 'utf8'), { header: true }).data;
  const numberIn = (text) => (text === '' ? null : Number(text));
  const sites = new Map(read('sites.csv').map((site) => [site.site_no, site]));
  const rows = read('snapshot.csv').filter((row) => row.time_local);
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed: 1, numRuns: rows.length });

  const gauges = rows.map((row, index) => {
    const { name, lat, lon, state, drainage_sq_mi: drainage } = sites.get(row.site_no);
    const latestCfs = numberIn(row.discharge_cfs);
    const latestAt = Date.parse(`${row.time_local}Z`);
    const median = latestCfs && Number((latestCfs * Math.exp(draws[index] / 2500 - 2)).toPrecision(3));
    const forecastCategory = FLOOD_STAGES[(draws[index] + 1) % 97] ?? null;
    return {
      siteId: row.site_no,
      name,
      lat: Number(lat),
      lon: Number(lon),
      stateCd: state,
      timeZone: null,
      latestCfs,
      latestHeightFt: numberIn(row.gage_height_ft),
      latestAt,
      heightAt: latestAt,
      medianCfsToday: median,
      flowClass: classifyFlow(latestCfs, median),
      trend: TRENDS[draws[index] % 3],
      risingSlowly: draws[index] % 60 === 2,
      lead: latestCfs === null ? 'height' : 'flow',
      floodCategory: FLOOD_STAGES[draws[index] % 97] ?? null,
      forecastCategory,
      forecastPeakAt: forecastCategory && fetchedAt + (index % 20) * 6 * HOUR,
      floodAlert: ALERT_LEVELS[draws[index] % 41] ?? null,
      drainageSqMi: numberIn(drainage),
      belowDam: isNamedBelowDam(name),
    };
  });
  const bytesEach = (encode) =>
    gzipSync(JSON.stringify(encode({ gauges, fetchedAt }))).length / gauges.length;
  assert.ok(gauges.length > 9000);
  assert.ok(bytesEach(encodeLatest) <= 9);
  assert.ok(bytesEach(encodeCatalog) <= 25);
});
