// Asks every source at once, and answers with what has come by the deadline.
import { toIso } from '../../../rules/time.js';
import { FeedError } from '../../lib/errors.js';
import { PENDING, startDeadline } from './lookup.js';
import { toParts } from './parts.js';
import { createSources } from './sources.js';

const NOTHING = { answer: null, fetchedAt: null };

const PARTS_FROM = {
  forecast: ['forecast'],
  station: ['floodStages', 'floodCategory'],
  rain: ['rain'],
  upstream: ['upstream'],
};

export function createGather(context) {
  const { now } = context;
  const sources = createSources(context);

  async function lastAnswer(source, gauge) {
    const stored = await source.stored(gauge);
    return stored && now() - stored.fetchedAt < source.usableMs ? stored : NOTHING;
  }

  /** `{state, answer, fetchedAt}`, where `state` is 'ready', 'pending' or 'failed'. */
  async function ask(source, gauge, { beforeFetch, deadline }) {
    try {
      const result = await Promise.race([source.current(gauge, beforeFetch), deadline]);
      if (result === PENDING) return { state: 'pending', ...(await lastAnswer(source, gauge)) };
      return { state: 'ready', ...(result ?? NOTHING) };
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      return { state: 'failed', ...(await lastAnswer(source, gauge)) };
    }
  }

  return async function gatherOutlook(gauge, beforeFetch) {
    const options = { beforeFetch, deadline: startDeadline() };
    const names = Object.keys(PARTS_FROM);
    const asked = names.map(async (name) => [name, await ask(sources[name], gauge, options)]);
    const found = Object.fromEntries(await Promise.all(asked));
    const partsThatAre = (state) =>
      names.filter((name) => found[name].state === state).flatMap((name) => PARTS_FROM[name]);
    return {
      checkedAt: toIso(now()),
      ...(await toParts(context, gauge, found)),
      pending: partsThatAre('pending'),
      failed: partsThatAre('failed'),
    };
  };
}
