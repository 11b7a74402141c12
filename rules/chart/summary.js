import { formatMoment } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { PARAM_WORDS } from './content.js';
import { extremesOf, splitAtGaps } from './readings.js';

/** A chart in words, for a screen reader. */
export function summarizeChart({ param, days, now, readings, forecast }, units, zone) {
  const say = ({ t, value }) => `${formatMeasure(param, value, units)} at ${formatMoment(t, now, zone)}`;
  const { lowest, highest } = extremesOf(readings);
  const gaps = splitAtGaps(readings).length - 1;
  const sentences = [
    `${PARAM_WORDS[param]} chart, ${days} days`,
    `Latest ${say(readings.at(-1))}`,
    `Highest ${say(highest)}`,
    `Lowest ${say(lowest)}`,
    gaps > 0 && `${gaps} ${gaps === 1 ? 'gap' : 'gaps'} in the readings`,
    forecast.length > 0 && `Highest forecast ${say(extremesOf(forecast).highest)}`,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}
