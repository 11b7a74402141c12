// When a subscription fires. It fires on crossing and never for staying, so judging the same rivers twice sends nothing new.
import { standingOf } from '../gauges/verdict.js';
import { FLOOD_CATEGORIES } from '../outlook/schemas.js';
import { DAY, HOUR, MINUTE } from '../time.js';
import { wallClock } from '../timeText.js';
import { isClearOf } from './river.js';
import { levelAsRange } from './subscription.js';
import { categoryWords, levelWords, rangeWords, warningWords } from './words.js';

const RANGE_COOLDOWN = 20 * HOUR;
const LEVEL_COOLDOWN = 6 * HOUR;
const NIGHT = { fromHour: 22, untilHour: 7 };
// The Weather Service numbers its events anew each year, so one that is over has to be forgotten.
const WARNING_REMEMBERED = 14 * DAY;
const MINOR = FLOOD_CATEGORIES.indexOf('minor');

/**
 * @typedef {object} Trigger The state of a range or a level.
 * @property {number|null} heldSince The time of the reading that disarmed it, or null while it may fire.
 * @property {number|null} firedAt
 *
 * @typedef {object} State
 * @property {Object<string, {range?: Trigger, above?: Trigger, category?: number}>} gauges By site id.
 *   `category` is the highest one told, as an index of FLOOD_CATEGORIES.
 * @property {Object<string, {isEmergency: boolean, toldAt: number}>} warnings By the key of their event.
 *
 * @typedef {{siteId: string, kind: 'range'|'level'|'category'|'warning', title: string, body: string}} Push
 */

export function isNight(time, zone) {
  const hour = wallClock(time, zone).getUTCHours();
  return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
}

/** How a range and a level differ, by their field in a watch. */
const TRIGGERS = {
  range: {
    kind: 'range',
    readingsNeeded: 2,
    cooldownMs: RANGE_COOLDOWN,
    waitsForMorning: true,
    holds: (value, range, units) => standingOf(value, range, units) === 'within',
    rearms: (value, { param, low, high }) =>
      (low !== null && value < low && isClearOf(param, value, low)) ||
      (high !== null && value > high && isClearOf(param, value, high)),
    words: rangeWords,
  },
  above: {
    kind: 'level',
    readingsNeeded: 1,
    cooldownMs: LEVEL_COOLDOWN,
    waitsForMorning: false,
    holds: (value, level, units) => standingOf(value, levelAsRange(level), units) === 'above',
    rearms: (value, level) => value < level.value && isClearOf(level.param, value, level.value),
    words: levelWords,
  },
};
const TRIGGER_FIELDS = Object.keys(TRIGGERS);

/** The kinds of Push that a watch asks for. */
export const kindsOf = ({ range, above, floods }) =>
  [range && 'range', above && 'level', floods && 'category', floods && 'warning'].filter(Boolean);

const isEmergency = ({ level }) => level === 'emergency';
const asTold = (warning, now) => ({ isEmergency: isEmergency(warning), toldAt: now });
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function startTrigger(rule, bound, river, units) {
  const readings = river?.readings[rule.kind][bound.param];
  const last = readings?.current.at(-1) ?? readings?.counted.at(-1);
  return { heldSince: last && rule.holds(last.value, bound, units) ? last.t : null, firedAt: null };
}

/**
 * The State of a subscription that replaces `before`, which can be null. What has not changed carries on. The
 * rest starts from the river as it is, so that nobody is told what they were just looking at.
 */
export function startState({ gauges: watches, units }, before, { riverOf, now }) {
  const gauges = {};
  const warnings = { ...before?.state.warnings };
  for (const watch of watches) {
    const { siteId } = watch;
    const river = riverOf(siteId);
    const oldWatch = before?.gauges.find((old) => old.siteId === siteId);
    const oldState = before?.state.gauges[siteId];
    gauges[siteId] = {};
    for (const field of TRIGGER_FIELDS.filter((name) => watch[name])) {
      gauges[siteId][field] = isSame(watch[field], oldWatch?.[field])
        ? oldState[field]
        : startTrigger(TRIGGERS[field], watch[field], river, units);
    }
    if (!watch.floods) continue;
    gauges[siteId].category = oldWatch?.floods ? oldState.category : (river?.flood?.category ?? 0);
    if (oldWatch?.floods || !river) continue;
    for (const warning of river.warnings) warnings[warning.eventKey] ??= asTold(warning, now);
  }
  return { gauges, warnings };
}

/** The State as if the ranges of `pushes`, `[{siteId, queuedAt}]`, had not fired. One that has changed since stays. */
export function withRangesUntold(state, pushes) {
  const gauges = { ...state.gauges };
  for (const { siteId, queuedAt } of pushes) {
    if (gauges[siteId]?.range?.firedAt !== queuedAt) continue;
    gauges[siteId] = { ...gauges[siteId], range: { heldSince: null, firedAt: null } };
  }
  return { ...state, gauges };
}

