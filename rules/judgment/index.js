// The one judgment of a gauge, which every screen, notification and page words a river by. Each thing worth
// saying is a Finding; the worst comes first and sets the tone. Nothing here calls a river safe.
import { conditionOf } from '../gauges/condition.js';
import { courseOf, isFlood } from '../outlook/course.js';
import { momentWords } from '../outlook/when.js';
import { alertFinding, floodFinding, silencedFinding } from './flood.js';
import { forecastFinding, unseenFloodFinding } from './forecast.js';
import { rangeFinding } from './range.js';
import {
  doubtFinding,
  fastRiseFinding,
  readingSentence,
  staleFinding,
  upstreamFloodFinding,
  upstreamForecastFinding,
  upstreamRiseFinding,
  veryHighFinding,
} from './reading.js';

export { judgeDay } from './day.js';
export { rangeAhead } from './range.js';

/**
 * @typedef {object} Finding
 * @property {'danger' | 'notice' | 'plain'} tone
 * @property {string} kind Picks the icon: flood, alert, rising, high, above, below, within, later, unchecked or info.
 * @property {string | null} short For a row.
 * @property {string} long A sentence.
 * @property {string} [tail] The short words as they go after another finding's.
 */

/** Worst first. */
export const TONES = ['danger', 'notice', 'plain'];

const DAM_CAUTION = 'Below a dam. Releases can change without warning.';

function uncheckedFinding({ outlook, alerts }) {
  const parts = [
    alerts?.state === 'notChecked' && 'flood alerts',
    outlook?.forecastState === 'notChecked' && 'forecast',
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const words = `F${parts.join(' and ').slice(1)} not checked`;
  return {
    tone: 'notice',
    kind: 'unchecked',
    short: parts.length > 1 ? 'Flood alerts not checked' : words,
    long: `${words}.`,
  };
}

function findingsOf(input) {
  const flood = floodFinding(input);
  const alert = alertFinding(input);
  const forecast = forecastFinding(input, flood?.stageNow);
  const unseen = unseenFloodFinding(input, flood?.stageNow);
  const fastRise = fastRiseFinding(input);
  const upstreamFlood = upstreamFloodFinding(input, flood?.stageNow);
  const range = rangeFinding(input, forecast);
  const worstFirst = [
    ...(alert?.isEmergency ? [alert, flood] : [flood, alert]),
    silencedFinding(input),
    fastRise,
    doubtFinding(input),
    upstreamFlood,
    upstreamForecastFinding(input),
    upstreamRiseFinding(input),
    veryHighFinding(input),
    unseen,
    range,
    forecast,
    uncheckedFinding(input),
    staleFinding(input),
  ]
    .filter(Boolean)
    .sort((a, b) => TONES.indexOf(a.tone) - TONES.indexOf(b.tone));
  const head = worstFirst.find(({ short }) => short !== null);
  return { worstFirst, worst: worstFirst[0], head, forecast, unseen, fastRise, upstreamFlood, range };
}

/** A very high flow has no short words of its own, so another notice's icon stays with that notice's words. */
const kindOf = ({ worst, head }) =>
  (worst?.kind === 'high' && head?.tone === 'notice' ? head : worst)?.kind ?? 'info';

function shortWords({ worst, head, forecast, unseen, fastRise, upstreamFlood, range }) {
  if (!head) return null;
  if (worst.kind === 'high' && head.tone === 'plain')
    return `Very high, ${head.short[0].toLowerCase()}${head.short.slice(1)}`;
  if (head === forecast || head.holdsForecast) return head.short;
  const second = [
    unseen,
    forecast,
    fastRise,
    !forecast && upstreamFlood,
    head.kind === 'unchecked' && range,
  ].find((each) => each?.tail && each !== head);
  const tail = second?.tail;
  if (!tail) return head.short;
  const getsWorse = isFlood(head.stageNow) && second.namesStage && !tail.startsWith('again');
  return `${getsWorse ? 'Flooding' : head.short}; ${tail}`;
}

function longWords({ worstFirst, worst, forecast, unseen, upstreamFlood, range }, input) {
  const isDanger = worst?.tone === 'danger';
  // With no forecast, a worse flood on its way down is the best word of what is coming.
  const coming = forecast ?? (upstreamFlood?.tail && upstreamFlood);
  const said = worstFirst.filter((each) => [worst, coming, unseen, !isDanger && range].includes(each));
  const sentences = said.length > 0 ? said.map(({ long }) => long) : [readingSentence(input)];
  const notes = [
    forecast && `NOAA, ${momentWords(input.outlook.forecast.issuedAt, input)}`,
    ...worstFirst
      .filter((each) => !said.includes(each) && !each.isGoodNews)
      .map((each) => (each === range ? each.long.slice(0, -1) : each.short)),
    input.outlook?.forecastState === 'none' && !unseen && 'No forecast for this gauge',
  ];
  return { long: sentences.join(' '), note: notes.filter(Boolean).join(' · ') || null };
}

/**
 * `{tone, kind, short, long, note}` from `{gauge, outlook, alerts, range, units, now, zone, recordFt}`, of which
 * `gauge`, `units` and `now` are required. `outlook` is a `currentOutlook`, `alerts` a `currentAlerts`, `zone` is as
 * in timeText.js, and `recordFt` is the highest height on record.
 * `short` is null when it would add nothing to class and trend. `note` holds what `long` leaves out, or is null.
 * A gauge below a dam also has a `caution`, which holds on any day.
 */
export function judgeGauge(given) {
  const { gauge, outlook, now } = given;
  const input = { ...given, condition: conditionOf(gauge, now), course: courseOf(outlook, gauge, now) };
  const findings = findingsOf(input);
  return {
    tone: findings.worst?.tone ?? 'plain',
    kind: kindOf(findings),
    short: shortWords(findings),
    ...longWords(findings, input),
    ...(gauge.belowDam && { caution: DAM_CAUTION }),
  };
}
