import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {
  deadlineOf,
  deletionOf,
  isOwnReport,
  limitOn,
  sharingOf,
  withAction,
  withNotice,
  withoutExpired,
  withPost,
  withWithdrawn,
} from '../../../rules/reports/outbox.js';
import { SECOND, toIso } from '../../../rules/time.js';
import { logFault } from '../failures.js';
import { sendActions } from './actionSender.js';
import { createPostSender } from './postSender.js';

// After this long without an answer, the user is told that a deleted report may still be public.
const DELETION_WAIT = 4 * SECOND;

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
  const { stores, logbook, clock, backoff, newId, authorKey } = core;
  const store = stores.outbox;
  const sender = createPostSender(core);
  const mutex = pLimit(1);

  /** Gives the saved `{post}`, or the `{limit}` that stands in its way. */
  async function enqueue({ content, entry, river, spot }) {
    const limit = limitOn(content, store.getState().value, clock.now());
    if (limit) return { limit };
    const id = newId();
    const post = { draft: { ...content, id }, river, spot, at: toIso(clock.now()), sentAt: null };
    await authorKey();
    await logbook.add({ ...entry, id, reportId: id, at: post.at, sharing: 'waiting' });
    try {
      await store.update((outbox) => withPost(outbox, post));
    } catch (error) {
      await logbook.remove(id).catch(logFault);
      throw error;
    }
    return { post };
  }

  async function copySharing() {
    const { value: outbox, unreadable } = store.getState();
    if (unreadable) return;
    if (outbox.shared.length + outbox.actions.length > 0) await logbook.load();
    const { status, entries } = logbook.getState();
    for (const entry of entries) {
      const sharing = sharingOf(entry, outbox);
      if (sharing !== entry.sharing) await logbook.update(entry.id, () => ({ sharing }));
    }
    if (status === 'ready') await store.update((latest) => withoutExpired(latest, clock.now()));
  }

  // Never during `enqueue`, between whose two writes an entry looks abandoned.
  const updateLogbook = () => mutex(() => backoff.unlessFaulty('sharing', copySharing));

  const flushActions = coalesced(async () => {
    await updateLogbook();
    await sendActions(core, sender.isSending);
    await updateLogbook();
  });

  const flushPosts = coalesced(async () => {
    await store.load();
    await backoff.unlessFaulty('waiting posts', sender.sendWaiting);
    await flushActions();
  });

  async function addAction(action) {
    await store.update((outbox) => withAction(outbox, action, clock.now()));
    flushActions();
  }

  async function warnUnlessDeleted(notice) {
    await pTimeout(flushActions(), { milliseconds: DELETION_WAIT, message: false });
    await store.update((outbox) =>
      deletionOf(outbox, notice.id) === 'done' ? outbox : withNotice(outbox, notice),
    );
  }

  return {
    /** Sends what is due, discards what is too late, and brings the logbook up to date. */
    flush: () => Promise.all([flushActions(), flushPosts()]),

    /**
     * Gives `{kind: 'shared'}`, `{kind: 'queued', deadline}` or `{kind: 'refused', reason, message, retryAt}`,
     * with the `id` of any logbook copy. Rejects with a SaveError, and then nothing is ever sent.
     */
    async post(request) {
      const { limit, post } = await mutex(enqueue, request);
      if (limit) return limit;
      const outcome = await sender.sendNew(post, { onFinished: flushActions });
      return { id: post.draft.id, ...(outcome ?? { kind: 'queued', deadline: deadlineOf(post) }) };
    },

    /**
     * Takes back a report, `{id, river, at}`, sent or not. Resolves once that is saved, or rejects with a
     * SaveError. The user hears the server's answer, or that there is none yet.
     */
    async withdraw(report) {
      const reason = isOwnReport(store.getState().value, report.id) ? 'deleted' : 'otherInstall';
      await store.update((outbox) => withWithdrawn(outbox, report, clock.now()));
      warnUnlessDeleted({ ...report, reason }).catch(logFault);
    },

    /** For weather that came after its report was posted. */
    addWeather: (id, weather) => addAction({ kind: 'weather', id, weather }),

    /** Hides a report on this phone at once, and tells the server when it can. */
    flag: (id) => addAction({ kind: 'flag', id }),
  };
}
