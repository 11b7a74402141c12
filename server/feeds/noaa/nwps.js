// NOAA's National Water Prediction Service. Each request takes an allowance from the request budget.
import { z } from 'zod';
import { FLOOD_STAGES } from '../../../rules/outlook/schemas.js';
import { SECOND } from '../../../rules/time.js';
import { nullIfNotFound } from '../client.js';
import { FeedError } from '../../lib/errors.js';
import { readableRows } from '../rows.js';
import { hasValue, measure, observationSchema, seriesSchema } from './points.js';
import { lidSchema, measuresRiver, parseStations } from './stations.js';

export const NOAA = 'NOAA';

const GAUGE_TIMEOUT = 15 * SECOND;
// A region's list takes about 25 s, and NOAA's gateway gives up at 60 s.
const BULK_TIMEOUT = 70 * SECOND;

const statusSchema = z.object({ observed: observationSchema });

/** Null if there are none, or if a slip of the pen has put them out of order. */
function toFloodStages({ stageUnits, categories }) {
  const feetAt = (name) => measure(categories[name].stage, stageUnits).height ?? null;
  const known = FLOOD_STAGES.map(feetAt).filter((feet) => feet !== null);
  if (known.length === 0 || known.some((feet, index) => feet < known[index - 1])) return null;
  return Object.fromEntries(FLOOD_STAGES.map((name) => [name, feetAt(name)]));
}

const thresholdSchema = z.object({ stage: z.number().nullable() });

const floodSchema = z.object({
  stageUnits: z.string(),
  categories: z.object(Object.fromEntries(FLOOD_STAGES.map((name) => [name, thresholdSchema]))),
});

const detailSchema = z
  .object({
    lid: lidSchema,
    latitude: z.number(),
    longitude: z.number(),
    pedts: z.object({ observed: z.string() }),
    status: statusSchema.extend({ forecast: observationSchema }),
    flood: floodSchema.transform(toFloodStages).catch(null),
  })
  .transform(({ lid, latitude, longitude, pedts, status, flood }) => ({
    lid,
    lat: latitude,
    lon: longitude,
    isRiver: measuresRiver(pedts.observed),
    observed: status.observed,
    hasForecast: status.forecast !== null,
    floodStages: flood,
  }));

const listSchema = z.object({ gauges: readableRows(z.object({ lid: lidSchema, status: statusSchema })) });

export function createNwps({ settings, feedClient }) {
  const get = (path, options) =>
    feedClient.getJson(`${settings.nwpsUrl}/gauges${path}`, {
      service: NOAA,
      timeoutMs: GAUGE_TIMEOUT,
      retries: 1,
      ...options,
    });

  async function getSeries(lid, name, allowance) {
    const series = await get(`/${lid}/stageflow/${name}`, { allowance, schema: seriesSchema });
    if (series.issuedAt === null || series.points.length > 0) return series;
    throw new FeedError(NOAA, 'malformed', { detail: 'a series with no points' });
  }

  return {
    /** Every river station in service. */
    async stations(options) {
      const request = { service: NOAA, timeoutMs: BULK_TIMEOUT, retries: 0, ...options };
      return parseStations(await feedClient.getText(settings.nwpsGaugesCsvUrl, request));
    },

    /** A Map from the id of each station in the box to its latest observation, or null. */
    async latestInBox([west, south, east, north], allowance) {
      const edges = `bbox.xmin=${west}&bbox.ymin=${south}&bbox.xmax=${east}&bbox.ymax=${north}`;
      const options = { allowance, schema: listSchema, timeoutMs: BULK_TIMEOUT, retries: 0 };
      const { gauges } = await get(`?${edges}&srid=EPSG_4326`, options);
      return new Map(gauges.map(({ lid, status }) => [lid, status.observed]));
    },

    /** `{lid, lat, lon, isRiver, observed, hasForecast, floodStages}` for a station or USGS id, or null. */
    detail: (id, allowance) => get(`/${id}`, { allowance, schema: detailSchema }).catch(nullIfNotFound),

    /** `{issuedAt, points}`, or null if there is no forecast. */
    async forecast(lid, allowance) {
      const { issuedAt, points } = await getSeries(lid, 'forecast', allowance);
      return issuedAt === null ? null : { issuedAt, points: points.filter(hasValue) };
    },

    /** The points of the last 30 days. */
    observed: async (lid, allowance) => (await getSeries(lid, 'observed', allowance)).points,
  };
}
