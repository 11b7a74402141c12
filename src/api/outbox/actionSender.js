import { deletedWords } from '../../../rules/reports/messages.js';
import { wasShared, withActionChanged, withDeletionAnswered } from '../../../rules/reports/outbox.js';
import { MINUTE, toIso } from '../../../rules/time.js';
import { logFault } from '../failures.js';

// A post that timed out on the phone can still reach the server after its own deletion.
const LATE_POST_WAIT = 2 * MINUTE;

const REQUESTS = {
  delete: ({ id }) => ({ method: 'DELETE', path: `/reports/${id}` }),
  flag: ({ id }) => ({ method: 'POST', path: `/reports/${id}/flag` }),
  weather: ({ id, weather }) => ({ method: 'PUT', path: `/reports/${id}/weather`, body: weather }),
};

/** When to try again after a refusal, or null if there is nothing left to do. */
function nextTry({ sentAt }, error, now) {
  if (error.kind === 'rateLimited') return now + (error.retryAfterMs ?? MINUTE);
  const certainAt = sentAt ? Date.parse(sentAt) + LATE_POST_WAIT : now;
  return error.code === 'notFound' && now < certainAt ? certainAt : null;
}

// One that has never been put off is due whatever has happened to the clock since.
const isDue = ({ at, dueAt }, now) => dueAt === at || Date.parse(dueAt) <= now;

/** Records the server's answer to an action: a `refusal`, or null. */
async function record({ stores, clock, toasts }, action, refusal) {
  const dueAt = toIso(refusal && nextTry(action, refusal, clock.now()));
  if (action.kind !== 'delete' || dueAt !== null) {
    await stores.outbox.update((outbox) => withActionChanged(outbox, action, { dueAt }));
    return;
  }
  const isStillThere = refusal !== null && refusal.code !== 'notFound';
  const { notices } = await stores.outbox.update((outbox) =>
    withDeletionAnswered(outbox, action, isStillThere),
  );
  const hasNotice = notices.some(({ id }) => id === action.id);
  if (!hasNotice) toasts.success(deletedWords(action.river, { wasThere: refusal === null }));
}

/** Sends the deletions, flags and late weather that are due. Those that do not get through stay due. */
export async function sendActions(core, isBeingPosted) {
  const { stores, connection, clock, authorKey } = core;
  for (const action of stores.outbox.getState().value.actions) {
    const outbox = stores.outbox.getState().value;
    if (connection.getState().offline) return;
    if (!isDue(action, clock.now()) || isBeingPosted(action.id)) continue;
    if (action.kind === 'weather' && !wasShared(outbox, action.id)) continue;

    const { path, ...request } = REQUESTS[action.kind](action);
    let refusal = null;
    try {
      const { status } = await connection.request(path, { ...request, authorKey: await authorKey() });
      // Anything else is a captive portal speaking.
      if (status !== 204) continue;
    } catch (error) {
      logFault(error);
      if (error.kind !== 'rateLimited' && error.kind !== 'rejected') continue;
      refusal = error;
    }
    await record(core, action, refusal);
  }
}
