import { frameBetween, frameOf, reframe, spanOf, toSlots } from '../../../rules/gauges/slots.js';
import { DAY, floorTo, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { LIVE, readCharts, readWatchedSiteIds, saveTopUp } from '../../db/charts.js';
import { inBatches, forEachLimited } from '../../lib/batches.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { CHART_PARAMS, perParam } from './chartSlots.js';

// Readings arrive late, and new ones are the likeliest to be withdrawn.
const OVERLAP = 6 * HOUR;

const sensorsOf = ({ siteId, sensorIds }) =>
  CHART_PARAMS.filter((param) => sensorIds[param]).map((param) => ({
    siteId,
    param,
    sensorId: sensorIds[param],
  }));

/** The chart's slots moved to `frame`, with its `tail` replaced for each sensor that has readings there. */
function withTail({ slots, sensorIds }, readingsBySensor, frame, tail) {
  const rows = perParam((param) => {
    if (!sensorIds[param]) return [];
    const row = reframe(slots[param], slots.start, frame);
    const readings = readingsBySensor.get(sensorIds[param]);
    return readings ? [...row.slice(0, -tail.count), ...toSlots(readings, tail)] : row;
  });
  return { start: frame.start, ...rows, provisional: true };
}

/** Adds the last hours to each of a source's charts that was viewed in the last day. */
export async function topUpCharts(
  { pool, now, snapshot, store },
  source,
  { sitesPerRequest, fetchReadings },
) {
  const watched = await readWatchedSiteIds(pool, source, now() - DAY);
  await forEachLimited(inBatches(watched, sitesPerRequest), 2, async (siteIds) => {
    const { bySiteId } = await snapshot.read();
    const charts = await readCharts(pool, siteIds, LIVE);
    const fetchedAt = now();
    const oldest = Math.min(fetchedAt, ...charts.map((chart) => chart.fetchedAt));
    const tail = frameBetween(floorTo(oldest - OVERLAP, QUARTER_HOUR), fetchedAt);

    const sensors = charts.flatMap(sensorsOf);
    const readings = await fetchReadings(sensors, spanOf(tail));
    const reporting = siteIds.filter((siteId) => bySiteId.get(siteId)?.latestAt >= tail.start);
    refuseShortAnswer(source, 'series', { got: readings.size, expected: reporting.length });

    const frame = frameOf({}, fetchedAt);
    for (const chart of charts) {
      await saveTopUp(pool, chart, { slots: withTail(chart, readings, frame, tail), fetchedAt });
    }
    // What these hours revise in a chart, they revise in its gauge's trend and history too.
    await store.recent(
      source,
      sensors.filter(({ sensorId }) => readings.has(sensorId)),
      readings,
    );
  });
}
