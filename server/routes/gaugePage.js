// Where a shared link leads on a phone or computer without the app. It is worded and drawn by the app's own rules.
import { chartContent, chartedParams, firstParam, PARAM_WORDS } from '../../rules/chart/content.js';
import { layOutChart } from '../../rules/chart/layout.js';
import { summarizeChart } from '../../rules/chart/summary.js';
import { ageWords, conditionOf, headlineOf, readAtOf } from '../../rules/gauges/condition.js';
import { displayName } from '../../rules/gauges/names/index.js';
import { conditionWords, formatReading, siteLabel } from '../../rules/gauges/readingWords.js';
import { seriesSchema } from '../../rules/gauges/schemas.js';
import { dayAt } from '../../rules/history/days.js';
import { floodsOf } from '../../rules/history/floods.js';
import { isHighOrWillBe } from '../../rules/history/highWater.js';
import { recordHeightBefore } from '../../rules/history/ranking.js';
import { judgeGauge } from '../../rules/judgment/index.js';
import { agencyPageOf, APP_SCHEME, GAUGE_PATH } from '../../rules/links.js';
import { currentAlerts, currentOutlook, withLastAlerts } from '../../rules/outlook/current.js';
import { alertsSchema, outlookSchema } from '../../rules/outlook/schemas.js';
import { formatFullMoment, shareWords } from '../../rules/sharing.js';
import { MEASURES, US_UNITS } from '../../rules/units.js';
import { toProblem } from '../lib/errors.js';
import { STORED_ONLY } from '../lib/readThrough.js';
import { zoneNamed } from '../lib/zones.js';
import { html, sendPage } from './page.js';

const CHART = { days: 7, width: 340, height: 200 };
const AXIS_GAP = 6;

/** For a part that the page can do without. A fault of our own is still thrown. */
function nullIfUnavailable(error) {
  if (toProblem(error).code === 'internal') throw error;
  return null;
}

function drawChart(content, view) {
  const layout = layOutChart(content, { ...CHART, ...view });
  const { plot, text, grid, valueTicks, timeTicks, measured, forecast, zones, labels, last } = layout;
  const inPlot = (y) => Math.min(Math.max(y, 0), plot.height).toFixed(1);
  const label = (words, x, y, anchor, look = 'muted') =>
    html`<text class="${look}" x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}"
      >${words}</text
    >`;
  const line = (path, dashes = 'none') =>
    html`<path
      d="${path}"
      fill="none"
      stroke="currentColor"
      stroke-width="2"
      stroke-dasharray="${dashes}"
    />`;

  return html`<svg
    viewBox="${-plot.left} ${-plot.top} ${CHART.width} ${CHART.height}"
    role="img"
    aria-label="${summarizeChart(content, view.units, view.zone)}"
    fill="currentColor"
    font-size="11"
    dominant-baseline="central"
    stroke-linejoin="round"
  >
    <path class="muted" d="${grid}" stroke="currentColor" opacity="0.25" />
    ${zones.map(({ bottom }) => html`<rect class="danger" width="${plot.width}" height="${inPlot(bottom)}" opacity="0.08" />`)}
    <g class="accent">
      ${zones.length === 0 && html`<path d="${measured.fill}" opacity="0.1" />`} ${line(measured.line)}
      <path d="${measured.dots}" stroke="currentColor" stroke-width="3" stroke-linecap="round" />
      ${forecast && line(forecast.line, '4 5')}
      <circle cx="${last.x.toFixed(1)}" cy="${last.y.toFixed(1)}" r="4" />
    </g>
    ${valueTicks.map((tick) => label(tick.label, -AXIS_GAP, tick.y, 'end'))}
    ${timeTicks.map((tick) => label(tick.label, tick.x, plot.height + AXIS_GAP + text.line / 2, 'middle'))}
    ${labels.map(({ words, kind, left, top, width, height }) =>
      label(words, left + width / 2, top + height / 2, 'middle', kind === 'zone' ? 'danger' : ''),
    )}
  </svg>`;
}

function chartCard(series, view) {
  const params = chartedParams(view.gauge, series);
  const param = params.includes(firstParam(view)) ? firstParam(view) : params[0];
  const content = series && param && chartContent({ ...view, series, param, days: CHART.days });
  if (!content?.readings.length) return html`<p class="muted">There is no chart to show just now.</p>`;
  return html`<div class="card">
    <p class="muted">
      ${PARAM_WORDS[param]} in ${MEASURES[param].unit(view.units)}, ${CHART.days} days.
      ${content.forecast.length > 0 && 'Dashed: NOAA’s forecast.'}
      ${series.partial && 'Some readings are missing.'}
    </p>
    ${drawChart(content, view)}
  </div>`;
}

