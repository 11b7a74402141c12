import { useEffect, useState } from 'react';

/** Turns true, for good, once a frame has been drawn since `isDue`. */
export function useFrameAfter(isDue) {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    if (!isDue) return undefined;
    // React renders the change in a task of its own, which comes after this frame.
    const frame = requestAnimationFrame(() => setHasPassed(true));
    return () => cancelAnimationFrame(frame);
  }, [isDue]);
  return hasPassed;
}