// A stamp from the future has expired, so a clock that once ran ahead silences nobody.
const isWithin = (stamp, ms, now) => stamp !== null && stamp > now - ms && stamp <= now + MINUTE;

/** The trigger's next state, and whether it 'fires' or 'waits'. */
function judgeTrigger(rule, trigger, bound, river, { units, zone, now }) {
  const { counted, current } = river.readings[rule.kind][bound.param];
  const { heldSince, firedAt } = trigger;
  if (heldSince !== null && !counted.some(({ t, value }) => t >= heldSince && rule.rearms(value, bound))) {
    return { trigger };
  }
  const armed = heldSince === null ? trigger : { heldSince: null, firedAt };
  const holdsAt = (reading) => reading !== undefined && rule.holds(reading.value, bound, units);
  if (!holdsAt(current.at(-1))) return { trigger: armed };
  const mustWait =
    !holdsAt(current.at(-rule.readingsNeeded)) ||
    isWithin(firedAt, rule.cooldownMs, now) ||
    (rule.waitsForMorning && isNight(now, zone));
  if (mustWait) return { trigger: armed, outcome: 'waits' };
  return { trigger: { heldSince: current.at(-1).t, firedAt: now }, outcome: 'fires' };
}

/** The highest category that now counts as told, and whether it is news. */
function judgeCategory(told, flood) {
  if (!flood?.at) return { told };
  if (flood.category > told && flood.category >= MINOR) return { told: flood.category, isNews: true };
  return { told: Math.min(told, flood.heldCategory) };
}

/** An event can be an emergency in only a part of its area, and is then told of that part. */
function cover(covered, warning, place) {
  const known = covered.get(warning.eventKey);
  if (known?.warning.level === warning.level) known.places.push(place);
  else if (!known || isEmergency(warning)) covered.set(warning.eventKey, { warning, places: [place] });
}

/** `covered` is a Map from each warning's key to `{warning, places}`. Gives those to tell, and all that are told. */
function judgeWarnings(told, covered, now) {
  const news = [...covered.values()].filter(
    ({ warning }) => !told[warning.eventKey] || (isEmergency(warning) && !told[warning.eventKey].isEmergency),
  );
  const kept = Object.entries(told).filter(
    ([key, { toldAt }]) => covered.has(key) || toldAt > now - WARNING_REMEMBERED,
  );
  if (news.length === 0 && kept.length === Object.keys(told).length) return { news, told };
  const added = news.map(({ warning }) => [warning.eventKey, asTold(warning, now)]);
  return { news, told: Object.fromEntries([...kept, ...added]) };
}

/**
 * Judges one install's subscription. `riverOf(siteId)` gives a River (river.js), or null.
 * Gives `{state, pushes, isWaiting}`, where `state` is the same object unless it has changed, and `isWaiting`
 * says that a crossing is held back, and needs judging again even with no new reading.
 */
export function judgeSubscription({ gauges: watches, units, state }, { riverOf, zone, now }) {
  const reader = { units, zone, now };
  const pushes = [];
  const covered = new Map();
  let { gauges } = state;
  let isWaiting = false;

  function set(siteId, field, value) {
    if (gauges[siteId][field] !== value)
      gauges = { ...gauges, [siteId]: { ...gauges[siteId], [field]: value } };
  }

  // Two ids can be one river, once a gauge has become another's twin.
  function tell(siteId, kind, words) {
    const isRepeat = pushes.some(({ title, body }) => body === words.body && title === words.title);
    if (!isRepeat) pushes.push({ siteId, kind, ...words });
  }

  for (const watch of watches) {
    const { siteId } = watch;
    const river = riverOf(siteId);
    if (!river) continue;

    for (const field of TRIGGER_FIELDS) {
      const [rule, bound] = [TRIGGERS[field], watch[field]];
      if (!bound) continue;
      const { trigger, outcome } = judgeTrigger(rule, gauges[siteId][field], bound, river, reader);
      set(siteId, field, trigger);
      if (outcome === 'fires') tell(siteId, rule.kind, rule.words(river, bound, reader));
      if (outcome === 'waits') isWaiting = true;
    }

    if (!watch.floods) continue;
    const { told, isNews } = judgeCategory(gauges[siteId].category, river.flood);
    set(siteId, 'category', told);
    if (isNews) tell(siteId, 'category', categoryWords(river, reader));
    for (const warning of river.warnings) cover(covered, warning, { siteId, river });
  }

  const { news, told: warnings } = judgeWarnings(state.warnings, covered, now);
  for (const { warning, places } of news) {
    const rivers = places.map(({ river }) => river);
    tell(places[0].siteId, 'warning', warningWords(warning, rivers, reader));
  }
  const isChanged = gauges !== state.gauges || warnings !== state.warnings;
  return { state: isChanged ? { gauges, warnings } : state, pushes, isWaiting };
}
