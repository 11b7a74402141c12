// Empties the outbox into Expo's push service, and reads the receipts.
import { setTimeout as sleep } from 'node:timers/promises';
import { isNight, withRangesUntold } from '../../../rules/notifications/firing.js';
import { DAY, HOUR, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { deletePushes, purgePushes, readDuePushes, readDueTickets, recordTries } from '../../db/pushes.js';
import { deleteByTokens, readSubscriptions, withdrawPushes } from '../../db/subscriptions.js';
import { EXPO, MESSAGES_PER_SECOND, RECEIPTS_PER_REQUEST } from '../../feeds/expoPush.js';
import { groupBy } from '../../lib/batches.js';
import { FeedError } from '../../lib/errors.js';
import { zoneNamed } from '../../lib/zones.js';

const PUSH_LIFETIME = 3 * HOUR;
const RECEIPT_READY_AFTER = QUARTER_HOUR;
const RECEIPT_KEPT = DAY;
const ROUNDS_PER_RUN = 60;

const CHANNEL_BY_KIND = { range: 'range', level: 'level', category: 'floods', warning: 'floods' };
const CREDENTIAL_FAULTS = ['InvalidCredentials', 'MismatchSenderId'];

function toMessage({ id, token, siteId, kind, title, body, queuedAt }, now) {
  // A push that is sent twice shows once. It replaces no other, which could be worse news.
  const tag = `push-${id}`;
  return {
    to: token,
    title,
    body,
    data: { siteId },
    ttl: Math.max(1, Math.floor((Math.min(queuedAt, now) + PUSH_LIFETIME - now) / SECOND)),
    priority: 'high',
    sound: 'default',
    channelId: CHANNEL_BY_KIND[kind],
    interruptionLevel: kind === 'range' ? 'active' : 'time-sensitive',
    collapseId: tag,
    tag,
  };
}

const stays = ({ result, ticket }) => Boolean(ticket) || result === 'tryLater';

// A receipt uses up its ticket, so one that says to try later puts the push back in the queue.
const withReceipt = (push, receipt) => (receipt ? { ...push, ...receipt, ticket: null } : push);

const inRounds = (round) => async () => {
  for (let count = 0; count < ROUNDS_PER_RUN; count++) if (!(await round())) return undefined;
  return { againInMs: 0 };
};

export function createSender({ pool, expoPush, logger, now }) {
  /** Acts on the Outcome that each push carries. A fault that the operator should see fails the job. */
  async function settle(pushes) {
    const tries = pushes.filter(stays).map(({ id, token, ticket }) => ({ id, token, ticket }));
    const endedIds = pushes.filter((push) => !stays(push)).map(({ id }) => id);
    const deadTokens = pushes.filter(({ result }) => result === 'deadToken').map(({ token }) => token);
    await recordTries(pool, tries, now());
    await deletePushes(pool, endedIds);
    await deleteByTokens(pool, deadTokens);

    const lost = pushes.filter(({ result }) => result === 'lost');
    const codes = [...new Set(lost.map(({ code }) => code))];
    if (lost.length > 0) logger.warn({ count: lost.length, codes }, 'Pushes were not delivered');
    const badCredentials = codes.find((code) => CREDENTIAL_FAULTS.includes(code));
    if (badCredentials) throw new FeedError(EXPO, 'refused', { detail: badCredentials });
    // One message that is rejected among many is no reason to make the rest wait.
    const anyAccepted = pushes.some(({ result }) => result === 'accepted');
    const failed = pushes.find(({ failure }) => failure && !(anyAccepted && failure.kind === 'rejected'));
    if (failed) throw failed.failure;
  }

  /** A range push that is still unsent when night falls is taken back, and its river is judged again at 7. */
  async function putOffUntilMorning(pushes) {
    const byInstall = groupBy(pushes, ({ subscriptionId }) => subscriptionId);
    const subscriptions = await readSubscriptions(pool, [...byInstall.keys()]);
    const withdrawals = subscriptions.map(({ id, version, state }) => ({
      id,
      version,
      state: withRangesUntold(state, byInstall.get(id)),
      pushIds: byInstall.get(id).map((push) => push.id),
    }));
    await withdrawPushes(pool, withdrawals);
  }

  async function sendNow(pushes) {
    const paced = sleep((pushes.length / MESSAGES_PER_SECOND) * SECOND);
    const outcomes = await expoPush.send(pushes.map((push) => toMessage(push, now())));
    await settle(pushes.map((push, at) => ({ ...push, ...outcomes[at] })));
    await paced;
  }

  /** Each round gives whether it was full. */
  async function sendRound() {
    const limit = MESSAGES_PER_SECOND;
    const due = await readDuePushes(pool, { limit, lifetimeMs: PUSH_LIFETIME, now: now() });
    const waits = groupBy(
      due,
      ({ kind, timeZone }) => kind === 'range' && isNight(now(), zoneNamed(timeZone)),
    );
    if (waits.has(true)) await putOffUntilMorning(waits.get(true));
    if (waits.has(false)) await sendNow(waits.get(false));
    return due.length === limit;
  }

  async function receiptsRound() {
    const limit = RECEIPTS_PER_REQUEST;
    const due = await readDueTickets(pool, { limit, waitMs: RECEIPT_READY_AFTER, now: now() });
    if (due.length === 0) return false;
    const receipts = await expoPush.receipts(due.map(({ ticket }) => ticket));
    await settle(due.map((push) => withReceipt(push, receipts[push.ticket])));
    return due.length === limit;
  }

  return {
    send: inRounds(sendRound),
    readReceipts: inRounds(receiptsRound),
    purge: (time) =>
      purgePushes(pool, { unsentBefore: time - PUSH_LIFETIME, sentBefore: time - RECEIPT_KEPT }),
  };
}
