import { HOUR } from '../time.js';

export const REPORT_LIFETIME = 72 * HOUR;
export const FLAGS_TO_HIDE = 3;

export const isExpired = (report, now) => now - report.createdAt > REPORT_LIFETIME;

export const isShown = (report, now) => !isExpired(report, now) && report.flagCount < FLAGS_TO_HIDE;
