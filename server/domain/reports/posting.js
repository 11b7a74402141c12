import { randomUUID } from 'node:crypto';
import { seenAt } from '../../../rules/reports/delay.js';
import { LIMIT_WORDS, limitOnPosting } from '../../../rules/reports/limits.js';
import { readingsAtPosting } from '../../../rules/reports/rise.js';
import { Problem } from '../../lib/errors.js';
import { isFromFuture } from '../../lib/freshness.js';
import { placeOf } from './place.js';

const idTaken = () => new Problem('badInput', 'id belongs to another report.');

/** The report that this author has already posted under this id, or null. */
async function findResent(store, id, authorHash) {
  const post = await store.findPost(id);
  if (!post) return null;
  if (post.authorHash !== authorHash) throw idTaken();
  const report = await store.find(id);
  if (!report) throw new Problem('notFound', 'This report was deleted.');
  return report;
}

function checkLimits(draft, posts, now) {
  const counted = posts.filter(({ createdAt }) => !isFromFuture(createdAt, now));
  const limit = limitOnPosting(draft, counted, now);
  if (limit) throw new Problem('reportLimit', LIMIT_WORDS[limit.kind], { retryAfterMs: limit.retryAt - now });
}

/**
 * Stores a draft, with its author locked, and gives `{report, created}`. A resent draft is looked for first,
 * because a phone that was refused would tell its user that a stored report was not shared.
 */
export async function storeDraft(store, { draft, authorHash, gauge, at, beforeStore }) {
  const id = draft.id ?? randomUUID();
  const resent = await findResent(store, id, authorHash);
  if (resent) return { report: resent, created: false };

  const made = { delaySeconds: 0, ...draft, id, authorHash, createdAt: at, flagCount: 0 };
  const report = { ...made, ...placeOf(draft, gauge), ...readingsAtPosting(gauge, seenAt(made)) };
  checkLimits(report, await store.postsBy(authorHash), at);
  await beforeStore?.();
  if (!(await store.insert(report))) throw idTaken();
  return { report, created: true };
}
