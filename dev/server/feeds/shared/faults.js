// A service may shape its own faults with:
//   rateLimited, keyRefused       its replies for those
//   paging                        {sizeParam, pageParams, count(body), leadingTo(body, url, serial)}
import { withParams } from './query.js';
import { htmlPage, problem, withHeaders } from './replies.js';

const ROW_LISTS = ['features', 'gauges', 'data', 'ResultList', 'values'];
const COUNTS = ['numberReturned', 'numberMatched'];

/** `body` with its list of rows changed, and its counts kept true. A body with no list is its own one row. */
function changeRows(body, change) {
  if (Array.isArray(body)) return change(body);
  const list = ROW_LISTS.find((name) => body[name]);
  if (!list) return change([body]).at(-1) ?? {};
  const changed = { ...body, [list]: change(body[list]) };
  for (const count of COUNTS.filter((name) => name in body)) {
    changed[count] = changed[list].length && body[count] + changed[list].length - body[list].length;
  }
  return changed;
}

/** A row that keeps its ids, so that it is not simply ignored, and holds nonsense everywhere else. */
function garble(row) {
  const entries = Object.entries(row).map(([name, value]) => {
    if (name === 'properties') return [name, garble(value)];
    return [name, name.endsWith('_id') ? value : { garbled: true }];
  });
  return Object.fromEntries(entries);
}

const isCsv = (body) => typeof body === 'string';

function withoutRows(body) {
  if (isCsv(body)) return body.slice(0, body.indexOf('\n') + 1);
  const empty = changeRows(body, () => []);
  return { ...empty, ...(body.links && { links: [] }), ...(body.next && { next: null }) };
}

/** Every good row stays. */
function withMalformedRow(body) {
  if (isCsv(body)) return body.replace('\r\n', '\r\nA row,that is,too short\r\n');
  return changeRows(body, (rows) => rows.toSpliced(Math.ceil(rows.length / 2), 0, garble(rows[0] ?? {})));
}

const changeBody = (reply, change) => (reply.status === 200 ? { ...reply, body: change(reply.body) } : reply);
const serverError = () => htmlPage(500, 'Internal Server Error');
const redirect = (url) => withHeaders(htmlPage(302, 'Found'), { Location: url.href });

function changeQuery(request, params) {
  const url = withParams(request.url, params);
  return { ...request, url, query: url.searchParams };
}

const isFirstPage = (paging, query) => paging.pageParams.every((name) => (query.get(name) ?? '0') === '0');

/** The page less its last row, so that even a small answer has a page after it. */
function shortPage({ service: { paging }, request, answer }) {
  const whole = answer(request);
  if (whole.status !== 200 || paging.count(whole.body) < 2) return whole;
  return answer(changeQuery(request, { [paging.sizeParam]: paging.count(whole.body) - 1 }));
}

// A service without pages gets the nearest thing: a 500, a redirect to another host, a redirect loop.
const FAULTS = {
  hang: () => ({ delivery: 'never' }),
  serverError,
  html: () => htmlPage(200, 'Down for maintenance'),
  cutShort: ({ request, answer }) => ({ ...answer(request), delivery: 'half' }),
  refusedKey: ({ service }) => service.keyRefused ?? htmlPage(403, 'Access Denied'),
  empty: ({ request, answer }) => changeBody(answer(request), withoutRows),
  malformedRow: ({ request, answer }) => changeBody(answer(request), withMalformedRow),

  rateLimit({ service, fault }) {
    const reply = service.rateLimited ?? problem(429, 'Too Many Requests', 'Rate limit exceeded');
    return withHeaders(reply, { 'Retry-After': fault.retryAfterSeconds ?? 60 });
  },

  failPage2: serverError,

  foreignNext(context) {
    const { service, request, foreignUrl, serial } = context;
    const elsewhere = new URL(request.url.pathname, foreignUrl);
    if (!service.paging) return redirect(elsewhere);
    return changeBody(shortPage(context), (body) => service.paging.leadingTo(body, elsewhere, serial));
  },

  endless({ service: { paging }, request, answer, serial }) {
    if (!paging) return redirect(request.url);
    const firstPage = Object.fromEntries(paging.pageParams.map((name) => [name, null]));
    return changeBody(answer(changeQuery(request, { ...firstPage, [paging.sizeParam]: 1 })), (body) => ({
      ...paging.leadingTo(body, request.url, serial),
      ...('numberMatched' in body && { numberMatched: Number.MAX_SAFE_INTEGER }),
    }));
  },
};

function matches(match = '', { href }) {
  if (typeof match === 'function') return match(href);
  return typeof match === 'string' ? href.includes(match) : href.search(match) >= 0;
}

export function createFaults({ services, foreignUrl }) {
  const active = new Map();
  let serial = 0;

  return {
    /**
     * `fault` is `{kind, times?, match?, retryAfterSeconds?}`, or null to mend the service. It strikes `times`
     * requests, or all, among those whose URL fits `match`: a piece of text, a RegExp or a function.
     */
    set(name, fault) {
      if (!services[name]) throw new Error(`No service "${name}". Use ${Object.keys(services).join(', ')}.`);
      if (fault && !FAULTS[fault.kind]) {
        throw new Error(`No fault "${fault.kind}". Use ${Object.keys(FAULTS).join(', ')}.`);
      }
      active.set(name, fault && { ...fault, times: fault.times ?? Infinity });
    },

    reset: () => active.clear(),

    /** The reply of `answer(request)`, as the service's fault leaves it. */
    answer(name, request, answer) {
      const fault = active.get(name);
      if (!fault?.times || !matches(fault.match, request.url)) return answer(request);

      const service = services[name];
      const context = { service, request, answer, fault, foreignUrl, serial: ++serial };
      if (fault.kind === 'failPage2' && service.paging && isFirstPage(service.paging, request.query)) {
        return shortPage(context);
      }
      fault.times -= 1;
      return FAULTS[fault.kind](context);
    },
  };
}
