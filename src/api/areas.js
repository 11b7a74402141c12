// Areas saved for a trip with no signal, and the list of all that is saved.
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { areaInView, isFarTooLarge, tilesOfArea } from '../../rules/saved/areas.js';
import { bytesToCome, failureWords, PART_KINDS, summaryOf } from '../../rules/saved/parts.js';
import { toIso } from '../../rules/time.js';
import { spotResources } from './creeks.js';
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
  ...tilesOfArea(area).map((key) => tileResource(key)),
];

function partsOf(cache, resources, partial = null) {
  return resources.map((resource) => {
    const name = cacheNameOf(resource);
    const savedAt = cache.savedAtOf(name);
    const isPartial = partial?.names.includes(name) && savedAt <= Date.parse(partial.at);
    const kind = PART_KINDS.find((each) => resource.key.includes(each)) ?? 'outlook';
    return { kind, bytes: cache.sizeOf(name), savedAt, isWhole: savedAt !== null && !isPartial };
  });
}

/** Gives a function that adds to a saved area or spot what the phone holds of it, and how its last save went. */
function useSavedThing() {
  const { cache, saver } = useCore();
  const saves = useStore(saver);
  return ({ resources, partial, onSaved, ...thing }) => {
    const { progress = null, cutOff, unsaved = [] } = saves[thing.id] ?? {};
    const parts = partsOf(cache, resources, partial);
    return {
      ...thing,
      ...summaryOf(parts),
      progress,
      failure: failureWords(cutOff, partsOf(cache, unsaved), parts),
      save: () => saver.save(thing.id, resources).then(onSaved),
      stop: () => saver.stop(thing.id),
    };
  };
}

function useAreas() {
  const { clock } = useCore();
  const { value: areas, update } = useUserStore('areas');
  const savedThing = useSavedThing();

  function thingOf(area, resources = areaResources(area)) {
    const { id, name, partial } = area;
    const remove = () => update((all) => all.filter((each) => each.id !== id));
    function onSaved(result) {
      const gaps = { names: result.partial.map(cacheNameOf), at: toIso(clock.now()) };
      return update((all) => all.map((each) => (each.id === id ? { ...each, partial: gaps } : each)));
    }
    return savedThing({ kind: 'area', id, name, resources, partial, remove, onSaved });
  }
  return { areas, thingOf, update };
}

/** Every saved area and spot. */
export function useSavedThings() {
  const { areas, thingOf } = useAreas();
  const resources = useMemo(() => areas.map(areaResources), [areas]);
  const { value: spots, update } = useUserStore('spots');
  const savedThing = useSavedThing();

  function thingOfSpot(spot) {
    const remove = () => update((all) => all.filter(({ id }) => id !== spot.id));
    return savedThing({
      kind: 'spot',
      id: spot.id,
      name: spot.label,
      resources: spotResources(spot),
      remove,
    });
  }
  return [...areas.map((area, i) => thingOf(area, resources[i])), ...spots.map(thingOfSpot)];
}

/**
 * What saving the Map's `view` would take, and any `refusal`: 'tooLarge', 'offline', 'noGauges' or 'empty'. Once `save`
 * has been called, `thing` is the saved area.
 */
export function useAreaOffer(view) {
  const { cache } = useCore();
  const { gauges, complete } = useGauges();
  const { areas, thingOf, update } = useAreas();
  const [isAccepted, setAccepted] = useState(false);
  const offline = useOffline();
  const area = useMemo(() => areaInView(view, gauges), [view, gauges]);
  const resources = useMemo(() => (isFarTooLarge(area) ? null : areaResources(area)), [area]);

  const stored = isAccepted && areas.find(({ id }) => id === area.id);
  if (stored) return { thing: thingOf(stored, resources) };

  async function save() {
    if (!(await update((all) => [area, ...all.filter(({ id }) => id !== area.id)]))) return;
    setAccepted(true);
    await thingOf(area, resources).save();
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
  return { name: area.name, gaugeCount: area.siteIds.length, bytes, roomBytes, refusal, save };
}
