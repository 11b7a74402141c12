// Zones are told apart by their hours from UTC in January and July. Intl knows them too, but its first use
// takes longer than drawing the whole screen.
import { formatMoment } from './timeText.js';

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

const hoursFromUtc = (date) => -date.getTimezoneOffset() / 60;

function phoneZone(year) {
  const [january, july] = [0, 6].map((month) => hoursFromUtc(new Date(year, month)));
  return Object.values(ZONES).find((zone) => zone.january === january && zone.july === july);
}

/** The phone's zone, as " EST" or " UTC+1", unless it is known to be the gauge's too. */
export function zoneSuffix(time, gaugeZone) {
  const date = new Date(time);
  const hours = hoursFromUtc(date);
  const zone = phoneZone(date.getFullYear());
  if (!zone) return ` UTC${hours > 0 ? '+' : ''}${hours || ''}`;
  if (zone === ZONES[gaugeZone]) return '';
  return ` ${hours === zone.january ? zone.standard : zone.daylight}`;
}

/** "1:45 PM", "1:45 PM EST" or "Dec 11, 1:45 PM EST". */
export const formatGaugeMoment = (time, now, gaugeZone) =>
  formatMoment(time, now) + zoneSuffix(time, gaugeZone);
