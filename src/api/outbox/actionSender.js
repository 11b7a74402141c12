import { deletedWords } from '../../../rules/reports/messages.js';
import { isDue, nextTry, withActionChanged, withDeletionAnswered } from '../../../rules/reports/outbox.js';
import { toIso } from '../../../rules/time.js';
import { isRefusal } from '../failures.js';

const REQUESTS = {
  delete: ({ id }) => ({ method: 'DELETE', path: `/reports/${id}` }),
  flag: ({ id }) => ({ method: 'POST', path: `/reports/${id}/flag` }),
  weather: ({ id, weather }) => ({ method: 'PUT', path: `/reports/${id}/weather`, body: weather }),
};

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

async function send(core, action) {
  const { path, ...request } = REQUESTS[action.kind](action);
  try {
    const { status } = await core.connection.request(path, { ...request, authorKey: await core.authorKey() });
    // Anything else is a captive portal speaking.
    if (status === 204) await record(core, action, null);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await record(core, action, error);
  }
}

/** Sends the deletions, flags and late weather that are due. Those that do not get through stay due. */
export async function sendActions(core, isBeingPosted) {
  const { stores, connection, clock, backoff } = core;
  for (const action of stores.outbox.getState().value.actions) {
    if (connection.getState().offline) return;
    if (isBeingPosted(action.id) || !isDue(stores.outbox.getState().value, action, clock.now())) continue;
    await backoff.unlessFaulty(`${action.kind} ${action.id}`, () => send(core, action));
  }
}
