// The answer of /gauges/summaries: all that the rows of Favorites need.
import { z } from 'zod';
import { gaugeSchema } from '../gauges/schemas.js';
import { twinsSchema } from '../gauges/twins.js';
import { keepSavedParts } from '../outlook/current.js';
import { alertsSchema, outlookSchema } from '../outlook/schemas.js';
import { noticeSchema, siteIdSchema, wireTime } from '../schemas.js';
import { DAY } from '../time.js';

export const MOST_SUMMARIES = 50;
export const RECENT_SPAN = 2 * DAY;

const maybeNumbers = z.array(z.number().nullable());

const summarySchema = z.object({
  siteId: siteIdSchema,
  gauge: gaugeSchema,
  recent: z.object({
    start: wireTime,
    stepMinutes: z.number().positive(),
    flow: maybeNumbers,
    height: maybeNumbers,
    partial: z.boolean(),
  }),
  temperature: z.object({ t: wireTime, value: z.number() }).nullable(),
  clarity: z.object({ t: wireTime, word: z.string(), reportId: z.string() }).nullable(),
  outlook: outlookSchema,
  alerts: alertsSchema.nullable(),
});

export const summariesSchema = z.object({
  fetchedAt: wireTime,
  notice: noticeSchema,
  summaries: z.array(summarySchema),
  unknown: z.array(siteIdSchema),
  twins: twinsSchema,
  // The phone's own count of answers in a row that the server had not finished gathering.
  unfinished: z.number().default(0),
});

/** The site ids in as few requests as will hold them. They are sorted, so that reordering asks for nothing. */
export function batchesOf(favorites) {
  const ids = [...new Set(favorites.map(({ siteId }) => siteId))].sort();
  const starts = ids.map((_id, index) => index).filter((index) => index % MOST_SUMMARIES === 0);
  return starts.map((start) => ids.slice(start, start + MOST_SUMMARIES));
}

export const coversAll = ({ summaries, unknown }, siteIds) =>
  siteIds.every((id) => unknown.includes(id) || summaries.some(({ siteId }) => siteId === id));

/** An answer as it was sent, with the `saved` one's forecast or alerts wherever the server has none to give. */
export function mergeSummaries(answer, saved) {
  if (!Array.isArray(answer?.summaries)) return answer;
  const savedOf = ({ siteId }) => saved?.summaries.find((each) => each.siteId === siteId);
  const summaries = answer.summaries.map((summary) => {
    const before = savedOf(summary);
    if (!before) return summary;
    const alerts = summary.alerts ?? (summary.outlook.lastAlerts ? null : before.alerts);
    return { ...summary, outlook: keepSavedParts(summary.outlook, before.outlook), alerts };
  });
  const isUnfinished = summaries.some(({ recent, outlook }) => recent.partial || outlook.pending.length > 0);
  const earlier = saved && summaries.every(savedOf) ? saved.unfinished : 0;
  return { ...answer, summaries, unfinished: isUnfinished ? earlier + 1 : 0 };
}
