// What the phone still owes the server, and what it remembers having posted. Every later release must read
// this shape. Each change gives a whole new outbox, so that it takes one write and cannot half happen.
import { z } from 'zod';
import { distanceMeters } from '../geo.js';
import { HOUR, toIso } from '../time.js';
import { QUEUE_LIFETIME } from './delay.js';
import { REPORT_LIFETIME } from './expiry.js';
import { limitOnPosting } from './limits.js';
import { newReportSchema, reportSchema, uuidSchema } from './schemas.js';

const LEFT_AREA_M = 5000;
const REMEMBERED_FOR = REPORT_LIFETIME + HOUR;

const time = z.iso.datetime();

export const outboxSchema = z.object({
  // Posts on their way. `spot` is where Post was tapped, and never leaves the phone.
  posts: z.array(
    z.object({
      draft: newReportSchema,
      river: z.string().nullable(),
      spot: z.object({ lat: z.number(), lon: z.number() }),
      at: time,
    }),
  ),
  // Posts that arrived, deleted ones included, each with the server's answer.
  shared: z.array(z.object({ report: reportSchema.extend({ createdAt: time, expiresAt: time }), at: time })),
  // Deletions and flags. One that is done has no `dueAt`, and stays to keep its report out of saved lists.
  errands: z.array(
    z.object({ kind: z.enum(['delete', 'flag']), id: uuidSchema, at: time, dueAt: time.nullable() }),
  ),
  // Discarded posts, until the user has been told.
  notices: z.array(
    z.object({
      id: uuidSchema,
      reason: z.enum(['expired', 'leftArea', 'rateLimited', 'rejected']),
      river: z.string().nullable(),
      at: time,
      retryAt: time.nullable(),
    }),
  ),
});

export const EMPTY_OUTBOX = { posts: [], shared: [], errands: [], notices: [] };

export const findPost = ({ posts }, id) => posts.find((post) => post.draft.id === id) ?? null;

export const wasShared = ({ shared }, id) => shared.some(({ report }) => report.id === id);

const hasErrand = ({ errands }, kind, id) => errands.some((each) => each.kind === kind && each.id === id);

export const deadlineOf = (post) => Date.parse(post.at) + QUEUE_LIFETIME;

/** Why a waiting post must no longer be sent, or null. `fix` is a current one, if there is one. */
export function reasonToDiscard(post, now, fix = null) {
  // Either way, or setting the clock back would keep an old post alive.
  if (Math.abs(now - Date.parse(post.at)) > QUEUE_LIFETIME) return 'expired';
  // A rough fix can be miles out, and counts only when it is beyond doubt.
  const hasLeft = fix && distanceMeters(fix, post.spot) - Math.max(fix.accuracyM ?? 0, 0) > LEFT_AREA_M;
  return hasLeft ? 'leftArea' : null;
}

/** `limitOnPosting`, counting the posts that are still on their way too. */
export function limitOn(draft, { posts, shared }, now) {
  const counted = [
    ...posts.map((post) => ({ ...post.draft, createdAt: Date.parse(post.at) })),
    ...shared.map(({ report }) => ({ ...report, createdAt: Date.parse(report.createdAt) })),
  ];
  return limitOnPosting(draft, counted, now);
}

/** What a logbook entry's `sharing` should be. The outbox decides, and the logbook follows. */
export function sharingOf({ sharing, reportId }, outbox) {
  if (sharing === 'private' || sharing === 'notShared') return sharing;
  if (hasErrand(outbox, 'delete', reportId)) return 'notShared';
  if (sharing === 'shared' || wasShared(outbox, reportId)) return 'shared';
  return findPost(outbox, reportId) ? 'waiting' : 'notShared';
}

export const withPost = (outbox, post) => ({ ...outbox, posts: [...outbox.posts, post] });

export const withoutPost = (outbox, id) => ({
  ...outbox,
  posts: outbox.posts.filter((post) => post.draft.id !== id),
});

export const withShared = (outbox, report, now) => ({
  ...withoutPost(outbox, report.id),
  shared: [...outbox.shared, { report, at: toIso(now) }],
});

export function withErrand(outbox, kind, id, now) {
  if (hasErrand(outbox, kind, id)) return outbox;
  return { ...outbox, errands: [...outbox.errands, { kind, id, at: toIso(now), dueAt: toIso(now) }] };
}

/** A null `dueAt` marks the errand as done. */
export const withErrandDue = (outbox, { kind, id }, dueAt) => ({
  ...outbox,
  errands: outbox.errands.map((each) =>
    each.kind === kind && each.id === id ? { ...each, dueAt: toIso(dueAt) } : each,
  ),
});

/** Even a post that seems never to have left is deleted: it may have arrived, and only its answer been lost. */
export const withWithdrawn = (outbox, id, now) => withErrand(withoutPost(outbox, id), 'delete', id, now);

export function withDiscarded(outbox, id, { reason, retryAt = null }, now) {
  const post = findPost(outbox, id);
  if (!post) return outbox;
  const notice = { id, reason, river: post.river, at: post.at, retryAt: toIso(retryAt) };
  return { ...withWithdrawn(outbox, id, now), notices: [...outbox.notices, notice] };
}

export const withoutNotice = (outbox, id) => ({
  ...outbox,
  notices: outbox.notices.filter((notice) => notice.id !== id),
});

/** Forgets the reports that have expired on the server. */
export function withoutExpired(outbox, now) {
  const isRecent = ({ at }) => now - Date.parse(at) <= REMEMBERED_FOR;
  if (outbox.shared.every(isRecent) && outbox.errands.every(isRecent)) return outbox;
  return { ...outbox, shared: outbox.shared.filter(isRecent), errands: outbox.errands.filter(isRecent) };
}
