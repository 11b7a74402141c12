import { AppState } from 'react-native';

export const isForeground = () => AppState.currentState !== 'background';

/** Calls `listener(isForeground)` as the app comes and goes, and gives a function that stops it. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
