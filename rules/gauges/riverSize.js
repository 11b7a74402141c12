export const SMALL_CREEK_BELOW_CFS = 100;
const LARGE_RIVER_FROM_CFS = 2500;
// A rough mean for the country. It only sorts rivers by size, and is never shown.
const CFS_PER_SQ_MI = 1;

/** How much water a gauge's river carries, in cfs: its usual flow or today's, whichever is more, else by its basin. */
export function riverSizeOf({ latestCfs, medianCfsToday, drainageSqMi }) {
  if (latestCfs === null && medianCfsToday === null) return (drainageSqMi ?? 0) * CFS_PER_SQ_MI;
  return Math.max(latestCfs, -latestCfs, medianCfsToday);
}

/** 0 for a small creek, 1 for a river, and 2 for a large river. */
export function sizeClassOf(gauge) {
  const cfs = riverSizeOf(gauge);
  if (cfs < SMALL_CREEK_BELOW_CFS) return 0;
  return cfs < LARGE_RIVER_FROM_CFS ? 1 : 2;
}

export const isSmallCreek = (gauge) => sizeClassOf(gauge) === 0;
