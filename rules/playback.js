// A state's week in hourly steps. Step `i` is at `start + i * HOUR`.
import { z } from 'zod';
import { classOf, FLOW_CLASSES } from './gauges/flowClass.js';
import { runsBothWays, trustedReadings } from './gauges/glitches.js';
import { listOf } from './gauges/schemas.js';
import { movementOf, TREND_SPAN, valueBefore } from './gauges/trend.js';
import { noticeSchema, wireTime } from './schemas.js';
import { DAY, floorTo, HOUR } from './time.js';

export const PLAYBACK_STEPS = 168;

/** The first step's time, for a week that ends at the last whole hour. */
export const playbackStart = (now) => floorTo(now, HOUR) - (PLAYBACK_STEPS - 1) * HOUR;

const STEP_REACH = 2 * HOUR;

/** How far before the first step a week's readings begin: that step's reach, and then its trend's. */
export const LEAD_IN = 6 * HOUR;

const TOP_LEVEL = 9;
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

/** For each step, `{t, value, caveat, earlier}` of the newest reading in the 2 hours up to it, or null if no value. */
function stepsOf(readings, start) {
  const hasValue = ({ value }) => value !== null;
  const known = readings.every(hasValue) ? readings : readings.filter(hasValue);
  const steps = [];
  let [newest, before] = [-1, 0];
  for (let step = 0; step < PLAYBACK_STEPS; step++) {
    const time = start + step * HOUR;
    while (newest + 1 < readings.length && readings[newest + 1].t <= time) newest++;
    if (newest < 0 || readings[newest].value === null || time - readings[newest].t > STEP_REACH) {
      steps.push(null);
      continue;
    }
    const { t, value, caveat } = readings[newest];
    while (before + 1 < known.length && known[before + 1].t <= t - TREND_SPAN) before++;
    steps.push({ t, value, caveat, earlier: valueBefore(known.slice(before, before + 2), t) });
  }
  return steps;
}

/** Gives `time => whether the flow ran both ways in the day up to then`. The first day stands for its own hours. */
function tidesIn(flow) {
  if (!runsBothWays(flow)) return () => false;
  return (time) => {
    const from = Math.max(time - DAY, flow[0].t);
    return runsBothWays(flow.filter(({ t }) => t >= from && t <= from + DAY));
  };
}

/**
 * One gauge's `{classes, rising, levels}`, from its `{flow, height}` Readings and each step's median.
 * `tidal` says that the agency lists the site as a tidal stream.
 */
export function playWeek({ readings, medians, start, tidal = false }) {
  const trusted = trustedReadings(readings);
  const [flows, heights] = [stepsOf(trusted.flow, start), stepsOf(trusted.height, start)];
  const hadTideAt = tidal ? () => true : tidesIn(trusted.flow);
  const [classes, rising] = [[], []];
  flows.forEach((flow, step) => {
    const height = heights[step]?.t < flow?.t - HOUR ? null : heights[step];
    const isTidal = flow !== null && hadTideAt(flow.t);
    const { trend, risingFast, risingSlowly } = movementOf({ flow, height }, flow ? 'flow' : 'height');
    classes.push(FLOW_CLASSES.indexOf(flow && !isTidal ? classOf(flow, medians[step]) : 'unknown'));
    rising.push(trend === 'rising' || ((risingFast || risingSlowly) && !isTidal) ? 1 : 0);
  });
  const [param, steps] = flows.some(Boolean) ? ['flow', flows] : ['height', heights];
  const values = steps.map((reading) => reading?.value ?? null);
  return { classes: classes.join(''), rising: rising.join(''), levels: levelsOf(param, values) };
}

function weeksOf(digits) {
  const pattern = new RegExp(`^[${digits}]{${PLAYBACK_STEPS}}$`);
  return listOf((week) => typeof week === 'string' && pattern.test(week));
}

/**
 * Per gauge, a character a step: in `classes` an index into FLOW_CLASSES, in `rising` 0 or 1, in `levels` 0 to 9.
 * `partial` marks a week that is not yet whole.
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
