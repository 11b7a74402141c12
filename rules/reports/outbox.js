// What the phone still owes the server, and what it remembers having posted. Every later release must read
// this shape. Each change gives a whole new outbox, so that it takes one write and cannot half happen.
import { z } from 'zod';
import { distanceMeters } from '../geo.js';
import { HOUR, MINUTE, toIso } from '../time.js';
import { QUEUE_LIFETIME } from './delay.js';
import { REPORT_LIFETIME } from './expiry.js';
import { LIMIT_WORDS, limitOnPosting } from './limits.js';
import { newReportSchema, reportSchema, uuidSchema } from './schemas.js';
import { weatherSchema } from './weather.js';

const LEFT_AREA_M = 5000;
const REMEMBERED_FOR = REPORT_LIFETIME + HOUR;
// A post that timed out on the phone can still reach the server after its own deletion.
const LATE_POST_WAIT = 2 * MINUTE;

const time = z.iso.datetime();
const river = z.string().nullable();

// An action that is done has no `dueAt`. It stays, so that saved lists still follow it.
const action = { id: uuidSchema, at: time, dueAt: time.nullable() };

const actionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('flag'), ...action }),
  z.object({ kind: z.literal('weather'), ...action, weather: weatherSchema }),
  // `sentAt` is that of a post that was never answered. A `refused` report is another install's.
  z.object({
    kind: z.literal('delete'),
    ...action,
    river,
    madeAt: time,
    sentAt: time.nullable(),
    refused: z.boolean(),
  }),
]);

export const outboxSchema = z.object({
  // Posts on their way. `spot` is where Post was tapped, and never leaves the phone. `sentAt` is saved before
  // each try, so a post without one has surely not arrived.
  posts: z.array(
    z.object({
      draft: newReportSchema,
      river,
      spot: z.object({ lat: z.number(), lon: z.number() }),
      at: time,
      sentAt: time.nullable(),
    }),
  ),
  // Posts that arrived, deleted ones included, each with the server's answer.
  shared: z.array(z.object({ report: reportSchema.extend({ createdAt: time, expiresAt: time }), at: time })),
  actions: z.array(actionSchema),
  // Discarded posts and deletions that did not go through, until the user has been told.
  notices: z.array(
    z.object({
      id: uuidSchema,
      reason: z.enum(['expired', 'leftArea', 'rateLimited', 'rejected', 'deleted', 'otherInstall']),
      river,
      at: time,
      retryAt: time.nullable(),
    }),
  ),
});

export const EMPTY_OUTBOX = { posts: [], shared: [], actions: [], notices: [] };

export const OUTBOX_UPGRADES = {
  // Version 1 did not record what had been sent, so any of its posts may have been.
  1: ({ posts, errands, ...rest }) => ({
    ...rest,
    posts: posts.map((post) => ({ ...post, sentAt: post.at })),
    actions: errands.map((each) => ({
      ...each,
      river: null,
      madeAt: each.at,
      sentAt: each.at,
      refused: false,
    })),
  }),
};

export const findPost = ({ posts }, id) => posts.find((post) => post.draft.id === id) ?? null;

export const wasShared = ({ shared }, id) => shared.some(({ report }) => report.id === id);

export const findAction = ({ actions }, kind, id) =>
  actions.find((each) => each.kind === kind && each.id === id) ?? null;

/** Whether this install made a report. That of a restored logbook entry can be another's. */
export const isOwnReport = (outbox, id) =>
  Boolean(wasShared(outbox, id) || findPost(outbox, id) || findAction(outbox, 'delete', id)?.sentAt);

export const deadlineOf = (post) => Date.parse(post.at) + QUEUE_LIFETIME;

/** Why a waiting post must no longer be sent, or null. `fix` is a current one, if there is one. */
export function reasonToDiscard(post, now, fix = null) {
  // Either way, or setting the clock back would keep an old post alive.
  if (Math.abs(now - Date.parse(post.at)) > QUEUE_LIFETIME) return 'expired';
  // A rough fix can be miles out, and counts only when it is beyond doubt.
  const hasLeft = fix && distanceMeters(fix, post.spot) - Math.max(fix.accuracyM ?? 0, 0) > LEFT_AREA_M;
  return hasLeft ? 'leftArea' : null;
}

export function isDue(outbox, { kind, id, at, dueAt }, now) {
  if (kind === 'weather' && !wasShared(outbox, id)) return false;
  // One that has never been put off is due whatever has happened to the clock since.
  return dueAt === at || Date.parse(dueAt) <= now;
}

/** When to try an action again after the server's `refusal`, or null if there is nothing left to do. */
export function nextTry({ sentAt }, refusal, now) {
  if (refusal.kind === 'rateLimited') return now + (refusal.retryAfterMs ?? MINUTE);
  const certainAt = sentAt ? Date.parse(sentAt) + LATE_POST_WAIT : now;
  return refusal.code === 'notFound' && now < certainAt ? certainAt : null;
}

