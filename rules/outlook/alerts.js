import { ALERT_LEVELS } from '../gauges/schemas.js';
import { MINUTE } from '../time.js';

export const ALERTS_KEPT = 2 * MINUTE;
const CHECK_TOO_OLD_AFTER = 15 * MINUTE;

/** `expires` is only when the message is due to be replaced, so it counts when the event has no end. */
export const endOfAlert = (alert) => alert.ends ?? alert.expires;

export const activeAlerts = (alerts, now) => alerts.filter((alert) => now < endOfAlert(alert));

/** The most serious first, and of those the one that lasts longest. */
export const byGravity = (a, b) =>
  ALERT_LEVELS.indexOf(a.level) - ALERT_LEVELS.indexOf(b.level) || endOfAlert(b) - endOfAlert(a);

/** Whether a check can still vouch that there are no other alerts. */
export const isCheckCurrent = (checkedAt, now) => now - checkedAt <= CHECK_TOO_OLD_AFTER;
