// Which way a forecast goes. A point is `{t, flow, height}`, and `stage` is one of FLOOD_STAGES or null.
import { currentOf } from '../gauges/latest.js';
import { FLOOD_STAGES } from '../gauges/schemas.js';
import { trendBetween } from '../gauges/trend.js';
import { MAIN_PARAMS } from '../parameters.js';

const NOTABLE = { share: 0.25, cfs: 0, feet: 0.5 };
const SHARP = { share: 0.5, cfs: 20, feet: 2 };

/** 0 for none, up to 4 for a major flood. */
export const stageRank = (stage) => FLOOD_STAGES.indexOf(stage) + 1;

export const isFlood = (stage) => stageRank(stage) >= stageRank('minor');

/** The highest flood level that a point reaches, in feet or in cfs. */
export function stageOf({ flow = null, height = null }, { floodStages, floodFlows }) {
  const reaches = (value, level = null) => value !== null && level !== null && value >= level;
  const isReached = (stage) => reaches(height, floodStages?.[stage]) || reaches(flow, floodFlows?.[stage]);
  return FLOOD_STAGES.findLast(isReached) ?? null;
}

/** The first of `items` with the greatest `scoreOf`. */
export const greatest = (items, scoreOf) =>
  items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best), items[0]);

const gainOf = (from, to, param) =>
  from[param] === null || to[param] === null ? 0 : Number((to[param] - from[param]).toFixed(6));

const risesBy = ({ share, cfs, feet }, from, to) =>
  gainOf(from, to, 'height') > feet || gainOf(from, to, 'flow') > Math.max(Math.abs(from.flow) * share, cfs);

/**
 * Where a forecast sets out from. Two agencies can give different flows for one height, so the gauge's own
 * flow stands in only at NOAA's own gauges. A forecast has heights only where they match the gauge's.
 */
export function startOf({ start = null }, gauge, now) {
  const own = (param) => currentOf(gauge, param, now)?.value ?? null;
  return {
    t: start?.t ?? now,
    flow: start?.flow ?? (gauge.siteId.startsWith('NWS-') ? own('flow') : null),
    height: start?.height ?? own('height'),
  };
}

/** Each point that is well above an earlier one or climbs into a flood, with that earlier `low`. */
function risesAlong(path, param) {
  const rises = [];
  let [low] = path;
  for (const point of path) {
    if (point[param] < low[param]) low = point;
    const floods = point[param] > low[param] && point.stage !== null && (isFlood(point.stage) || !low.stage);
    if (floods || risesBy(NOTABLE, low, point)) rises.push({ ...point, low });
  }
  return rises;
}

function namedRises(path, param) {
  const rises = risesAlong(path, param);
  if (rises.length === 0) return [];
  const highest = greatest(rises, (rise) => rise[param]);
  const largest = greatest(rises, (rise) => rise[param] - rise.low[param]);
  return [...new Set([highest, largest])].map((rise) => ({
    ...rise,
    isSharp: risesBy(SHARP, rise.low, rise),
    fallsFirst: risesBy(NOTABLE, rise.low, path[0]),
    isCrest: path.some((point) => point.t > rise.t && point[param] < rise[param]),
  }));
}

/** With no rise to name: `{direction, point}`, where `direction` is cresting, rising, falling, dipping or steady. */
function drift(path, param) {
  const [first, last] = [path[0], path.at(-1)];
  const trendTo = (point) => trendBetween(param, first[param], point[param]);
  const highest = greatest(path, (point) => point[param]);
  const lowest = greatest(path, (point) => -point[param]);
  if (trendTo(highest) === 'rising') {
    return { direction: highest[param] > last[param] ? 'cresting' : 'rising', point: highest };
  }
  if (trendTo(last) === 'falling') return { direction: 'falling', point: last };
  return trendTo(lowest) === 'falling'
    ? { direction: 'dipping', point: lowest }
    : { direction: 'steady', point: last };
}

/**
 * The course of a `currentOutlook`'s forecast, or null without one.
 * - `rises`: those that must be named, in time order: the highest, and the largest if that is another.
 * - `drift`: what it does otherwise.
 * - `worst`: the first point at the highest flood level ahead, or null.
 * - `climbsSharply`: it goes far above where the river is now.
 */
export function courseOf(outlook, gauge, now) {
  if (!outlook?.forecast) return null;
  const withStage = (point) => ({ ...point, stage: stageOf(point, outlook) });
  const start = withStage(startOf(outlook.forecast, gauge, now));
  const points = outlook.forecast.points.map(withStage);
  // NOAA has no flow for a stage beyond its rating, and that is just when the crest matters.
  // Between equals, the quantity with a known start wins.
  const param = greatest(
    MAIN_PARAMS,
    (name) => points.filter((point) => point[name] !== null).length + (start[name] === null ? 0 : 0.5),
  );
  const path = [start, ...points].filter((point) => point[param] !== null);
  if (path.every((point) => point === start)) return null;
  const worst = greatest(points, (point) => stageRank(point.stage));
  return {
    start,
    hasStart: path[0] === start,
    rises: namedRises(path, param),
    drift: drift(path, param),
    worst: worst.stage ? worst : null,
    climbsSharply: points.some((point) => risesBy(SHARP, path[0], point) || risesBy(SHARP, start, point)),
  };
}
