import { judgeFix } from '../../../rules/rivers/proximity.js';
import { SECOND } from '../../../rules/time.js';
import { waitAtMost } from './waitAtMost.js';

const PATIENCE = 8 * SECOND;

/** Where the phone is now, whichever screen is open. Null if location is off or no fix comes in time. */
export async function freshFix(location) {
  const permission = await location.getPermission().catch(() => null);
  if (permission?.status !== 'granted') return null;

  let stop;
  const found = new Promise((resolve) => {
    // A watch can begin with the position that the phone last knew.
    stop = location.watch(
      { precise: true },
      (fix) => judgeFix(fix, Date.now()) !== 'searching' && resolve(fix),
    );
  });
  return waitAtMost(PATIENCE, found).finally(stop);
}
