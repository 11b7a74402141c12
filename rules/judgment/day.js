// The judgment of a gauge for a day ahead. Today's reading is never carried forward as if it would hold.
import { endOfAlert } from '../outlook/alerts.js';
import { courseOf, isFlood, stageOf } from '../outlook/course.js';
import { CATEGORY_WORDS, STAGE_NAMES } from '../outlook/words.js';
import { CLASS_WORDS, conditionOf } from '../gauges/condition.js';
import { isFastRise, trendBetween } from '../gauges/trend.js';
import { HOUR } from '../time.js';
import { formatHour } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { alertFinding, floodFinding, silencedFinding } from './flood.js';
import { paramToSay, unseenFloodFinding } from './forecast.js';
import { forecastPath, nextChange, rangeAhead, valueAt, VERDICT_WORDS } from './range.js';
import { fastRiseFinding, upstreamFloodFinding, upstreamForecastFinding } from './reading.js';

const NO_FORECAST_WORDS = { notChecked: 'Forecast not checked', checking: 'Checking the forecast' };

/** The forecast's values of `param` through a span. */
function valuesIn(input, param, { from, to }) {
  const path = forecastPath(input, param);
  const inside = path.filter(({ t }) => t > from && t < to).map(({ value }) => value);
  const rounded = (value) => (param === 'flow' ? Number(value.toPrecision(3)) : value);
  return [valueAt(path, from), ...inside, valueAt(path, to)].filter((value) => value !== null).map(rounded);
}

function levelFinding(values, param, { units }) {
  const high = Math.max(...values);
  const lowBefore = (at) => Math.min(...values.slice(0, at + 1));
  const say = (value) => formatMeasure(param, value, units);
  if (values.some((value, at) => isFastRise(param, lowBefore(at), value))) {
    return {
      tone: 'notice',
      kind: 'rising',
      short: `Rising sharply, up to ${say(high)}`,
      tail: 'rising sharply',
    };
  }
  const finding = { tone: 'plain', kind: 'info' };
  if (trendBetween(param, values[0], high) === 'rising')
    return { ...finding, short: `Rising to ${say(high)}` };
  if (trendBetween(param, values[0], values.at(-1)) === 'falling')
    return { ...finding, short: `Falling from ${say(high)}` };
  return { ...finding, short: 'Steady that day' };
}

function rangeFindingFor(input, { from, to }, level) {
  const { verdict: verdictNow, changes, through } = rangeAhead(input);
  if (through === null) return null;
  const during = changes.filter(({ t }) => t > from && t <= to);
  const verdict = changes.findLast(({ t }) => t <= from)?.verdict ?? verdictNow ?? during.shift()?.verdict;
  if (!verdict) return null;
  const state = `${VERDICT_WORDS[verdict]} range`;
  const hour = ({ t }) => formatHour(t, input.zone);

  if (during.length === 0) {
    const later =
      verdict === 'within'
        ? null
        : nextChange(
            verdict,
            changes.filter(({ t }) => t > to),
            input,
          );
    const tail = level.tail ?? later?.next ?? level.short[0].toLowerCase() + level.short.slice(1);
    const kind = (level.tail && level.kind) || (later?.isLater && 'later') || verdict;
    return { tone: verdict === 'above' ? 'notice' : level.tone, kind, short: `${state}; ${tail}`, verdict };
  }
  const entering = verdict === 'within' ? null : during.find((change) => change.verdict === 'within');
  const leaving = during.find((change) => change.verdict !== 'within' && change.t > (entering?.t ?? from));
  if (verdict !== 'within' && !entering) {
    return {
      tone: 'notice',
      kind: 'above',
      short: `${state}; ${leaving.verdict} it from ${hour(leaving)}`,
      verdict: 'above',
    };
  }
  // A change is stamped with the first hour that it holds.
  const hours = [
    entering && `from ${hour(entering)}`,
    leaving &&
      `until ${hour({ t: Math.max(leaving.t - HOUR, entering?.t ?? from) })}, then ${leaving.verdict}`,
  ];
  return {
    tone: leaving ? 'notice' : level.tone,
    kind: leaving?.verdict ?? 'later',
    short: `In range ${hours.filter(Boolean).join(' ')}${level.tail && !leaving ? `; ${level.tail}` : ''}`,
    verdict: 'partly',
  };
}

