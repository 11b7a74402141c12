// What each server keeps in memory, so that most requests cost no query and no compression.
import { LRUCache } from 'lru-cache';
import { SECOND } from '../../rules/time.js';
import { DatabaseError } from './errors.js';
import { isFresh } from './freshness.js';

const RECHECK_AFTER = 2 * SECOND;
const RECENTLY = 10 * SECOND;
const MAX_BYTES = 32 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

const sizeOf = ({ value }) => ENTRY_OVERHEAD_BYTES + value.body.length;

/**
 * A recipe is `{version, build}`. `version()` is a cheap query for a number or text that changes with the
 * data, asked at most every 2 s. `build(version)` runs when it has changed, or at every check if there is no
 * `version`. A build that gives null is not kept. A recipe may add:
 * - `localWrites`, a count of this server's changes to its data, to have those show at once
 * - `recheckMs`, to be checked less often than that
 * - `background`, if its caller waits for no outside service, so that it shares no check with one who does
 * - `outlastsOutage`, if the answer states its own age, to have it served while the database is down
 */
export function createResponseCache({ now, maxBytes = MAX_BYTES }) {
  const packed = new LRUCache({ maxSize: maxBytes, sizeCalculation: sizeOf });
  const values = new Map();
  const valueRecipes = new Map();
  const valueRevisions = new Map();
  const checks = new Map();
  let packedRevision = 0;

  const revisionOf = (key, recipe) => valueRevisions.get(key) ?? packedRevision + (recipe.localWrites ?? 0);
  const checkIdOf = (key, recipe) => `${revisionOf(key, recipe)}:${recipe.background}:${key}`;

  const checkedWithin = (entry, ms) => entry.checkedAt <= now() && isFresh(entry.checkedAt, ms, now());

  function isCurrent(entry, revision) {
    return entry.revision === revision && (entry.servedMeanwhile || checkedWithin(entry, entry.recheckMs));
  }

  async function recheck(store, key, recipe) {
    const held = store.get(key);
    const { recheckMs = RECHECK_AFTER } = recipe;
    const checked = {
      revision: revisionOf(key, recipe),
      checkedAt: now(),
      recheckMs,
      servedMeanwhile: false,
    };
    // One request waits for the check. For an answer in steady use, the others need not.
    if (held) held.servedMeanwhile = checkedWithin(held, RECENTLY);
    try {
      const version = await recipe.version?.();
      if (held && recipe.version && version === held.version) return Object.assign(held, checked).value;
      const value = await recipe.build(version);
      if (value === null) store.delete(key);
      else store.set(key, { ...checked, version, value });
      return value;
    } catch (error) {
      const isKept = held && error instanceof DatabaseError && (store === values || recipe.outlastsOutage);
      if (isKept) return Object.assign(held, checked).value;
      throw error;
    } finally {
      if (held) held.servedMeanwhile = false;
    }
  }

  function recheckOnce(store, key, recipe) {
    const id = checkIdOf(key, recipe);
    if (!checks.has(id)) {
      const check = recheck(store, key, recipe).finally(() => checks.delete(id));
      checks.set(id, check);
    }
    return checks.get(id);
  }

  async function read(store, key, recipe) {
    const held = store.get(key);
    return held && isCurrent(held, revisionOf(key, recipe)) ? held.value : recheckOnce(store, key, recipe);
  }

  const isInSteadyUse = (held) => held && (held.servedMeanwhile || checkedWithin(held, RECENTLY));
  const expire = (key) => valueRevisions.set(key, valueRevisions.get(key) + 1);

  async function renew(key) {
    const recipe = valueRecipes.get(key);
    // A check that is under way may have missed the change.
    await checks.get(checkIdOf(key, recipe));
    await recheckOnce(values, key, recipe);
  }

  return {
    /** For a recipe that builds a packed answer, or null. The least used answers give way to new ones. */
    get: (key, recipe) => read(packed, key, recipe),

    /** The packed answer if it was checked a moment ago, else undefined. Not for a recipe with `localWrites`. */
    peek(key) {
      const held = packed.get(key);
      return held && isCurrent(held, packedRevision) ? held.value : undefined;
    },

    /** The recipe's value as built. It outlasts an outage and is never evicted, so this is for a few fixed keys. */
    value(name, recipe) {
      const key = `value:${name}`;
      valueRecipes.set(key, recipe);
      if (!valueRevisions.has(key)) valueRevisions.set(key, 0);
      return read(values, key, recipe);
    },

    /**
     * Has every later read show what this server has stored. Values in steady use are built anew first, and served as
     * they were meanwhile, so that no request waits for them.
     */
    async renewAll() {
      // In the order of their first builds, which is each after those that it reads.
      const inUse = [...values.keys()].filter((key) => isInSteadyUse(values.get(key)));
      for (const key of valueRecipes.keys()) if (!inUse.includes(key)) expire(key);
      // The next read meets the same failure, and reports it.
      for (const key of inUse) await renew(key).catch(() => expire(key));
      packedRevision++;
    },
  };
}
