import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { displayName } from '../../../rules/gauges/names/index.js';
import { siteIdSchema } from '../../../rules/schemas.js';
import { DAY, MINUTE, toIso } from '../../../rules/time.js';
import { createColorado } from '../../../server/domain/networks/colorado.js';
import { createCorps, siteIdOf } from '../../../server/domain/networks/corps.js';
import { namesRiver, parseTime, readingOf } from '../../../server/feeds/colorado/rows.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const ALWAYS = { from: Date.parse('2000-01-01'), to: Date.parse('2030-01-01') };

/** The network, where every request is answered by `answerTo(url)`. */
const networkOn = (create, answerTo) =>
  create({
    settings: { codwrUrl: 'https://dwr.example', usaceUrl: 'https://corps.example' },
    feedClient: { getJson: async (url, { schema }) => schema.parse(answerTo(new URL(url))) },
    budget: { allowance: () => ({ spend() {} }) },
    now: () => Date.parse('2021-12-31T20:00Z'),
  });

function recording(name) {
  const bytes = readFileSync(sharedPath('recordings', 'networks', name));
  return JSON.parse(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

test("Colorado's sentinels are no values, and water above the rating is high, not faulty", () => {
  const cases = [
    [-999, 'E', [null, 'flood', null]],
    [4200, 'E', [4200, null, 'over']],
    [42, 'e', [42, null, 'estimated']],
    [-999, 'B', [null, 'unavailable', null]],
    [-888, 'M', [null, 'unavailable', null]],
    [null, 'Ice', [null, 'ice', null]],
    [300, 'Ice', [300, null, 'ice']],
    [0, 'constructor', [0, null, null]],
  ];
  for (const [measValue, flagB, expected] of cases) {
    const { value, status, caveat } = readingOf('flow', {
      measDateTime: 0,
      measValue,
      flagB,
      measUnit: 'CFS',
    });
    assert.deepEqual([value, status, caveat], expected, `${measValue} ${flagB}`);
  }
});

test("Denver's clock time is read back as the instant that it was, but for the repeated hour", () => {
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: 'America/Denver',
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const changes = fc.constantFrom(Date.parse('2027-03-14T09:00Z'), Date.parse('2027-11-07T08:00Z'));
  const roundTrips = fc.property(changes, fc.integer({ min: -200, max: 200 }), (change, quarters) => {
    const time = change + quarters * 15 * MINUTE;
    const isRepeat = clock.format(time) === clock.format(time - 60 * MINUTE);
    assert.equal(parseTime(clock.format(time)), isRepeat ? time - 60 * MINUTE : time);
  });
  fc.assert(roundTrips, { seed: 18, numRuns: 500 });
  assert.equal(toIso(parseTime('2027-11-07T01:15:00-07:00')), '2027-11-07T08:15:00.000Z');
});

test('a river is told from a ditch by its name', () => {
  const rivers = ['CACHE LA POUDRE NEAR GREELEY', 'EAST INLET CREEK', 'LAKE FORK CREEK BELOW SUGAR LOAF DAM'];
  const works = [
    'WIND RIVER BYPASS',
    'BEAR CREEK RESERVOIR (OUTFLOW)',
    'OWENS CREEK DITCH NEAR RENO',
    'WURTZ EXTENSION',
  ];
  assert.deepEqual([...rivers, ...works].filter(namesRiver), rivers);
});

test("any dam's id is one that phones take, the same each time, and its own", () => {
  assert.equal(siteIdOf({ district: 'LRN', code: 'Cett1' }), 'USACE-LRNCETT1');
  assert.equal(siteIdOf({ district: 'MVP', code: 'Lock & Dam 5a' }), 'USACE-MVPLOCKDAM5AA5B4E7');
  const codes = fc.uniqueArray(fc.stringMatching(/^[A-C1 &_-]{1,30}$/), { minLength: 20, maxLength: 40 });
  const areDistinct = fc.property(codes, (list) => {
    const ids = list.map((code) => siteIdSchema.parse(siteIdOf({ district: 'NWDP', code })));
    assert.equal(new Set(ids).size, list.length);
  });
  fc.assert(areDistinct, { seed: 18 });
});

test("an odd field in the Corps' list costs only itself, and a lake's level is never a river's", async () => {
  const latest = { latest_time: '2026-09-05T00:00:00Z' };
  const timeseries = [
    null,
    { tsid: 'A.Elev.Inst.1Hour.0.rev', label: 'Elevation', unit: 'ft', ...latest, latest_value: 640 },
    { tsid: 'A.Flow.Inst.1Hour.0.FCST', label: 'Outflow', unit: 'cfs', ...latest, latest_value: 9 },
    { tsid: 'A.Flow.Ave.1Hour.1Hour.rev', label: 'Outflow', unit: 'kcfs', ...latest, latest_value: 1.001 },
    { tsid: 'A.Stage.Inst.1Hour.0.rev', label: 'Stage Tailwater', unit: 'ft', ...latest, latest_value: -901 },
  ];
  const geometry = { coordinates: [-85.83, 36.1] };
  const corps = networkOn(createCorps, () => [
    {
      geometry,
      properties: { provider: 'lrn', code: 'A', public_name: 'Center Hill Dam', aliases: [], timeseries },
    },
    { geometry: null, properties: { provider: 'LRN', code: 'B', timeseries } },
    { geometry, properties: { provider: 'LRN', code: 'C' } },
  ]);
  const sites = (await corps.catalog()).map(({ siteId, name, stateCd }) => [
    siteId,
    displayName(name),
    stateCd,
  ]);
  assert.deepEqual(sites, [['USACE-LRNA', { river: 'Center Hill Dam Release', place: 'TN' }, 'TN']]);
  const values = [...(await corps.latest()).latestById.values()].map(({ value }) => value);
  assert.deepEqual(values, [1001, null]);
});

test("a dam's hourly release comes before its daily mean, and hours still to come do not blank it", async () => {
  const outflow = (tsid) => ({ tsid, label: 'Outflow', unit: 'cfs' });
  const tsids = ['A.Flow.Inst.15Minutes.0.rev', 'A.Flow.Ave.1Hour.1Hour.rev', 'A.Flow.Ave.1Day.1Day.rev'];
  const properties = { provider: 'LRN', code: 'A', timeseries: tsids.map(outflow) };
  const list = [{ geometry: { coordinates: [-85.83, 36.1] }, properties }];
  const [{ seriesIds }] = await networkOn(createCorps, () => list).catalog();
  assert.deepEqual(
    seriesIds.flow.map((id) => JSON.parse(id)[2]),
    tsids,
  );

  const values = [250, 8000, null].map((cfs, hour) => [`2026-09-05T0${hour}:00:00Z`, cfs]);
  const corps = networkOn(createCorps, () => ({ unit: 'cfs', values }));
  const byId = await corps.readings([{ seriesId: seriesIds.flow[0], param: 'flow' }], ALWAYS, 'view');
  assert.equal(byId.get(seriesIds.flow[0]).at(-1).value, 8000);
});

test('a name that starts with any spelling of the ʻokina keeps its capital', () => {
  for (const mark of "ʻ'`‘’ʼʽ´") {
    assert.match(displayName(`${mark}IAO STREAM AT KEPANIWAI PARK, MAUI, HI`).river, /^.Iao Stream$/, mark);
    assert.match(displayName(`${mark}ŌPAEKA${mark}A STREAM NR KAPAA, HI`).river, /^.Ōpaeka.a Stream$/, mark);
  }
});

describe('recorded answers', needsShared, () => {
  const CHEESMAN = { siteId: 'CODWR-PLACHECO', param: 'flow' };

  test("of Denver's eight stations, one is a river of the state's own", async () => {
    const colorado = networkOn(createColorado, () => recording('cdss-stations-denver.json'));
    const sites = await colorado.catalog();
    assert.deepEqual(
      sites.map(({ siteId, usgsNumber, drainageSqMi }) => [siteId, usgsNumber, drainageSqMi]),
      [['CODWR-PLADENCO', '6714000', 3861]],
    );
    const latest = [...(await colorado.latest()).latestById.values()].map(({ t, value }) => [
      toIso(t),
      value,
    ]);
    assert.deepEqual(
      latest,
      [138, 2.93].map((value) => ['2025-02-19T04:45:00.000Z', value]),
    );
  });

  test("a year of Colorado's readings is whole across both clock changes", async () => {
    const page = recording('cdss-raw-PLACHECO-2021.json.gz');
    const [readings] = (
      await networkOn(createColorado, () => page).readings([CHEESMAN], ALWAYS, 'view')
    ).values();
    assert.deepEqual(
      readings.map(({ value }) => value),
      page.ResultList.map(({ measValue }) => measValue),
    );
    function stepsAfter(start) {
      const day = readings.filter(({ t }) => t >= Date.parse(start) && t <= Date.parse(start) + DAY);
      const steps = day.slice(1).map(({ t }, at) => [toIso(t).slice(11, 16), (t - day[at].t) / MINUTE]);
      return [day.length, steps.filter(([, minutes]) => minutes !== 15)];
    }
    assert.deepEqual(stepsAfter('2021-03-14T07:00Z'), [97, []]);
    assert.deepEqual(stepsAfter('2021-11-07T06:00Z'), [93, [['09:00', 75]]]);
  });

  test("medians come from Colorado's daily record, and need five years of it", async () => {
    const page = recording('cdss-published-day-PLACHECO-2021.json');
    const withYears = (count) =>
      networkOn(createColorado, (url) => {
        const year = Number(url.searchParams.get('max-measDate').slice(-4));
        const moved = page.ResultList.map((row) => ({
          ...row,
          measDate: row.measDate.replace('2021', year),
          value: row.value * (2027 - year),
        }));
        return { ...page, ResultList: 2027 - year <= count ? moved : [] };
      });
    const span = { from: Date.parse('2027-01-01'), to: Date.parse('2027-01-20') };
    const newYearWith = async (count) =>
      (await withYears(count).normals.fetch([CHEESMAN.siteId], span)).get(CHEESMAN.siteId)['01-01'];
    assert.deepEqual(await newYearWith(5), { p25: 99, p50: 198, p75: 297 });
    assert.equal(await newYearWith(4), undefined);
  });

  test("Colorado's record is the published one, then its sensor's whole and plain days", async () => {
    const [published, sensor] = ['published-day', 'day'].map((kind) =>
      recording(`cdss-${kind}-PLACHECO-2021.json`),
    );
    published.ResultList.length = 273;
    Object.assign(sensor.ResultList[362], { flagB: 'Ice' });
    Object.assign(sensor.ResultList[363], { measCount: 30 });
    const { records } = networkOn(createColorado, ({ pathname }) =>
      pathname.includes('telemetry') ? sensor : published,
    );
    const [{ seriesIds, startDay }] = await records.describe([CHEESMAN]);
    const [days] = (await records.dailyMeans(seriesIds, startDay, 'view')).values();
    assert.deepEqual(
      days.map(({ value }) => value),
      [...published.ResultList, ...sensor.ResultList.slice(273, 362)].map(
        (row) => row.value ?? row.measValue,
      ),
    );
  });

  test("the Corps' releases are read as published, true zeros included", async () => {
    const series = { seriesId: '["LRN","A","A.Flow"]', param: 'flow' };
    const valuesIn = async (answer) => {
      const [readings] = (
        await networkOn(createCorps, () => answer).readings([series], ALWAYS, 'view')
      ).values();
      return readings.map(({ t, value }) => [t, value]);
    };
    for (const dam of ['center-hill', 'cordell-hull']) {
      const answer = recording(`usace-flow-${dam}.json`);
      assert.deepEqual(
        await valuesIn(answer),
        answer.values.map(([time, value]) => [Date.parse(time), value]),
      );
    }
    const inFeet = await valuesIn(recording('usace-tailwater-elevation-center-hill.json'));
    assert.ok(inFeet.every(([, value]) => value === null));
  });
});
