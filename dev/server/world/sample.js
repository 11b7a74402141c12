import { createChannels } from './sample/channels.js';
import { drain } from './sample/drainage.js';
import { gaugesAbove, placeGauges } from './sample/gauges.js';
import { createHydrographs } from './sample/hydrographs.js';
import { createNames } from './sample/names.js';
import { POTOMAC } from './sample/potomac.js';
import { createRecords } from './sample/records.js';
import { createStorms } from './sample/storms.js';
import { createTerrain } from './sample/terrain.js';

const LOWER_48 = { box: [-125.2, 24.8, -66.6, 49.4], step: 0.07 };
const ALASKA = { box: [-167, 54.5, -130, 71.5], step: 0.3 };
const HAWAII = { box: [-160, 18.7, -154.6, 22.4], step: 0.05 };
const MID_ATLANTIC = { box: [-82.5, 35, -72.5, 43], step: 0.07 };
const SMALL_UP_TO = 1000;
const LEVEL_PATHS_PER_REGION = 1_000_000;

/**
 * Invented rivers and gauges, the same for the same seed, with readings that depend only on their time.
 * Up to 1,000 gauges make a small world: the Potomac's surroundings, with one gauge of every kind.
 * `now` anchors the Potomac's chart, and a small world's rising and falling gauges.
 */
export function createSampleWorld({ seed = 1, gaugeCount = 15000, now = Date.now() } = {}) {
  const isSmall = gaugeCount <= SMALL_UP_TO;
  const regions = isSmall ? [MID_ATLANTIC] : [LOWER_48, ALASKA, HAWAII];
  const terrains = regions.map((region) => createTerrain(region, seed));
  const cells = terrains.flatMap((terrain, i) => drain(terrain, (i + 1) * LEVEL_PATHS_PER_REGION));
  // As with the real service, only the lower 48 have a river map.
  const [mapped] = terrains;
  const potomacCell = mapped.cellAt(POTOMAC);
  potomacCell.river.name = 'Potomac River';

  const names = createNames(seed);
  const channels = createChannels({ seed, terrain: mapped, nameRiver: names.riverName });
  const storms = createStorms(seed);
  const hydrographs = createHydrographs({ seed, storms, potomacCell, now });
  const recordOf = createRecords({ seed, hydrographs, now });
  const { usgs, noaaOnly, colorado, dams } = placeGauges({
    seed,
    gaugeCount,
    isSmall,
    cells,
    potomacCell,
    channels,
    names,
  });
  const gauges = new Map(
    [...usgs, ...noaaOnly, ...colorado, ...dams].map((gauge) => [gauge.site.siteId, gauge]),
  );

  return {
    sites: usgs.map(({ site }) => site),
    noaaOnlySites: noaaOnly.map(({ site }) => site),
    coloradoSites: colorado.map(({ site }) => site),
    damSites: dams.map(({ site }) => site),
    /** In a small world, a site for each kind in `ONE_OF_EACH`. */
    examples: Object.fromEntries(usgs.filter(({ script }) => script).map(({ kind, site }) => [kind, site])),
    site: (siteId) => gauges.get(siteId)?.site ?? null,
    readings: (siteId, param, fromMs, toMs) => hydrographs.readings(gauges.get(siteId), param, fromMs, toMs),
    latest: (siteId, param, nowMs) => hydrographs.latest(gauges.get(siteId), param, nowMs),
    normals: (siteId, month, day) => hydrographs.normals(gauges.get(siteId), month, day),
    record: (siteId) => recordOf(gauges.get(siteId)),
    reaches: channels.reaches,
    banks: channels.banks,
    upstream: (siteId) =>
      gauges.has(siteId) ? gaugesAbove(gauges.get(siteId), usgs).map(({ site }) => site.siteId) : [],
    rainMm: storms.rainMm,
  };
}
