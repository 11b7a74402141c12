import { useState } from 'react';

/** A list's `refreshing` and `onRefresh`. The spinner shows for a pull, not for refreshes in the background. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
