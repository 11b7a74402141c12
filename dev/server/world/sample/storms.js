import { LRUCache } from 'lru-cache';
import { DAY, HOUR, SECOND } from '../../../../rules/time.js';
import { between, createDice, rollsFor } from './random.js';

// Weather is made for a field the size of the lower 48 and repeats beyond it, for Alaska and Hawaii.
const FIELD = { lon: 60, lat: 26 };
const STORMS_PER_DAY = 18;
const WAVE_METERS_PER_SECOND = 1.6;
const LONGEST_TRAVEL = 7 * DAY;
const LONGEST_RISE = 36 * HOUR;
const RISES_UNTIL_SPENT = 10;
const LONGEST_EFFECT = LONGEST_TRAVEL + RISES_UNTIL_SPENT * LONGEST_RISE;

/** The extra flow, in medians, from rises `{start, riseMs, size}`: each climbs fast and falls slowly. */
export function surge(rises, time) {
  let total = 0;
  for (const { start, riseMs, size } of rises) {
    const age = (time - start) / riseMs;
    if (age > 0 && age < RISES_UNTIL_SPENT) total += size * Math.exp(-1.5 * Math.log(age) ** 2);
  }
  return total;
}

/** How long rain takes, on average, to reach the foot of a basin. */
export const travelTime = ({ travelM }) =>
  Math.min(LONGEST_TRAVEL, (travelM / WAVE_METERS_PER_SECOND) * SECOND);

const shortestGap = (gap, span) => gap - span * Math.round(gap / span);

/** 1 at a storm's center, fading to 0 at `radius` degrees from it. */
function closeness(storm, { lat, lon }, radius) {
  const east = 0.78 * shortestGap(lon - storm.lon, FIELD.lon);
  const north = shortestGap(lat - storm.lat, FIELD.lat);
  const inside = Math.max(0, 1 - (east * east + north * north) / (radius * radius));
  return inside * inside;
}

export function createStorms(seed) {
  const dice = createDice(seed, 'storms');

  function stormsOn(day) {
    const roll = rollsFor(dice, day);
    return Array.from({ length: STORMS_PER_DAY }, () => ({
      lat: roll() * FIELD.lat,
      lon: roll() * FIELD.lon,
      radius: between(1.2, 3.6, roll()),
      start: day * DAY + Math.floor(roll() * 24) * HOUR,
      hours: Math.round(between(3, 14, roll())),
      depthMm: between(10, 90, roll() ** 2.5),
    }));
  }

  const stormsByDay = new LRUCache({ max: 400, memoMethod: stormsOn });
  // A refresh asks every gauge about the same day, over and over.
  const lastRises = new Map();

  function forEachStorm(from, to, visit) {
    for (let day = Math.floor(from / DAY); day * DAY <= to; day++) stormsByDay.memo(day).forEach(visit);
  }

  /** The rises that can pass a cell between two times. Downstream they come later, lower and longer. */
  function findRises({ basin, drainageSqMi }, from, to) {
    const basinRadius = Math.sqrt(drainageSqMi) / 120;
    const travelMs = travelTime(basin);
    const rises = [];
    forEachStorm(from - LONGEST_EFFECT, to, (storm) => {
      const reach = storm.radius + basinRadius;
      const rainMm = (storm.depthMm * closeness(storm, basin, reach) * storm.radius) / reach;
      if (rainMm === 0) return;
      const start = storm.start + travelMs;
      const size = (rainMm / 20) ** 1.5;
      rises.push({ start, riseMs: Math.min(LONGEST_RISE, (storm.hours + 3) * HOUR + travelMs / 2), size });
      // What soaks in seeps out over the next week.
      rises.push({ start, riseMs: LONGEST_RISE, size: size / 10 });
    });
    return rises;
  }

  return {
    rainMm(point, hourStart) {
      let total = 0;
      forEachStorm(hourStart - DAY, hourStart, (storm) => {
        const progress = ((hourStart - storm.start) / HOUR + 0.5) / storm.hours;
        if (progress <= 0 || progress >= 1) return;
        const share = (2 * Math.sin(Math.PI * progress) ** 2) / storm.hours;
        total += storm.depthMm * share * closeness(storm, point, storm.radius);
      });
      return Math.round(total * 10) / 10;
    },

    risesAt(cell, from, to) {
      const days = `${Math.floor(from / DAY)} ${Math.floor(to / DAY)}`;
      if (lastRises.get(cell)?.days !== days) lastRises.set(cell, { days, rises: findRises(cell, from, to) });
      return lastRises.get(cell).rises;
    },
  };
}