/** `view` is what `judgeGauge` takes. */
function gaugePage(view, series, notice) {
  const { gauge, units, now } = view;
  const { river, place } = displayName(gauge.name);
  const headline = headlineOf(gauge);
  const condition = conditionOf(gauge, now);
  const { word, note } = conditionWords(gauge, condition);
  const judgment = judgeGauge(view);
  const agency = agencyPageOf(gauge.siteId);
  const { title, summary } = shareWords({ ...view, notice });
  const readAt = readAtOf(gauge);
  const age = condition.freshness === 'old' ? 'stale' : ageWords(readAt, now);
  const dotted = (...parts) => parts.filter(Boolean).join(' · ');
  const preview = { title, description: summary, type: 'website', site_name: 'Creekword' };

  return {
    title,
    description: summary,
    head: Object.entries(preview).map(
      ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
    ),
    body: html`
      <h1>${river}</h1>
      <p class="muted">${dotted(place, siteLabel(gauge.siteId), notice)}</p>
      ${headline && html`<p class="big">${formatReading(headline, units)}</p>`}
      <p><strong>${dotted(word, condition.trendWord)}</strong></p>
      ${note && html`<p class="muted">${note}</p>`}
      <p class="muted">Updated ${dotted(formatFullMoment(readAt, view), age)}</p>
      <div class="card">
        <p class="${judgment.tone}">${judgment.long}</p>
        ${judgment.caution && html`<p class="notice">${judgment.caution}</p>`}
        ${judgment.note && html`<p class="muted">${judgment.note}</p>`}
      </div>
      ${chartCard(series, view)}
      <p><a class="button" href="${APP_SCHEME}:/${GAUGE_PATH}${gauge.siteId}">Open in Creekword</a></p>
      <p class="muted">
        Gauge data is provisional. Verify conditions at the water. Readings from
        <a href="${agency.url}">${agency.name}</a>.
      </p>
    `,
  };
}

const apology = (title, advice) => ({
  title,
  body: html`<h1>${title}</h1>
    <p>${advice}</p>`,
});

const NO_GAUGE = apology('No gauge here', 'This gauge has stopped reporting, or the link was cut short.');
const NO_DATA = apology('Gauge data is unavailable', 'Please try again in a minute.');

/** A record is large, so as on Detail it is read only when it may have something to say. */
async function recordHeightOf(history, view) {
  if (!isHighOrWillBe(view)) return null;
  const record = await history.read(view.gauge.siteId, STORED_ONLY).catch(nullIfUnavailable);
  return record && recordHeightBefore(floodsOf(record), dayAt(view.now, view.zone));
}

export function gaugePageRoutes(router, { domain, limits, settings }) {
  router.get(`${GAUGE_PATH}:siteId`, async (req, res) => {
    const snapshot = await domain.gauges.snapshot().catch(nullIfUnavailable);
    if (!snapshot) return sendPage(res.status(503), NO_DATA);
    const gauge = snapshot.bySiteId.get(req.params.siteId.replace(/^USGS-/i, ''));
    if (!gauge) return sendPage(res.status(404), NO_GAUGE);

    const { siteId } = gauge;
    const [series, outlookAnswer, alertsAnswer] = await Promise.all(
      [
        domain.charts
          .read({ siteId, days: CHART.days }, limits.caller(req, 'chart'))
          .then(seriesSchema.parse),
        // Robots open these links too, and must not spend the weather's quota on rain that is not shown.
        domain.outlook.read(siteId, STORED_ONLY).then(outlookSchema.parse),
        domain.alerts.answerAt(gauge).then(({ alerts }) => alerts && alertsSchema.parse(alerts)),
      ].map((part) => part.catch(nullIfUnavailable)),
    );
    const now = domain.now();
    // A page cannot ask again, so what is still pending has failed.
    const outlook = currentOutlook(outlookAnswer, { now, failed: true });
    const alerts = withLastAlerts(currentAlerts(alertsAnswer, { now }), outlook, now);
    const view = { gauge, outlook, alerts, units: US_UNITS, now, zone: zoneNamed(gauge.timeZone ?? 'UTC') };
    const recordFt = await recordHeightOf(domain.history, view);
    return sendPage(res, gaugePage({ ...view, recordFt }, series, settings.notice));
  });
}