/** The alerts that are not known to end before `from`. */
function alertFindingFor(input, from) {
  const { alerts } = input;
  const lasting = alerts?.alerts.filter((alert) => alert.ends === null || endOfAlert(alert) > from);
  const finding = alertFinding({ ...input, alerts: alerts && { ...alerts, alerts: lasting } });
  if (!finding || lasting?.length > 0 || finding.isPast) return finding;
  return { ...finding, short: `${finding.short} now` };
}

/** High water today that is short of a flood here. */
function highWaterFinding(input) {
  const { freshness, risingFast } = input.condition;
  const upstream = upstreamFloodFinding(input);
  const finding =
    (risingFast && fastRiseFinding(input)) ||
    (upstream?.tail && upstream) ||
    (input.gauge.flowClass === 'veryHigh' && { tone: 'notice', kind: 'high', short: CLASS_WORDS.veryHigh });
  if (!finding) return null;
  const isCurrent = finding === upstream || freshness === 'fresh';
  return { ...finding, short: `${finding.short} ${isCurrent ? 'now' : 'when last read'}` };
}

const gravestOf = (findings) =>
  findings.find((finding) => finding?.tone === 'danger') ?? findings.find(Boolean);

function withoutForecast(input, alert) {
  const state = input.outlook?.forecastState;
  const words = NO_FORECAST_WORDS[state] ?? 'No forecast';
  const flood = floodFinding(input) ?? silencedFinding(input);
  const today = flood?.stageNow ? { ...flood, short: `${flood.short} now` } : flood;
  const unseen = unseenFloodFinding(input, flood?.stageNow);
  const worst = gravestOf([today, alert, unseen]) ?? highWaterFinding(input);
  if (unseen) {
    const short = worst === unseen ? unseen.short : `${worst.short}; ${unseen.tail}`;
    return { tone: worst.tone, kind: worst.kind, short };
  }
  const upstream = upstreamForecastFinding(input);
  if (upstream && (!worst || worst.kind === 'high'))
    return { tone: upstream.tone, kind: upstream.kind, short: upstream.short };
  if (worst) return { tone: worst.tone, kind: worst.kind, short: `${worst.short}; ${words.toLowerCase()}` };
  return state === 'notChecked'
    ? { tone: 'notice', kind: 'unchecked', short: words }
    : { tone: 'plain', kind: 'info', short: words };
}

function stageFinding(stage) {
  if (!stage) return null;
  return isFlood(stage)
    ? { tone: 'danger', kind: 'flood', short: `${STAGE_NAMES[stage]} forecast` }
    : { tone: 'notice', kind: 'alert', short: CATEGORY_WORDS[stage] };
}

/**
 * `{tone, kind, short, verdict, forecast}` for the span `{from, to}`, from what `judgeGauge` takes. `verdict` is
 * within, partly, above, below or null. `forecast` is `{param, low, high}`, or null where none covers half the span.
 */
export function judgeDay(given, span) {
  const { gauge, outlook, now } = given;
  const input = { ...given, condition: conditionOf(gauge, now), course: courseOf(outlook, gauge, now) };
  const alert = alertFindingFor(input, span.from);
  const values = { flow: valuesIn(input, 'flow', span), height: valuesIn(input, 'height', span) };
  const highOf = (param) => (values[param].length > 0 ? Math.max(...values[param]) : null);
  const peak = { flow: highOf('flow'), height: highOf('height') };
  const stage = input.course && stageOf(peak, input.outlook);
  const isCovered =
    (peak.flow ?? peak.height) !== null &&
    input.outlook.forecast.points.at(-1).t >= (span.from + span.to) / 2;
  if (!isCovered && !stage) return { ...withoutForecast(input, alert), verdict: null, forecast: null };

  const rangeParam = input.range?.param;
  const param = values[rangeParam]?.length > 0 ? rangeParam : paramToSay({ ...peak, stage }, input);
  const level = levelFinding(values[param], param, input);
  const range = rangeFindingFor(input, span, level);
  const usual = range ?? level;
  const unseen = unseenFloodFinding(input);
  const warning = gravestOf([unseen?.isAhead && unseen, stageFinding(stage), alert]);
  const { tone, kind } = warning ?? usual;
  return {
    tone,
    kind,
    short: warning
      ? `${warning.short}; up to ${formatMeasure(param, peak[param], input.units)}`
      : usual.short,
    verdict: range?.verdict ?? null,
    forecast: { param, low: Math.min(...values[param]), high: peak[param] },
  };
}
