// Keeps a state's week of hourly readings whole. Latest values add to it as they come, so USGS is asked
// only for the days before they began, the days that an outage touched, and daily for revisions.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { playbackStart } from '../../../rules/playback.js';
import { DAY, HOUR, SECOND } from '../../../rules/time.js';
import { deleteHistoryLoadsBefore, readHistoryLoads, recordHistoryLoad } from '../../db/historyLoads.js';
import { countSensorsWithValues, dayNumberOf, deleteHourlyReadingsBefore } from '../../db/hourlyReadings.js';
import { withLockIfFree } from '../../db/locks.js';
import { SITES_PER_REQUEST } from '../../feeds/usgs/readings.js';
import { createBackgroundLoads } from '../backgroundLoads.js';
import { inBatches, forEachLimited } from '../../lib/batches.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { KEEP_HISTORY, OUTAGE_AFTER } from '../gauges/store.js';
import { USGS } from '../usgs/connections.js';
import { mainSensorOf } from './week.js';

// The first step's reading can be 2 hours old, and its trend looks 3.5 hours further back.
const LEAD_IN = 6 * HOUR;
// Each holds a database connection for its lock, and two answers in memory.
const STATES_AT_ONCE = 2;
const TOO_MANY_TO_BE_SILENT = 10;

const allReportedAt = (day) => (day + 1) * DAY + 2 * HOUR;

/** The newest first. */
function daysNeeded(now) {
  const today = dayNumberOf(now);
  return Array.from(
    { length: today - dayNumberOf(playbackStart(now) - LEAD_IN) + 1 },
    (_, back) => today - back,
  );
}

/** Whether latest values, or a load and the latest values since, have given all of a day. */
function isWhole(day, load, unbrokenSince) {
  return day * DAY >= unbrokenSince || load?.loadedAt >= Math.min(unbrokenSince, allReportedAt(day));
}

export function createHistory(context) {
  const { pool, now, responseCache, gauges, usgs } = context;
  const loads = createBackgroundLoads(context, 'History could not be fetched');
  const inTurn = pLimit(STATES_AT_ONCE);
  // A day that the quota cuts short goes on where it stopped, or it would spend each free request on its start.
  const begunDays = new LRUCache({ max: 200 });

  async function survey(stateCd) {
    const latest = await gauges.snapshot();
    const outageBegan = now() - OUTAGE_AFTER;
    const inOutage = latest.fetchedAt < outageBegan;
    const unbrokenSince = inOutage ? outageBegan : latest.unbrokenSince;
    const loaded = await readHistoryLoads(pool, stateCd);
    const days = daysNeeded(now());
    const missing = days.filter((day) => !isWhole(day, loaded.get(day), unbrokenSince));
    const dueAt = (day) => loaded.get(day)?.dueAt ?? (day + 1) * DAY;
    return {
      inOutage,
      toLoad: [...missing, ...days.filter((day) => !missing.includes(day) && dueAt(day) <= now())],
      progress: 1 - missing.length / days.length,
      loadTimes: [...loaded.values()].map((load) => load.loadedAt),
    };
  }

  /** Flow and height apart, so that a flow gauge's heights are not downloaded too. */
  async function sensorBatches(stateCd) {
    const inState = (await gauges.snapshot()).gauges.filter(
      (gauge) => gauge.stateCd === stateCd && gauge.source === USGS,
    );
    const sensorsOf = (param) => inState.map(mainSensorOf).filter((sensor) => sensor.param === param);
    return ['flow', 'height'].flatMap((param) => inBatches(sensorsOf(param), SITES_PER_REQUEST));
  }

  /** How many of the sensors are known to have values on a day. */
  async function expectedOn(day, sensors) {
    const sensorIds = sensors.map((sensor) => sensor.sensorId);
    const someMust = sensors.length >= TOO_MANY_TO_BE_SILENT && now() >= allReportedAt(day);
    return Math.max(await countSensorsWithValues(pool, sensorIds, day), someMust ? 1 : 0);
  }

  async function loadDay(stateCd, day, batches) {
    const key = `${stateCd} ${day}`;
    const { loadedAt, done } = begunDays.get(key) ?? { loadedAt: now(), done: new Set() };
    const span = { from: day * DAY + SECOND, to: (day + 1) * DAY };
    for (const batch of batches) {
      const sensors = batch.filter(({ sensorId }) => !done.has(sensorId));
      const readings = await usgs.fetchHistory(sensors, span);
      refuseShortAnswer(USGS, 'series', { got: readings.size, expected: await expectedOn(day, sensors) });
      // Latest values may have added to a day that is still going on, so only a finished one is replaced.
      await gauges.store.history(USGS, readings, { wholeDays: loadedAt >= allReportedAt(day) });
      for (const { sensorId } of sensors) done.add(sensorId);
      begunDays.set(key, { loadedAt, done });
    }
    await recordHistoryLoad(pool, stateCd, day, { loadedAt, dueAt: loadedAt + DAY });
    begunDays.delete(key);
  }

  const loadState = (stateCd) =>
    withLockIfFree(pool, `history:${stateCd}`, async () => {
      const { toLoad } = await survey(stateCd);
      const batches = await sensorBatches(stateCd);
      await forEachLimited(toLoad, 2, (day) => loadDay(stateCd, day, batches));
      responseCache.recheckAll();
    });

  return {
    /** Starts on what the state lacks, and gives `{progress, version, failure, inOutage}` at once. */
    async ensure(stateCd) {
      const { inOutage, toLoad, progress, loadTimes } = await survey(stateCd);
      if (toLoad.length > 0) loads.start(stateCd, () => inTurn(() => loadState(stateCd)));
      // A failure is over once a later try has stored a day.
      const failure = loads.failureOf(stateCd, Math.max(0, ...loadTimes));
      return { progress, version: loadTimes.join(), failure, inOutage };
    },

    async purge() {
      const oldestKept = dayNumberOf(now() - KEEP_HISTORY);
      await deleteHistoryLoadsBefore(pool, oldestKept);
      await deleteHourlyReadingsBefore(pool, oldestKept);
    },
  };
}
