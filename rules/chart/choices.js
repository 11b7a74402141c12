import { z } from 'zod';
import { siteIdSchema } from '../schemas.js';

const MOST_CHART_CHOICES = 200;

/** The chart last chosen at each gauge, the most recent first. `span` is a number of days, or a longer span's name. */
export const chartChoicesSchema = z.array(
  z.object({ siteId: siteIdSchema, param: z.string().nullable(), span: z.union([z.number(), z.string()]) }),
);

export const withChartChoice = (choices, choice) =>
  [choice, ...choices.filter(({ siteId }) => siteId !== choice.siteId)].slice(0, MOST_CHART_CHOICES);
