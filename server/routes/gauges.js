import { z } from 'zod';
import { MOST_SUMMARIES } from '../../rules/favorites/summaries.js';
import { CHART_DAYS, MAX_CHART_DAYS } from '../../rules/gauges/slots.js';
import { siteIdSchema } from '../../rules/schemas.js';
import { packAnswer } from '../lib/packAnswer.js';
import { bboxParam, integerParam, parse, siteParams } from './parse.js';
import { sendAnswer } from './send.js';

const boxQuery = z.object({ bbox: bboxParam });

const summariesQuery = z.object({
  ids: z
    .string()
    .transform((text) => [...new Set(text.split(/[\s,]+/).filter(Boolean))])
    .pipe(
      z
        .array(siteIdSchema)
        .min(1, 'must name a gauge')
        .max(MOST_SUMMARIES, `must name at most ${MOST_SUMMARIES} gauges`),
    ),
});

const seriesQuery = z.object({
  days: integerParam(1, MAX_CHART_DAYS).default(CHART_DAYS),
  end: z.iso
    .date('must be a date such as 2026-05-31')
    .refine((date) => date >= '1900', 'must not be before 1900')
    .transform(Date.parse)
    .default(null),
});

export function gaugesRoutes(router, { domain: { gauges, charts, summaries }, limits }) {
  const serve = (path, answerTo) =>
    router.get(path, async (req, res) => sendAnswer(req, res, await answerTo(req)));

  serve('/gauges', (req) => gauges.answers.inBox(parse(boxQuery, req.query).bbox));
  serve('/gauges/latest', gauges.answers.latest);
  serve('/gauges/catalog', gauges.answers.catalog);
  serve('/gauges/summaries', (req) =>
    summaries.read(parse(summariesQuery, req.query).ids, limits.caller(req, 'outlook')).then(packAnswer),
  );
  serve('/gauges/:siteId', (req) => gauges.answers.detail(parse(siteParams, req.params).siteId));
  serve('/gauges/:siteId/series', (req) => {
    const { siteId } = parse(siteParams, req.params);
    const { days, end } = parse(seriesQuery, req.query);
    return charts.answer({ siteId, days, lastDay: end }, limits.caller(req, 'chart'));
  });
}
