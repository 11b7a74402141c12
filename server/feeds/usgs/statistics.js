import { z } from 'zod';
import { YEARS_FOR_A_MEDIAN } from '../../../rules/gauges/flowClass.js';
import { utcDate } from '../../../rules/time.js';
import { uncheckedRows } from '../rows.js';
import { parameterCodes, toLocationId, toSiteId } from './ids.js';
import { readPages, readSplitting } from './requests.js';

/** Keeps a URL under the 2,000 characters or so that the service's firewall lets through. */
export const SITES_PER_REQUEST = 40;

const DAILY_MEAN = '00003';

const pageSchema = z.object({ features: uncheckedRows, next: z.string().nullish() });

const daySchema = z.object({
  time_of_year: z.string().regex(/^\d\d-\d\d$/),
  sample_count: z.number().min(YEARS_FOR_A_MEDIAN),
  percentiles: z.array(z.string()),
  values: z.array(z.string().nullable()),
});

const seriesSchema = z.object({
  parameter_code: z.literal(parameterCodes(['flow'])),
  parent_statistic_id: z.literal(DAILY_MEAN),
  values: z.array(daySchema.catch(null)),
});

const rowSchema = z.object({
  properties: z.object({ monitoring_location_id: z.string(), data: z.array(seriesSchema.catch(null)) }),
});

function percentileOf({ percentiles, values }, percentile) {
  const value = parseFloat(values[percentiles.indexOf(percentile)]);
  return Number.isFinite(value) ? value : null;
}

/** `[first, last]` month-days. A range may not cross New Year. */
function dateRanges({ from, to }) {
  const [first, last] = [from, to].map((time) => utcDate(time).slice(5));
  if (first <= last) return [[first, last]];
  return [
    [first, '12-31'],
    ['01-01', last],
  ];
}

function readRange(connection, siteIds, [first, last]) {
  const url = new URL(`${connection.baseUrl}/statistics/v0/observationNormals`);
  url.search = new URLSearchParams({
    parameter_code: parameterCodes(['flow']),
    normal_type: 'DOY',
    computation_type: 'percentile',
    start_date: first,
    end_date: last,
    page_size: 10_000,
  });
  for (const siteId of siteIds) url.searchParams.append('monitoring_location_id', toLocationId(siteId));
  const nextUrl = ({ next }) => (next ? new URL(`${url}&next_token=${encodeURIComponent(next)}`) : null);
  return readPages(connection, url, { pageSchema, rowSchema, nextUrl });
}

/** Where two series give a day, the longer record is sorted last and wins. */
function toNormals(days) {
  days.sort((a, b) => a.sample_count - b.sample_count);
  return Object.fromEntries(
    days.map((day) => [
      day.time_of_year,
      { p25: percentileOf(day, '25'), p50: percentileOf(day, '50'), p75: percentileOf(day, '75') },
    ]),
  );
}

/** A Map from a site id to `{'MM-DD': {p25, p50, p75}}`, for the days of the span with 5 years of record. */
export async function fetchNormals(connection, siteIds, span) {
  const daysBySite = new Map(siteIds.map((siteId) => [siteId, []]));
  for (const range of dateRanges(span)) {
    for (const { properties } of await readSplitting(siteIds, (some) => readRange(connection, some, range))) {
      const days = properties.data.flatMap((series) => series?.values ?? []).filter(Boolean);
      daysBySite.get(toSiteId(properties.monitoring_location_id))?.push(...days);
    }
  }
  const found = [...daysBySite].filter(([, days]) => days.length > 0);
  return new Map(found.map(([siteId, days]) => [siteId, toNormals(days)]));
}
