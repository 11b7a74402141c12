// The country's flood alerts: fetched by a job, held in memory, and matched to gauges and areas here.
import { hash } from 'node:crypto';
import { activeAlerts, byGravity } from '../../../rules/outlook/alerts.js';
import { MINUTE, SECOND, toIso } from '../../../rules/time.js';
import { createNws, NWS } from '../../feeds/nws.js';
import { FeedError, Problem } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';
import { createCoverage, hasPlace } from './coverage.js';

export const CHECK_ALERTS_EVERY = 2 * MINUTE;

// Long enough for one check to fail and be retried.
const CURRENT_FOR = 5 * MINUTE;
// The service does not say what its limit is. This one is our own.
const QUOTA = [{ ms: MINUTE, limit: 60 }];
const KEY = 'country';
// A list that has lost half its rows is believed once it has stayed so for this long. An empty one never is.
const SHORT_LIST_DOUBTED_FOR = 30 * MINUTE;
const ENOUGH_ROWS_TO_COMPARE = 20;

const NO_CHECK = { alerts: [], coverage: createCoverage([]), byGauge: new Map(), fetchedAt: null };

/** One event can come as several messages and shapes. The worst and longest of them stands for it. */
const onePerEvent = (alerts) =>
  alerts
    .sort(byGravity)
    .filter((alert, index) => alerts.findIndex(({ eventKey }) => eventKey === alert.eventKey) === index);

const toWireAlert = (alert) => ({
  ...alert,
  onset: toIso(alert.onset),
  ends: toIso(alert.ends),
  expires: toIso(alert.expires),
});

/** An old check is never given as `alerts`, where an empty list would say that there are none. */
function toAnswer({ current, checkedAt }, alerts) {
  const check = checkedAt === null ? null : { alerts: alerts.map(toWireAlert), checkedAt: toIso(checkedAt) };
  return current ? { alerts: check, lastAlerts: null } : { alerts: null, lastAlerts: check };
}

export function createAlerts({ settings, feedClient, budget, lookups, responseCache, logger, now }) {
  const nws = createNws({ settings, feedClient, now });
  const allowance = budget.allowance({ service: NWS, windows: QUOTA });
  const store = lookups.of('alerts');
  let held = NO_CHECK;

  const recipe = {
    version: async () => JSON.stringify((await store.list()).get(KEY)),
    async build() {
      const stored = await store.read(KEY);
      if (!stored) return NO_CHECK;
      const { value, fetchedAt, tag } = stored;
      const matched =
        tag === held.tag ? held : { coverage: createCoverage(value.alerts), byGauge: new Map() };
      held = { ...matched, alerts: value.alerts, fetchedAt, tag };
      return held;
    },
  };

  /**
   * The last good check. `at(gauge)` and `inArea(center)` give the alerts in force, the worst first: now if the
   * check is `current`, and otherwise at `checkedAt`. `version()` changes whenever they would.
   */
  async function read() {
    const { alerts, coverage, byGauge, fetchedAt, tag } = await responseCache.value('alerts', recipe);
    const current = isFresh(fetchedAt, CURRENT_FOR, now());
    const inForce = (found) => (current ? activeAlerts(found, now()) : [...found]);

    function at(gauge) {
      if (!byGauge.has(gauge.siteId)) byGauge.set(gauge.siteId, coverage.atPoint(gauge));
      return onePerEvent(inForce(byGauge.get(gauge.siteId)));
    }

    return {
      current,
      checkedAt: fetchedAt,
      version: () => `${tag} ${current ? inForce(alerts).length : fetchedAt}`,
      at,
      inArea: (center) => onePerEvent(inForce(coverage.inArea(center))),
    };
  }

  /** `{alerts, lastAlerts}`: a check as it is sent, in the first if it is current and else in the second. */
  async function answerAt(gauge) {
    const check = await read();
    return toAnswer(check, check.at(gauge));
  }

  function isShort(rowCount, last) {
    const expected = last?.value.rowCount;
    const isDoubted = rowCount === 0 || isFresh(last?.fetchedAt, SHORT_LIST_DOUBTED_FOR, now());
    return expected >= ENOUGH_ROWS_TO_COMPARE && rowCount < expected / 2 && isDoubted;
  }

  const save = ({ alerts, rowCount }, fetchedAt) =>
    store.save({
      key: KEY,
      value: { alerts, rowCount },
      fetchedAt,
      tag: hash('sha1', JSON.stringify(alerts)),
    });

  return {
    read,
    answerAt,

    async answerInArea(center) {
      const check = await read();
      return toAnswer(check, check.inArea(center));
    },

    /** The current check at a gauge, or a 502. */
    async currentAt(gauge) {
      const { alerts } = await answerAt(gauge);
      if (alerts) return alerts;
      throw new Problem('feedDown', `${NWS} has not been heard from lately.`, { retryAfterMs: 30 * SECOND });
    },

    fetchTime: async () => ({ name: NWS, fetchedAt: (await read()).checkedAt, everyMs: CHECK_ALERTS_EVERY }),

    gaugeFields: {
      version: async () => (await read()).version(),
      async of() {
        const { current, checkedAt, at } = await read();
        return (gauge) => {
          const [worst] = at(gauge);
          return { floodAlert: worst?.level ?? null, alertSeenAt: worst && !current ? checkedAt : null };
        };
      },
    },

    async refresh() {
      const fetchedAt = now();
      const { alerts, rowCount } = await nws.floodAlerts(allowance);
      const last = await store.read(KEY);
      if (isShort(rowCount, last)) {
        // It is no check, and ends no alert. But a new one in it is real.
        const byId = new Map([...last.value.alerts, ...alerts].map((alert) => [alert.id, alert]));
        await save({ ...last.value, alerts: [...byId.values()] }, last.fetchedAt);
        throw new FeedError(NWS, 'malformed', { detail: `only ${rowCount} alerts` });
      }
      const unplaced = alerts.filter((alert) => !hasPlace(alert)).map(({ eventKey }) => eventKey);
      if (unplaced.length > 0) logger.warn({ unplaced }, 'Some flood alerts have no outline or known county');
      await save({ alerts, rowCount }, fetchedAt);
    },
  };
}
