// A gauge that is opened or starred is also fetched on its own, and can then be ahead of the country's list.
// Every list takes that reading, so that no two screens disagree.
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { bySiteId } from '../../../rules/gauges/bySiteId.js';
import { remember } from '../../../rules/remember.js';

const SHOWN_FIELDS = ['latestAt', 'heightAt', 'latestCfs', 'latestHeightFt', 'status', 'flowClass', 'trend'];

/** A store of the gauges that were fetched on their own, by site id. */
export function createOwnReadings(queryClient) {
  const store = createStore(() => ({}));
  queryClient.getQueryCache().subscribe(({ type, query: { state } }) => {
    const gauge = type === 'updated' && state.data?.value?.gauge;
    if (!gauge) return;
    const isGone = state.error?.kind === 'rejected';
    store.setState({ [gauge.siteId]: isGone ? null : gauge });
  });
  return store;
}

const isAhead = (own, listed) =>
  !listed ||
  (own.fetchedAt >= listed.fetchedAt && SHOWN_FIELDS.some((field) => own[field] !== listed[field]));

const lastMergeOf = remember((gauges) => ({ ahead: [], merged: gauges }));

/** `gauges` with the own readings that are ahead of it. It is the same array until those change. */
export function withOwnReadings(gauges, ownReadings) {
  const ahead = Object.values(ownReadings).filter(
    (own) => own && isAhead(own, bySiteId(gauges).get(own.siteId)),
  );
  const last = lastMergeOf(gauges);
  if (!shallow(ahead, last.ahead)) {
    const merged = new Map(bySiteId(gauges));
    for (const own of ahead) merged.set(own.siteId, own);
    Object.assign(last, { ahead, merged: [...merged.values()] });
  }
  return last.merged;
}
