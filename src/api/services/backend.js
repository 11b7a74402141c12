import pTimeout from 'p-timeout';
import { z } from 'zod';
import { SECOND } from '../../../rules/time.js';

const ANSWER_TIMEOUT = 10 * SECOND;
// The national download takes a while on one bar of signal.
const BODY_TIMEOUT = 60 * SECOND;

const problemSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** `kind` is 'unreachable', 'server', 'pending' (the server is fetching it), 'rateLimited' or 'rejected'. */
export class BackendError extends Error {
  constructor(
    kind,
    { message = 'No connection', status = null, code = null, retryAfterMs = null, cause } = {},
  ) {
    super(message, { cause });
    Object.assign(this, { kind, status, code, retryAfterMs });
  }
}

/** An answer of the wrong shape counts as the server's failure. It is logged, since our schema may be at fault. */
export function parseAnswer(schema, body) {
  const { data, error: cause } = schema.safeParse(body);
  if (!cause) return data;
  console.error('Unexpected answer', cause);
  throw new BackendError('server', { message: 'Unexpected answer', cause });
}

function kindOf(status) {
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'server' : 'rejected';
}

// A proxy in front of a server that is down answers with a page of its own. 511 is a captive portal's.
const isProxyFailure = ({ status }, text) =>
  status >= 500 && status !== 511 && !text.startsWith('{"error":{');

const toRequestInit = ({ method = 'GET', body, headers, authorKey, background }) => ({
  method,
  headers: {
    Accept: 'application/json',
    ...(body && { 'Content-Type': 'application/json' }),
    ...(authorKey && { 'X-Author-Key': authorKey }),
    ...(background && { 'X-Background': '1' }),
    ...headers,
  },
  body: body && JSON.stringify(body),
  credentials: 'omit',
});

export function createBackend({ baseUrl, fetch = globalThis.fetch }) {
  // A phone's fetch has no timeout of its own, and aborting does not always end a hung body.
  async function exchange(path, init, timeoutMs) {
    const controller = new AbortController();
    function giveUp() {
      controller.abort();
      throw new Error('Timed out');
    }
    const within = (milliseconds, promise) => pTimeout(promise, { milliseconds, fallback: giveUp });
    const response = await within(timeoutMs, fetch(baseUrl + path, { ...init, signal: controller.signal }));
    const text = response.status === 204 ? 'null' : await within(BODY_TIMEOUT, response.text());
    if (isProxyFailure(response, text))
      return { response, problem: { message: 'The server is not answering' } };
    const json = JSON.parse(text);
    return { response, text, json, problem: response.ok ? null : problemSchema.parse(json).error };
  }

  return {
    baseUrl,
    /** Resolves with `{status, body, text, serverTime}`, or rejects with a BackendError. */
    async request(path, { timeoutMs = ANSWER_TIMEOUT, ...options } = {}) {
      const exchanged = exchange(path, toRequestInit(options), timeoutMs);
      // Whatever is not our JSON, such as a captive portal's page or a cut-off body, is a failed connection.
      const { response, text, json, problem } = await exchanged.catch((cause) => {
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
