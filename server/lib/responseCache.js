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
  const checks = new Map();
  let generation = 0;

  const revisionOf = (recipe) => generation + (recipe.localWrites ?? 0);

  const checkedWithin = (entry, ms) => entry.checkedAt <= now() && isFresh(entry.checkedAt, ms, now());

  function isCurrent(entry, revision) {
    return entry.revision === revision && (entry.servedMeanwhile || checkedWithin(entry, entry.recheckMs));
  }

  async function recheck(store, key, recipe) {
    const held = store.get(key);
    const { recheckMs = RECHECK_AFTER } = recipe;
    const checked = { revision: revisionOf(recipe), checkedAt: now(), recheckMs, servedMeanwhile: false };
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
    const id = `${revisionOf(recipe)}:${recipe.background}:${key}`;
    if (!checks.has(id)) {
      const check = recheck(store, key, recipe).finally(() => checks.delete(id));
      checks.set(id, check);
    }
    return checks.get(id);
  }

  async function read(store, key, recipe) {
    const held = store.get(key);
    return held && isCurrent(held, revisionOf(recipe)) ? held.value : recheckOnce(store, key, recipe);
  }

  return {
    /** For a recipe that builds a packed answer, or null. The least used answers give way to new ones. */
    get: (key, recipe) => read(packed, key, recipe),

    /** The packed answer if it was checked a moment ago, else undefined. Not for a recipe with `localWrites`. */
    peek(key) {
      const held = packed.get(key);
      return held && isCurrent(held, generation) ? held.value : undefined;
    },

    /** The recipe's value as built. It outlasts an outage and is never evicted, so this is for a few fixed keys. */
    value(key, recipe) {
      valueRecipes.set(`value:${key}`, recipe);
      return read(values, `value:${key}`, recipe);
    },

    /** Has every next read check its version, because this server has just stored something. */
    recheckAll() {
      generation++;
    },

    /** The same, after building the values in steady use anew, so that no request has to wait for that. */
    async renewAll() {
      for (const [key, held] of values) {
        if (!checkedWithin(held, RECENTLY)) continue;
        // The next read meets the same failure, and reports it.
        await recheckOnce(values, key, valueRecipes.get(key)).catch(() => {});
      }
      generation++;
    },
  };
}
