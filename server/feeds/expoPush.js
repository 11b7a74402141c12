// Expo's push service, which hands messages on to Apple and Google.
import { z } from 'zod';
import { SECOND } from '../../rules/time.js';
import { inBatches } from '../lib/batches.js';
import { FeedError } from '../lib/errors.js';

export const EXPO = 'Expo’s push service';
export const MESSAGES_PER_SECOND = 600;
export const RECEIPTS_PER_REQUEST = 1000;

const MESSAGES_PER_REQUEST = 100;
const TIMEOUT = 15 * SECOND;
const OUR_PROJECT = /\/creekword$/;

/**
 * @typedef {object} Outcome What became of one message.
 * @property {'accepted'|'deadToken'|'tryLater'|'lost'} result
 * @property {string} [ticket] For asking about its receipt.
 * @property {string} [code] Expo's name for a fault. Its messages are never kept, since they can hold a token.
 * @property {FeedError} [failure] Set when the whole request failed.
 */

const RESULTS = { DeviceNotRegistered: 'deadToken', MessageRateExceeded: 'tryLater' };

const codeSchema = z.string().regex(/^\w{1,60}$/);

// An odd item costs only itself, or the whole batch would be sent twice.
const outcomeSchema = z
  .union([
    z
      .object({ status: z.literal('ok'), id: z.string().optional() })
      .transform(({ id }) => ({ result: 'accepted', ticket: id })),
    z
      .object({ details: z.object({ error: codeSchema }) })
      .transform(({ details: { error } }) => ({ result: RESULTS[error] ?? 'lost', code: error })),
  ])
  .catch({ result: 'lost', code: 'Unknown' });

const receiptsSchema = z.object({ data: z.record(z.string(), outcomeSchema) });

const mixedProjectsSchema = z.object({
  errors: z.array(z.object({ details: z.record(z.string(), z.array(z.string())) })).min(1),
});

/** The tokens that a refusal says belong to some other app. */
function foreignTokensIn(body) {
  try {
    const projects = Object.entries(mixedProjectsSchema.parse(JSON.parse(body)).errors[0].details);
    const foreign = projects.filter(([project]) => !OUR_PROJECT.test(project));
    return foreign.length < projects.length ? foreign.flatMap(([, tokens]) => tokens) : [];
  } catch {
    return [];
  }
}

export function createExpoPush({ settings, feedClient }) {
  const post = (path, body, schema) =>
    feedClient.postJson(`${settings.pushUrl}/${path}`, body, {
      service: EXPO,
      headers: { Authorization: `Bearer ${settings.expoAccessToken}` },
      timeoutMs: TIMEOUT,
      retries: 0,
      schema,
    });

  /** One bad message fails its whole request, and must not keep a warning from the other 99 phones. */
  async function sendAroundFault(messages, { body }) {
    const foreign = foreignTokensIn(body);
    const isForeign = ({ to }) => foreign.includes(to);
    if (messages.some(isForeign)) {
      const ours = await sendBatch(messages.filter((message) => !isForeign(message)));
      return messages.map((message) => (isForeign(message) ? { result: 'deadToken' } : ours.shift()));
    }
    const [first, second] = inBatches(messages, Math.ceil(messages.length / 2));
    return [...(await sendBatch(first)), ...(await sendBatch(second))];
  }

  async function sendBatch(messages) {
    try {
      const schema = z.object({ data: z.array(outcomeSchema).length(messages.length) });
      return (await post('send', messages, schema)).data;
    } catch (failure) {
      if (!(failure instanceof FeedError)) throw failure;
      if (failure.kind === 'rejected' && messages.length > 1) return sendAroundFault(messages, failure);
      return messages.map(() => ({ result: 'tryLater', failure }));
    }
  }

  return {
    /** Gives an Outcome for each message, in order. */
    send: async (messages) =>
      (await Promise.all(inBatches(messages, MESSAGES_PER_REQUEST).map(sendBatch))).flat(),

    /** Gives the Outcomes by ticket. One that is not ready is left out. */
    receipts: async (tickets) => (await post('getReceipts', { ids: tickets }, receiptsSchema)).data,
  };
}
