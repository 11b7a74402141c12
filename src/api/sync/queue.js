/**
 * A plan is a function that lists the background work that is wanted now. Each task is one of:
 * - `{resource, priority, rank, refresh = true}`: keep it fresh on the phone, at that rank in the cache.
 * - `{id, priority, run}`: run this at each pass, for as long as the plan lists it.
 */
import PQueue from 'p-queue';
import { cacheNameOf, freshMsLeft, loadResource, readSaved, yieldTo } from '../resource.js';

export const PRIORITY = { logbook: 0, history: 1, rivers: 2, spots: 3, favorites: 4, write: 5 };

/** The one queue for background work. It yields to what screens are loading, and backs off from failures. */
export function createSync(core, initialPlans) {
  const { cache, clock, connection, backoff, queryClient } = core;
  const plans = new Set(initialPlans);
  const queue = new PQueue({ concurrency: 2, autoStart: false });
  const queuedIds = new Set();
  const freshUntil = new Map();

  async function refresh(resource) {
    const msLeft = (copy) => freshMsLeft(resource, copy, clock.now());
    const skimmed = resource.skim && (await readSaved(cache, resource, resource.skim));
    const copy = msLeft(skimmed) > 0 ? skimmed : await loadResource(core, resource, { background: true });
    freshUntil.set(resource.path, clock.now() + msLeft(copy));
  }

  async function perform({ resource, id, run }) {
    await yieldTo(queryClient);
    if (connection.getState().offline) return;
    await (resource ? refresh(resource) : backoff.track(id, run));
  }

  function pass() {
    const tasks = [...plans].flatMap((plan) => plan(core));
    cache.protect(tasks.flatMap(({ resource, rank }) => (rank ? [[cacheNameOf(resource), rank]] : [])));
    if (connection.getState().offline) return;
    for (const task of tasks) {
      const id = task.id ?? task.resource.path;
      const isDue = task.refresh !== false && !(freshUntil.get(id) > clock.now()) && !backoff.isWaiting(id);
      if (!isDue || queuedIds.has(id)) continue;
      queuedIds.add(id);
      // The backoff has recorded any failure, and logged it if the fault is ours.
      const forget = () => queuedIds.delete(id);
      queue.add(() => perform(task), { priority: task.priority }).then(forget, forget);
    }
  }

  return {
    /** Asks every plan, and queues what is due. */
    pass,
    start: () => void queue.start(),
    stop: () => queue.pause(),
    onIdle: () => queue.onIdle(),

    /** Gives a function that removes the plan again. Its tasks that are queued by then still run. */
    addPlan(plan) {
      plans.add(plan);
      pass();
      return () => void plans.delete(plan);
    },

    /** For after the cache is cleared: everything is due again. */
    reset() {
      freshUntil.clear();
      pass();
    },
  };
}
