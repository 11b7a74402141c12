// Lists that are already in memory stand in for one that is loading, or that cannot be had without signal.
import { boxContains } from '../../../rules/geo.js';
import { BOX_LIST_PATH } from './resources.js';

const boxOf = (path) => path.slice(BOX_LIST_PATH.length).split(',').map(Number);

function newestBoxList(queryClient, fits) {
  const lists = queryClient
    .getQueriesData({ predicate: ({ queryKey }) => String(queryKey[0]).startsWith(BOX_LIST_PATH) })
    .filter(([[path], data]) => data && fits(boxOf(path)))
    .map(([, data]) => data);
  return lists.sort((a, b) => b.savedAt - a.savedAt)[0];
}

/** The Map's last list. A box with no width is one area's. */
export const lastMapList = (queryClient) => newestBoxList(queryClient, ([west, , east]) => west !== east);

/** The newest whole list that covers an area: a screen's `own`, or one that the Map loaded. */
export function bestListFor(queryClient, area, own) {
  const other = area && newestBoxList(queryClient, (box) => boxContains(box, area));
  if (!own || !other) return own ?? other;
  return other.savedAt > own.savedAt && !other.value.truncated ? other : own;
}
