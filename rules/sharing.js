// A gauge in one line, for a message or a link's preview.
import { conditionOf, headlineOf, readAtOf } from './gauges/condition.js';
import { fullName } from './gauges/names/index.js';
import { conditionWords, formatReading } from './gauges/readingWords.js';
import { judgeGauge } from './judgment/index.js';
import { formatClock, formatDate } from './timeText.js';
import { zoneSuffix } from './zoneText.js';

/** "Dec 10, 9:15 PM PST". It may be read days later and far away, so it always has its date and zone. */
export const formatFullMoment = (time, { now, zone }) =>
  `${formatDate(time, now, zone)}, ${formatClock(time, zone)}${zoneSuffix(time, null, zone)}`;

/**
 * `{title, summary}`: "Sauk River near Sauk, WA: 6,940 cfs" and "Flood Warning. High, rising, as of Dec 10, 9:15 PM
 * PST." `view` is what `judgeGauge` takes, with the server's `notice`. The user's range is their own, and is left out.
 */
export function shareWords(view) {
  const { gauge, units, now, notice } = view;
  const headline = headlineOf(gauge);
  const condition = conditionOf(gauge, now);
  const { short } = judgeGauge({ ...view, range: null });
  const state = [
    conditionWords(gauge, condition).word,
    condition.trendWord?.toLowerCase(),
    `as of ${formatFullMoment(readAtOf(gauge), view)}`,
  ];
  return {
    title: fullName(gauge.name) + (headline ? `: ${formatReading(headline, units)}` : ''),
    summary: `${[short, state.filter(Boolean).join(', '), notice].filter(Boolean).join('. ')}.`,
  };
}
