// NOAA's JSON, with its units and sentinels.
import { STATE_BY_CODE } from '../../../../rules/states.js';
import { comidOf } from '../nldi.js';
import { round, toIsoSeconds } from '../shared/format.js';
import { FLOOD_CATEGORIES } from './gauges.js';

const NO_TIME = '0001-01-01T00:00:00Z';
const NO_VALUE = -999;
const NO_THRESHOLD = -9999;
const ZONES = { EST: 'EST5EDT', CST: 'CST6CDT', MST: 'MST7MDT', PST: 'PST8PDT', AKST: 'AST9ADT' };
const ZONES_WITHOUT_DAYLIGHT_SAVING = { MST: 'MST7MST', HST: 'HST10' };

export const OFFICES = {
  rfc: { abbreviation: 'SMRFC', name: 'Sample River Forecast Center' },
  wfo: { abbreviation: 'SMP', name: 'Sample Forecast Office' },
};

const STAGE = {
  name: 'Stage',
  unit: 'ft',
  read: ({ height = null }, gauge) => (height === null ? null : round(height + gauge.datumFt, 2)),
};
const FLOW = {
  name: 'Flow',
  unit: 'kcfs',
  read: ({ flow = null }) => (flow === null ? null : round(flow / 1000, 6)),
};

/** `[primary, secondary]`. At a few gauges flow comes first. */
const measuresOf = (gauge) => (gauge.element === 'QR' ? [FLOW, STAGE] : [STAGE, FLOW]);

export const observedCode = (gauge) => `${gauge.element}IRG`;
const forecastCode = (gauge) => `${gauge.element}IFF`;

export const zoneOf = ({ timeZone }) =>
  (timeZone.daylightSaving ? ZONES : ZONES_WITHOUT_DAYLIGHT_SAVING)[timeZone.abbreviation] ?? 'GMT0GMT';

export const thresholdOf = (gauge, stages, category) =>
  STAGE.read({ height: stages?.[category] }, gauge) ?? NO_THRESHOLD;

const noStatus = (floodCategory) => ({
  primary: NO_VALUE,
  primaryUnit: '',
  secondary: NO_VALUE,
  secondaryUnit: '',
  floodCategory,
  validTime: NO_TIME,
});

function statusAt(point, gauge, stages) {
  const [primary, secondary] = measuresOf(gauge);
  const reached = FLOOD_CATEGORIES.findLast((name) => point.height >= (stages?.[name] ?? Infinity));
  return {
    primary: primary.read(point, gauge) ?? NO_VALUE,
    primaryUnit: primary.unit,
    secondary: secondary.read(point, gauge) ?? NO_VALUE,
    secondaryUnit: secondary.unit,
    floodCategory: reached ?? (stages ? 'no_flooding' : 'not_defined'),
    validTime: toIsoSeconds(point.t, 'Z'),
  };
}

function statusOf(noaaGauges, gauge) {
  if (!gauge.inService) return { observed: noStatus('out_of_service'), forecast: noStatus('out_of_service') };
  const stages = noaaGauges.floodStages(gauge);
  const latest = noaaGauges.latest(gauge);
  const crest = noaaGauges.crest(gauge);
  return {
    observed: latest ? statusAt(latest, gauge, stages) : noStatus('obs_not_current'),
    forecast: crest ? statusAt(crest, gauge, stages) : noStatus('fcst_not_current'),
  };
}

/** A row of the list, which has no USGS id and no thresholds. */
export function summaryOf(noaaGauges, gauge) {
  const { site } = gauge;
  const status = statusOf(noaaGauges, gauge);
  return {
    lid: gauge.lid,
    name: gauge.name,
    ...OFFICES,
    state: { abbreviation: site.stateCd ?? '', name: STATE_BY_CODE.get(site.stateCd)?.name ?? '' },
    latitude: site.lat,
    longitude: site.lon,
    pedts: {
      observed: observedCode(gauge),
      forecast: status.forecast.validTime === NO_TIME ? '' : forecastCode(gauge),
    },
    status,
  };
}

export function detailOf(noaaGauges, gauge) {
  const summary = summaryOf(noaaGauges, gauge);
  const stages = noaaGauges.floodStages(gauge);
  const categories = FLOOD_CATEGORIES.map((name) => [
    name,
    { stage: thresholdOf(gauge, stages, name), flow: NO_THRESHOLD },
  ]);
  const onOwnDatum = (row) => ({ ...row, stage: round(row.stage + gauge.datumFt, 3) });
  const crests = noaaGauges.crests(gauge).map(onOwnDatum);
  return {
    ...summary,
    usgsId: gauge.usgsId,
    reachId: String(comidOf(gauge.site)),
    timeZone: zoneOf(gauge.site),
    flood: {
      stageUnits: 'ft',
      flowUnits: 'cfs',
      categories: Object.fromEntries(categories),
      crests: { historic: crests, recent: crests },
      impacts: noaaGauges.impacts(gauge).map(onOwnDatum),
    },
    dataAttribution: [],
    upstreamLid: '',
    downstreamLid: '',
    inService: { enabled: gauge.inService, message: '' },
    ObservedFloodCategory: summary.status.observed.floodCategory,
    ForecastFloodCategory: summary.status.forecast.floodCategory,
  };
}

const NO_SERIES = {
  pedts: '',
  issuedTime: NO_TIME,
  wfo: '',
  timeZone: '',
  primaryName: '',
  primaryUnits: '',
  secondaryName: '',
  secondaryUnits: '',
  data: [],
};

function seriesOf(gauge, pedts, { issuedAt, points }) {
  const [primary, secondary] = measuresOf(gauge);
  const issuedTime = toIsoSeconds(issuedAt, 'Z');
  return {
    pedts,
    issuedTime,
    wfo: OFFICES.wfo.abbreviation,
    timeZone: zoneOf(gauge.site),
    primaryName: primary.name,
    primaryUnits: primary.unit,
    secondaryName: secondary.name,
    secondaryUnits: secondary.unit,
    // Both sentinels turn up in a series.
    data: points.map((point) => ({
      validTime: toIsoSeconds(point.t, 'Z'),
      generatedTime: issuedTime,
      primary: primary.read(point, gauge) ?? NO_THRESHOLD,
      secondary: secondary.read(point, gauge) ?? NO_VALUE,
    })),
  };
}

export function forecastOf(noaaGauges, gauge) {
  const forecast = noaaGauges.forecast(gauge);
  return forecast ? seriesOf(gauge, forecastCode(gauge), forecast) : NO_SERIES;
}

export function observedOf(noaaGauges, gauge) {
  const points = gauge.inService ? noaaGauges.observed(gauge) : [];
  return points.length > 0
    ? seriesOf(gauge, observedCode(gauge), { issuedAt: points.at(-1).t, points })
    : NO_SERIES;
}
