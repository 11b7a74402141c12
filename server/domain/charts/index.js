import { changesOf } from '../../../rules/gauges/pace.js';
import { frameOf, spanOf } from '../../../rules/gauges/slots.js';
import { perParam } from '../../../rules/parameters.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { Problem } from '../../lib/errors.js';
import { noSuchGauge } from '../gauges/answers.js';
import { readingsUnder } from '../gauges/twinIds.js';
import { isWhole, KEPT_FOR } from '../readings/spans.js';
import { createPastCharts } from './past.js';
import { toChartSlots } from './slots.js';

// The longest change that is given is a day's, up to a reading that may itself be a day old.
const CHANGES_REACH = 2 * DAY + HOUR;

const toWireChanges = (changes) =>
  perParam((param) => changes[param].map((change) => ({ ...change, t: toIso(change.t) })));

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
    return (await Promise.all(loads)).flatMap((load) => load.series);
  }

  async function fromStore(siteId, gauge, frame, caller) {
    const { from, to } = spanOf(frame);
    const series = await ensureSince(gauge, from, caller);
    const partial = !series.every((one) => isWhole(one, from));
    const fetchedAt = Math.max(
      gauge.fetchedAt,
      Math.min(now(), ...series.map(({ sweptAt }) => sweptAt ?? 0)),
    );
    const endsNow = to > now() - QUARTER_HOUR;
    return {
      site: gauge,
      version: `${series.map(({ key, version }) => [key, version])} ${partial} ${fetchedAt}`,
      async build() {
        const span = endsNow ? { from: Math.min(from, now() - CHANGES_REACH) } : { from, to };
        const byKey = await readings.read(series.map(({ key }) => ({ key, ...span })));
        const own = perParam((param) => byKey.get(gauge.series[param]?.key) ?? []);
        const stored = readingsUnder(siteId, gauge, own);
        const changes = endsNow ? toWireChanges(changesOf(stored)) : {};
        return { ...toChartSlots(stored, frame), changes, partial, fetchedAt: toIso(fetchedAt) };
      },
    };
  }

  async function fromPast(siteId, gauge, frame, caller) {
    const { slots, fetchedAt, site } = await past.read(siteId, gauge, frame, caller);
    const build = () => ({ ...slots, changes: {}, partial: false, fetchedAt: toIso(fetchedAt) });
    return { site, version: fetchedAt, build };
  }

  /** `lastDay` is null for the days up to now. */
  function recipeFor({ siteId, days, lastDay = null }, caller) {
    const frame = frameOf({ days, lastDay }, now());
    if (frame.count < 1) throw new Problem('badInput', 'end puts the whole window in the future.');
    let chart;
    return {
      key: `series:${siteId}:${frame.start}:${frame.count}:${lastDay}`,
      outlastsOutage: true,
      background: caller?.background,
      async version() {
        const gauge = (await gauges.snapshot()).bySiteId.get(siteId);
        if (!gauge && lastDay === null) throw noSuchGauge(siteId);
        const isKept = gauge && frame.start > now() - KEPT_FOR + 3 * HOUR;
        chart = await (isKept ? fromStore : fromPast)(siteId, gauge, frame, caller);
        return chart.version;
      },
      async build() {
        return {
          siteId,
          start: toIso(frame.start),
          stepMinutes: QUARTER_HOUR / MINUTE,
          keptDays: networks.of(chart.site).keptDays ?? null,
          ...(await chart.build()),
        };
      },
    };
  }

  return {
    /** A chart, packed for `sendAnswer`. */
    async answer(query, caller) {
      const recipe = recipeFor(query, caller);
      return responseCache.get(recipe.key, recipe);
    },

    /** The same as an object. */
    async read(query, caller) {
      const recipe = recipeFor(query, caller);
      await recipe.version();
      return recipe.build();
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
