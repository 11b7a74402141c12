import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '../services/foreground.js';

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsVisible() {
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  return useIsFocused() && foreground;
}
