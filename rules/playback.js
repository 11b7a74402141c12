// A state's week in hourly steps. Step `i` is at `start + i * HOUR`.
import { z } from 'zod';
import { listOf } from './gauges/schemas.js';
import { noticeSchema, wireTime } from './schemas.js';
import { floorTo, HOUR } from './time.js';

export const PLAYBACK_STEPS = 168;

/** The first step's time, for a week that ends at the last whole hour. */
export const playbackStart = (now) => floorTo(now, HOUR) - (PLAYBACK_STEPS - 1) * HOUR;

function weeksOf(digits) {
  const pattern = new RegExp(`^[${digits}]{${PLAYBACK_STEPS}}$`);
  return listOf((week) => typeof week === 'string' && pattern.test(week));
}

/** Per gauge, a character a step: in `classes` an index into FLOW_CLASSES, in `rising` 0 or 1. */
export const playbackSchema = z
  .object({
    start: wireTime,
    notice: noticeSchema,
    siteIds: listOf((siteId) => typeof siteId === 'string'),
    classes: weeksOf('0-5'),
    rising: weeksOf('01'),
  })
  .refine(
    ({ siteIds, classes, rising }) => classes.length === siteIds.length && rising.length === siteIds.length,
  );

/** The 202 answer while a state's history loads: `progress` runs from 0 to 1. */
export const playbackProgressSchema = z.object({ progress: z.number().min(0).max(1) });
