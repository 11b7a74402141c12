// NOAA's National Water Prediction Service.
import { boxContains } from '../../../../rules/geo.js';
import { MINUTE } from '../../../../rules/time.js';
import { parseBox } from '../shared/query.js';
import { rollingQuota } from '../shared/quota.js';
import { json } from '../shared/replies.js';
import { detailOf, forecastOf, observedOf, summaryOf } from './documents.js';
import { reportOf } from './report.js';

const LIST_PATH = '/nwps/v1/gauges';

const failure = (status, code, message) => json({ code, message, details: [] }, status);

const bothSeriesOf = (noaaGauges, gauge) => ({
  observed: observedOf(noaaGauges, gauge),
  forecast: forecastOf(noaaGauges, gauge),
});

export function nwpsService({ noaaGauges, now }) {
  /** A wrong or missing box is ignored, and the whole country comes back. */
  function list({ query }) {
    const edges = ['xmin', 'ymin', 'xmax', 'ymax'].map((edge) => query.get(`bbox.${edge}`));
    const box = query.get('srid') === 'EPSG_4326' && parseBox(edges.join(','));
    const gauges = noaaGauges.all().filter(({ site }) => !box || boxContains(box, site));
    return json({ gauges: gauges.map((gauge) => summaryOf(noaaGauges, gauge)) });
  }

  const aboutGauge = (documentOf) => (request) => {
    const { id } = request.params;
    const gauge = noaaGauges.find(id);
    return gauge ? json(documentOf(noaaGauges, gauge)) : failure(404, 5, `[${id}] is not a known gauge`);
  };

  const rateLimited = failure(429, 8, 'The limit is 10 requests per 5 minutes');
  const allowanceOf = ({ url }) => (url.pathname === LIST_PATH ? { limit: 10 } : null);

  return {
    routes: {
      [LIST_PATH]: list,
      [`${LIST_PATH}/:id`]: aboutGauge(detailOf),
      [`${LIST_PATH}/:id/stageflow`]: aboutGauge(bothSeriesOf),
      [`${LIST_PATH}/:id/stageflow/observed`]: aboutGauge(observedOf),
      [`${LIST_PATH}/:id/stageflow/forecast`]: aboutGauge(forecastOf),
      '/resources/downloads/reports/nwps_all_gauges_report.csv': () => ({
        status: 200,
        type: 'text/csv',
        body: reportOf(noaaGauges),
      }),
    },
    quota: rollingQuota({ now, allowanceOf, rateLimited, windowMs: 5 * MINUTE }),
    rateLimited,
  };
}
