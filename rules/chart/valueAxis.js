// The vertical axis. Its values are in the user's units, so that its ticks are round in those.
import { scaleLinear } from 'd3-scale';
import { formatNumber } from '../units.js';

const TICK_COUNT = 4;
const MOST_TICKS = 6;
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
