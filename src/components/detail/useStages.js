import { useEffect, useState } from 'react';

const CHART_HEAD_START_MS = 600;

/** Turns true, for good, once a frame has been drawn since `isDue`. */
function useFrameAfter(isDue) {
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

/** The screen is built in stages, so that nothing slows what is above it: numbers, chart, then the rest. */
export function useStages(chartIsLoading) {
  const [headStartIsOver, setHeadStartIsOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHeadStartIsOver(true), CHART_HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  const showsChart = useFrameAfter(true);
  const showsRest = useFrameAfter(showsChart && (headStartIsOver || !chartIsLoading));
  return { showsChart, showsRest };
}