/** `limitOnPosting` as a refusal, or null. The posts that are still on their way count too. */
export function limitOn(draft, { posts, shared }, now) {
  const counted = [
    ...posts.map((post) => ({ ...post.draft, createdAt: Date.parse(post.at) })),
    ...shared.map(({ report }) => ({ ...report, createdAt: Date.parse(report.createdAt) })),
  ];
  const limit = limitOnPosting(draft, counted, now);
  return limit && { ...limit, kind: 'refused', reason: 'rateLimited', message: LIMIT_WORDS[limit.kind] };
}

/** How a report's deletion stands: 'pending', 'refused', 'done', or null where none was needed. */
export function deletionOf(outbox, id) {
  const deletion = findAction(outbox, 'delete', id);
  if (!deletion) return null;
  if (deletion.dueAt !== null) return 'pending';
  return deletion.refused ? 'refused' : 'done';
}

const SHARING_BY_DELETION = { pending: 'unconfirmed', refused: 'shared', done: 'notShared' };

/** What a logbook entry's `sharing` should be. The outbox decides, and the logbook follows. */
export function sharingOf({ sharing, reportId }, outbox) {
  if (sharing === 'private' || sharing === 'notShared') return sharing;
  const deletion = deletionOf(outbox, reportId);
  if (deletion) return SHARING_BY_DELETION[deletion];
  if (sharing === 'shared' || wasShared(outbox, reportId)) return 'shared';
  return findPost(outbox, reportId) ? 'waiting' : 'unconfirmed';
}

export const withPost = (outbox, post) => ({ ...outbox, posts: [...outbox.posts, post] });

const withoutPost = (outbox, id) => ({
  ...outbox,
  posts: outbox.posts.filter((post) => post.draft.id !== id),
});

/** A null `sentAt` says that the post is known not to have arrived. */
export const withSentAt = (outbox, id, sentAt) => ({
  ...outbox,
  posts: outbox.posts.map((post) => (post.draft.id === id ? { ...post, sentAt: toIso(sentAt) } : post)),
});

export const withShared = (outbox, report, now) => ({
  ...withoutPost(outbox, report.id),
  shared: [...outbox.shared, { report, at: toIso(now) }],
});

/** `fields` are the action's `kind` and `id`, and those of its kind. It is due at once, and is added only once. */
export function withAction(outbox, fields, now) {
  if (findAction(outbox, fields.kind, fields.id)) return outbox;
  return { ...outbox, actions: [...outbox.actions, { at: toIso(now), dueAt: toIso(now), ...fields }] };
}

export const withActionChanged = (outbox, { kind, id }, changes) => ({
  ...outbox,
  actions: outbox.actions.map((each) =>
    each.kind === kind && each.id === id ? { ...each, ...changes } : each,
  ),
});

/** Takes a report back. A post that was sent is deleted too: it may have arrived, and only its answer been lost. */
export function withWithdrawn(outbox, { id, river: name, at }, now) {
  const post = findPost(outbox, id);
  const deletion = {
    kind: 'delete',
    id,
    river: name,
    madeAt: at,
    sentAt: post?.sentAt ?? null,
    refused: false,
  };
  const neverLeft = post?.sentAt === null;
  return withAction(withoutPost(outbox, id), neverLeft ? { ...deletion, dueAt: null } : deletion, now);
}

export const withoutNotice = (outbox, id) => ({
  ...outbox,
  notices: outbox.notices.filter((notice) => notice.id !== id),
});

export const withNotice = (outbox, notice) => ({
  ...outbox,
  notices: [...withoutNotice(outbox, notice.id).notices, { retryAt: null, ...notice }],
});

export function withDiscarded(outbox, id, { reason, retryAt = null }, now) {
  const post = findPost(outbox, id);
  if (!post) return outbox;
  const report = { id, river: post.river, at: post.at };
  return withNotice(withWithdrawn(outbox, report, now), { ...report, reason, retryAt: toIso(retryAt) });
}

/** Records the server's last word on a deletion. A refusal gets a notice, and a success ends one about the wait. */
export function withDeletionAnswered(outbox, deletion, refused) {
  const { id, madeAt } = deletion;
  const answered = withActionChanged(outbox, deletion, { dueAt: null, refused });
  if (refused) return withNotice(answered, { id, river: deletion.river, at: madeAt, reason: 'otherInstall' });
  const reason = outbox.notices.find((notice) => notice.id === id)?.reason;
  return reason === 'deleted' || reason === 'otherInstall' ? withoutNotice(answered, id) : answered;
}

/** Forgets the reports that have expired on the server, but for those that the user has yet to hear of. */
export function withoutExpired(outbox, now) {
  const isRecent = ({ at }) => now - Date.parse(at) <= REMEMBERED_FOR;
  const isNeeded = (each) => isRecent(each) || outbox.notices.some(({ id }) => id === each.id);
  if (outbox.shared.every(isRecent) && outbox.actions.every(isNeeded)) return outbox;
  return { ...outbox, shared: outbox.shared.filter(isRecent), actions: outbox.actions.filter(isNeeded) };
}
