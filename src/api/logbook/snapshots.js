import { snapshotAt, windowsAround } from '../../../rules/logbook/snapshot.js';
import { seriesResource } from '../gauges/resources.js';
import { readSaved, resourceQuery } from '../resource.js';

const resourcesFor = ({ clock }, { siteId, at }) =>
  windowsAround(at, clock.now()).map((window) => seriesResource(siteId, window));

async function savedCharts(core, moment) {
  const resources = [seriesResource(moment.siteId), ...resourcesFor(core, moment)];
  const byPath = new Map(resources.map((resource) => [resource.path, resource]));
  const saved = await Promise.all(
    [...byPath].map(
      ([path, resource]) => core.queryClient.getQueryData([path]) ?? readSaved(core.cache, resource),
    ),
  );
  return saved.filter(Boolean).map(({ value }) => value);
}

/** A moment's snapshot from the charts that are on the phone already. */
export const savedSnapshot = async (core, moment, gauge) =>
  snapshotAt(moment, await savedCharts(core, moment), gauge);

/** `{snapshot, failure}`, asking the server for no more than the saved charts leave open. Never rejects. */
export async function lookUpSnapshot(core, moment, gauge) {
  const charts = await savedCharts(core, moment);
  let failure = null;
  for (const resource of resourcesFor(core, moment)) {
    if (failure || snapshotAt(moment, charts).snapshotFinal) break;
    try {
      const { value } = await core.queryClient.fetchQuery(resourceQuery(core, resource));
      charts.unshift(value);
    } catch (error) {
      failure = error;
    }
  }
  const snapshot = snapshotAt(moment, charts, gauge);
  // The server knows no such gauge or date, so there is nothing more to wait for.
  if (failure?.kind === 'rejected') return { snapshot: { ...snapshot, snapshotFinal: true }, failure: null };
  return { snapshot, failure };
}
