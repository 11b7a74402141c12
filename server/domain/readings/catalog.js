import { DAY } from '../../../rules/time.js';
import { countSitesListedAt, deleteSitesListedBefore, saveSites } from '../../db/gauges.js';
import { markSitesChanged, readFetchTimes, recordCatalogFetch } from '../../db/networks.js';
import { inBatches } from '../../lib/batches.js';
import { refuseShortAnswer } from '../../lib/errors.js';

const SITES_PER_BATCH = 500;
// A site that one catalog leaves out by mistake is back in the next.
const KEEP_UNLISTED = 1.5 * DAY;

export async function refreshCatalog({ intake, now }, network) {
  const fetchedAt = now();
  const sites = await network.catalog();
  await intake.write(network, async (db) => {
    const previousAt = (await readFetchTimes(db)).get(network.name)?.catalogFetchedAt ?? fetchedAt;
    const listed = await countSitesListedAt(db, network.name, previousAt);
    refuseShortAnswer(network.name, 'gauges', { got: sites.length, expected: listed || 1 });
    for (const batch of inBatches(sites, SITES_PER_BATCH))
      await saveSites(db, network.name, batch, fetchedAt);
    // Counted from the catalog before, so that one pass of a wrong clock deletes nothing.
    await deleteSitesListedBefore(db, network.name, Math.min(previousAt, fetchedAt) - KEEP_UNLISTED);
    await recordCatalogFetch(db, network.name, fetchedAt);
    await markSitesChanged(db, network.name);
  });
}
