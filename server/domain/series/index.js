import { setTimeout as sleep } from 'node:timers/promises';
import { CHART_DAYS, frameOf } from '../../../rules/gauges/slots.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, SECOND, utcDate } from '../../../rules/time.js';
import { deleteUnusedCharts, LIVE, markChartViewed, readCharts, readChartState } from '../../db/charts.js';
import { readSite } from '../../db/gauges.js';
import { FeedError, Problem } from '../../lib/errors.js';
import { createBackgroundLoads } from '../backgroundLoads.js';
import { noSuchGauge } from '../gauges/wire.js';
import { toWireSeries } from './chartSlots.js';
import { loadChart } from './loadChart.js';
import { hasOtherSensors, partialChart, sensorIdsOf } from './partialChart.js';
import { topUpCharts } from './topUp.js';

// A phone that waits much longer takes the server for unreachable. The load goes on behind the answer.
const LONGEST_WAIT = 6 * SECOND;
const FRESH_FOR = 20 * MINUTE;
const PARTIAL = 'partial';

const isBehindGauge = ({ period, gauge }, fetchedAt) => period === LIVE && gauge.fetchedAt - fetchedAt > HOUR;

export function createSeries(context) {
  const { pool, responseCache, now, snapshot, store } = context;
  const sources = new Map();
  const loads = createBackgroundLoads(context, 'A chart could not be fetched');

  async function fetchAndStore(chart) {
    const { siteId, source } = chart.site;
    const readings = await loadChart(context, sources.get(source), chart);
    if (chart.period !== LIVE) return;
    const revised = sensorIdsOf(chart.gauge).map((sensorId) => [sensorId, readings.get(sensorId) ?? []]);
    // A refresh in progress would hold this up for seconds, so the chart does not wait for it.
    loads.start(`${siteId} history`, () => store.history(source, new Map(revised)));
  }

  /** Starts the chart's load if it may, and gives why it has not succeeded after `waitMs`, if it has not. */
  async function load(chart, { beforeFetch, waitMs }) {
    const key = `${chart.siteId} ${chart.period}`;
    const site = await readSite(pool, chart.siteId);
    if (!site) throw noSuchGauge(chart.siteId);
    if (loads.canStart(key)) await beforeFetch();
    loads.start(key, () => fetchAndStore({ ...chart, site }));
    await Promise.race([loads.ended(key), sleep(waitMs, null, { ref: false })]);
    return loads.failureOf(key) ?? new FeedError(site.source, 'timeout');
  }

  /** Has the chart stored and up to date, as far as that can be done, and gives the time it was fetched. */
  async function ensureStored(chart, beforeFetch) {
    const { siteId, period, gauge } = chart;
    const stored = await readChartState(pool, siteId, period);
    if (stored && now() - stored.viewedAt > QUARTER_HOUR) await markChartViewed(pool, siteId, period, now());
    const isUsable = (state) => state !== null && !(period === LIVE && hasOtherSensors(state, gauge));
    if (isUsable(stored) && stored.dueAt > now()) return stored.fetchedAt;

    const waitMs = isUsable(stored) && now() - stored.fetchedAt < FRESH_FOR ? 0 : LONGEST_WAIT;
    const failure = await load(chart, { beforeFetch, waitMs }).catch((error) => error);
    const loaded = await readChartState(pool, siteId, period);
    if (!isUsable(loaded)) throw failure;
    return loaded.fetchedAt;
  }

  /** Starts with PARTIAL when hourly history has to make up for a chart that is missing or behind. */
  async function versionOf(chart, beforeFetch) {
    try {
      const fetchedAt = await ensureStored(chart, beforeFetch);
      if (!isBehindGauge(chart, fetchedAt)) return String(fetchedAt);
    } catch (error) {
      const hasHistory = chart.period === LIVE && now() - chart.gauge.latestAt < 7 * DAY;
      if (!(error instanceof FeedError && hasHistory)) throw error;
    }
    return `${PARTIAL} ${chart.gauge.fetchedAt}`;
  }

  /** The stored chart that holds `frame`. Any window of the last 14 days is cut from the live one. */
  async function chartHolding(siteId, frame) {
    const gauge = (await snapshot.read()).bySiteId.get(siteId);
    const live = frameOf({}, now());
    if (gauge && frame.start >= live.start) return { siteId, gauge, period: LIVE, frame: live };
    return { siteId, gauge, period: `${utcDate(frame.start)} ${frame.count}`, frame };
  }

  /** `lastDay` is null for the days up to now. `beforeFetch()` may refuse a request to the source. */
  async function answer({ siteId, days, lastDay }, beforeFetch) {
    const frame = frameOf({ days, lastDay }, now());
    if (frame.count < 1) throw new Problem('badInput', 'end puts the whole window in the future.');
    const chart = await chartHolding(siteId, frame);
    if (!chart.gauge && lastDay === null) throw noSuchGauge(siteId);

    return responseCache.get(`series:${siteId}:${frame.start}:${frame.count}`, {
      outlastsOutage: true,
      version: () => versionOf(chart, beforeFetch),
      async build(version) {
        const [stored] = await readCharts(pool, [siteId], chart.period);
        const shown = version.startsWith(PARTIAL) ? await partialChart(pool, chart, stored) : stored;
        return toWireSeries(shown, frame);
      },
    });
  }

  return {
    answer,

    /**
     * Says where the charts of a source's gauges come from. `fetchReadings(sensors, {from, to})` takes one
     * site's `[{siteId, param, sensorId}]` and gives a Map from a sensor id to its readings in time order.
     * A view has a chart fetched whole again once it is `keepMs` old.
     */
    addSource: (name, { keepMs, fetchReadings }) => sources.set(name, { keepMs, fetchReadings }),

    topUp: (source, options) => topUpCharts(context, source, options),
    purge: () => deleteUnusedCharts(pool, { now: now(), unviewedSince: now() - CHART_DAYS * DAY }),
  };
}
