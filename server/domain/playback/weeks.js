import { playWeek } from '../../../rules/playback.js';
import { threadedInBulk } from '../../lib/threads.js';
import { onDay } from '../gauges/localDays.js';
import { unpackGauge } from '../readings/packed.js';

/** `playWeek` for each of the gauges: `{packed, tidal, stepDays, mediansText}`. */
export const playWeeks = threadedInBulk(import.meta.url, function playWeeks({ gauges, start }) {
  return gauges.map(({ packed, tidal, stepDays, mediansText }) => {
    const mediansByDay = JSON.parse(mediansText);
    const medians = stepDays.map((day) => onDay(mediansByDay, day));
    return playWeek({ readings: unpackGauge(packed), medians, start, tidal });
  });
});
