import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND, toIso } from '../../rules/time.js';
import { FeedError } from '../lib/errors.js';

const WORTH_RETRYING = new Set(['unreachable', 'serverError']);
const FIRST_RETRY_DELAY = 200;
const LONGEST_PAUSE = HOUR;
// Enough for a refusal that lists a whole batch of push tokens.
const LONGEST_ERROR_BODY = 32_000;

/** A time for a query. */
export const toWholeSeconds = (time) => `${toIso(time).slice(0, 19)}Z`;

/** An HTML page comes from a gateway or firewall, and not from the service. */
export const isHtmlPage = ({ body }) => /^\s*</.test(body);

/** For a request's `catch`, where the service's own 404 only means that it does not cover the gauge. */
export function nullIfNotFound(error) {
  if (error.kind === 'notFound' && !isHtmlPage(error)) return null;
  throw error;
}

function kindOfStatus(status) {
  if (status >= 500) return 'serverError';
  if (status === 429) return 'rateLimited';
  if (status === 404) return 'notFound';
  if (status === 401 || status === 403) return 'refused';
  return status >= 400 ? 'rejected' : 'redirected';
}

/** Retry-After is seconds or a date. */
function retryAfterOf(response) {
  const header = response.headers.get('retry-after');
  const ms = /^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - Date.now();
  return Number.isNaN(ms) ? null : Math.min(Math.max(ms, 0), LONGEST_PAUSE);
}

const failureOf = (service, response, body) =>
  new FeedError(service, kindOfStatus(response.status), {
    detail: `HTTP ${response.status}`,
    status: response.status,
    body: body.slice(0, LONGEST_ERROR_BODY),
    retryAfterMs: retryAfterOf(response),
  });

/**
 * The one way out to other services. `getJson(url, options)`, `getText` and `postJson(url, body, options)` take:
 * - `service`: its name in messages, such as 'USGS'
 * - `allowance`: from the request budget. Each try spends one request, and a 429 pauses the service.
 * - `timeoutMs`: for each try, body included
 * - `retries`: further tries after a lost connection or a 5xx
 * - `headers`
 * - `schema` (getJson only): a zod schema that the answer must fit. An empty body is null.
 */
export function createFeedClient({ settings, signal: shutdown, outsideClock }) {
  const userAgent = settings.contact ? `Creekword/1.0 (${settings.contact})` : 'Creekword/1.0';

  async function download(url, { service, method, body, headers, timeoutMs = 30 * SECOND }) {
    if (shutdown.aborted) throw new FeedError(service, 'aborted');
    const request = new AbortController();
    const abort = () => request.abort(new FeedError(service, shutdown.aborted ? 'aborted' : 'timeout'));
    const timer = setTimeout(abort, timeoutMs);
    shutdown.addEventListener('abort', abort);
    const observe = outsideClock?.expectAnswer();
    try {
      const response = await fetch(url, {
        method,
        body,
        headers: { 'User-Agent': userAgent, ...headers },
        // A redirect could hand our key to another host.
        redirect: 'manual',
        signal: request.signal,
      });
      observe?.(response.headers);
      return { response, body: await response.text() };
    } catch (error) {
      throw request.signal.reason ?? new FeedError(service, 'unreachable', { detail: error.cause?.code });
    } finally {
      clearTimeout(timer);
      shutdown.removeEventListener('abort', abort);
    }
  }

  async function tryOnce(url, options) {
    await options.allowance?.take();
    const { response, body } = await download(url, options);
    if (response.ok) return body;
    const failure = failureOf(options.service, response, body);
    if (failure.kind === 'rateLimited') await options.allowance?.pause(failure.retryAfterMs, failure);
    throw failure;
  }

  async function getText(url, { retries = 2, ...options }) {
    for (let retried = 0; ; retried++) {
      try {
        return await tryOnce(url, options);
      } catch (error) {
        if (retried >= retries || !WORTH_RETRYING.has(error.kind) || error.retryAfterMs) throw error;
        await sleep(FIRST_RETRY_DELAY * 3 ** retried);
      }
    }
  }

  async function getJson(url, { schema, headers, ...options }) {
    const text = await getText(url, { ...options, headers: { Accept: 'application/json', ...headers } });
    try {
      const answer = text === '' ? null : JSON.parse(text);
      return schema ? schema.parse(answer) : answer;
    } catch (error) {
      const detail = error.issues ? `unexpected ${error.issues[0].path.join('.') || 'shape'}` : 'not JSON';
      throw new FeedError(options.service, 'malformed', { detail });
    }
  }

  const postJson = (url, body, { headers, ...options }) =>
    getJson(url, {
      ...options,
      method: 'POST',
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json', ...headers },
    });

  return { getJson, getText, postJson };
}
