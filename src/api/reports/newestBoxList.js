import { BOX_LIST_PATH } from './resources.js';

/** The data of the box list loaded last, of those whose box `fits`. Without signal it is all there is. */
export function newestBoxList(queryClient, fits) {
  const lists = queryClient
    .getQueriesData({ predicate: ({ queryKey }) => String(queryKey[0]).startsWith(BOX_LIST_PATH) })
    .filter(([[path], data]) => data && fits(path.slice(BOX_LIST_PATH.length).split(',').map(Number)))
    .map(([, data]) => data);
  return lists.sort((a, b) => b.savedAt - a.savedAt)[0];
}
