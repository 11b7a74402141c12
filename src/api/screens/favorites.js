import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { nextDays } from '../../../rules/favorites/days.js';
import { withFavoriteAt, withNickname, withoutFavorite } from '../../../rules/favorites/list.js';
import { favoriteRows } from '../../../rules/favorites/rows.js';
import { largerRiversNear } from '../../../rules/favorites/suggestions.js';
import { areaOf } from '../../../rules/geo.js';
import { hiddenReportIds } from '../../../rules/reports/lists.js';
import { useOffline } from '../device/connection.js';
import { useLocation } from '../device/hooks.js';
import { useRanges, useSummaries } from '../favorites.js';
import { useUserStore } from '../storage/stores.js';

/** The list for now or for the chosen day. `freshness` is for `useBanner`. */
export function useFavoriteRows(favorites, { country, units, now }) {
  const { summaries, unknownIds, isFetching: checking, ...fetched } = useSummaries(favorites);
  const { ranges } = useRanges();
  const outbox = useUserStore('outbox').value;
  const [chosenDate, chooseDate] = useState(null);
  const days = nextDays(now);
  // At midnight the chosen day can become today.
  const date = days.some((day) => day.date === chosenDate) ? chosenDate : null;
  const failed = (useOffline() && fetched.fetchedAt === null) || fetched.error !== null;
  const findGauge = country.find;

  const rows = useMemo(() => {
    const known = { summaries, ranges, findGauge, date, failed, checking, units, now };
    return favoriteRows(favorites, { ...known, hiddenReportIds: hiddenReportIds(outbox) });
  }, [favorites, summaries, ranges, findGauge, date, failed, checking, outbox, units, now]);

  return {
    rows,
    days,
    date,
    chooseDate,
    whyNoGauge: ({ siteId }) => (unknownIds.includes(siteId) ? 'silent' : failed ? 'unsaved' : 'loading'),
    freshness: fetched.fetchedAt === null ? { ...country, error: fetched.error ?? country.error } : fetched,
    refresh: fetched.refresh,
  };
}

/** The changes that the tab can make. Each removal can be undone, the latest first, until the tab is left. */
export function useFavoriteEdits() {
  const { value: favorites, update } = useUserStore('favorites');
  const { ranges, setRange } = useRanges();
  const [removals, setRemovals] = useState([]);
  useFocusEffect(useCallback(() => () => setRemovals([]), []));
  const last = removals.at(-1);
  const move = (favorite, index) => update((all) => withFavoriteAt(all, favorite, index));

  return {
    ranges,
    move,
    save: async ({ siteId }, { nickname, range }) =>
      (await update((all) => withNickname(all, siteId, nickname))) && setRange(siteId, range),
    removed: last?.favorite ?? null,
    async remove(favorite) {
      const removal = { favorite, index: favorites.indexOf(favorite) };
      if (await update((all) => withoutFavorite(all, favorite.siteId)))
        setRemovals((all) => [...all, removal]);
    },
    async undo() {
      if (await move(last.favorite, last.index)) setRemovals((all) => all.filter((each) => each !== last));
    },
  };
}

/** The larger rivers around the user, or without a fix around where the Map was left. */
export function useSuggestions(gauges, { enabled }) {
  const { fix } = useLocation({ enabled });
  const point = useUserStore('camera').value;
  const { lat, lon } = enabled && (fix ?? point) ? areaOf(fix ?? point) : {};
  const suggested = useMemo(
    () => (lat === undefined ? [] : largerRiversNear(gauges, { lat, lon })),
    [gauges, lat, lon],
  );
  return { suggested, fix };
}
