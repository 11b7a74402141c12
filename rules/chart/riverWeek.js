// A river's week: one lane for each gauge, from source to mouth, so that a crest can be followed down them.
import { scaleLinear } from 'd3-scale';
import { headlineOf } from '../gauges/condition.js';
import { trustedReadings } from '../gauges/glitches.js';
import { landmarkOf } from '../gauges/names/index.js';
import { DAY, HOUR } from '../time.js';
import { formatHour, formatWeekday, startOfDay } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { zoneSuffix } from '../zoneText.js';
import { traceReadings } from './lines.js';
import { extremesOf, JOIN_WITHIN, readingsOf } from './readings.js';

const SPAN = 7 * DAY;
const MOST_LANES = 12;

// Each lane has its own scale, on which a river that hardly moved must still look level.
const LEAST_SPREAD = { flow: (peak) => Math.max(peak / 2, 1), height: () => 2 };
const LEAST_RISE = { flow: (peak) => Math.max(peak / 5, 1), height: () => 0.5 };
const LEAST_FALL = { flow: (peak) => peak / 50, height: () => 0.1 };

// Tributaries can make a lower gauge crest a little before an upper one.
const SAME_CREST = { earliest: -6 * HOUR, latest: 3 * DAY };

/** The gauges that get a lane: on a long river, some spread evenly from the first to the last. */
export function pickLanes(river) {
  if (river.length <= MOST_LANES) return river;
  const step = (river.length - 1) / (MOST_LANES - 1);
  return Array.from({ length: MOST_LANES }, (_, lane) => river[Math.round(lane * step)]);
}

/** The top of the week's largest rise, or null. It `isCrest` once the gauge was seen to rise to it and fall again. */
function peakOf(readings, param) {
  let lowest = Infinity;
  let top = null;
  readings.forEach(({ value }, index) => {
    lowest = Math.min(lowest, value);
    if (value - lowest > (top?.rise ?? 0)) top = { index, rise: value - lowest };
  });
  const peak = readings[top?.index];
  if (!peak || top.rise < LEAST_RISE[param](peak.value)) return null;
  const later = readings.slice(top.index + 1);
  const wasSeen = [readings[top.index - 1], later[0]].every(
    (next) => Math.abs(next?.t - peak.t) <= JOIN_WITHIN,
  );
  const hasFallen = later.some(({ value }) => peak.value - value >= LEAST_FALL[param](peak.value));
  return { ...peak, isCrest: wasSeen && hasFallen };
}

/** `{gauge, param, readings, peak}` for the week up to `now`. `series` can be undefined. */
export function weekOf(gauge, series, now) {
  const param = headlineOf(gauge)?.param ?? 'flow';
  const recent = (each) => (series ? readingsOf(series, each, gauge).filter(({ t }) => t >= now - SPAN) : []);
  const readings = trustedReadings({ flow: recent('flow'), height: recent('height') })[param];
  return { gauge, param, readings, peak: gauge.caveat === 'tidal' ? null : peakOf(readings, param) };
}

/** `{place: 'Concrete', news: 'Crest Thu 7 AM · 152,000 cfs'}` */
export function laneWords({ gauge, param, readings, peak }, units) {
  const place = landmarkOf(gauge.name);
  if (readings.length === 0) return { place, news: 'No chart' };
  if (!peak) return { place, news: gauge.caveat === 'tidal' ? 'Tidal' : '' };
  const when = `${formatWeekday(peak.t)} ${formatHour(peak.t)}${zoneSuffix(peak.t, gauge.timeZone)}`;
  return {
    place,
    news: `${peak.isCrest ? 'Crest' : 'High so far'} ${when} · ${formatMeasure(param, peak.value, units)}`,
  };
}

function layOutLane({ param, readings, peak }, x, top, floor) {
  if (readings.length === 0) return { floor, trace: null, crest: null };
  const { lowest, highest } = extremesOf(readings);
  const spread = Math.max(highest.value - lowest.value, LEAST_SPREAD[param](highest.value));
  const y = scaleLinear([lowest.value, lowest.value + spread], [floor - 2, top]);
  const pointOf = ({ t, value }) => ({ t, x: x(t), y: y(value) });
  return {
    floor,
    trace: { ...traceReadings(readings, { x, y, floor }), last: pointOf(readings.at(-1)) },
    crest: peak?.isCrest ? pointOf(peak) : null,
  };
}

/** `[from, to]` for each crest and the next one down, where that can be the same water. */
function linkCrests(crests) {
  return crests.slice(1).flatMap((crest, above) => {
    const lag = crest.t - crests[above].t;
    return lag >= SAME_CREST.earliest && lag <= SAME_CREST.latest ? [[crests[above], crest]] : [];
  });
}

/** Each day's midnight, and its name where its noon is in view. */
function layOutDays(x, now) {
  const todayNoon = startOfDay(now) + DAY / 2;
  return Array.from({ length: SPAN / DAY + 1 }, (_, daysAgo) => {
    const noon = todayNoon - daysAgo * DAY;
    const isInView = noon >= now - SPAN + 6 * HOUR && noon <= now;
    return { start: x(startOfDay(noon)), middle: x(noon), label: isInView ? formatWeekday(noon) : null };
  });
}

/** `{lanes, links, days}` in dp. Each lane is `laneHeight` tall, and its top `labelHeight` is left for words. */
export function layOutRiverWeek(weeks, now, { width, laneHeight, labelHeight }) {
  const x = scaleLinear([now - SPAN, now], [0, width - 4]).clamp(true);
  const lanes = weeks.map((week, at) =>
    layOutLane(week, x, at * laneHeight + labelHeight, (at + 1) * laneHeight),
  );
  return {
    lanes,
    links: linkCrests(lanes.map(({ crest }) => crest).filter(Boolean)),
    days: layOutDays(x, now),
  };
}
