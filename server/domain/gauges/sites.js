// The part of each Gauge that its readings do not change: a site, joined with its twins.
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { distanceMeters } from '../../../rules/geo.js';
import { perParam } from '../../../rules/parameters.js';
import { readIdsInUse, readSitesInUse } from '../../db/gauges.js';
import { inBatches } from '../../lib/batches.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';

// A request that makes several queries waits for one batch at each of them.
const SITES_PER_BATCH = 400;
const LONGEST_CHAIN = 4;

/** For each site that is shown, a list of it and then its twins, the nearest first. */
function withTwins(sites) {
  const groups = new Map();
  for (const site of sites.values()) if (site.twinOf === null) groups.set(site, [site]);
  for (const site of sites.values()) {
    let [shown, heightOffset] = [site, 0];
    for (let step = 0; step < LONGEST_CHAIN && shown?.twinOf; step++) {
      heightOffset += shown.heightOffset;
      shown = sites.get(shown.twinOf);
    }
    if (shown !== site) groups.get(shown)?.push({ ...site, heightOffset });
  }
  return [...groups].map(([shown, group]) =>
    group.sort((a, b) => distanceMeters(shown, a) - distanceMeters(shown, b)),
  );
}

/** A gauge shows a twin's flow where it has none, or where only the twin's has a median. */
function flowSiteOf(group) {
  const withFlow = group.filter((site) => site.series.flow);
  return (
    withFlow.find((site) => Object.values(site.medians).some(Number.isFinite)) ?? withFlow[0] ?? group[0]
  );
}

function seriesAt({ siteId, source, series }, param) {
  if (!series[param]) return null;
  const [key, seriesId] = series[param];
  return { key, siteId, source, param, seriesId };
}

function toGaugeSite(group, networks) {
  const [site, ...twins] = group;
  const { siteId, source, name, lat, lon, stateCd, timeZone, drainageSqMi, tidal, heightIsElevation } = site;
  const { usgsId, lids } = networks.idsOf(group);
  const flowSite = flowSiteOf(group);
  return {
    medians: flowSite.medians,
    fields: {
      siteId,
      source,
      name,
      lat,
      lon,
      stateCd,
      timeZone,
      drainageSqMi,
      tidal,
      heightIsElevation,
      usgsId,
      lids,
      belowDam: group.some((one) => one.belowDam),
      twins: Object.fromEntries(twins.map(({ siteId: id, heightOffset }) => [id, { siteId, heightOffset }])),
      series: perParam((param) => seriesAt(param === 'flow' ? flowSite : site, param)),
    },
  };
}

/** `{fields, medians}` for each site that is shown, with its medians on `monthDays`. */
export async function readGaugeSites({ pool, networks }, monthDays) {
  const sites = new Map();
  for (const siteIds of inBatches(await readIdsInUse(pool), SITES_PER_BATCH)) {
    await letRequestsIn();
    for (const site of await readSitesInUse(pool, siteIds, monthDays)) {
      site.belowDam ||= isNamedBelowDam(site.name);
      sites.set(site.siteId, site);
    }
  }
  const gaugeSites = [];
  for (const groups of inBatches(withTwins(sites), SITES_PER_BATCH)) {
    await letRequestsIn();
    gaugeSites.push(...groups.map((group) => toGaugeSite(group, networks)));
  }
  return gaugeSites;
}
