import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOfAlert } from '../../../rules/outlook/alerts.js';
import { greatest } from '../../../rules/outlook/course.js';
import { toIso } from '../../../rules/time.js';
import { createCoverage, hasPlace } from '../../../server/domain/alerts/coverage.js';
import { needsShared } from '../../support/shared.js';
import { answering, recorded, recordedText } from './adapters.js';

const noaa = (name) => answering(recorded('noaa', name));

test('the recorded forecast crests at 7.5 ft and 3,590 cfs', needsShared, async () => {
  const forecast = await noaa('stageflow-forecast-AMAT2').forecast('AMAT2');
  assert.equal(forecast.issuedAt, Date.parse('2026-10-02T07:13Z'));
  assert.equal(forecast.points.length, 20);
  assert.deepEqual(
    greatest(forecast.points, ({ flow }) => flow),
    {
      t: Date.parse('2026-10-03T06:00Z'),
      height: 7.5,
      flow: 3590,
    },
  );
  assert.equal(await noaa('stageflow-forecast-empty').forecast('HNFT2'), null);
});

test('recorded gauges give their flood levels, crests and impacts', needsShared, async () => {
  const potomac = await noaa('gauge-01646500-BRKM2').floodRecord('BRKM2');
  assert.deepEqual(potomac.floodStages, { action: 5, minor: 10, moderate: 12, major: 14 });
  assert.equal(potomac.crests.filter(({ oldDatum }) => oldDatum).length, 57);

  const skagit = await noaa('gauge-MVEW1').floodRecord('MVEW1');
  const at = Date.parse('2025-12-12T08:15Z');
  assert.deepEqual(skagit.crests[0], {
    date: '2025-12-12',
    at,
    heightFt: 37.73,
    flowCfs: 132_717,
    oldDatum: false,
  });
  assert.deepEqual([skagit.floodFlows, skagit.impacts[0].heightFt], [null, 36]);
  assert.ok(
    skagit.crests.every(({ heightFt, flowCfs }) => heightFt !== -0.999 && (flowCfs === null || flowCfs > 0)),
  );

  const green = await noaa('gauge-AUBW1').floodRecord('AUBW1');
  assert.deepEqual(green.floodFlows, { action: 6000, minor: 9000, moderate: 12_000, major: 14_000 });
  assert.deepEqual(
    [green.floodStages, green.impacts[0].heightFt, green.impacts[0].flowCfs],
    [null, null, 14_000],
  );
  assert.deepEqual([green.crests[0].date, green.crests[0].at], ['1959-11-23', null]);

  const { floodStages, floodFlows } = await noaa('gauge-HUTW1-non-usgs-no-thresholds').floodRecord('HUTW1');
  assert.deepEqual([floodStages, floodFlows], [null, null]);
});

test('the recorded list is read by its units', needsShared, async () => {
  const latest = await noaa('gauges-bbox-skagit-nooksack').latestInBox([]);
  const values = [...latest].map(([lid, { observed }]) => [
    lid,
    observed && [observed.flow, observed.height],
  ]);
  assert.deepEqual(Object.fromEntries(values), {
    HUTW1: [null, 0.97],
    MFNW1: [273, 3.32],
    MVEW1: [7690, 11.16],
    NKSW1: [1010, 4.33],
    NRKW1: [851, 138.15],
    NSFW1: null,
    NSSW1: [181, 0.61],
    SMRW1: [29.4, 4.4],
  });
});

test(
  'of a day of national alerts, only river floods are kept, and each has a place',
  needsShared,
  async () => {
    const sent = Date.parse('2026-07-15T20:00Z');
    const text = recordedText('noaa', 'EDITED-alerts-national-2026-07-15.json').replace(
      /date:now ([+-]\d+) seconds/g,
      (_token, seconds) => toIso(sent + seconds * 1000),
    );
    const { alerts, rowCount } = await answering(JSON.parse(text)).floodAlerts();
    const counts = { emergency: 2, warning: 44, advisory: 12, watch: 15 };
    const levels = Object.entries(counts).flatMap(([level, count]) => Array(count).fill(level));
    assert.deepEqual(alerts.map((alert) => alert.level).sort(), levels.sort());
    assert.equal(rowCount, 396);
    assert.ok(
      alerts.every((alert) => hasPlace(alert) && /^\w{4}\.F[FAL]\.[WYA]\.\d{4}$/.test(alert.eventKey)),
    );
    const [inRoundup] = createCoverage(alerts).atPoint({ lat: 46.445, lon: -108.542 });
    assert.deepEqual([inRoundup.eventKey, inRoundup.county], ['KBYZ.FA.A.0002', 'Musselshell County']);

    const { description } = alerts.find((alert) => alert.description.includes('Pedernales River At Johnson'));
    assert.match(description, /has issued a Flood Warning/);
    assert.match(description, /\n\n\* WHERE\.\.\.Pedernales[^]*\n- Flood stage is 14\.0 feet\./);
  },
);

test('a recorded watch with no outline, and no alerts at all', needsShared, async () => {
  const [{ properties }] = recorded('noaa', 'alerts-zone-flood-watch-2019').features;
  const [watch] = (await noaa('alerts-zone-flood-watch-2019').floodAlerts()).alerts;
  assert.deepEqual([watch.event, watch.level], ['Flood Watch', 'watch']);
  assert.equal(endOfAlert(watch), Date.parse(properties.ends));
  for (const city of ['nyc', 'anchorage']) {
    assert.deepEqual(await noaa(`alerts-point-empty-${city}`).floodAlerts(), { alerts: [], rowCount: 0 });
  }
});

test('recorded sites upstream keep their zeros and leave out the site itself', needsShared, async () => {
  const upstream = (name, siteId) => answering(recorded('rivers', name)).sitesUpstream(siteId);
  const rioGrande = await upstream('nldi-UM-nwissite-08279500-100km', '08279500');
  assert.equal(rioGrande.length, 10);
  assert.ok(rioGrande.includes('08276500') && rioGrande.includes('363207105423010'));
  assert.deepEqual(await upstream('nldi-UM-nwissite-08279500-1km', '08279500'), []);
  assert.equal((await upstream('nldi-upstream-nwissite-01646500', '01646500')).length, 21);
});
