import pTimeout from 'p-timeout';
import { delaySince } from '../../../rules/reports/delay.js';
import { sharedLateWords } from '../../../rules/reports/messages.js';
import {
  findPost,
  reasonToDiscard,
  withDiscarded,
  withSentAt,
  withShared,
  withWithdrawn,
} from '../../../rules/reports/outbox.js';
import { reportSchema } from '../../../rules/reports/schemas.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { freshFix } from '../device/position.js';
import { isRefusal } from '../failures.js';
import { REPORTS_KEY } from '../reports.js';
import { parseAnswer } from '../services/backend.js';

// On one bar of signal, nobody should have to watch a spinner until the request times out.
const USER_WAITS = 4 * SECOND;
// A first fix under trees can take this long.
const FIX_TIMEOUT = MINUTE;

const withAnswer = (outbox, id, { mayHaveArrived = true }) =>
  mayHaveArrived ? outbox : withSentAt(outbox, id, null);

/** Sends the outbox's posts, and records what became of each. */
export function createPostSender(core) {
  const { stores, connection, clock, backoff, authorKey, services, queryClient, toasts } = core;
  const store = stores.outbox;
  const sendingIds = new Set();

  const isWaiting = ({ draft }) => findPost(store.getState().value, draft.id) !== null;
  const isIdle = (post) => isWaiting(post) && !sendingIds.has(post.draft.id);
  const isOffline = () => connection.getState().offline;

  /** `{kind: 'shared', report}`, `{kind: 'refused', ...}`, or null if it is withdrawn. Rejects with no answer. */
  async function send({ draft, at, sentAt }) {
    try {
      await store.update((outbox) => withSentAt(outbox, draft.id, clock.now()));
      if (!isWaiting({ draft })) return null;
      const delaySeconds = delaySince(Date.parse(at), clock.now());
      const options = { method: 'POST', body: { ...draft, delaySeconds }, authorKey: await authorKey() };
      const { body } = await connection.request('/reports', options);
      parseAnswer(reportSchema, body);
      return { kind: 'shared', report: body };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { kind, code, message, retryAfterMs } = error;
      // The server looks for an earlier try before it refuses, unless it turns the whole address away.
      const mayHaveArrived = sentAt !== null && code === 'tooManyRequests';
      const retryAt = retryAfterMs && clock.now() + retryAfterMs;
      return { kind: 'refused', reason: kind, message, retryAt, mayHaveArrived };
    }
  }

  async function whileSending({ draft }, task) {
    sendingIds.add(draft.id);
    await backoff.unlessFaulty(`post ${draft.id}`, task);
    sendingIds.delete(draft.id);
  }

  async function recordShared({ report }) {
    await store.update((outbox) => withShared(outbox, report, clock.now()));
    queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
  }

  const discard = ({ draft }, why) =>
    store.update((outbox) => withDiscarded(withAnswer(outbox, draft.id, why), draft.id, why, clock.now()));

  /** The user is looking, so a refusal needs no notice. */
  const recordPrompt = ({ draft: { id }, river, at }, outcome) =>
    outcome.kind === 'shared'
      ? recordShared(outcome)
      : store.update((outbox) =>
          withWithdrawn(withAnswer(outbox, id, outcome), { id, river, at }, clock.now()),
        );

  async function recordLate(post, outcome) {
    if (outcome?.kind === 'refused') await discard(post, outcome);
    if (outcome?.kind !== 'shared') return;
    const isWanted = isWaiting(post);
    await recordShared(outcome);
    if (isWanted) toasts.success(sharedLateWords(post.river));
  }

  async function sendFirst(post, tellUser) {
    const answer = send(post);
    const prompt = await pTimeout(answer, { milliseconds: USER_WAITS, fallback: () => null });
    if (prompt) await recordPrompt(post, prompt);
    tellUser(prompt);
    if (!prompt) await recordLate(post, await answer);
  }

  /** Gives the posts that may still be sent. */
  async function discardUnsendable(posts, fix) {
    for (const post of posts.filter(isIdle)) {
      const reason = reasonToDiscard(post, clock.now(), fix);
      if (reason) await discard(post, { reason });
    }
    return posts.filter(isIdle);
  }

  return {
    isSending: (id) => sendingIds.has(id),

    /** Gives the outcome if it comes, and can be saved, while the user waits. Else null: the post stays queued. */
    sendNew: (post, { onFinished }) =>
      new Promise((resolve) => {
        if (isOffline()) return resolve(null);
        whileSending(post, () => sendFirst(post, resolve))
          .then(() => resolve(null))
          .then(onFinished);
      }),

    async sendWaiting() {
      const posts = await discardUnsendable(store.getState().value.posts);
      if (posts.length === 0) return;
      const fix = await freshFix(services.location, FIX_TIMEOUT);
      for (const post of posts) {
        const [sendable] = await discardUnsendable([post], fix);
        if (sendable && !isOffline())
          await whileSending(post, async () => recordLate(post, await send(post)));
      }
    },
  };
}
