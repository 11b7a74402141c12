// The words around a gauge's big number.
import { formatAge } from '../timeText.js';
import { formatNumber } from '../units.js';
import { formatGaugeMoment } from '../zoneText.js';
import { freshnessOf, STATUS_WORDS } from './condition.js';
import { classifyFlow, flowRatio } from './flowClass.js';

/** "USGS 01646500" or "NWS BRKM2". */
export const siteLabel = (siteId) => (siteId.includes('-') ? siteId.replace('-', ' ') : `USGS ${siteId}`);

/** "4.3×". It takes a second decimal where one would contradict the class, as "Normal, 1.5×" would. */
function formatRatio(ratio) {
  if (ratio > 0 && ratio < 0.01) return 'under 0.01×';
  if (ratio === 0 || ratio >= 10) return `${formatNumber(ratio)}×`;
  const misleads = ratio < 0.1 || classifyFlow(Number(ratio.toFixed(1)), 1) !== classifyFlow(ratio, 1);
  return `${formatNumber(ratio, misleads ? 2 : 1)}×`;
}

function noteOn({ latestCfs, latestHeightFt, medianCfsToday, status }, { flowClass, freshness }) {
  if (latestCfs === null) return latestHeightFt === null ? null : 'no flow reading';
  if (status || freshness === 'old') return null;
  if (latestCfs < 0) return 'running upstream';
  if (medianCfsToday === 0) return flowClass === 'normal' ? 'on this date' : 'usually dry on this date';
  const ratio = flowRatio(latestCfs, medianCfsToday);
  return ratio === null ? 'no median for today' : `${formatRatio(ratio)} today’s median`;
}

/** `{word: 'Very high', note: '4.3× today’s median'}` for a gauge in its condition. The note can be null. */
export const conditionWords = (gauge, condition) => ({
  word: gauge.status ? STATUS_WORDS[gauge.status].long : condition.word,
  note: noteOn(gauge, condition),
});

/** "1:45 PM · 15 min ago" or "Dec 11, 1:45 PM EST · 3 days ago · stale". */
export function readAtWords(readAt, now, gaugeZone) {
  const words = [formatGaugeMoment(readAt, now, gaugeZone), formatAge(readAt, now)];
  if (freshnessOf(readAt, now) !== 'fresh') words.push('stale');
  return words.join(' · ');
}
