import { loadSites } from '../../dev/server/world/replay/sites.js';
import { sharedPath } from './shared.js';

/** The recorded sites in `folder` as the catalog gives them: by site id, with areas to two figures. */
export async function realGauges(folder = 'national') {
  const { sites } = await loadSites(sharedPath('rivers', folder, 'sites.csv'));
  return sites
    .map((site) => ({ ...site, drainageSqMi: Number(site.drainageSqMi?.toPrecision(2)) || null }))
    .sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
}
