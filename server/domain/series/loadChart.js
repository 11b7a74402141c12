import { chooseSensor } from '../../../rules/gauges/readings.js';
import { reframe, spanOf } from '../../../rules/gauges/slots.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { LIVE, readCharts, saveChart } from '../../db/charts.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { CHART_PARAMS, countValues, perParam, toChartSlots } from './chartSlots.js';

/** A live chart is of the sensor whose number the gauge shows. In the past, another may have been at work. */
function candidatesFor({ site, gauge, period }, param) {
  const listed = site.sensorIds[param] ?? [];
  const current = gauge?.sensorIds[param];
  if (!current) return listed;
  return period === LIVE ? [current] : [...new Set([current, ...listed])];
}

/** How many readings of these sensors the frame is known to hold. A live gauge has at least its latest. */
function knownReadings(stored, candidates, { period, frame }) {
  const kept = CHART_PARAMS.filter((param) => candidates[param].includes(stored?.sensorIds[param]));
  const values = kept.flatMap((param) => reframe(stored.slots[param], stored.slots.start, frame));
  return Math.max(countValues(values), period === LIVE ? 1 : 0);
}

/** Fetches a whole chart, `{site, gauge, period, frame}`, stores it, and gives its readings. */
export async function loadChart({ pool, now }, source, chart) {
  const { site, period, frame } = chart;
  const { siteId } = site;
  const candidates = perParam((param) => candidatesFor(chart, param));
  const sensors = CHART_PARAMS.flatMap((param) =>
    candidates[param].map((sensorId) => ({ siteId, param, sensorId })),
  );

  const fetchedAt = now();
  const readings = await source.fetchReadings(sensors, spanOf(frame));
  const got = [...readings.values()].flat().length;
  const [stored] = await readCharts(pool, [siteId], period);
  refuseShortAnswer(site.source, 'readings', { got, expected: knownReadings(stored, candidates, chart) });

  const sensorIds = perParam((param) => {
    const chosen = chooseSensor(candidates[param], (sensorId) => readings.get(sensorId)?.at(-1)?.t);
    return chosen ?? chart.gauge?.sensorIds[param] ?? null;
  });
  const slots = toChartSlots(sensorIds, readings, frame);
  const dueAt = fetchedAt + (got > 0 ? source.keepMs : QUARTER_HOUR);
  await saveChart(pool, { siteId, period, sensorIds, slots, fetchedAt, dueAt });
  return readings;
}
