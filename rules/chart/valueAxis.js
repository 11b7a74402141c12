// The vertical axis. Its values are in the user's units, so that its ticks are round in those.
import { scaleLinear, scaleSymlog } from 'd3-scale';
import { formatNumber } from '../units.js';

const TICK_COUNT = 4;
const MOST_TICKS = 6;
const LOG_FROM_TIMES = 30;
const SMALLEST_SPREAD = 1e-4;

/** A level line needs some room around it, but none below zero unless it lies there. */
function spreadOut(low, high) {
  if (high - low >= SMALLEST_SPREAD) return [low, high];
  const room = Math.abs(high) < SMALLEST_SPREAD ? 1 : Math.abs(high) / 10;
  return [low < 0 ? low - room : Math.max(low - room, 0), high + room];
}

const decimalsOf = (step) => Math.max(0, Math.ceil(-Math.log10(step) - 0.01));

function labelTicks(values) {
  const step = values[1] - values[0];
  const inThousands = step >= 500 && Math.max(-values[0], values.at(-1)) >= 10_000;
  const labelOf = (value) =>
    inThousands
      ? `${formatNumber(value / 1000, decimalsOf(step / 1000))}k`
      : formatNumber(value, decimalsOf(step));
  return values.map((value) => ({ value, label: value === 0 ? '0' : labelOf(value) }));
}

/** `{domain, ticks: [{value, label}]}`, with round ends that cover `low` to `high`. */
export function valueAxis(low, high) {
  const scale = scaleLinear().domain(spreadOut(low, high)).nice(TICK_COUNT);
  const count = scale.ticks(TICK_COUNT).length > MOST_TICKS ? TICK_COUNT - 1 : TICK_COUNT;
  scale.nice(count);
  return { domain: scale.domain(), ticks: labelTicks(scale.ticks(count)) };
}

function roundLevels(low, high, steps) {
  const levels = [];
  for (let power = Math.floor(Math.log10(low)); !(levels.at(-1) >= high); power++) {
    levels.push(...steps.map((step) => Number(`${step}e${power}`)));
  }
  return levels.slice(
    levels.findLastIndex((level) => level <= low),
    levels.findIndex((level) => level >= high) + 1,
  );
}

function shortNumber(value) {
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1000 ? `${value / 1000}k` : `${value}`;
}

/**
 * A log axis for `values` that span over 30 times and are never negative, else null. It turns straight under
 * `linearUnder`, so that it can reach zero.
 */
export function logAxis(values) {
  const positive = values.filter((value) => value > 0);
  const [low, high] = [Math.min(...positive), Math.max(...positive)];
  if (!(high > LOG_FROM_TIMES * low) || values.some((value) => value < 0)) return null;
  const levels = roundLevels(low, high, [1, 3]);
  const decades = levels.filter((level) => Number.isInteger(Math.log10(level)));
  const hasZero = positive.length < values.length;
  const room = MOST_TICKS - (hasZero ? 1 : 0);
  const marked =
    levels.length <= room
      ? levels
      : decades.filter((_, at) => (decades.length - 1 - at) % Math.ceil(decades.length / room) === 0);
  return {
    domain: [hasZero ? 0 : levels[0], levels.at(-1)],
    linearUnder: levels[0] / (hasZero ? 5 : 1000),
    ticks: [...(hasZero ? [0] : []), ...marked].map((value) => ({ value, label: shortNumber(value) })),
  };
}

/** Places an axis's values down from the top of a plot. */
export const scaleOf = ({ domain, linearUnder }, height) =>
  linearUnder ? scaleSymlog(domain, [height, 0]).constant(linearUnder) : scaleLinear(domain, [height, 0]);
