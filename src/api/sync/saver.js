import pMap from 'p-map';
import { createStore } from 'zustand/vanilla';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { cacheNameOf, loadResource } from '../resource.js';

// The user is waiting, so this takes all the connections that a phone opens to one host.
const AT_ONCE = { concurrency: 4 };
const SECOND_TRY_AFTER = 2 * SECOND;

/** Whether the server said that it could give only part of an answer. */
const isPartial = ({ partial, pending = [], failed = [] }) => partial || pending.length + failed.length > 0;

// River tiles keep their own long life. All else is renewed, unless it has only just come.
const lifeOf = ({ key, freshMs }) => (key[0] === 'rivers' ? freshMs : MINUTE);

/**
 * Saves many resources because the user has asked, whichever screen is open meanwhile. It is a store, by id, of
 * `{progress: {done, total}}`, and afterwards of `{cutOff, partial, unsaved}`. The last two are resources, and
 * `cutOff` is 'stopped', 'offline', 'noRoom' or null.
 */
export function createSaver(core) {
  const { cache, connection } = core;
  const store = createStore(() => ({}));
  const stoppers = new Map();

  async function saveOne(resource, isWanted) {
    const name = cacheNameOf(resource);
    if (!cache.has(name) && cache.roomForPinned() === 0) return 'noRoom';
    try {
      // A copy that is fresh in memory can have been evicted from storage.
      const wanted = cache.has(name) ? resource : { ...resource, freshMs: 0 };
      const { value } = await loadResource(core, wanted, { isWanted });
      if (!(await cache.get(name))) return 'noRoom';
      return isPartial(value) ? 'partial' : 'whole';
    } catch {
      // The download has logged any fault of our own.
      return connection.getState().offline ? 'offline' : 'failed';
    }
  }

  async function save(id, resources) {
    const stopped = new Promise((resolve) => stoppers.set(id, resolve));
    const outcomes = new Map();
    const those = (...wanted) => resources.filter((resource) => wanted.includes(outcomes.get(resource)));
    const showProgress = () =>
      store.setState({ [id]: { progress: { done: outcomes.size, total: resources.length } } });
    let cutOff = null;

    async function attempt(resource, freshMs) {
      if (cutOff) return;
      const outcome = await Promise.race([stopped, saveOne({ ...resource, freshMs }, () => !cutOff)]);
      if (['stopped', 'offline', 'noRoom'].includes(outcome)) cutOff ??= outcome;
      else if (outcome === 'whole' || !outcomes.has(resource)) outcomes.set(resource, outcome);
      showProgress();
    }

    showProgress();
    await pMap(resources, (resource) => attempt(resource, lifeOf(resource)), AT_ONCE);
    if (those('partial').length > 0 && !cutOff) {
      await new Promise((resolve) => setTimeout(resolve, SECOND_TRY_AFTER));
      await pMap(those('partial'), (resource) => attempt(resource, 0), AT_ONCE);
    }
    stoppers.delete(id);
    const result = { cutOff, partial: those('partial'), unsaved: those('failed', undefined) };
    store.setState({ [id]: result });
    return result;
  }

  return { ...store, save, stop: (id) => stoppers.get(id)?.('stopped') };
}
