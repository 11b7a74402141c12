// How new readings change a stored sensor, `{siteId, param, sensorId, recent, hasGap}`.
import { chooseSensor, SILENT_AFTER, summarize } from '../../../rules/gauges/readings.js';
import { HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';

export const RECENT_SPAN = 6 * HOUR;

// Most gauges send an hour's readings at once, so their latest values are an hour apart.
const LONGEST_USUAL_GAP = 75 * MINUTE;

const isSameReading = (a, b) => a.t === b.t && a.value === b.value && a.status === b.status;

/** `readings` replace all that the sensor held from their first time on: the later fetch wins. */
function withReadings(sensor, readings, hasGap) {
  const merged = [...sensor.recent.filter(({ t }) => t < readings[0].t), ...readings];
  const recent = merged.filter(({ t }) => t >= merged.at(-1).t - RECENT_SPAN);
  return { ...sensor, recent, hasGap, summary: summarize(sensor.param, recent) };
}

/**
 * The sensor that now stands for the site's `param`, or null if nothing has changed.
 * `stored` is the one that did, if any, and `latestOf(sensorId)` gives a sensor's latest reading, if any.
 */
export function withLatest({ siteId, sensorIds }, param, stored, latestOf, now) {
  // One row missing from a catalog or an answer must not hand the gauge to a lesser sensor.
  const listed = sensorIds[param] ?? [];
  const candidates = stored && !listed.includes(stored.sensorId) ? [stored.sensorId, ...listed] : listed;
  const lastStored = (id) => (id === stored?.sensorId ? stored.recent.at(-1) : undefined);
  const sensorId = chooseSensor(candidates, (id) => (latestOf(id) ?? lastStored(id))?.t);

  const latest = latestOf(sensorId);
  if (!latest || now - latest.t > SILENT_AFTER) return null;
  const last = lastStored(sensorId);
  if (!last) return withReadings({ siteId, param, sensorId, recent: [] }, [latest], true);
  if (isSameReading(last, latest)) return null;

  const sensor = withReadings(stored, [latest], stored.hasGap);
  // The readings that came in between may already confirm a drop.
  const harmlessGap = sensor.summary.status === 'unconfirmed' ? QUARTER_HOUR : LONGEST_USUAL_GAP;
  return latest.t - last.t > harmlessGap ? { ...sensor, hasGap: true } : sensor;
}

/** The sensor with the readings that led up to its latest. Newer ones wait for the next latest values. */
export function withGapFilled(sensor, readings) {
  const latest = sensor.recent.at(-1);
  const before = readings.filter(({ t }) => t < latest.t);
  return withReadings(sensor, [...before, readings.find(({ t }) => t === latest.t) ?? latest], false);
}
