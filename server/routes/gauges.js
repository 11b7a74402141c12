import { z } from 'zod';
import { CHART_DAYS, MAX_CHART_DAYS } from '../../rules/gauges/slots.js';
import { bboxParam, integerParam, parse, siteParams } from './parse.js';
import { sendAnswer } from './send.js';

const boxQuery = z.object({ bbox: bboxParam });

const seriesQuery = z.object({
  days: integerParam(1, MAX_CHART_DAYS).default(CHART_DAYS),
  end: z.iso
    .date('must be a date such as 2026-05-31')
    .refine((date) => date >= '1900', 'must not be before 1900')
    .transform(Date.parse)
    .default(null),
});

export function gaugesRoutes(router, { domain: { gauges, charts }, limits }) {
  const serve = (path, answerTo) =>
    router.get(path, async (req, res) => sendAnswer(req, res, await answerTo(req)));

  serve('/gauges', (req) => gauges.answers.inBox(parse(boxQuery, req.query).bbox));
  serve('/gauges/latest', gauges.answers.latest);
  serve('/gauges/catalog', gauges.answers.catalog);
  serve('/gauges/:siteId', (req) => gauges.answers.detail(parse(siteParams, req.params).siteId));
  serve('/gauges/:siteId/series', (req) => {
    const { siteId } = parse(siteParams, req.params);
    const { days, end } = parse(seriesQuery, req.query);
    return charts.answer({ siteId, days, lastDay: end }, limits.caller(req, 'chart'));
  });
}
