import pLimit from 'p-limit';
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
import { logFault } from '../failures.js';
import { sendActions } from './actionSender.js';
import { createPostSender } from './postSender.js';

/**
 * Runs `task` once more after the run in hand, however often it is asked for meanwhile. What a run could not
 * save is still to be done, so the next takes it up again.
 */
function coalesced(task) {
  const mutex = pLimit(1);
  let next = null;
  return () =>
    (next ??= mutex(() => {
      next = null;
      return task().catch(logFault);
    }));
}

/**
 * Posts, deletions and flags: saved first, then sent until the server has them. A post's logbook copy is
 * written before all else, and takes its `sharing` from the outbox, so a crash between two writes heals itself.
 */
export function createOutbox(core) {
  const { stores, logbook, clock, newId, authorKey } = core;
  const store = stores.outbox;
  const sender = createPostSender(core);
  const mutex = pLimit(1);

  async function enqueue({ content, entry, river, spot }) {
    const id = newId();
    const post = { draft: { ...content, id }, river, spot, at: toIso(clock.now()) };
    await authorKey();
    await logbook.add({ ...entry, id, reportId: id, at: post.at, sharing: 'waiting' });
    try {
      await store.update((outbox) => withPost(outbox, post));
    } catch (error) {
      await logbook.remove(id).catch(logFault);
      throw error;
    }
    return post;
  }

  // Never during `enqueue`, between whose two writes an entry looks abandoned.
  const updateLogbook = () =>
    mutex(async () => {
      const { value: outbox, unreadable } = store.getState();
      if (unreadable) return;
      if (outbox.shared.length + outbox.errands.length > 0) await logbook.load();
      const { status, entries } = logbook.getState();
      for (const entry of entries) {
        const sharing = sharingOf(entry, outbox);
        if (sharing !== entry.sharing) await logbook.update(entry.id, () => ({ sharing }));
      }
      if (status === 'ready') await store.update((latest) => withoutExpired(latest, clock.now()));
    }).catch(logFault);

  const flushActions = coalesced(() => sendActions(core, sender.isSending));

  const followUp = () => updateLogbook().then(flushActions);

  const flush = coalesced(async () => {
    await store.load();
    await updateLogbook();
    await sender.sendWaiting().catch(logFault);
    await followUp();
  });

  async function addAction(change) {
    await store.update(change);
    flushActions();
  }

  return {
    /** Sends what is due, discards what is too late, and brings the logbook up to date. */
    flush,

    /**
     * Gives `{kind: 'shared'}`, `{kind: 'queued', deadline}` or `{kind: 'refused', reason, message, retryAt}`,
     * with the `id` of any logbook copy. Rejects with a SaveError, and then nothing is ever sent.
     */
    async post(request) {
      const { limit, post } = await mutex(async () => {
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
      const outcome = await sender.sendNew(post, { onFinished: followUp });
      return { id: post.draft.id, ...(outcome ?? { kind: 'queued', deadline: deadlineOf(post) }) };
    },

    /** Takes back a logbook entry's report, sent or not. Resolves once that is saved, or rejects with a SaveError. */
    async withdraw({ reportId }) {
      if (reportId) await addAction((outbox) => withWithdrawn(outbox, reportId, clock.now()));
    },

    /** Hides a report on this phone at once, and tells the server when it can. */
    flag: (id) => addAction((outbox) => withErrand(outbox, 'flag', id, clock.now())),
  };
}
