// One install that watches rivers whose readings a test writes, with no server between them.
import { describeReadings, summarizeSite } from '../../../rules/gauges/readings.js';
import { judgeSubscription, startState } from '../../../rules/notifications/firing.js';
import { describeFlood, describeRiver } from '../../../rules/notifications/river.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { zoneNamed } from '../../../server/lib/zones.js';

export const KLICKITAT = '14113000';
export const WIND = '14128500';
export const RANGE = { param: 'flow', low: 800, high: 1200 };

const PACIFIC = 'America/Los_Angeles';
const NAMES = { [KLICKITAT]: 'KLICKITAT RIVER NEAR PITT, WA', [WIND]: 'WIND RIVER NEAR CARSON, WA' };

/** A time on the rivers' clocks, in June 2026. */
export const at = (clock, day = 1) => Date.parse(`2026-06-${String(day).padStart(2, '0')}T${clock}-07:00`);

export const warning = (eventKey, changes) => ({
  eventKey,
  event: 'Flood Warning',
  level: 'warning',
  onset: null,
  ends: null,
  county: null,
  ...changes,
});

const toReading = (t, given) => ({
  t,
  status: null,
  caveat: null,
  ...(typeof given === 'object' && given !== null ? given : { value: given }),
});

export function createWatcher({ start = at('09:00'), units = US_UNITS, timeZone = PACIFIC } = {}) {
  const blank = () => ({ flow: [], height: [], alerts: [], noaa: null, levels: null, fields: {} });
  const sites = { [KLICKITAT]: blank(), [WIND]: blank() };
  const pushes = [];
  let subscription = null;
  let now = start - QUARTER_HOUR;

  function riverOf(siteId) {
    const { flow, height, alerts, noaa, levels, fields, outlook } = sites[siteId];
    const readings = describeReadings(summarizeSite({ flow, height }), 1000, now, {});
    if (!readings) return null;
    const gauge = { siteId, name: NAMES[siteId], timeZone: PACIFIC, fetchedAt: now, ...readings, ...fields };
    const flood = describeFlood(noaa, levels, now);
    return { ...describeRiver({ gauge, stored: { flow, height }, flood, alerts }, now), outlook };
  }

  const watcher = {
    pushes,
    sites,
    site: sites[KLICKITAT],
    now: () => now,
    bodies: () => pushes.map(({ body }) => body),

    subscribe(...wishes) {
      const blankWatch = { siteId: KLICKITAT, range: null, above: null, floods: false };
      const next = { units, gauges: wishes.map((wish) => ({ ...blankWatch, ...wish })) };
      subscription = { ...next, state: startState(next, subscription, { riverOf, now }) };
      return watcher;
    },

    /** Judges at `time`, through JSON as the database would. */
    judge(time = now) {
      now = time;
      if (!subscription) return watcher;
      const judged = judgeSubscription(subscription, { riverOf, zone: zoneNamed(timeZone), now });
      subscription.state = JSON.parse(JSON.stringify(judged.state));
      pushes.push(...judged.pushes.map((push) => ({ ...push, at: now })));
      watcher.isWaiting = judged.isWaiting;
      return watcher;
    },

    /** Stores readings a quarter-hour apart, unjudged. Each is a flow, or `{flow, height}`. */
    miss(...steps) {
      for (const step of steps) {
        now += QUARTER_HOUR;
        const byParam = step?.flow === undefined && step?.height === undefined ? { flow: step } : step;
        for (const [param, given] of Object.entries(byParam)) {
          for (const site of Object.values(sites)) site[param].push(toReading(now, given));
        }
      }
      return watcher;
    },

    /** As `miss`, judging after each. */
    read(...steps) {
      for (const step of steps) watcher.miss(step).judge();
      return watcher;
    },

    /** Makes `time` that of the next reading. */
    skipTo(time) {
      now = time - QUARTER_HOUR;
      return watcher;
    },
  };
  return watcher;
}
