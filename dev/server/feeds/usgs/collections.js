// A row is `{series, reading}`. A collection names its fields, each with a reader of rows, and
// `readingsOf(series, range, now)` gives one reading for each of that series' rows.
import { LRUCache } from 'lru-cache';
import { STATE_BY_CODE } from '../../../../rules/states.js';
import { DAY, HOUR } from '../../../../rules/time.js';
import { toIsoSeconds } from '../shared/format.js';

const CATALOG_LAG = 18 * HOUR;
const REVIEW_LAG = 180 * DAY;

export const PARAMETERS = {
  flow: { code: '00060', name: 'Discharge', unit: 'ft^3/s' },
  height: { code: '00065', name: 'Gage height', unit: 'ft' },
  temperature: { code: '00010', name: 'Temperature, water', unit: 'degC' },
  turbidity: { code: '63680', name: 'Turbidity, Form Neph', unit: '_FNU' },
};

/** A site with `heightCode: '63160'` gives its height only as an elevation. */
const codeOf = ({ site, param }) => (param === 'height' && site.heightCode) || PARAMETERS[param].code;

// A million rows share a few hundred times, and spelling one is the dearest part of a row.
const timeTexts = new LRUCache({ max: 10000, memoMethod: (time) => toIsoSeconds(time, '+00:00') });
const timeText = (time) => (time ? timeTexts.memo(time) : null);

export const fipsOf = (site) => STATE_BY_CODE.get(site.stateCd)?.fips ?? null;

const SITE_FIELDS = {
  agency_code: ({ series }) => series.locationId.split('-')[0],
  monitoring_location_number: ({ series }) => series.locationId.split('-')[1],
  monitoring_location_name: ({ series }) => series.site.name,
  country_code: () => 'US',
  state_code: ({ series }) => fipsOf(series.site),
  state_name: ({ series }) => STATE_BY_CODE.get(series.site.stateCd)?.name ?? null,
  site_type_code: ({ series }) => series.site.type?.code ?? 'ST',
  site_type: ({ series }) => series.site.type?.name ?? 'Stream',
  drainage_area: ({ series }) => series.site.drainageSqMi,
  time_zone_abbreviation: ({ series }) => series.site.timeZone.abbreviation,
  uses_daylight_savings: ({ series }) => (series.site.timeZone.daylightSaving ? 'Y' : 'N'),
};

const SERIES_FIELDS = {
  monitoring_location_id: ({ series }) => series.locationId,
  parameter_code: ({ series }) => codeOf(series),
  statistic_id: ({ series }) => series.statistic,
  unit_of_measure: ({ series }) => PARAMETERS[series.param].unit,
};

const isDaily = (series) => series.statistic === '00003';

const CATALOG_FILTERS = {
  ...SITE_FIELDS,
  ...SERIES_FIELDS,
  id: ({ series }) => series.id,
  parameter_name: ({ series }) => PARAMETERS[series.param].name,
  data_type: ({ series }) => (isDaily(series) ? 'Daily values' : 'Continuous values'),
  computation_identifier: ({ series }) => (isDaily(series) ? 'Mean' : 'Instantaneous'),
  primary: ({ series }) => (series.primary ? 'Primary' : null),
  sublocation_identifier: ({ series }) => series.sublocation,
  web_description: ({ series }) => series.description,
};

const READING_IDS = { time_series_id: ({ series }) => series.id, ...SERIES_FIELDS };

// Site fields filter readings, but are not offered as their properties.
const READINGS = {
  filters: { ...SITE_FIELDS, ...READING_IDS },
  commaLists: ['monitoring_location_id', 'parameter_code', 'time_series_id'],
  fields: {
    ...READING_IDS,
    time: ({ reading }) => timeText(reading.t),
    value: ({ reading }) => (reading.value === null ? null : String(reading.value)),
    approval_status: ({ reading }, now) => (now - reading.t > REVIEW_LAG ? 'Approved' : 'Provisional'),
    qualifier: ({ reading }) => (reading.qualifier ? [reading.qualifier] : null),
    method_category: () => null,
    last_modified: ({ reading }) => timeText(reading.t).replace('+', '.529563+'),
  },
};

export const COLLECTIONS = {
  'combined-metadata': {
    filters: CATALOG_FILTERS,
    commaLists: [
      'monitoring_location_id',
      'parameter_code',
      'id',
      'statistic_id',
      'data_type',
      'computation_identifier',
    ],
    fields: {
      ...CATALOG_FILTERS,
      begin: ({ series }) => timeText(series.begin),
      end: ({ reading }) => timeText(reading?.t),
    },
    // `end` is refreshed daily at best, so it cannot tell which series are live.
    readingsOf: (series, _range, now) => [series.latest(now - CATALOG_LAG) ?? series.latest(now)],
  },

  'latest-continuous': {
    ...READINGS,
    readingsOf(series, range, now) {
      const latest = series.latest(now);
      return latest && (!range || (range.from <= latest.t && latest.t <= range.to)) ? [latest] : [];
    },
  },

  continuous: {
    ...READINGS,
    defaultTime: 'P1Y',
    maxDays: 1100,
    readingsOf(series, { from, to }, now) {
      // A sample world knows the future too. USGS knows nothing past a series' latest reading.
      const end = Math.min(to, series.latest(now)?.t ?? now);
      return from <= end ? series.readings(from, end) : [];
    },
  },
};
