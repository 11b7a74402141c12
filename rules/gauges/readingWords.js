// The words around a gauge's big number.
import { formatAge } from '../timeText.js';
import { formatMeasure, formatNumber } from '../units.js';
import { formatGaugeMoment } from '../zoneText.js';
import { CAVEAT_WORDS, freshnessOf, STATUS_WORDS } from './condition.js';
import { classifyFlow, flowRatio } from './flowClass.js';

/** "USGS 01646500" or "NWS BRKM2". */
export const siteLabel = (siteId) => (siteId.includes('-') ? siteId.replace('-', ' ') : `USGS ${siteId}`);

const CAVEAT_PREFIXES = { over: 'over ', under: 'under ', estimated: 'est. ' };

/** What goes before a number that was not measured as it stands: "over ", "under ", "est. " or nothing. */
export const caveatPrefix = (caveat) => CAVEAT_PREFIXES[caveat] ?? '';

/** "5,670 cfs" or "over 140 cfs". */
export const formatReading = ({ param, value, caveat }, units) =>
  caveatPrefix(caveat) + formatMeasure(param, value, units);

/** "4.3×". It takes a second decimal where one would contradict the class, as "Normal, 1.5×" would. */
function formatRatio(ratio) {
  if (ratio > 0 && ratio < 0.01) return 'under 0.01×';
  if (ratio === 0 || ratio >= 10) return `${formatNumber(ratio)}×`;
  const misleads = ratio < 0.1 || classifyFlow(Number(ratio.toFixed(1)), 1) !== classifyFlow(ratio, 1);
  return `${formatNumber(ratio, misleads ? 2 : 1)}×`;
}

function rankNote({ latestCfs, medianCfsToday, caveat }, flowClass) {
  if (latestCfs < 0) return 'running upstream';
  if (caveat && caveat !== 'estimated' && flowClass === 'unknown') return null;
  if (medianCfsToday === 0) return flowClass === 'normal' ? 'on this date' : 'usually dry on this date';
  const ratio = flowRatio(latestCfs, medianCfsToday);
  if (ratio === null) return 'no median for today';
  const bound = caveat === 'estimated' || ratio < 0.01 ? '' : caveatPrefix(caveat);
  return `${bound}${formatRatio(ratio)} today’s median`;
}

function noteOn(gauge, { flowClass, freshness }) {
  if (gauge.latestCfs === null)
    return gauge.latestHeightFt === null || gauge.status === 'unavailable' ? null : 'no flow reading';
  if (gauge.lead === 'height') return 'no recent flow reading';
  if (gauge.status || freshness === 'old') return null;
  const note = rankNote(gauge, flowClass);
  return gauge.caveat === 'estimated' && flowClass !== 'unknown' ? `estimated, ${note}` : note;
}

function longWord({ status, caveat }, { word }) {
  if (word === STATUS_WORDS[status]?.short) return STATUS_WORDS[status].long;
  return word === CAVEAT_WORDS[caveat]?.short ? CAVEAT_WORDS[caveat].long : word;
}

/** `{word: 'Very high', note: '4.3× today’s median'}` for a gauge in its condition. The note can be null. */
export const conditionWords = (gauge, condition) => ({
  word: longWord(gauge, condition),
  note: noteOn(gauge, condition),
});

/** "1:45 PM · 15 min ago" or "Dec 11, 1:45 PM EST · 3 days ago · stale". */
export function readAtWords(readAt, now, gaugeZone) {
  const words = [formatGaugeMoment(readAt, now, gaugeZone), formatAge(readAt, now)];
  if (freshnessOf(readAt, now) !== 'fresh') words.push('stale');
  return words.join(' · ');
}
