// Zones are told apart by their hours from UTC in January and July. Intl knows them too, but its first use
// takes longer than drawing the whole screen.
import { HOUR } from './time.js';
import { formatMoment, wallClock } from './timeText.js';

export const ZONES = {
  'America/Puerto_Rico': { january: -4, july: -4, standard: 'AST' },
  'America/New_York': { january: -5, july: -4, standard: 'EST', daylight: 'EDT' },
  'America/Chicago': { january: -6, july: -5, standard: 'CST', daylight: 'CDT' },
  'America/Denver': { january: -7, july: -6, standard: 'MST', daylight: 'MDT' },
  'America/Phoenix': { january: -7, july: -7, standard: 'MST' },
  'America/Los_Angeles': { january: -8, july: -7, standard: 'PST', daylight: 'PDT' },
  'America/Anchorage': { january: -9, july: -8, standard: 'AKST', daylight: 'AKDT' },
  'Pacific/Honolulu': { january: -10, july: -10, standard: 'HST' },
  'Pacific/Pago_Pago': { january: -11, july: -11, standard: 'SST' },
  'Pacific/Guam': { january: 10, july: 10, standard: 'ChST' },
};

const hoursFromUtc = (time, zone) => (wallClock(time, zone) - time) / HOUR;

function knownZone(year, zone) {
  const [january, july] = [0, 6].map((month) => hoursFromUtc(Date.UTC(year, month), zone));
  return Object.values(ZONES).find((known) => known.january === january && known.july === july);
}

/** The phone's zone, as " EST" or " UTC+1", unless it is known to be the gauge's too. */
export function zoneSuffix(time, gaugeZone, zone) {
  const hours = hoursFromUtc(Math.round(time), zone);
  const known = knownZone(new Date(time).getUTCFullYear(), zone);
  if (!known) return ` UTC${hours > 0 ? '+' : ''}${hours || ''}`;
  if (known === ZONES[gaugeZone]) return '';
  return ` ${hours === known.january ? known.standard : known.daylight}`;
}

/** "1:45 PM", "1:45 PM EST" or "Dec 11, 1:45 PM EST". The server gives the phone's `zone`, as in timeText.js. */
export const formatGaugeMoment = (time, now, gaugeZone, zone) =>
  formatMoment(time, now, zone) + zoneSuffix(time, gaugeZone, zone);
