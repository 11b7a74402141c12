import { METERS_PER_DEGREE } from '../../../rules/geo.js';
import { METERS_PER_MILE, US_UNITS } from '../../../rules/units.js';

/** Thursday, 7 PM. */
export const now = Date.parse('2026-06-04T19:00-07:00');
export const units = US_UNITS;
export const timeZone = 'America/Los_Angeles';

export const milesNorth = (miles) => ({ lat: 48 + (miles * METERS_PER_MILE) / METERS_PER_DEGREE, lon: -121 });

export const creek = {
  ...milesNorth(0),
  levelPath: 7,
  name: 'Texas Creek',
  drainageSqMi: 11,
  into: 'Sauk River',
};

let sites = 12_000_000;

export const gauge = (river, miles, drainageSqMi, more) => ({
  siteId: String((sites += 100)),
  name: `${river} NR ADA, WA`,
  ...milesNorth(miles),
  timeZone,
  drainageSqMi,
  belowDam: false,
  lead: 'flow',
  latestCfs: 212,
  latestHeightFt: 3,
  medianCfsToday: 200,
  flowClass: 'normal',
  trend: 'steady',
  risingFast: false,
  status: null,
  latestAt: now,
  heightAt: now,
  fetchedAt: now,
  ...more,
});

/** A straight line that flows from one place to another. */
export function line(fromMiles, toMiles, more) {
  const coords = [fromMiles, toMiles].map(milesNorth).flatMap(({ lat, lon }) => [lon, lat]);
  return { levelPath: 7, name: 'Texas Creek', startSqMi: 10, drainageSqMi: 12, into: null, coords, ...more };
}

/** `rivers` has `[gauge, levelPath]` for each gauge that the tile names. */
export const tile = (lines, rivers = [], key = '11/335/711') => ({
  key,
  lines,
  gauges: rivers.map(([{ siteId }, levelPath]) => ({ siteId, levelPath })),
});
