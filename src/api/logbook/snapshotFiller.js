import { betterSnapshot, isSameMoment, wantsSnapshot } from '../../../rules/logbook/snapshot.js';
import { DAY, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { createTurns } from '../storage/turns.js';
import { lookUpSnapshot } from './snapshots.js';

// The server allows an address only so many new charts an hour, and most are for the user to look at.
const LOOKUPS_PER_QUARTER_HOUR = 10;
const FIRST_WAIT = MINUTE;
const GIVE_UP_AFTER = 90 * DAY;

const keyOf = ({ id, siteId, at }) => `${id} ${siteId} ${at}`;

/** The fields that a found snapshot improves in an entry, or null. */
function gainsOf(entry, found) {
  const better = betterSnapshot(entry, found);
  return Object.keys(better).some((field) => better[field] !== entry[field]) ? better : null;
}

/** Completes the snapshots that could not be had when their entries were saved. */
export function createSnapshotFiller(core) {
  const { logbook, clock, connection } = core;
  const inTurn = createTurns();
  const tries = new Map();

  function nextEntry() {
    const now = clock.now();
    const recent = [...tries.values()].filter(({ at }) => now - at < QUARTER_HOUR);
    if (connection.getState().offline || recent.length >= LOOKUPS_PER_QUARTER_HOUR) return undefined;
    const isDue = (last) => !last || now >= last.at + last.wait;
    return logbook.getState().entries.find((entry) => wantsSnapshot(entry) && isDue(tries.get(keyOf(entry))));
  }

  async function fillOne(entry) {
    const last = tries.get(keyOf(entry));
    tries.set(keyOf(entry), { at: clock.now(), wait: last ? last.wait * 2 : FIRST_WAIT });

    const { snapshot, failure } = await lookUpSnapshot(core, entry);
    const isOld = clock.now() - Date.parse(entry.updatedAt) > GIVE_UP_AFTER;
    const keepsFailing = failure?.kind === 'server' && last !== undefined;
    const found = isOld && keepsFailing ? { ...snapshot, snapshotFinal: true } : snapshot;
    // The user may have moved the entry meanwhile. A failed save leaves it due for another try.
    await logbook
      .update(entry.id, (current) => (isSameMoment(current, entry) ? gainsOf(current, found) : null))
      .catch(() => {});
  }

  const fill = () =>
    inTurn(async () => {
      for (let entry = nextEntry(); entry; entry = nextEntry()) await fillOne(entry);
    });

  return {
    fill,
    /** As `fill`, without waiting out earlier failures. */
    fillAfresh() {
      tries.clear();
      return fill();
    },
  };
}
