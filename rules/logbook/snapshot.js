// An entry's snapshot, the fields of NO_SNAPSHOT, belongs to its moment, `{siteId, at}`.
import { endOfSeries } from '../chart/readings.js';
import { latestOf } from '../gauges/latest.js';
import { trustedReadings } from '../gauges/glitches.js';
import { CHART_DAYS } from '../gauges/slots.js';
import { dayAt, meanOn } from '../history/days.js';
import { DAY, floorTo, HOUR, MINUTE, nearestInTime, QUARTER_HOUR, utcDate } from '../time.js';

const REACH = 2 * HOUR;
const WEEK = 7 * DAY;
// A gauge that loses its link sends the missed readings afterwards.
const LATE_READINGS_WITHIN = 2 * DAY;

export const NO_SNAPSHOT = {
  cfs: null,
  heightFt: null,
  waterTempC: null,
  turbidityFnu: null,
  cfsIsDailyMean: false,
  snapshotFinal: false,
};

export const hasReading = ({ cfs, heightFt }) => cfs !== null || heightFt !== null;

export const isSameMoment = (a, b) => a.siteId === b.siteId && a.at === b.at;

export const wantsSnapshot = (entry) => entry.siteId !== null && !entry.snapshotFinal;

/**
 * The chart windows that hold the readings around `at`, the likeliest first. They are the usual chart or
 * whole fixed weeks, so that a request does not tell the server when someone was at the river.
 */
export function windowsAround(at, now) {
  const time = Date.parse(at);
  if (time > now - (CHART_DAYS - 1) * DAY) return [{ days: CHART_DAYS }];
  const weekStarts = new Set([time, time - REACH, time + REACH].map((t) => floorTo(t, WEEK)));
  return [...weekStarts].map((start) => ({ days: 7, end: utcDate(start + WEEK - DAY) }));
}

/** What the first chart that covers `t` has there. A `settled` slot is not worth asking for again. */
function slotAt(t, param, charts) {
  const chart = charts.find((each) => each.start <= t && t <= endOfSeries(each));
  if (!chart) return { t, value: null, settled: false };
  const value = chart[param][(t - chart.start) / (chart.stepMinutes * MINUTE)] ?? null;
  const isComplete = value !== null || chart.fetchedAt - t > LATE_READINGS_WITHIN;
  return { t, value, settled: isComplete && !chart.partial };
}

function slotsAround(time, param, charts) {
  const slots = [];
  for (let t = floorTo(time - REACH, QUARTER_HOUR); t <= time + REACH; t += QUARTER_HOUR) {
    slots.push(slotAt(t, param, charts));
  }
  return slots;
}

function readingsAround(time, param, charts, gauge) {
  const readings = slotsAround(time, param, charts).filter(({ value }) => value !== null);
  const latest = gauge && latestOf(gauge, param);
  if (latest && readings.every(({ t }) => latest.t - t > QUARTER_HOUR / 2))
    readings.push({ ...latest, settled: false });
  return readings;
}

function readingAt(time, param, charts, gauge) {
  const around = (each) => readingsAround(time, each, charts, gauge);
  const all = around(param);
  // A sensor's glitch in a flood must not be logged as low water.
  const readings = trustedReadings({ flow: around('flow'), height: around('height') })[param] ?? all;
  const isDoubted = readings.at(-1)?.t !== all.at(-1)?.t;

  const open = slotsAround(time, param, charts).filter(({ settled }) => !settled);
  const nearestPossible = nearestInTime(isDoubted ? open : [...readings, ...open], time, REACH);
  return {
    value: nearestInTime(readings, time, REACH)?.value ?? null,
    isFinal: nearestPossible?.settled ?? true,
  };
}

/**
 * The nearest flow and height within 2 hours, final once no nearer reading can turn up. The `gauge`'s
 * latest readings count too, since they can be newer than its chart.
 */
export function snapshotAt({ siteId, at }, charts, gauge = null) {
  const bestFirst = charts
    .filter((chart) => chart.siteId === siteId)
    .sort((a, b) => a.partial - b.partial || b.fetchedAt - a.fetchedAt);
  if (bestFirst.length === 0) return NO_SNAPSHOT;
  const ownGauge = gauge?.siteId === siteId ? gauge : null;
  const flow = readingAt(Date.parse(at), 'flow', bestFirst, ownGauge);
  const height = readingAt(Date.parse(at), 'height', bestFirst, ownGauge);
  return {
    cfs: flow.value,
    heightFt: height.value,
    waterTempC: readingAt(Date.parse(at), 'temperature', bestFirst).value,
    turbidityFnu: readingAt(Date.parse(at), 'turbidity', bestFirst).value,
    cfsIsDailyMean: false,
    snapshotFinal: flow.isFinal && height.isFinal,
  };
}

/** A snapshot that has no reading takes the mean of that day in the gauge's `zone`, if its History has one. */
export function withDailyMean(snapshot, { at, zone }, history) {
  const cfs = meanOn(history, dayAt(Date.parse(at), zone));
  return { ...snapshot, cfs, cfsIsDailyMean: cfs !== null };
}

/** One snapshot from two of the same moment. Only a final one replaces a number, and none erases one. */
export function betterSnapshot(kept, found) {
  const [first, second] = found.snapshotFinal && !kept.snapshotFinal ? [found, kept] : [kept, found];
  return {
    cfs: first.cfs ?? second.cfs,
    heightFt: first.heightFt ?? second.heightFt,
    waterTempC: first.waterTempC ?? second.waterTempC,
    turbidityFnu: first.turbidityFnu ?? second.turbidityFnu,
    cfsIsDailyMean: (first.cfs === null ? second : first).cfsIsDailyMean,
    snapshotFinal: first.snapshotFinal,
  };
}

/** The fields that a found snapshot improves in an entry, or null. */
export function gainsOf(entry, found) {
  const better = betterSnapshot(entry, found);
  return Object.keys(better).some((field) => better[field] !== entry[field]) ? better : null;
}
