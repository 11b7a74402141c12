// Creeks and saved spots. Every request here follows from a 0.05° area alone, whichever creek in it is meant.
import { useMemo } from 'react';
import { refineCreek, tilesForCreek } from '../../rules/creeks/creek.js';
import { gaugesFor } from '../../rules/creeks/gaugesFor.js';
import { creekNews } from '../../rules/creeks/news.js';
import { withSpot } from '../../rules/creeks/spots.js';
import { areaOf } from '../../rules/geo.js';
import { ALERTS_KEPT } from '../../rules/outlook/alerts.js';
import { currentAlerts, keepSavedAreaParts } from '../../rules/outlook/current.js';
import { areaOutlookSchema } from '../../rules/outlook/schemas.js';
import { QUARTER_HOUR, SECOND, toIso } from '../../rules/time.js';
import { messageOf } from './failures.js';
import { useGauges } from './gauges.js';
import { boxReportsResource } from './reports.js';
import { useResource } from './resource.js';
import { tileResource, useTiles } from './rivers.js';
import { useCore } from './services/context.js';
import { useUserStore } from './storage/stores.js';

export const areaOutlookResource = ({ lat, lon }, freshMs = ALERTS_KEPT) => ({
  key: ['creeks', { lat, lon }],
  path: `/outlook?lat=${lat}&lon=${lon}`,
  schema: areaOutlookSchema,
  slow: true,
  freshMs: ({ pending }) => (pending.length > 0 ? 3 * SECOND : freshMs),
  merge: keepSavedAreaParts,
});

/** All that a spot's sheet needs with no signal, besides the country's gauges. */
export function spotResources({ creek }) {
  const { lat, lon } = areaOf(creek);
  return [
    areaOutlookResource({ lat, lon }, QUARTER_HOUR),
    boxReportsResource([lon, lat, lon, lat], QUARTER_HOUR),
    ...tilesForCreek(creek).map(tileResource),
  ];
}

/** `save(creek, label)` and `remove(id)` reject with a message for the user. */
export function useSpots() {
  const { stores, clock, newId } = useCore();
  const update = (change) => stores.spots.update(change).catch((error) => Promise.reject(messageOf(error)));
  return {
    spots: useUserStore('spots').value,
    save: (creek, label) =>
      update((spots) => withSpot(spots, { id: newId(), label, addedAt: toIso(clock.now()), creek })),
    remove: (id) => update((spots) => spots.filter((spot) => spot.id !== id)),
  };
}

/** A creek with its `gaugesFor`, its `creekNews` and the `alerts` of its `area`. */
export function useCreek(tapped, { area = areaOf(tapped), units, now }) {
  const gaugeData = useGauges();
  const { gauges, complete } = gaugeData;
  const keys = tilesForCreek(area);
  const { tiles, awaitedKeys } = useTiles(keys);
  const { data: outlook, error } = useResource(areaOutlookResource(area));
  const known = useMemo(() => {
    const creek = refineCreek(tapped, tiles);
    return { creek, ...gaugesFor(creek, complete ? gauges : null, tiles) };
  }, [tapped, gauges, complete, tiles]);

  const failed = error !== null || outlook?.alerts === null;
  const alerts = currentAlerts(outlook?.alerts ?? outlook?.lastAlerts, { failed, checking: true, now });
  const isLoading = (!complete && !gaugeData.error) || (tiles.length === 0 && awaitedKeys.length > 0);
  const news = creekNews({ ...known, isLoading, outlook, alerts, units, now });
  return { ...known, ...news, isLoading, isMapped: tiles.length === keys.length, alerts, gaugeData };
}
