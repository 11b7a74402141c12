import { withErrandDue } from '../../../rules/reports/outbox.js';
import { MINUTE } from '../../../rules/time.js';

// A post that timed out on the phone can still reach the server after its own deletion.
const STRAGGLER_WAIT = 2 * MINUTE;

const REQUESTS = {
  delete: (id) => ({ method: 'DELETE', path: `/reports/${id}` }),
  flag: (id) => ({ method: 'POST', path: `/reports/${id}/flag` }),
};

/** When to try again after a refusal, or null if there is nothing left to do. */
function nextTry(errand, error, now) {
  if (error.kind === 'rateLimited') return now + (error.retryAfterMs ?? MINUTE);
  const certainAt = Date.parse(errand.at) + STRAGGLER_WAIT;
  return errand.kind === 'delete' && error.code === 'notFound' && now < certainAt ? certainAt : null;
}

// One that has never been put off is due whatever has happened to the clock since.
const isDue = ({ at, dueAt }, now) => dueAt === at || Date.parse(dueAt) <= now;

/** Sends the deletions and flags that are due. Those that do not get through stay due. */
export async function runErrands({ stores, connection, clock, authorKey }, isBeingPosted) {
  for (const errand of stores.outbox.getState().value.errands) {
    if (connection.getState().offline) return;
    if (!isDue(errand, clock.now()) || isBeingPosted(errand.id)) continue;

    const { method, path } = REQUESTS[errand.kind](errand.id);
    let dueAt = null;
    try {
      const { status } = await connection.request(path, { method, authorKey: await authorKey() });
      // Anything else is a captive portal speaking.
      if (status !== 204) continue;
    } catch (error) {
      if (error.kind !== 'rateLimited' && error.kind !== 'rejected') continue;
      dueAt = nextTry(errand, error, clock.now());
    }
    await stores.outbox.update((outbox) => withErrandDue(outbox, errand, dueAt));
  }
}
