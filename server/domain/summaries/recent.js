import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { HOUR, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { threaded } from '../../lib/threads.js';
import { unpackGauge } from '../readings/packed.js';

/** The highest value in the hour up to each slot, so that no crest is missed. The latest reading ends the line. */
function hourlyHighs(readings, start) {
  const end = (readings.at(-1)?.t ?? start) - QUARTER_HOUR;
  const highs = new Array(Math.max(Math.floor((end - start) / HOUR) + 1, 0)).fill(null);
  for (const { t, value } of readings) {
    const slot = Math.ceil((t - start) / HOUR);
    if (value !== null && slot >= 0 && slot < highs.length)
      highs[slot] = Math.max(highs[slot] ?? value, value);
  }
  return highs;
}

function latestTemperature(readings) {
  const latest = readings.findLast(({ value }) => value !== null);
  return latest ? { t: toIso(latest.t), value: latest.value } : null;
}

/** `{highs, temperature}` from each gauge's packed readings. */
export const recentOf = threaded(import.meta.url, function recentOf({ packed, start }) {
  return packed.map(unpackGauge).map((readings) => ({
    highs: perParam((param) => hourlyHighs(readings[param], start), MAIN_PARAMS),
    temperature: latestTemperature(readings.temperature),
  }));
});
