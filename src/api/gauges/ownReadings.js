// A gauge that is opened or starred is also fetched on its own, with its chart, and either can be ahead of the
// country's list. Every list takes that reading, so that no two screens disagree.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { catchUpWithSeries } from '../../../rules/gauges/catchUp.js';
import { findGauge, withNewer } from '../../../rules/gauges/gaugeList.js';
import { remember } from '../../../rules/remember.js';
import { seriesResource } from './resources.js';

const SHOWN_FIELDS = ['latestAt', 'heightAt', 'latestCfs', 'latestHeightFt', 'status', 'flowClass', 'trend'];

/** A store of `{gauge, series}` by site id, as far as each has been fetched. */
export function createOwnReadings(queryClient) {
  const store = createStore(() => ({}));
  const keep = (siteId, part) => store.setState((all) => ({ [siteId]: { ...all[siteId], ...part } }));

  queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
    const answer = state.data?.value;
    if (type !== 'updated' || !answer) return;
    const isGone = state.error?.kind === 'rejected';
    if (answer.gauge) keep(answer.gauge.siteId, { gauge: isGone ? null : answer.gauge });
    if (queryKey[0] === seriesResource(answer.siteId).path) keep(answer.siteId, { series: answer });
  });
  return store;
}

const isAhead = (own, listed) =>
  !listed ||
  (own.fetchedAt >= listed.fetchedAt && SHOWN_FIELDS.some((field) => own[field] !== listed[field]));

const caughtUp = remember((gauge) => remember((series) => catchUpWithSeries(gauge, series)));

/** The gauge as it is better known than in the list, or null. */
function newerThan(listed, { gauge, series }) {
  const fetchedLast = gauge && isAhead(gauge, listed) ? gauge : listed;
  const newest = fetchedLast && series ? caughtUp(fetchedLast)(series) : fetchedLast;
  return newest === listed ? null : newest;
}

const lastMergeOf = remember((gauges) => ({ newer: [], merged: gauges }));

/** `gauges` with the own readings that are ahead of it. It is the same array until those change. */
export function withOwnReadings(gauges, ownReadings) {
  const newer = Object.entries(ownReadings).flatMap(
    ([siteId, own]) => newerThan(findGauge(gauges, siteId), own) ?? [],
  );
  const last = lastMergeOf(gauges);
  if (!shallow(newer, last.newer)) Object.assign(last, { newer, merged: withNewer(gauges, newer) });
  return last.merged;
}
