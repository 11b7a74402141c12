// A state's week in hourly steps. Step `i` is at `start + i * HOUR`.
import { z } from 'zod';
import { classifyFlow, FLOW_CLASSES } from './gauges/flowClass.js';
import { listOf } from './gauges/schemas.js';
import { trendBetween, valueBefore } from './gauges/trend.js';
import { noticeSchema, wireTime } from './schemas.js';
import { floorTo, HOUR } from './time.js';

export const PLAYBACK_STEPS = 168;

/** The first step's time, for a week that ends at the last whole hour. */
export const playbackStart = (now) => floorTo(now, HOUR) - (PLAYBACK_STEPS - 1) * HOUR;

const STEP_REACH = 2 * HOUR;
// With one reading an hour, the one 3 hours earlier is among this many.
const TREND_READINGS = 4;

export const TOP_LEVEL = 9;
const FULL_SWING_FT = 3;

/**
 * A digit for each of a week's values: 0 at its lowest or missing, up to 9 at its peak. Only a flow that doubled,
 * or a height that moved 3 ft, reaches 9, so that a steady river's ripples do not look like crests.
 */
export function levelsOf(param, values) {
  const known = values.filter((value) => value !== null);
  const [low, peak] = [Math.min(...known), Math.max(...known)];
  const swing = Math.max(peak - low, param === 'flow' ? Math.max(1, peak / 2) : FULL_SWING_FT);
  return values
    .map((value) => (value === null ? 0 : Math.round((TOP_LEVEL * (value - low)) / swing)))
    .join('');
}

/**
 * One gauge's `{classes, rising, levels}`, from at most one reading an hour in time order, and each step's median.
 * A step takes the newest reading in the 2 hours up to it.
 */
export function playWeek({ param, readings, medians, start }) {
  const week = { classes: '', rising: '' };
  const values = [];
  let newest = -1;
  for (let step = 0; step < PLAYBACK_STEPS; step++) {
    const time = start + step * HOUR;
    while (readings[newest + 1]?.t <= time) newest++;
    const reading = readings[newest];
    const value = reading && time - reading.t <= STEP_REACH ? reading.value : null;
    const before = readings.slice(Math.max(0, newest - TREND_READINGS), newest);
    const earlier = value === null ? null : valueBefore(before, reading.t);
    week.classes += FLOW_CLASSES.indexOf(classifyFlow(param === 'flow' ? value : null, medians[step]));
    week.rising += trendBetween(param, earlier, value) === 'rising' ? '1' : '0';
    values.push(value);
  }
  return { ...week, levels: levelsOf(param, values) };
}

function weeksOf(digits) {
  const pattern = new RegExp(`^[${digits}]{${PLAYBACK_STEPS}}$`);
  return listOf((week) => typeof week === 'string' && pattern.test(week));
}

/**
 * Per gauge, a character a step: in `classes` an index into FLOW_CLASSES, in `rising` 0 or 1, in `levels` 0 to 9.
 * `partial` marks a week with days that USGS could not give.
 */
export const playbackSchema = z
  .object({
    start: wireTime,
    notice: noticeSchema,
    partial: z.boolean().default(false),
    siteIds: listOf((siteId) => typeof siteId === 'string'),
    classes: weeksOf('0-5'),
    rising: weeksOf('01'),
    levels: weeksOf('0-9').default([]),
  })
  .refine(
    ({ siteIds, classes, rising }) => classes.length === siteIds.length && rising.length === siteIds.length,
  );

/** The 202 answer while a state's history loads: `progress` runs from 0 to 1. */
export const playbackProgressSchema = z.object({ progress: z.number().min(0).max(1) });
