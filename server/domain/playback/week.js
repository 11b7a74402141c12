import { PLAYBACK_STEPS, playWeek } from '../../../rules/playback.js';
import { HOUR } from '../../../rules/time.js';
import { readHourlyReadings } from '../../db/hourlyReadings.js';
import { readNormals } from '../../db/normals.js';
import { inBatches } from '../../lib/batches.js';
import { monthDayIn, oncePerZone, onDay } from '../gauges/localDays.js';

// Few enough that working out their weeks does not hold up other requests.
const GAUGES_PER_BATCH = 10;

/** The sensor that a gauge is played by: flow, else height. */
export function mainSensorOf({ siteId, sensorIds }) {
  const param = sensorIds.flow ? 'flow' : 'height';
  return { siteId, param, sensorId: sensorIds[param] };
}

/** A reading that the map doubts has no class or trend here either. */
const withoutDoubted = (readings, { status, latestAt }) =>
  status === 'unconfirmed'
    ? readings.map(({ t, value }) => ({ t, value: t === latestAt ? null : value }))
    : readings;

/** `{classes, rising}` for each of the gauges, from their stored history. */
export async function readWeeks(pool, gauges, start) {
  const stepDaysAt = oncePerZone((zone) =>
    Array.from({ length: PLAYBACK_STEPS }, (_, step) => monthDayIn(zone, start + step * HOUR)),
  );
  const weeks = [];
  for (const batch of inBatches(gauges, GAUGES_PER_BATCH)) {
    const history = await readHourlyReadings(
      pool,
      batch.map((gauge) => mainSensorOf(gauge).sensorId),
    );
    const normals = await readNormals(
      pool,
      batch.map((gauge) => gauge.siteId),
    );
    for (const gauge of batch) {
      const { param, sensorId } = mainSensorOf(gauge);
      const readings = withoutDoubted(history.get(sensorId), gauge);
      const medians = stepDaysAt(gauge).map((day) => onDay(normals.get(gauge.siteId), day)?.p50 ?? null);
      weeks.push(playWeek({ param, readings, medians, start }));
    }
  }
  return weeks;
}
