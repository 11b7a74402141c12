// NOAA's National Water Prediction Service. Each request takes an allowance from the request budget.
import { z } from 'zod';
import { SECOND } from '../../../rules/time.js';
import { FeedError } from '../../lib/errors.js';
import { nullIfNotFound } from '../client.js';
import { readableRows } from '../rows.js';
import { floodRecordSchema } from './floodRecord.js';
import { hasValue, observationSchema, seriesSchema } from './points.js';
import { lidSchema, parseStations } from './stations.js';

export const NOAA = 'NOAA';

const GAUGE_TIMEOUT = 15 * SECOND;
// A region's list takes about 25 s, and NOAA's gateway gives up at 60 s.
const BULK_TIMEOUT = 70 * SECOND;

const statusSchema = z.object({ observed: observationSchema, forecast: observationSchema.catch(null) });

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
    async stations() {
      const request = { service: NOAA, timeoutMs: BULK_TIMEOUT, retries: 0 };
      return parseStations(await feedClient.getText(settings.nwpsGaugesCsvUrl, request));
    },

    /** A Map from the id of each station in the box to `{observed, crest}`: its reading and its forecast's peak, or nulls. */
    async latestInBox([west, south, east, north], allowance) {
      const edges = `bbox.xmin=${west}&bbox.ymin=${south}&bbox.xmax=${east}&bbox.ymax=${north}`;
      const options = { allowance, schema: listSchema, timeoutMs: BULK_TIMEOUT, retries: 0 };
      const { gauges } = await get(`?${edges}&srid=EPSG_4326`, options);
      return new Map(
        gauges.map(({ lid, status }) => [lid, { observed: status.observed, crest: status.forecast }]),
      );
    },

    /** `{floodStages, floodFlows, crests, impacts}`, or null for a station that NOAA does not know. */
    floodRecord: (lid, allowance) =>
      get(`/${lid}`, { allowance, schema: floodRecordSchema }).catch(nullIfNotFound),

    /** `{issuedAt, points}`, or null if there is no forecast. */
    async forecast(lid, allowance) {
      const { issuedAt, points } = await getSeries(lid, 'forecast', allowance);
      return issuedAt === null ? null : { issuedAt, points: points.filter(hasValue) };
    },

    /** The points of the last 30 days. */
    observed: async (lid, allowance) => (await getSeries(lid, 'observed', allowance)).points,
  };
}
