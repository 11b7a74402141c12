import { LRUCache } from 'lru-cache';
import { floorTo, QUARTER_HOUR } from '../../rules/time.js';

const CLOCK = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };

function createZone(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', { ...CLOCK, hourCycle: 'h23', timeZone });
  const offsets = new LRUCache({
    max: 2000,
    memoMethod(time) {
      const [month, day, year, hour, minute] = formatter.format(time).match(/\d+/g).map(Number);
      return Date.UTC(year, month - 1, day, hour, minute) - time;
    },
  });
  // Clocks change only on a quarter-hour, and asking Intl is slow.
  return (time) => offsets.memo(floorTo(time, QUARTER_HOUR));
}

const zones = new LRUCache({ max: 500, memoMethod: createZone });

/** An IANA zone as the `zone` that the rules' words take. */
export const zoneNamed = (timeZone) => zones.memo(timeZone);
