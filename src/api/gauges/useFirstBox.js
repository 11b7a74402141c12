import { useCore } from '../services/context.js';
import { useResource } from '../useResource.js';
import { boxResource, CATALOG, LATEST } from './resources.js';

const NO_BOX = [0, 0, 0, 0];

/** Loads the gauges in `box`, if any, while the phone has no copy of the country. Says if that is under way. */
export function useFirstBox(box) {
  const { cache, queryClient } = useCore();
  const isHeld = ({ path }) => cache.has(path) || Boolean(queryClient.getQueryData([path]));
  const enabled = box !== null && !(isHeld(CATALOG) && isHeld(LATEST));
  const { status } = useResource(boxResource(enabled ? box : NO_BOX), { enabled });
  return { isLoading: enabled && status === 'loading' };
}
