import { setImmediate as nextTurn } from 'node:timers/promises';

// A turn of the event loop that is over this soon has found nothing to do.
const QUIET_TURN_MS = 0.2;
// So that a job still ends on a server that is never quiet.
const LONGEST_WAIT_MS = 50;

/** Long work awaits this between its pieces. It goes on once the requests that were waiting have been served. */
export async function letRequestsIn() {
  const giveUpAt = performance.now() + LONGEST_WAIT_MS;
  // The rest of this turn reads no socket.
  await nextTurn();
  for (let began = -Infinity; performance.now() - began > QUIET_TURN_MS && performance.now() < giveUpAt;) {
    began = performance.now();
    await nextTurn();
  }
}
