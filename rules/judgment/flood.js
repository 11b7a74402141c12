// Floods and flood alerts. Neither vanishes with age or a failed check: it turns to the past tense until a
// newer answer replaces it.
import { freshnessOf, readAtOf, STALE_AFTER, STATUS_WORDS } from '../gauges/condition.js';
import { latestOf } from '../gauges/latest.js';
import { ALERT_LEVELS } from '../gauges/schemas.js';
import { byGravity } from '../outlook/alerts.js';
import { greatest, isFlood, stageOf, stageRank } from '../outlook/course.js';
import { momentWords } from '../outlook/when.js';
import { alertTitle, alertWhen, CATEGORY_WORDS, LEVEL_WORDS, STAGE_NAMES } from '../outlook/words.js';

const alertRank = (level) => (level ? ALERT_LEVELS.length - ALERT_LEVELS.indexOf(level) : 0);

export const isWarning = (level) => level === 'warning' || level === 'emergency';

const isPast = (gauge, seenAt, now) => Boolean(seenAt) || now - gauge.fetchedAt > STALE_AFTER;

/** The flood level that a bare Gauge is forecast to reach, as `{stage, past, isDue}`, or null. */
export function peakAheadOf(gauge, now) {
  if (!gauge.forecastCategory) return null;
  const isDue = gauge.forecastPeakAt <= now;
  return { stage: gauge.forecastCategory, past: isDue || isPast(gauge, gauge.forecastSeenAt, now), isDue };
}

function floodingWord(gauge, now) {
  const past = isPast(gauge, gauge.floodSeenAt, now);
  if (!isFlood(gauge.floodCategory)) return { past, word: STATUS_WORDS.flood.short };
  return { past, word: past ? 'Was flooding' : CATEGORY_WORDS[gauge.floodCategory] };
}

function warningWord(gauge, now) {
  const [past, level] = [isPast(gauge, gauge.alertSeenAt, now), LEVEL_WORDS[gauge.floodAlert]];
  return { past, word: past ? `Had a ${level.toLowerCase()}` : level };
}

function forecastWord(gauge, now) {
  const { stage, past } = peakAheadOf(gauge, now);
  return { past, word: `${STAGE_NAMES[stage]} ${past ? 'was ' : ''}forecast` };
}

/**
 * What a bare Gauge says of a flood: null, or `{flooding, warned, forecast, past, rank, word}`. It is `flooding` at
 * NOAA's minor stage or above, or when a flood has silenced it, `warned` under a warning, and `forecast` when NOAA
 * expects a flood. A higher `rank` is worse.
 */
export function floodOf(gauge, now) {
  const { floodCategory, floodAlert, forecastCategory, status } = gauge;
  if (!floodCategory && !floodAlert && !forecastCategory && status !== 'flood') return null;
  const flooding = status === 'flood' || isFlood(floodCategory);
  const warned = isWarning(floodAlert);
  const forecast = isFlood(forecastCategory);
  const wordOf = (flooding && floodingWord) || (warned && warningWord) || (forecast && forecastWord);
  if (!wordOf) return null;
  const rank =
    (flooding ? 10 * Math.max(stageRank(floodCategory), stageRank('minor')) : 0) +
    alertRank(floodAlert) +
    stageRank(forecastCategory);
  return { flooding, warned, forecast, rank, ...wordOf(gauge, now) };
}

/** Of several accounts, a danger comes before a notice, then the present before the past, then the worse. */
const gravest = (accounts) =>
  greatest(accounts, ({ isDanger, past, rank }) => (isDanger ? 100 : 0) + (past ? 0 : 10) + rank) ?? null;

