// The one store of readings: every reading of every live series, for 31 days.
import { DAY } from '../../../rules/time.js';
import { readFetchTimes } from '../../db/networks.js';
import { dayOf, deleteReadingsBefore } from '../../db/readings.js';
import { forgetBefore, readShareWhole } from '../../db/series.js';
import { refreshCatalog } from './catalog.js';
import { createIntake } from './intake.js';
import { createLoader } from './loader.js';
import { refreshNormals } from './normals.js';
import { createOnView } from './onView.js';
import { readGauges } from './packed.js';
import { KEPT_FOR, lastPossibleAt, LONGEST_USUAL_GAP } from './spans.js';
import { createUpkeep } from './upkeep.js';

export function createReadings({ pool, networks, responseCache, settings, logger, now, signal }) {
  const intake = createIntake({ pool, responseCache });
  const loader = createLoader({ pool, intake, now, signal });
  const parts = { pool, intake, loader, settings, logger, now, signal };
  const onView = new Map(networks.all.map((network) => [network, createOnView(parts, network)]));

  return {
    ...createUpkeep({ ...parts, networks }),
    refreshCatalog: (network) => refreshCatalog({ intake, now }, network),
    refreshNormals: (network) => refreshNormals({ pool, logger, now }, network),

    /** Tried once, since the weekly refresh brings the same. */
    fetchFirstMedians: (network) =>
      refreshNormals({ pool, logger, now }, network, { todayOnly: true }).catch((err) => {
        if (signal.aborted) throw err;
        logger.warn({ err }, 'Some gauges have no color yet');
      }),

    onView: (network) => onView.get(network),

    /** As `readGauges`. A span with no end runs up to now. */
    read: (gauges, params, spanOf) =>
      readGauges(pool, gauges, params, (series) => {
        const { from, to = Infinity } = spanOf(series);
        return { from, to: Math.min(to, lastPossibleAt(now())) };
      }),

    /** The share of series whose last 14 days are whole. */
    filled: () => readShareWhole(pool, { since: now() - 14 * DAY, gapMs: LONGEST_USUAL_GAP }),

    /** `{name, fetchedAt, everyMs}` of each network's latest values. */
    async fetchTimes() {
      const times = await readFetchTimes(pool);
      return networks.all.map(({ name, latestEveryMs }) => ({
        name,
        fetchedAt: times.get(name)?.fetchedAt ?? null,
        everyMs: latestEveryMs,
      }));
    },

    async purge(time) {
      const firstDay = dayOf(time - KEPT_FOR);
      for (const network of networks.all) {
        await intake.write(network, (db) => forgetBefore(db, network.name, firstDay * DAY));
      }
      await deleteReadingsBefore(pool, firstDay);
    },
  };
}
