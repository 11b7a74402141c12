import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/** As zustand's `useStore`, but a change does not redraw a covered screen, which catches up on coming back. */
export function useStoreInFront(store, select) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
