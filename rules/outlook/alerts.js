import { MINUTE } from '../time.js';

export const ALERTS_KEPT = 2 * MINUTE;
const CHECK_TOO_OLD_AFTER = 15 * MINUTE;

/** `expires` is only when the message is due to be replaced, so it counts when the event has no end. */
export const endOfAlert = (alert) => alert.ends ?? alert.expires;

export const activeAlerts = (alerts, now) => alerts.filter((alert) => now < endOfAlert(alert));

/** Whether a check can still vouch that there are no other alerts. */
export const isCheckCurrent = (checkedAt, now) => now - checkedAt <= CHECK_TOO_OLD_AFTER;
