/** In this order everywhere: playback sends a class as its index. */
export const FLOW_CLASSES = ['veryLow', 'low', 'normal', 'high', 'veryHigh', 'unknown'];

export const YEARS_FOR_A_MEDIAN = 5;

/** Flow over the day's median, or null. A usually dry creek (median 0) is compared with 1 cfs. */
export function flowRatio(cfs, medianCfs) {
  if (cfs === null || medianCfs === null || cfs < 0 || medianCfs < 0) return null;
  // Rounded so that 0.3 / 0.2 is exactly on the 1.5 boundary.
  return Math.round((cfs / (medianCfs || 1)) * 1e9) / 1e9;
}

export function classifyFlow(cfs, medianCfs) {
  const ratio = flowRatio(cfs, medianCfs);
  if (ratio === null) return 'unknown';
  if (ratio > 3) return 'veryHigh';
  if (ratio >= 1.5) return 'high';
  if (ratio >= 0.75 || medianCfs === 0) return 'normal';
  return ratio >= 0.25 ? 'low' : 'veryLow';
}

/** The class of a flow with its caveat. "Over 140 cfs" can be anything higher, so only "very high" is sure. */
export function classOf({ value, caveat }, medianCfs) {
  if (caveat === 'ice' || caveat === 'backwater' || caveat === 'tidal') return 'unknown';
  const flowClass = classifyFlow(value, medianCfs);
  if (caveat === 'over' && flowClass !== 'veryHigh') return 'unknown';
  return caveat === 'under' && flowClass !== 'veryLow' ? 'unknown' : flowClass;
}
