import { z } from 'zod';
import { SECOND } from '../../../rules/time.js';

const ANSWER_DEADLINE = 10 * SECOND;
// The national download takes a while on one bar of signal.
const BODY_DEADLINE = 60 * SECOND;

const problemSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** `kind` is 'unreachable' or 'server' (both worth retrying), 'rateLimited' or 'rejected'. */
export class BackendError extends Error {
  constructor(
    kind,
    { message = 'No connection', status = null, code = null, retryAfterMs = null, cause } = {},
  ) {
    super(message, { cause });
    Object.assign(this, { kind, status, code, retryAfterMs });
  }
}

function kindOf(status) {
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'server' : 'rejected';
}

export function createBackend({ baseUrl, fetch = globalThis.fetch }) {
  // A phone's fetch has no timeout of its own, and aborting does not always end a hung body.
  async function exchange(path, { method = 'GET', body, authorKey, deadlineMs = ANSWER_DEADLINE }) {
    const controller = new AbortController();
    const within = (ms, promise) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(new Error('Timed out'));
          controller.abort();
        }, ms);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
      });
    const sent = fetch(baseUrl + path, {
      method,
      headers: {
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(authorKey && { 'X-Author-Key': authorKey }),
      },
      body: body && JSON.stringify(body),
      credentials: 'omit',
      signal: controller.signal,
    });
    const response = await within(deadlineMs, sent);
    const text = response.status === 204 ? 'null' : await within(BODY_DEADLINE, response.text());
    const json = JSON.parse(text);
    return { response, text, json, problem: response.ok ? null : problemSchema.parse(json).error };
  }

  return {
    /** Resolves with `{status, body, text, serverTime}`, or rejects with a BackendError. */
    async request(path, options = {}) {
      // Whatever is not our JSON, such as a captive portal's page or a cut-off body, is a failed connection.
      const { response, text, json, problem } = await exchange(path, options).catch((cause) => {
        throw new BackendError('unreachable', { cause });
      });
      const { status, headers } = response;
      if (problem) {
        const retryAfterMs = Number(headers.get('Retry-After')) * SECOND || null;
        throw new BackendError(kindOf(status), { ...problem, status, retryAfterMs });
      }
      return { status, body: json, text, serverTime: Date.parse(headers.get('Date')) || null };
    },
  };
}
