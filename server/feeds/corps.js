// The Army Corps of Engineers' dams, from the service behind its public website. That service has no published
// contract, so only a dam's identity, position and outflow are required, and any other field may be missing or odd.
import { z } from 'zod';
import { toReading } from '../../rules/gauges/qualifiers.js';
import { isPossible, MAIN_PARAMS, perParam } from '../../rules/parameters.js';
import { wireTime } from '../../rules/schemas.js';
import { SECOND } from '../../rules/time.js';
import { toWholeSeconds } from './client.js';
import { degrees, inTimeOrder, maybe, readableRows } from './rows.js';
import { toUsgsNumber } from './usgs/ids.js';

export const CORPS = 'USACE';

const TIMEOUT = 60 * SECOND;
// "Elevation" is the lake's, and a tailwater's elevation counts from sea level.
const LABELS = { flow: 'Outflow', height: 'Stage Tailwater' };
const FACTORS = { flow: { cfs: 1, kcfs: 1000 }, height: { ft: 1 } };
const STEP_UNITS = ['Minute', 'Hour', 'Day', 'Week', 'Month'];
const NOT_OBSERVED = /fcst|forecast|proj/i;

const factorOf = (param, unit) => FACTORS[param][unit?.toLowerCase()];

/** Its sentinels are unknown. No dam releases less than nothing, and no tailwater stands 100 ft under its zero. */
function readingOf(param, t, number, unit) {
  const value = Number(((number ?? NaN) * factorOf(param, unit)).toPrecision(12));
  return toReading(t, isPossible(param, value) && value >= (param === 'flow' ? 0 : -99) ? value : null);
}

const listedSeriesSchema = z.object({
  tsid: z.string().refine((tsid) => !NOT_OBSERVED.test(tsid.split('.').at(-1))),
  label: z.string().trim(),
  unit: z.string(),
  latest_time: maybe(wireTime),
  latest_value: maybe(z.number()),
});

/** The fourth part of a series' name is its step, such as "1Hour". A day's mean would hide a release of a few hours. */
function coarsenessOf({ tsid }) {
  const rank = STEP_UNITS.findIndex((unit) => tsid.split('.')[3]?.includes(unit));
  return Math.max(rank, 0);
}

const seriesOf = (timeseries, param) =>
  timeseries
    .filter(({ label, unit }) => label === LABELS[param] && factorOf(param, unit))
    .sort((a, b) => coarsenessOf(a) - coarsenessOf(b) || (a.tsid < b.tsid ? -1 : 1))
    .map(({ tsid, unit, latest_time: t, latest_value: value }) => ({
      tsid,
      latest: t && readingOf(param, t, value, unit),
    }));

const text = z.string().trim().min(1);

const damSchema = z
  .object({
    geometry: z.object({ coordinates: z.tuple([degrees(180), degrees(90)], z.unknown()) }),
    properties: z.object({
      provider: z.string().regex(/^[A-Za-z0-9]{2,6}$/),
      code: text,
      public_name: maybe(text),
      aliases: maybe(
        z.object({ 'USGS Station Number': maybe(text), 'NWS Handbook 5 ID': maybe(text.toUpperCase()) }),
      ),
      timeseries: readableRows(listedSeriesSchema),
    }),
  })
  .transform(({ geometry, properties: { provider, code, public_name: name, aliases, timeseries } }) => ({
    district: provider.toUpperCase(),
    code,
    name: name ?? code,
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
    usgsNumber: toUsgsNumber(aliases?.['USGS Station Number']),
    lid: aliases?.['NWS Handbook 5 ID'] ?? null,
    series: perParam((param) => seriesOf(timeseries, param), MAIN_PARAMS),
  }))
  .refine(({ series }) => series.flow.length > 0);

// A bare list, though it is asked for as GeoJSON.
const damsSchema = z.preprocess((answer) => answer?.features ?? answer, readableRows(damSchema));

// Readings come hours late, so a step with no value is no reading: it would blank the latest one.
const historySchema = z.object({
  unit: z.string(),
  values: readableRows(z.tuple([wireTime, z.number()], z.unknown())),
});

export function createCorpsFeed({ settings, feedClient }) {
  const get = (path, schema, allowance) =>
    feedClient.getJson(`${settings.usaceUrl}/providers/${path}`, {
      service: CORPS,
      timeoutMs: TIMEOUT,
      retries: 1,
      schema,
      allowance,
    });

  return {
    /** Each dam with an outflow: `{district, code, name, lat, lon, usgsNumber, lid, series: {flow, height}}`. */
    dams: (allowance) => get('projects?fmt=geojson', damsSchema, allowance),

    /** One series' Readings in the span, in time order. */
    async readings({ district, tsid, param }, { from, to }, allowance) {
      const query = new URLSearchParams({ name: tsid, begin: toWholeSeconds(from), end: toWholeSeconds(to) });
      // A series that it does not know is a 200 with no body.
      const history = await get(
        `${district.toLowerCase()}/timeseries?${query}`,
        historySchema.nullable(),
        allowance,
      );
      return inTimeOrder(history?.values.map(([t, value]) => readingOf(param, t, value, history.unit)) ?? []);
    },
  };
}
