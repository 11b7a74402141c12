import { useEffect, useState } from 'react';

/** Turns true, for good, once a frame has been drawn since `isDue`. */
export function useFrameAfter(isDue) {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    if (!isDue) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setHasPassed(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isDue]);
  return hasPassed;
}
