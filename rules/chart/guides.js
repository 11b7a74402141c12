// What a reading is compared with: the usual range and median, the user's range and the flood stages.
import { area, line } from 'd3-shape';
import { CHART_DAYS } from '../gauges/slots.js';

// How far from the readings a guide may be and still be shown. A river that hardly moved is allowed to look
// level among its guides, less so on the shorter spans, which people choose for a closer look.
const REACH_IN_SPREADS = 1.5;
const LEAST_REACH = {
  flow: (cfs, days) => Math.abs(cfs) * Math.min(days / CHART_DAYS, 1),
  height: () => 2,
  temperature: () => 3,
};

/** `[low, high]` widened to the guides that are near enough. */
export function withNearGuides([low, high], { param, days, normals, range, stages, troutLine }) {
  const reach = Math.max((high - low) * REACH_IN_SPREADS, LEAST_REACH[param]?.(high, days) ?? 0);
  const near = [
    ...(range ? [range.low, range.high] : normals.flatMap(({ p25, p50, p75 }) => [p25, p50, p75])),
    troutLine,
    // A flood zone lies above its level, so a little more must show.
    ...stages.map(({ value }) => (value > low ? value + reach / 50 : value)),
  ].filter((level) => level !== null && level >= low - reach && level <= high + reach);
  return [Math.min(low, ...near), Math.max(high, ...near)];
}

/** The paths of the usual range and the median, through the middle of each day. They may leave the plot. */
function traceNormals(normals, { x, y }) {
  const points = normals.flatMap((day, index) => {
    const times = [(day.from + day.to) / 2];
    if (index === 0) times.unshift(day.from);
    if (index === normals.length - 1) times.push(day.to);
    return times.map((t) => ({ ...day, x: x(t) }));
  });
  const usual = area()
    .defined(({ p25, p75 }) => p25 !== null && p75 !== null)
    .x((point) => point.x)
    .y0(({ p25 }) => y(p25))
    .y1(({ p75 }) => y(p75));
  const median = line()
    .defined(({ p50 }) => p50 !== null)
    .x((point) => point.x)
    .y(({ p50 }) => y(p50));
  return { usual: usual.digits(1)(points) ?? '', median: median.digits(1)(points) ?? '' };
}

/** `{top, bottom}` of the user's range, just past the plot's edge where it goes on, or null. */
export function placeRange(range, { y, floor }) {
  if (!range) return null;
  const [above, below] = [-2, floor + 2];
  const top = range.high === null ? above : Math.max(y(range.high), above);
  const bottom = range.low === null ? below : Math.min(y(range.low), below);
  return top <= bottom ? { top, bottom } : null;
}

/** The path of the dry-weather band, which fans out from the last reading. */
export function traceEstimate({ readings, estimate }, { x, y }) {
  if (estimate.length === 0) return '';
  const { t, value } = readings.at(-1);
  const band = area(
    ({ at }) => x(at),
    ({ low }) => y(low),
    ({ high }) => y(high),
  );
  return band.digits(1)([{ at: t, low: value, high: value }, ...estimate]);
}

/** The flood zones that reach into the plot, lowest first. One that a higher zone covers whole is left out. */
function placeZones(stages, { y, floor }) {
  return stages
    .filter(({ value }, at) => y(value) > 0 && !(y(stages[at + 1]?.value) >= floor))
    .map((stage) => ({ ...stage, bottom: Math.min(y(stage.value), floor) }));
}

/** `{zones, range, normals, shaded}`. One thing is `shaded` at a time: 'flood', else 'range', else 'usual', or null. */
export function placeGuides(content, scales) {
  const zones = placeZones(content.stages, scales);
  const range = placeRange(content.range, scales);
  const normals = traceNormals(zones.length > 0 || range ? [] : content.normals, scales);
  const shaded = (zones.length > 0 && 'flood') || (range && 'range') || (normals.usual && 'usual') || null;
  return { zones, range, normals, shaded };
}
