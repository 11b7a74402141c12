import { useEffect, useState } from 'react';
import { useFrameAfter } from '../useFrameAfter.js';

const CHART_HEAD_START_MS = 600;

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
