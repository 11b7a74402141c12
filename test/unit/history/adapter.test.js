import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { dateOf } from '../../../rules/history/days.js';
import { describeRecords, fetchDailyMeans } from '../../../server/feeds/usgs/records.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { flood } from './support.js';

const recording = (name) =>
  JSON.parse(readFileSync(sharedPath('recordings', 'usgs', `${name}.json`), 'utf8'));

/** A connection that answers each collection with its one page. */
function answering(pages) {
  const getJson = async (url, { schema }) =>
    schema.parse({ features: pages[url.match(/collections\/(.+)\/items/)[1]]?.features ?? [] });
  return { service: 'USGS', baseUrl: 'https://usgs.example', feedClient: { getJson } };
}

async function describeOne(pages, site) {
  const [described] = await describeRecords(answering(pages), [
    { timeZone: 'America/New_York', flowSeriesId: 'live', ...site },
  ]);
  return described;
}

test('of inflow and outflow only the live series’ own record is read, and neither when that is unclear', async () => {
  const series = (id, more) => ({
    properties: {
      id,
      monitoring_location_id: 'USGS-07358280',
      begin: '1990-01-01T06:00:00+00:00',
      end: '2026-09-20',
      ...more,
    },
  });
  const features = [
    series('in', { web_description: 'Inflow' }),
    series('out', { web_description: 'Outflow', parent_time_series_id: 'live' }),
    series('old-in', { web_description: 'Inflow', end: '2001-01-01' }),
  ];
  const idsFor = async (flowSeriesId) =>
    (await describeOne({ 'time-series-metadata': { features } }, { siteId: '07358280', flowSeriesId }))
      .seriesIds;
  assert.deepEqual(await idsFor('live'), ['out']);
  assert.deepEqual(await idsFor('another'), []);
});

describe('recorded answers', needsShared, () => {
  const peaksAt = async (siteId, peaks) => (await describeOne({ peaks }, { siteId })).peaks;
  async function daysOf(name) {
    const daily = recording(name);
    const id = daily.features[0].properties.time_series_id;
    return (await fetchDailyMeans(answering({ daily }), [id], 0)).get(id);
  }

  test('an ended series of the same place follows the live one', async () => {
    const site = { siteId: '02196000', flowSeriesId: 'a383e93d4b04497ba83babe9016ae508' };
    const { seriesIds } = await describeOne(
      { 'time-series-metadata': recording('v1_time-series-metadata_two_series') },
      site,
    );
    assert.deepEqual(seriesIds, ['0df18b246e8f48ec8e6547a92070e94a', '4d186669708e4dc18f84d271efb953a1']);
    assert.equal((await daysOf('v1_daily_two_series')).length, 11);
  });

  test('an iced day is null while provisional, and a number once approved', async () => {
    const provisional = await daysOf('v1_daily_ice_null');
    assert.ok(provisional.some(({ value }) => value === null));
    assert.ok(provisional.every(({ value, approved }) => value !== 0 && !approved));
    const approved = (await daysOf('v1_daily_ice_estimated')).find(({ day }) => dateOf(day) === '2022-12-23');
    assert.deepEqual([approved.value, approved.approved], [248, true]);
  });

  test('a year’s flow and height are paired, and another datum is marked', async () => {
    const peaks = await peaksAt('01646500', recording('v0_peaks_01646500'));
    assert.equal(peaks.length, 95);
    assert.deepEqual(
      peaks.find(({ date }) => date.startsWith('1936')),
      flood('1936-03-19', 484_000, 28.1, { otherDatum: true }),
    );
  });

  test('a partial date stays partial, and a UTC date becomes the gauge’s', async () => {
    const historic = await peaksAt('03606500', recording('v1_peaks_historic_trimmed').page2);
    assert.deepEqual(
      historic.find(({ flow }) => flow === 18_500),
      flood('1926-12', 18_500),
    );
    assert.equal(historic.find(({ flow }) => flow === 30_000).caveat, 'dailyMean');
    assert.deepEqual(await peaksAt('05482800', recording('v1_peaks_month_unknown')), [
      flood('1980', 25, null, { caveat: 'under' }),
    ]);
    assert.deepEqual(await peaksAt('01646500', recording('v1_peaks_wy2025')), [flood('2025-05-15', 156_000)]);
  });
});
