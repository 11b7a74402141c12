// All that can be said of a creek from the gauges, alerts and rain around it. The worst comes first.
import { conditionOf } from '../gauges/condition.js';
import { nearbyReach } from '../gauges/nearby.js';
import { alertFinding } from '../judgment/flood.js';
import { judgeGauge, TONES } from '../judgment/index.js';
import { similarNews } from './similarNews.js';
import { dailyLowText, JUDGE_AT_THE_WATER, rainText } from './words.js';

const ALERTS_NOT_CHECKED = { tone: 'notice', kind: 'unchecked', short: 'Flood alerts not checked' };

export const SIDE_WORDS = { upstream: 'Upstream', downstream: 'Downstream', null: 'On this river' };

const worstFirst = (findings) =>
  findings.filter(Boolean).sort((a, b) => TONES.indexOf(a.tone) - TONES.indexOf(b.tone));

function neighborNews({ gauge, side }, { units, now }) {
  const { tone, kind, short } = judgeGauge({ gauge, units, now });
  const { word, trendWord } = conditionOf(gauge, now);
  const words = short ?? [word, trendWord?.toLowerCase()].filter(Boolean).join(', ');
  return { tone, kind, text: `Gauge ${SIDE_WORDS[side].toLowerCase()}: ${words}.` };
}

function gaugeNews({ creek, neighbors, isGauged, isLoading, similar, units, now }) {
  if (isLoading) return { tone: 'plain', kind: 'info', text: 'Looking for gauges around it.' };
  if (isGauged) {
    const both = worstFirst(neighbors.map((neighbor) => neighborNews(neighbor, { units, now })));
    return { ...both[0], text: both.map(({ text }) => text).join(' ') };
  }
  if (similar.length > 0)
    return similarNews(similar, now, creek.drainageSqMi ? 'similar creek' : 'nearby creek');
  const text =
    isGauged === null
      ? 'The gauges around it haven’t loaded.'
      : `No similar creek has a gauge within ${nearbyReach(units)}.`;
  return { tone: 'notice', kind: 'unchecked', text };
}

/**
 * From a creek, its `gaugesFor`, and its area's `outlook` (or null) and `alerts` (a `currentAlerts`):
 * two judgments, the `card` for its sheet, which shows alerts apart, and the `line` for a row.
 */
export function creekNews(input) {
  const { isGauged, neighbors, similar, outlook, alerts, units, now, timeZone } = input;
  const news = gaugeNews(input);
  const guides = isGauged ? neighbors.map(({ gauge }) => gauge) : similar;
  const details = [
    outlook && dailyLowText(guides, outlook, now),
    (outlook || alerts.state !== 'checking') && rainText(outlook?.rain, { units, now, timeZone }),
  ];
  return {
    card: {
      ...news,
      long: news.text,
      note: details.filter(Boolean).join('\n') || null,
      caution: JUDGE_AT_THE_WATER,
    },
    line: worstFirst([
      alertFinding({ gauge: { timeZone }, alerts, now }),
      { ...news, short: news.text.slice(0, -1) },
      alerts.state === 'notChecked' && ALERTS_NOT_CHECKED,
    ])[0],
  };
}
