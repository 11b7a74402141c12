// Areas saved for a trip with no signal, and the list of all that is saved.
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { areaInView, cellsOfArea, isFarTooLarge, tilesOfArea } from '../../rules/saved/areas.js';
import { bytesToCome, failureWords, PART_KINDS, summaryOf } from '../../rules/saved/parts.js';
import { toIso } from '../../rules/time.js';
import { areaOutlookResource, spotResources } from './creeks.js';
import { useOffline } from './device/connection.js';
import { gaugeResource, seriesResource, useGauges } from './gauges.js';
import { alertsResource, outlookResource } from './outlook.js';
import { gaugeReportsResource } from './reports.js';
import { cacheNameOf } from './resource.js';
import { tileResource } from './rivers.js';
import { useCore } from './services/context.js';
import { useUserStore } from './storage/stores.js';

// What warns of danger goes first, in case the signal does not last.
const PER_GAUGE = [alertsResource, outlookResource, seriesResource, gaugeResource, gaugeReportsResource];

export const areaResources = (area) => [
  ...PER_GAUGE.flatMap((resourceOf) => area.siteIds.map((siteId) => resourceOf(siteId))),
  ...tilesOfArea(area).map(tileResource),
  // A creek cannot be opened until its tile is saved.
  ...cellsOfArea(area).map((cell) => areaOutlookResource(cell)),
];

function partsOf(cache, resources, partial = null) {
  return resources.map((resource) => {
    const name = cacheNameOf(resource);
    const savedAt = cache.savedAtOf(name);
    const isPartial = partial?.names.includes(name) && savedAt <= Date.parse(partial.at);
    const kind = PART_KINDS.find((each) => resource.key.includes(each));
    return { kind, bytes: cache.sizeOf(name), savedAt, isWhole: savedAt !== null && !isPartial };
  });
}

const KINDS = {
  area: { storeName: 'areas', resourcesOf: areaResources },
  spot: { storeName: 'spots', resourcesOf: spotResources },
};

/** The saved areas or spots as `things`: what the phone holds of each, and how its last save went. */
function useSaved(kind) {
  const { storeName, resourcesOf } = KINDS[kind];
  const { cache, clock, saver } = useCore();
  const saves = useStore(saver);
  const { value: records, update } = useUserStore(storeName);
  const resources = useMemo(() => records.map(resourcesOf), [records, resourcesOf]);

  async function save(record) {
    const result = await saver.save(record.id, resourcesOf(record));
    // A spot is renewed in the background, which fills its gaps.
    if (kind === 'spot') return;
    const partial = { names: result.partial.map(cacheNameOf), at: toIso(clock.now()) };
    await update((all) => all.map((each) => (each.id === record.id ? { ...each, partial } : each)));
  }

  const things = records.map((record, i) => {
    const { id, label, name = label, partial } = record;
    const { progress = null, cutOff, unsaved = [] } = saves[id] ?? {};
    const parts = partsOf(cache, resources[i], partial);
    return {
      kind,
      id,
      name,
      ...summaryOf(parts),
      progress,
      failure: failureWords(cutOff, partsOf(cache, unsaved), parts),
      save: () => save(record),
      stop: () => saver.stop(id),
      remove: () => update((all) => all.filter((each) => each.id !== id)),
    };
  });
  return { things, save, update };
}

export const useSavedThings = () => [...useSaved('area').things, ...useSaved('spot').things];

/**
 * What saving the Map's `view` would take, and any `refusal`: 'tooLarge', 'offline', 'noGauges' or 'empty'. Once `save`
 * has been called, `thing` is the saved area.
 */
export function useAreaOffer(view) {
  const { cache } = useCore();
  const { gauges, complete } = useGauges();
  const areas = useSaved('area');
  const [isAccepted, setAccepted] = useState(false);
  const offline = useOffline();
  const area = useMemo(() => areaInView(view, gauges), [view, gauges]);
  const resources = useMemo(() => (isFarTooLarge(area) ? null : areaResources(area)), [area]);

  const thing = isAccepted && areas.things.find(({ id }) => id === area.id);
  if (thing) return { thing };

  async function save() {
    if (!(await areas.update((all) => [area, ...all.filter(({ id }) => id !== area.id)]))) return;
    setAccepted(true);
    await areas.save(area);
  }

  const parts = resources && partsOf(cache, resources);
  const bytes = parts && summaryOf(parts).bytes + bytesToCome(parts);
  const roomBytes = cache.roomForPinned((resources ?? []).map(cacheNameOf));
  const refusals = {
    tooLarge: !parts || bytes > roomBytes,
    offline,
    noGauges: !complete,
    empty: parts?.length === 0,
  };
  const refusal = Object.keys(refusals).find((reason) => refusals[reason]) ?? null;
  return { area, bytes, roomBytes, refusal, save };
}
