import { frameOf, spanOf } from '../../../rules/gauges/slots.js';
import { PARAMS } from '../../../rules/parameters.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { Problem } from '../../lib/errors.js';
import { noSuchGauge } from '../gauges/answers.js';
import { underId } from '../gauges/twinIds.js';
import { isWhole, KEPT_FOR } from '../readings/spans.js';
import { packChart, toChart, toPackedChart } from './answer.js';
import { createPastCharts } from './past.js';

// The longest change that is given is a day's, up to a reading that may itself be a day old.
const CHANGES_REACH = 2 * DAY + HOUR;

export function createCharts({ pool, responseCache, networks, readings, gauges, logger, now, signal }) {
  const past = createPastCharts({ pool, networks, logger, now, signal });

  /** Has the store hold the gauge's readings since a time, as far as it can, and gives the gauge's Series. */
  async function ensureSince(gauge, from, caller) {
    // In whole hours, so that those who ask within one share a load.
    const lastMs = Math.ceil((now() - from) / HOUR) * HOUR;
    const own = Object.values(gauge.series).filter(Boolean);
    const loads = [...new Set(own.map(networks.of))].map((network) => {
      const keys = own.filter((series) => networks.of(series) === network).map(({ key }) => key);
      return readings.onView(network).gauge(keys, lastMs, caller);
    });
    return (await Promise.all(loads)).flat();
  }

  const fieldsOf = ({ siteId, site, frame, partial, fetchedAt }) => ({
    siteId,
    start: toIso(frame.start),
    fetchedAt: toIso(fetchedAt),
    stepMinutes: QUARTER_HOUR / MINUTE,
    keptDays: networks.of(site).keptDays ?? null,
    partial,
  });

  async function fromStore(siteId, gauge, frame, caller) {
    const { from, to } = spanOf(frame);
    const series = await ensureSince(gauge, from, caller);
    const partial = !series.every((one) => isWhole(one, from));
    const fetchedAt = Math.max(
      gauge.fetchedAt,
      Math.min(now(), ...series.map(({ sweptAt }) => sweptAt ?? 0)),
    );
    const endsNow = to > now() - QUARTER_HOUR;
    async function gather() {
      const span = endsNow ? { from: Math.min(from, now() - CHANGES_REACH) } : { from, to };
      const [packed] = await readings.read([underId(siteId, gauge)], PARAMS, () => span);
      return { fields: fieldsOf({ siteId, site: gauge, frame, partial, fetchedAt }), packed, frame, endsNow };
    }
    return {
      version: `${series.map(({ key, version }) => [key, version])} ${partial} ${fetchedAt}`,
      read: () => gather().then(toChart),
      pack: () => gather().then(toPackedChart),
    };
  }

  async function fromPast(siteId, gauge, frame, caller) {
    const { slots, fetchedAt, site } = await past.read(siteId, gauge, frame, caller);
    const chart = { ...fieldsOf({ siteId, site, frame, partial: false, fetchedAt }), ...slots, changes: {} };
    return { version: fetchedAt, read: () => chart, pack: () => packChart(chart) };
  }

  async function find({ siteId, lastDay }, frame, caller) {
    const gauge = (await gauges.snapshot()).bySiteId.get(siteId);
    if (!gauge && lastDay === null) throw noSuchGauge(siteId);
    const isKept = gauge && frame.start > now() - KEPT_FOR + 3 * HOUR;
    return (isKept ? fromStore : fromPast)(siteId, gauge, frame, caller);
  }

  return {
    /** A chart, packed for `sendAnswer`. `lastDay` is null for the days up to now. */
    async answer(query, caller) {
      const frame = frameOf(query, now());
      if (frame.count < 1) throw new Problem('badInput', 'end puts the whole window in the future.');
      let chart;
      return responseCache.get(
        `series:${query.siteId}:${frame.start / QUARTER_HOUR}:${frame.count}:${query.lastDay}`,
        {
          outlastsOutage: true,
          background: caller?.background,
          version: async () => (chart = await find(query, frame, caller)).version,
          build: () => chart.pack(),
        },
      );
    },

    /** The last `days` as an object. */
    async read({ siteId, days }, caller) {
      const query = { siteId, days, lastDay: null };
      return (await find(query, frameOf(query, now()), caller)).read();
    },

    /** Fetches what the store lacks of a live gauge's last days, as a view does. Gives whether they are whole. */
    async ensure(siteId, { days }, caller) {
      const gauge = await gauges.find(siteId);
      const from = now() - days * DAY;
      return (
        gauge !== null && (await ensureSince(gauge, from, caller)).every((series) => isWhole(series, from))
      );
    },

    purge: past.purge,
  };
}
