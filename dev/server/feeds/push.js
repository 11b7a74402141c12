// Expo's push service, and the phones behind it. It follows Expo's guide, and has not been compared with the service.
import { randomUUID } from 'node:crypto';
import { json, Router } from 'express';
import { DAY } from '../../../rules/time.js';

export const PUSH_PATH = '/--/api/v2/push';
export const ACCESS_TOKEN = 'stand-in-access-token';

const OUR_PROJECT = '@sample/creekword';
const MAX_MESSAGES = 100;
const MAX_RECEIPTS = 1000;
const MAX_MESSAGE_BYTES = 4096;

const refusal = (status, code, details) => ({
  status,
  body: { errors: [{ code, message: `The request failed with ${code}.`, details }] },
});

// As at the real service, the message gives away the token.
const failedItem = (error, token) => ({
  status: 'error',
  message: `${error}: "${token}"`,
  details: { error },
});

export function createPushService({ now }) {
  const requests = [];
  const delivered = [];
  const receipts = new Map();
  const faults = new Map();

  /** The token's fault of this kind, if it still strikes. */
  function strike(token, kind) {
    const fault = faults.get(token);
    return fault?.[kind] && fault.times-- > 0 ? fault[kind] : null;
  }

  function accept(message) {
    const { to } = message;
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const ticketError = isTooBig ? 'MessageTooBig' : strike(to, 'ticket');
    if (ticketError) return failedItem(ticketError, to);

    const id = randomUUID();
    const receiptError = strike(to, 'receipt');
    receipts.set(id, { at: now(), receipt: receiptError ? failedItem(receiptError, to) : { status: 'ok' } });
    if (!receiptError) delivered.push({ ...message, id });
    return { status: 'ok', id };
  }

  function send(body) {
    const messages = [body].flat();
    if (messages.some((message) => typeof message?.to !== 'string')) return refusal(400, 'VALIDATION_ERROR');
    if (messages.length > MAX_MESSAGES) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');

    const tokens = [...new Set(messages.map(({ to }) => to))];
    const byProject = {};
    for (const token of tokens) (byProject[faults.get(token)?.project ?? OUR_PROJECT] ??= []).push(token);
    if (Object.keys(byProject).length > 1) return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', byProject);
    if (!byProject[OUR_PROJECT]) return refusal(403, 'UNAUTHORIZED');

    const status = tokens.map((token) => strike(token, 'status')).find(Boolean);
    const code = { 400: 'VALIDATION_ERROR', 429: 'TOO_MANY_REQUESTS' }[status] ?? 'INTERNAL_SERVER_ERROR';
    return status ? refusal(status, code) : { status: 200, body: { data: messages.map(accept) } };
  }

  function getReceipts({ ids }) {
    if (!Array.isArray(ids)) return refusal(400, 'VALIDATION_ERROR');
    if (ids.length > MAX_RECEIPTS) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
    const kept = ids.filter((id) => now() - receipts.get(id)?.at <= DAY);
    return {
      status: 200,
      body: { data: Object.fromEntries(kept.map((id) => [id, receipts.get(id).receipt])) },
    };
  }

  const routes = Router().use(json({ limit: '1mb' }));
  for (const [name, route] of Object.entries({ send, getReceipts })) {
    routes.post(`/${name}`, (req, res) => {
      const isOurs = req.get('Authorization') === `Bearer ${ACCESS_TOKEN}`;
      const { status, body } = isOurs ? route(req.body) : refusal(401, 'UNAUTHORIZED');
      requests.push({ name, body: req.body, status });
      res.status(status).json(body);
    });
  }
  // Not Expo's: a browser has no Apple or Google to wake it, so it asks.
  routes.get('/delivered', (req, res) => res.json(delivered.filter(({ to }) => to === req.query.token)));

  return {
    routes,
    /** `{name, body, status}` for each request. */
    requests,
    /** The messages that reached a phone. */
    delivered,

    /**
     * What goes wrong for a token, `times` times or always: `{status}` fails each request that holds it,
     * `{ticket}` or `{receipt}` is an error's name, and `{project}` makes it another app's.
     */
    setFault: (token, fault) => faults.set(token, { times: Infinity, ...fault }),

    reset() {
      for (const list of [requests, delivered]) list.length = 0;
      faults.clear();
    },
  };
}
