import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState, useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '../services/foreground.js';

/** As the router's `useIsFocused`, but what follows from it waits until the new screen is drawn. */
function useIsInFront() {
  const navigation = useNavigation();
  const [inFront, setInFront] = useState(navigation.isFocused);

  useEffect(() => {
    const update = () => setInFront(navigation.isFocused());
    const stops = ['focus', 'blur'].map((event) =>
      navigation.addListener(event, () => startTransition(update)),
    );
    update();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return inFront;
}

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsVisible() {
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  return useIsInFront() && foreground;
}
