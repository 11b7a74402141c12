import { useRef } from 'react';
import { Platform } from 'react-native';

/** Android's map drops a camera command that comes before it is ready, so the last such one waits. */
export function useMapReady() {
  const isReady = useRef(Platform.OS !== 'android');
  const waiting = useRef(null);
  return {
    whenReady(command) {
      if (isReady.current) command();
      else waiting.current = command;
    },
    // Android says so again each time its tab comes back.
    onReady() {
      isReady.current = true;
      waiting.current?.();
      waiting.current = null;
    },
  };
}
