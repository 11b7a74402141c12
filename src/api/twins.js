// When a gauge comes to be shown under another agency's id, all that the user has set for it follows.
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { FOLLOW_TWINS, shownId, withTwins } from '../../rules/gauges/twins.js';
import { logFault } from './failures.js';
import { useCore } from './services/context.js';

/** A store of the twins that answers have named. */
export function createTwins(queryClient, stores) {
  const store = createStore(() => ({}));

  function follow(name) {
    const { value, unreadable } = stores[name].getState();
    const followed = (current) => FOLLOW_TWINS[name](current, store.getState());
    if (!unreadable && followed(value) !== value) stores[name].update(followed).catch(logFault);
  }

  queryClient.getQueryCache().subscribe(({ action }) => {
    const answer = action?.type === 'success' && action.data?.value;
    if (!answer?.twins) return;
    store.setState(withTwins(store.getState(), answer.twins, answer.fetchedAt), true);
    Object.keys(FOLLOW_TWINS).forEach(follow);
  });
  return store;
}

export const useTwins = () => useStore(useCore().twins);

/** The id under which a gauge is shown, as far as the phone knows. */
export const useShownId = (siteId) => useStore(useCore().twins, (twins) => shownId(twins, siteId));
