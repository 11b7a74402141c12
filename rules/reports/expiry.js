import { HOUR } from '../time.js';
import { QUEUE_LIFETIME } from './delay.js';

export const REPORT_LIFETIME = 72 * HOUR;
export const FLAGS_TO_HIDE = 3;

export const isExpired = (report, now) => now - report.createdAt > REPORT_LIFETIME;

/** When a report made at `madeAt`, an ISO time, has surely expired, however long it waited for a signal. */
export const surelyExpiredAt = (madeAt) => Date.parse(madeAt) + QUEUE_LIFETIME + REPORT_LIFETIME;

export const isShown = (report, now) => !isExpired(report, now) && report.flagCount < FLAGS_TO_HIDE;
