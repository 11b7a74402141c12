import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCore } from '../services/context.js';

export function useCache() {
  const { cache, ownReadings, queryClient, toasts } = useCore();
  const [size, setSize] = useState(cache.size);
  useFocusEffect(useCallback(() => setSize(cache.size()), [cache]));

  async function clear() {
    await cache.clear();
    setSize(cache.size());
    // What is still in memory would otherwise look fresh, and so not be saved again for the next trip.
    queryClient.resetQueries({ predicate: ({ meta }) => Boolean(meta?.isResource) });
    ownReadings.setState({}, true);
    toasts.success('Cache cleared');
  }

  return { size, clear };
}
