// Snow and glacier creeks rise with each day's melt and fall each night, so the hour matters to anyone who fords one.
import { DAY, HOUR } from '../time.js';

const CYCLES = 3;
const HOURS = 24;

/** A day more than the cycles, since they can begin at any hour. */
export const DAILY_LOW_SPAN = (CYCLES + 1) * DAY;

const LEAST_DIP = 0.1;
const LEAST_HOURS_READ = 20;
const LOWS_AGREE_WITHIN_HOURS = 4;

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

function hourlyMeans(readings, start) {
  const hours = Array.from({ length: DAILY_LOW_SPAN / HOUR }, () => []);
  for (const { t, value, caveat } of readings) {
    // Ice makes a daily swing in the gauge that the flow does not have.
    if (value > 0 && !caveat) hours[Math.floor((t - start) / HOUR)]?.push(value);
  }
  return hours.map((values) => (values.length > 0 ? mean(values) : null));
}

/** A day from one high to the next: how far it dips below the lower of them, and at which hour. */
function cycleOf(flows) {
  const known = flows.filter((flow) => flow !== null);
  if (known.length < LEAST_HOURS_READ) return { dip: 0, hour: 0 };
  const lowest = Math.min(...known);
  return {
    dip: 1 - lowest / Math.min(known[0], known.at(-1)),
    hour: (flows.indexOf(lowest) + flows.lastIndexOf(lowest)) / 2,
  };
}

/**
 * The hour of the day, 0 to 23 in UTC, at which a flow has been lowest. It is null unless the flow dipped by a
 * tenth on each of the last three days, at about the same hour.
 */
export function dailyLowHour(readings, now) {
  // On the half hour, so that each mean stands for a whole hour.
  const start = Math.floor(now / HOUR) * HOUR + HOUR / 2 - DAILY_LOW_SPAN;
  const flows = hourlyMeans(readings, start);
  const splits = Array.from({ length: HOURS }, (_, first) => {
    const cycles = Array.from({ length: CYCLES }, (__, day) => first + day * HOURS).map((from) =>
      cycleOf(flows.slice(from, from + HOURS + 1)),
    );
    return { first, dip: Math.min(...cycles.map(({ dip }) => dip)), hours: cycles.map(({ hour }) => hour) };
  });
  const { first, dip, hours } = splits.reduce((best, split) => (split.dip > best.dip ? split : best));
  if (dip < LEAST_DIP || Math.max(...hours) - Math.min(...hours) > LOWS_AGREE_WITHIN_HOURS) return null;
  return Math.round((start + HOUR / 2) / HOUR + first + mean(hours)) % HOURS;
}
