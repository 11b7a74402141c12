import { toIso } from '../../../../rules/time.js';

export const round = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** "2027-01-07T19:00:00", then `zone`: the services spell UTC as either "Z" or "+00:00". */
export const toIsoSeconds = (time, zone) => toIso(time).slice(0, 19) + zone;
