// What the app says of its notifications. One is active only once the server has confirmed it.
// `state` is `{choices, ranges, subscription, permission, failure}`, where `failure` is that of the last send.
import { currentOf, latestOf } from '../gauges/latest.js';
import { formatRange } from '../gauges/range.js';
import { standingOf, verdictOf, whyNoVerdict } from '../gauges/verdict.js';
import { floodOf } from '../judgment/flood.js';
import { formatMeasure } from '../units.js';
import { watchesOf, watchOf } from './choices.js';
import { asksForAnything, levelAsRange } from './subscription.js';

export const DENIED = 'Notifications are turned off for Creekword in this phone’s Settings.';

const WAITING = 'Not active yet. This is saved, and will be sent when there is a signal.';
const FAILURES = {
  server: 'Not active yet. The server is having trouble, and Creekword will keep trying.',
  rateLimited: 'Not active yet. The server is busy, and Creekword will try again later.',
  rejected: 'Not active. The server would not take this.',
};

const describe = ({ range, above, floods }) =>
  [range?.param, range?.low, range?.high, above?.param, above?.value, floods].join();

/** 'off', 'on', or 'inactive' for one that is wanted and would not arrive. */
export function bellOf(siteId, { choices, ranges, subscription, permission }) {
  const watch = choices[siteId]?.on && watchOf(siteId, choices[siteId], ranges);
  if (!watch || !asksForAnything(watch)) return 'off';
  const confirmed = subscription.gauges.find((each) => each.siteId === siteId);
  const canArrive = subscription.isOffered && (permission ?? 'granted') === 'granted';
  return canArrive && confirmed && describe(confirmed) === describe(watch) ? 'on' : 'inactive';
}

/** Why the notifications of these gauges, or of all, are not as the user has set them. Null if they are. */
export function troubleOf(state, onlySiteId) {
  const { choices, ranges, subscription, permission, failure } = state;
  const bellsOf = (watches) =>
    watches
      .filter(({ siteId }) => siteId === (onlySiteId ?? siteId))
      .map(({ siteId }) => bellOf(siteId, state));
  if (bellsOf(watchesOf(choices, ranges)).includes('inactive')) {
    if (!subscription.isOffered) return 'Not active. The server is not sending notifications.';
    if (permission && permission !== 'granted') return `Not active. ${DENIED}`;
    return FAILURES[failure?.kind] ?? WAITING;
  }
  const isUnerased = bellsOf(subscription.gauges).includes('off');
  return isUnerased ? 'Turned off here, but they can still arrive until Creekword reaches its server.' : null;
}

/** "800 to 1,200 cfs · Above 8.00 ft · Floods" */
export function describeChoice({ inRange, above, floods }, range, units) {
  return [
    inRange && (range ? formatRange(range, units) : 'No range set'),
    above && `Above ${formatMeasure(above.param, above.value, units)}`,
    floods && 'Floods',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What to know before asking about a range: that it holds already, or cannot be told. Else null. */
export function rangeNote({ gauge, range, units, now }) {
  const verdict = verdictOf(gauge, range, now, units);
  if (verdict === null) return `Your range can’t be judged now: ${whyNoVerdict(gauge, range, now)}.`;
  return verdict === 'within' ? 'It’s in your range now. You’ll hear when it next comes in.' : null;
}

/** The same for a level, whose `value` is null until one has been typed. */
export function levelNote({ gauge, units, now }, level) {
  const { param, value } = level;
  const latest = latestOf(gauge, param);
  if (!latest) return `This gauge has no ${param} reading to compare with.`;
  const reading = formatMeasure(param, latest.value, units);
  const isAbove = value !== null && standingOf(latest.value, levelAsRange(level), units) === 'above';
  return isAbove && currentOf(gauge, param, now)
    ? `It’s above that now, at ${reading}. You’ll hear when it next passes it.`
    : `The latest reading is ${reading}.`;
}

export function floodNote({ gauge, now }) {
  const flood = floodOf(gauge, now);
  const isInForce = (flood?.flooding || flood?.warned) && !flood.past;
  return isInForce ? `${flood.word} now. You’ll hear of anything new or worse.` : null;
}
