const LEAST_SQ_MI_BY_ORDER = [0, 2, 10, 60, 200, 1200, 6000, 30_000, 200_000];

/** The stream order usual for a river of that drainage area in wet country. */
export const streamOrderOf = (sqMi) => LEAST_SQ_MI_BY_ORDER.findLastIndex((least) => sqMi >= least) + 1;