function floodAccount({ gauge, outlook, now }) {
  const height = latestOf(gauge, 'height');
  const accounts = [
    { category: outlook?.floodCategory, past: false },
    outlook?.lastFlood && { ...outlook.lastFlood, past: true },
    {
      category: gauge.floodCategory,
      at: gauge.floodSeenAt ?? gauge.fetchedAt,
      past: isPast(gauge, gauge.floodSeenAt, now),
    },
    // NOAA's word can be an hour behind the gauge.
    outlook &&
      height && {
        category: stageOf({ height: height.value }, outlook),
        at: height.t,
        past: freshnessOf(height.t, now) !== 'fresh',
      },
  ];
  const isReplaced = ({ past }) => past && Boolean(outlook?.floodCategory);
  return gravest(
    accounts
      .filter((account) => stageRank(account?.category) > 0 && !isReplaced(account))
      .map((account) => ({
        ...account,
        isDanger: isFlood(account.category),
        rank: stageRank(account.category),
      })),
  );
}

/** The river is, or was, at one of NOAA's flood levels. */
export function floodFinding(input) {
  const account = floodAccount(input);
  if (!account) return null;
  const words = CATEGORY_WORDS[account.category];
  const finding = account.isDanger ? { tone: 'danger', kind: 'flood' } : { tone: 'notice', kind: 'alert' };
  const { gauge, recordFt = null } = input;
  const isRecord = account.isDanger && recordFt !== null && gauge.latestHeightFt > recordFt;
  const record = isRecord ? ', above the record' : '';
  if (!account.past) {
    const meaning = account.isDanger ? record : ': high enough to prepare for a flood';
    return { ...finding, stageNow: account.category, short: words, long: `${words} now${meaning}.` };
  }
  const when = momentWords(account.at, input);
  return {
    ...finding,
    short: `Was ${account.isDanger ? 'flooding' : words.toLowerCase()}, ${when}`,
    long: `${words}${record && `${record},`} when last checked, ${when}.`,
  };
}

export function silencedFinding(input) {
  const { gauge, now } = input;
  if (gauge.status !== 'flood') return null;
  const readAt = readAtOf(gauge);
  const asOf = freshnessOf(readAt, now) === 'fresh' ? '' : `, as of ${momentWords(readAt, input)}`;
  const what = gauge.latestHeightFt === null ? 'this gauge' : 'this gauge’s flow reading';
  return {
    tone: 'danger',
    kind: 'flood',
    short: 'Silenced by a flood',
    long: `A flood has silenced ${what}${asOf}.`,
  };
}

function alertAccount({ gauge, outlook, alerts, now }) {
  const accountsIn = (check, past) =>
    [...(check?.alerts ?? [])]
      .sort(byGravity)
      .map((alert) => ({ alert, level: alert.level, at: check.checkedAt, past }));
  const others = [
    ...accountsIn(outlook?.lastAlerts, true),
    {
      level: gauge.floodAlert,
      at: gauge.alertSeenAt ?? gauge.fetchedAt,
      past: isPast(gauge, gauge.alertSeenAt, now),
    },
  ];
  const isReplaced = ({ at }) => at <= (alerts?.checkedAt ?? -Infinity);
  return gravest(
    [...accountsIn(alerts, alerts?.state !== 'checked'), ...others.filter((other) => !isReplaced(other))]
      .filter(({ level }) => level)
      .map((account) => ({ ...account, isDanger: isWarning(account.level), rank: alertRank(account.level) })),
  );
}

/** The most serious flood alert that is, or was, in force. */
export function alertFinding(input) {
  const account = alertAccount(input);
  if (!account) return null;
  const { alert, level, at, past, isDanger } = account;
  const title = alert ? alertTitle(alert) : LEVEL_WORDS[level];
  const finding = { tone: isDanger ? 'danger' : 'notice', kind: 'alert', isEmergency: level === 'emergency' };
  if (past) {
    const when = momentWords(at, input);
    return {
      ...finding,
      isPast: true,
      short: `${title} as of ${when}`,
      long: `${title} when last checked, ${when}.`,
    };
  }
  const where = alert?.county ? ` for part of ${alert.county}` : '';
  return {
    ...finding,
    short: title,
    long: `${title}${where} ${alert ? alertWhen(alert, input) : 'in force'}.`,
  };
}
