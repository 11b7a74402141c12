import { activeAlerts, ALERTS_KEPT } from '../../../rules/outlook/alerts.js';
import { MINUTE, toIso } from '../../../rules/time.js';
import { FeedError } from '../../lib/errors.js';
import { createNws, NWS } from '../../feeds/nws.js';
import { createLookup, PENDING, startDeadline } from './lookup.js';

// The service does not say what its limit is. This one is our own.
const QUOTA = [{ ms: MINUTE, limit: 900 }];

const toWireAlert = (alert) => ({
  ...alert,
  onset: toIso(alert.onset),
  ends: toIso(alert.ends),
  expires: toIso(alert.expires),
});

/** Gives `checkAlerts(gauge, beforeFetch)`. It fails rather than let an old check say that there are none. */
export function createAlertCheck(context) {
  const nws = createNws(context);
  const allowance = context.budget.allowance({ service: NWS, windows: QUOTA });
  const lookup = createLookup(context, {
    kind: 'alerts',
    keepMs: () => ALERTS_KEPT,
    fetchAnswer: (gauge) => nws.floodAlertsAt(gauge, allowance),
  });

  return async function checkAlerts(gauge, beforeFetch) {
    const check = await Promise.race([lookup.current(gauge, beforeFetch), startDeadline()]);
    if (check === PENDING) throw new FeedError(NWS, 'timeout');
    const alerts = activeAlerts(check.answer, context.now()).map(toWireAlert);
    return { alerts, checkedAt: toIso(check.fetchedAt) };
  };
}
