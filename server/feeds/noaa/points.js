// NOAA's readings and forecasts as points: `{t, flow, height}` in cfs and feet, either of which can be null.
import { z } from 'zod';
import { FLOOD_CATEGORIES } from '../../../rules/outlook/schemas.js';
import { isPossible } from '../../../rules/parameters.js';
import { wireTime } from '../../../rules/schemas.js';
import { readableRows } from '../rows.js';

const NO_DATA = [-999, -9999];

const UNITS = new Map([
  ['ft', { param: 'height', factor: 1 }],
  ['cfs', { param: 'flow', factor: 1 }],
  ['kcfs', { param: 'flow', factor: 1000 }],
]);

/** `{flow}` or `{height}`, by the unit. It is empty for a sentinel, an unknown unit or an impossible value. */
export function measure(number, unit) {
  if (!UNITS.has(unit) || number === null || NO_DATA.includes(number)) return {};
  const { param, factor } = UNITS.get(unit);
  // Unrounded, 1.001 kcfs comes to 1000.9999999999999.
  const value = Number((number * factor).toPrecision(12));
  return isPossible(param, value) ? { [param]: value } : {};
}

/** The primary value is stage at most gauges and flow at some, so only the units tell them apart. */
const toPoint = ({ validTime, primary, secondary }, primaryUnit, secondaryUnit) => ({
  t: validTime,
  flow: null,
  height: null,
  ...measure(secondary, secondaryUnit),
  ...measure(primary, primaryUnit),
});

export const hasValue = ({ flow, height }) => flow !== null || height !== null;

// NOAA writes "no time" as the year 1.
const maybeTime = wireTime.transform((time) => (time > 0 ? time : null));
const maybeNumber = z.number().nullable().default(null);
const rowSchema = z.object({ validTime: maybeTime, primary: maybeNumber, secondary: maybeNumber });

/** A gauge's latest reading, as a point with its `floodCategory`, or null. */
export const observationSchema = rowSchema
  .extend({ primaryUnit: z.string(), secondaryUnit: z.string(), floodCategory: z.string() })
  .transform((status) => {
    if (status.validTime === null || status.floodCategory === 'out_of_service') return null;
    // Among NOAA's other words is "not_defined", which says nothing of the river.
    const floodCategory = FLOOD_CATEGORIES.includes(status.floodCategory) ? status.floodCategory : null;
    return { ...toPoint(status, status.primaryUnit, status.secondaryUnit), floodCategory };
  });

/** `{issuedAt, points}` in time order. `issuedAt` is null where NOAA has no such series. */
export const seriesSchema = z
  .object({
    issuedTime: maybeTime,
    primaryUnits: z.string(),
    secondaryUnits: z.string(),
    data: readableRows(rowSchema.refine((row) => row.validTime !== null)),
  })
  .transform(({ issuedTime, primaryUnits, secondaryUnits, data }) => {
    const byTime = new Map(data.map((row) => [row.validTime, toPoint(row, primaryUnits, secondaryUnits)]));
    return { issuedAt: issuedTime, points: [...byTime.values()].sort((a, b) => a.t - b.t) };
  });
