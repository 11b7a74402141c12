import { withErrandDue } from '../../../rules/reports/outbox.js';
import { MINUTE } from '../../../rules/time.js';
import { logFault } from '../failures.js';

// A post that timed out on the phone can still reach the server after its own deletion.
const LATE_POST_WAIT = 2 * MINUTE;

const REQUESTS = {
  delete: (id) => ({ method: 'DELETE', path: `/reports/${id}` }),
  flag: (id) => ({ method: 'POST', path: `/reports/${id}/flag` }),
};

/** When to try again after a refusal, or null if there is nothing left to do. */
function nextTry(action, error, now) {
  if (error.kind === 'rateLimited') return now + (error.retryAfterMs ?? MINUTE);
  const certainAt = Date.parse(action.at) + LATE_POST_WAIT;
  return action.kind === 'delete' && error.code === 'notFound' && now < certainAt ? certainAt : null;
}

// One that has never been put off is due whatever has happened to the clock since.
const isDue = ({ at, dueAt }, now) => dueAt === at || Date.parse(dueAt) <= now;

/** Sends the deletions and flags that are due. Those that do not get through stay due. */
export async function sendActions({ stores, connection, clock, authorKey }, isBeingPosted) {
  for (const action of stores.outbox.getState().value.errands) {
    if (connection.getState().offline) return;
    if (!isDue(action, clock.now()) || isBeingPosted(action.id)) continue;

    const { method, path } = REQUESTS[action.kind](action.id);
    let dueAt = null;
    try {
      const { status } = await connection.request(path, { method, authorKey: await authorKey() });
      // Anything else is a captive portal speaking.
      if (status !== 204) continue;
    } catch (error) {
      logFault(error);
      if (error.kind !== 'rateLimited' && error.kind !== 'rejected') continue;
      dueAt = nextTry(action, error, clock.now());
    }
    await stores.outbox.update((outbox) => withErrandDue(outbox, action, dueAt));
  }
}
