import { LIMIT_WORDS } from '../../../rules/reports/limits.js';
import {
  deadlineOf,
  limitOn,
  sharingOf,
  withErrand,
  withoutExpired,
  withPost,
  withWithdrawn,
} from '../../../rules/reports/outbox.js';
import { toIso } from '../../../rules/time.js';
import { createTurns } from '../storage/turns.js';
import { SaveError } from '../storage/userData.js';
import { createCourier } from './courier.js';
import { runErrands } from './errands.js';

// What could not be saved is still to be done, so the next flush takes it up again.
function leaveForNextFlush(error) {
  if (!(error instanceof SaveError)) throw error;
}

/** Runs `task` once more after the run in hand, however often it is asked for meanwhile. */
function coalesced(task) {
  const inTurn = createTurns();
  let next = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return task().catch(leaveForNextFlush);
    }));
}

/**
 * Posts, deletions and flags: saved first, then sent until the server has them. A post's logbook copy is
 * written before all else, and takes its `sharing` from the outbox, so a crash between two writes heals itself.
 */
export function createOutbox(core) {
  const { stores, logbook, clock, newId, authorKey } = core;
  const store = stores.outbox;
  const courier = createCourier(core);
  const inTurn = createTurns();

  async function enqueue({ content, entry, river, spot }) {
    const id = newId();
    const post = { draft: { ...content, id }, river, spot, at: toIso(clock.now()) };
    await authorKey();
    await logbook.add({ ...entry, id, reportId: id, at: post.at, sharing: 'waiting' });
    try {
      await store.update((outbox) => withPost(outbox, post));
    } catch (error) {
      await logbook.remove(id).catch(leaveForNextFlush);
      throw error;
    }
    return post;
  }

  // In turn with `enqueue`, between whose two writes an entry looks abandoned.
  const updateLogbook = () =>
    inTurn(async () => {
      const { value: outbox, unreadable } = store.getState();
      if (unreadable) return;
      if (outbox.shared.length + outbox.errands.length > 0) await logbook.load();
      const { status, entries } = logbook.getState();
      for (const entry of entries) {
        const sharing = sharingOf(entry, outbox);
        if (sharing !== entry.sharing) await logbook.update(entry.id, () => ({ sharing }));
      }
      if (status === 'ready') await store.update((latest) => withoutExpired(latest, clock.now()));
    }).catch(leaveForNextFlush);

  const flushErrands = coalesced(() => runErrands(core, courier.isSending));

  const followUp = () => updateLogbook().then(flushErrands);

  const flush = coalesced(async () => {
    await store.load();
    await updateLogbook();
    await courier.sendWaiting().catch(leaveForNextFlush);
    await followUp();
  });

  async function addErrand(change) {
    await store.update(change);
    flushErrands();
  }

  return {
    /** Sends what is due, discards what is too late, and brings the logbook up to date. */
    flush,

    /**
     * Gives `{kind: 'shared'}`, `{kind: 'queued', deadline}` or `{kind: 'refused', reason, message, retryAt}`,
     * with the `id` of any logbook copy. Rejects with a SaveError, and then nothing is ever sent.
     */
    async post(request) {
      const { limit, post } = await inTurn(async () => {
        const found = limitOn(request.content, store.getState().value, clock.now());
        return found ? { limit: found } : { post: await enqueue(request) };
      });
      if (limit)
        return {
          kind: 'refused',
          reason: 'rateLimited',
          message: LIMIT_WORDS[limit.kind],
          retryAt: limit.retryAt,
        };
      const outcome = await courier.sendNew(post, { onFinished: followUp });
      return { id: post.draft.id, ...(outcome ?? { kind: 'queued', deadline: deadlineOf(post) }) };
    },

    /** Takes back a logbook entry's report, sent or not. Resolves once that is saved, or rejects with a SaveError. */
    async withdraw({ reportId }) {
      if (reportId) await addErrand((outbox) => withWithdrawn(outbox, reportId, clock.now()));
    },

    /** Hides a report on this phone at once, and tells the server when it can. */
    flag: (id) => addErrand((outbox) => withErrand(outbox, 'flag', id, clock.now())),
  };
}
