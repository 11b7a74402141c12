// Keeps each install's subscription, and judges them all as the rivers change.
import { hash } from 'node:crypto';
import { judgeSubscription, kindsOf, startState } from '../../../rules/notifications/firing.js';
import { DAY } from '../../../rules/time.js';
import {
  deleteByKey,
  deleteNotLaunchedSince,
  hasSubscriptions,
  readIdsToJudge,
  readSubscriptions,
  replaceSubscription,
  saveJudgments,
} from '../../db/subscriptions.js';
import { createExpoPush } from '../../feeds/expoPush.js';
import { forEachLimited, inBatches } from '../../lib/batches.js';
import { Problem } from '../../lib/errors.js';
import { zoneNamed } from '../../lib/zones.js';
import { lookAtRivers } from './rivers.js';
import { createSender } from './sender.js';

const KEPT_WITHOUT_LAUNCH = 365 * DAY;
// A request waits for at most one batch to be judged, and PostgreSQL works on the others meanwhile.
const INSTALLS_PER_BATCH = 100;
const BATCHES_AT_ONCE = 3;

// Keys are random UUIDs, so a plain hash cannot be turned back into one.
const hashOf = (pushKey) => hash('sha256', pushKey);

export function createNotifications({
  settings,
  feedClient,
  pool,
  logger,
  now,
  signal,
  responseCache,
  gauges,
  alerts,
  forecasts,
}) {
  const isOffered = settings.expoAccessToken !== null;
  const sender = createSender({ pool, logger, now, expoPush: createExpoPush({ settings, feedClient }) });
  // Only a saving of work: a server that has just started judges everything, which sends nothing twice.
  let judgedPrints = new Map();

  return {
    isOffered,
    send: sender.send,
    readReceipts: sender.readReceipts,

    /** Gives the site ids that are no live gauge. `beforeCreate()` is awaited for an install that is new. */
    async replace(pushKey, subscription, beforeCreate) {
      if (!isOffered) throw new Problem('notFound', 'This server sends no notifications.');
      const at = now();
      const { riverOf, load } = await lookAtRivers({ gauges, alerts, forecasts, now: at });
      await load([subscription]);
      await replaceSubscription(pool, {
        keyHash: hashOf(pushKey),
        subscription,
        at,
        wanted: subscription.gauges.flatMap((watch) =>
          kindsOf(watch).map((kind) => `${watch.siteId} ${kind}`),
        ),
        async stateAfter(before) {
          if (!before) await beforeCreate();
          return startState(subscription, before, { riverOf, now: at });
        },
      });
      return subscription.gauges.map(({ siteId }) => siteId).filter((siteId) => !riverOf(siteId));
    },

    remove: (pushKey) => deleteByKey(pool, hashOf(pushKey)),

    async judge() {
      if (!(await hasSubscriptions(pool))) return;
      // Another server may have stored the news a moment ago.
      await responseCache.renewAll();
      const at = now();
      const { riverOf, load, fingerprints } = await lookAtRivers({ gauges, alerts, forecasts, now: at });
      const prints = fingerprints();
      const changed = [...prints.keys()].filter((siteId) => prints.get(siteId) !== judgedPrints.get(siteId));

      function judgeOne(subscription) {
        const { id, version, timeZone } = subscription;
        const judged = judgeSubscription(subscription, { riverOf, zone: zoneNamed(timeZone), now: at });
        const isSame = judged.state === subscription.state && judged.isWaiting === subscription.isWaiting;
        return isSame ? [] : { id, version, ...judged };
      }

      const batches = inBatches(await readIdsToJudge(pool, changed), INSTALLS_PER_BATCH);
      await forEachLimited(batches, BATCHES_AT_ONCE, async (ids) => {
        signal.throwIfAborted();
        const subscriptions = await readSubscriptions(pool, ids);
        await load(subscriptions);
        const judgments = subscriptions.flatMap(judgeOne);
        if (judgments.length > 0) await saveJudgments(pool, judgments, at);
      });
      judgedPrints = prints;
    },

    async purge(time) {
      await deleteNotLaunchedSince(pool, time - KEPT_WITHOUT_LAUNCH);
      await sender.purge(time);
    },
  };
}
