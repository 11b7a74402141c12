// Colorado's Division of Water Resources. Its quota counts rows too, so an allowance here also has `spendRows`.
import { z } from 'zod';
import { DAY, HOUR, SECOND } from '../../../rules/time.js';
import { groupBy } from '../../lib/batches.js';
import { FeedError } from '../../lib/errors.js';
import { isHtmlPage } from '../client.js';
import { inTimeOrder, rowsThatFit, uncheckedRows } from '../rows.js';
import {
  dailyMeanSchema,
  formatDate,
  PARAMETER_CODES,
  readingOf,
  readingSchema,
  sensorMeanSchema,
  stationSchema,
} from './rows.js';

export const COLORADO = 'Colorado DWR';

const PAGE_SIZE = 50_000;
// Each request is sized to fit one page, but for the oldest daily records.
const MAX_PAGES = 3;
const WHOLE_DAY_FROM = 0.7;

const pageSchema = z.object({ PageCount: z.number(), ResultList: uncheckedRows });
const NO_ROWS = { PageCount: 0, ResultList: [] };

const telemetryQuery = (abbrevs, param, { from, to }) => ({
  abbrev: abbrevs.join(','),
  parameter: PARAMETER_CODES[param],
  includeThirdParty: true,
  startDate: formatDate(from),
  // An end date stops at its first minute.
  endDate: formatDate(to + DAY + HOUR),
});

const toMean = ({ abbrev, measDate, value }) => ({ abbrev, date: measDate.slice(0, 10), value });

/** A day with far fewer readings than the week before it may have missed a crest, and so has no mean. */
function wholeDaysIn(rows) {
  const days = rows.toSorted((a, b) => a.measDate.localeCompare(b.measDate));
  return days.filter(({ measCount }, at) => {
    const counts = days.slice(Math.max(0, at - 7), at + 1).map((day) => day.measCount);
    return measCount >= WHOLE_DAY_FROM * counts.sort((a, b) => a - b)[Math.floor(counts.length / 2)];
  });
}

export function createColoradoFeed({ settings, feedClient }) {
  async function readPage(url, allowance) {
    try {
      const options = {
        service: COLORADO,
        allowance,
        schema: pageSchema,
        timeoutMs: 60 * SECOND,
        retries: 0,
      };
      return await feedClient.getJson(url, options);
    } catch (error) {
      if (error.status === 404 && /zero records/i.test(error.body)) return NO_ROWS;
      // A spent quota is a 403.
      if (error.status === 403 && !isHtmlPage(error)) await allowance?.pause();
      throw error;
    }
  }

  async function readRows(path, query, rowSchema, allowance) {
    const key = settings.codwrApiKey && { apiKey: settings.codwrApiKey };
    let rows = [];
    for (let pageIndex = 1; ; pageIndex++) {
      const search = new URLSearchParams({
        format: 'json',
        ...query,
        pageSize: PAGE_SIZE,
        pageIndex,
        ...key,
      });
      const page = await readPage(`${settings.codwrUrl}/${path}/?${search}`, allowance);
      await allowance?.spendRows(page.ResultList.length);
      if (page.PageCount > MAX_PAGES)
        throw new FeedError(COLORADO, 'malformed', { detail: 'its pages never end' });
      rows = rows.concat(rowsThatFit(rowSchema, page.ResultList));
      if (pageIndex >= page.PageCount) return rows;
    }
  }

  return {
    /** Every river station, live or not: `{abbrev, name, lat, lon, drainageSqMi, usgsNumber, latest}`. */
    stations: (allowance) =>
      readRows('telemetrystations/telemetrystation', { includeThirdParty: true }, stationSchema, allowance),

    /** A Map from each station that has readings of `param` in the span to those Readings, in time order. */
    async readings(abbrevs, param, { from, to }, allowance) {
      const query = telemetryQuery(abbrevs, param, { from, to });
      const rows = await readRows(
        'telemetrystations/telemetrytimeseriesraw',
        query,
        readingSchema,
        allowance,
      );
      const inSpan = rows.filter(({ measDateTime }) => measDateTime >= from && measDateTime <= to);
      const toReadings = (list) => inTimeOrder(list.map((row) => readingOf(param, row)));
      return new Map(
        [...groupBy(inSpan, (row) => row.abbrev)].map(([abbrev, list]) => [abbrev, toReadings(list)]),
      );
    },

    /** `{abbrev, date, value}` for each published daily mean flow in the span. */
    async dailyMeans(abbrevs, { from, to }, allowance) {
      const query = {
        abbrev: abbrevs.join(','),
        'min-measDate': formatDate(from),
        'max-measDate': formatDate(to),
      };
      const rows = await readRows('surfacewater/surfacewatertsday', query, dailyMeanSchema, allowance);
      return rows.map(toMean);
    },

    /** The same from the stations' own sensors, for days that are not published yet. */
    async sensorMeans(abbrevs, span, allowance) {
      const query = telemetryQuery(abbrevs, 'flow', span);
      const rows = await readRows(
        'telemetrystations/telemetrytimeseriesday',
        query,
        sensorMeanSchema,
        allowance,
      );
      return [...groupBy(rows, (row) => row.abbrev).values()].flatMap(wholeDaysIn).map(toMean);
    },
  };
}
