import { formatMoment } from './timeText.js';

// A formatter is slow to make, so each zone's is kept.
const clocks = new Map();

/** "14:05" in a zone. */
function clockIn(timeZone, time) {
  if (!clocks.has(timeZone)) {
    const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return clocks.get(timeZone).format(time);
}

const phoneClock = (time) => new Date(time).toTimeString().slice(0, 5);

const phoneZoneName = (time) =>
  new Date(time).toLocaleTimeString('en-US', { timeZoneName: 'short' }).split(/\s/).at(-1);

/** The phone's zone, as " EST", unless the gauge is known to keep the same time. */
export const zoneSuffix = (time, gaugeZone) =>
  gaugeZone && clockIn(gaugeZone, time) === phoneClock(time) ? '' : ` ${phoneZoneName(time)}`;

/** "1:45 PM", "1:45 PM EST" or "Dec 11, 1:45 PM EST". */
export const formatGaugeMoment = (time, now, gaugeZone) =>
  formatMoment(time, now) + zoneSuffix(time, gaugeZone);
