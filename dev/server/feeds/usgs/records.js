// The collections of a gauge's long record. Each has rows for the live series whose record it is.
import { dateOf, waterYearOf } from '../../../../rules/history/days.js';
import { DAY, HOUR } from '../../../../rules/time.js';
import { hexId } from '../shared/stable.js';
import { locationIdOf } from './series.js';

// A day's mean is written early the next morning, and approved half a year later.
const WRITTEN_AFTER = DAY + 11 * HOUR;
const REVIEW_LAG = 180 * DAY;

const lastDayBy = (now) => Math.floor((now - WRITTEN_AFTER) / DAY);
const valueText = ({ reading }) => (reading.value === null ? null : String(reading.value));

/** A series of daily means and two of peaks for each site, by id. */
export const listRecordSeries = (world) =>
  world.sites
    .flatMap((site) =>
      [
        ['daily', '00060'],
        ['peaks', '00060'],
        ['peaks', '00065'],
      ].map(([kind, code]) => ({
        id: hexId(site.siteId, code, kind),
        parentId: hexId(site.siteId, 'flow', 'main'),
        site,
        locationId: locationIdOf(site),
        kind,
        code,
        record: () => world.record?.(site.siteId),
      })),
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));

const FILTERS = {
  monitoring_location_id: ({ series }) => series.locationId,
  parameter_code: ({ series }) => series.code,
};
const DAILY_FILTERS = { ...FILTERS, statistic_id: () => '00003' };
const seriesId = ({ series }) => series.id;

function collection(kind, filters, fields, readingsOf) {
  return {
    ofRecords: true,
    filters,
    commaLists: Object.keys(filters),
    fields: { ...filters, ...fields },
    readingsOf(series, range, now) {
      const record = series.kind === kind && series.record();
      return record ? readingsOf(record, { series, from: range?.from ?? -Infinity, now }) : [];
    },
  };
}

const datePart =
  (index) =>
  ({ reading }) =>
    Number(reading.date.split('-')[index]) || null;

export const RECORD_COLLECTIONS = {
  'time-series-metadata': collection(
    'daily',
    { ...DAILY_FILTERS, id: seriesId },
    {
      parent_time_series_id: ({ series }) => series.parentId,
      sublocation_identifier: () => null,
      web_description: () => null,
      begin: ({ reading }) => `${dateOf(reading.firstDay)}T05:00:00+00:00`,
      end: (_, now) => `${dateOf(lastDayBy(now))}T05:00:00+00:00`,
    },
    ({ firstDay }, { from }) => (firstDay === null || from > 0 ? [] : [{ t: 0, firstDay }]),
  ),

  daily: collection(
    'daily',
    { ...DAILY_FILTERS, time_series_id: seriesId },
    {
      time: ({ reading }) => dateOf(reading.t / DAY),
      value: valueText,
      qualifier: ({ reading }) => (reading.value === null ? ['ICE'] : null),
      approval_status: ({ reading }, now) => (now - reading.t > REVIEW_LAG ? 'Approved' : 'Provisional'),
    },
    ({ firstDay, meanOn }, { from, now }) => {
      const rows = [];
      for (let day = Math.max(firstDay ?? Infinity, Math.ceil(from / DAY)); day <= lastDayBy(now); day++) {
        const value = meanOn(day);
        if (value !== undefined) rows.push({ t: day * DAY, value });
      }
      return rows;
    },
  ),

  peaks: collection(
    'peaks',
    { ...FILTERS, time_series_id: seriesId },
    {
      time: ({ reading }) => dateOf(reading.t / DAY),
      time_of_day: () => null,
      water_year: ({ reading }) => waterYearOf(reading.date),
      month: datePart(1),
      day: datePart(2),
      value: valueText,
      qualifier: ({ reading }) => (reading.qualifiers.length > 0 ? reading.qualifiers : null),
    },
    ({ peaks }, { series, from }) =>
      peaks()
        .map(({ date, cfs, heightFt, qualifiers }) => ({
          t: Date.parse(date),
          date,
          ...(series.code === '00060' ? { value: cfs, qualifiers } : { value: heightFt, qualifiers: [] }),
        }))
        .filter(({ t, value }) => value !== null && t >= from),
  ),
};
