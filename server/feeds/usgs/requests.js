// What every request to USGS needs: the key, paging that ends, and splitting of what is too much.
import { z } from 'zod';
import { SECOND } from '../../../rules/time.js';
import { isHtmlPage } from '../client.js';
import { FeedError } from '../../lib/errors.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { rowsThatFit, uncheckedRows } from '../rows.js';

const TIMEOUT = 90 * SECOND;
// Room for over ten times today's catalog, whose pages are full. Pages that bring few rows are given up on sooner.
const MAX_PAGES = 60;
const MAX_THIN_PAGES = 12;
const THIN_UNDER_ROWS = 10_000;
const MAX_ROWS_PER_PAGE = 50_000;
const ROWS_PER_TURN = 1000;

const itemsSchema = z.object({
  features: uncheckedRows,
  links: z.array(z.object({ rel: z.string().optional(), href: z.string() })).default([]),
});

/**
 * The rows of every page that fit `rowSchema`. `nextUrl(page)` gives a URL, or null at the end.
 * A `connection` is `{service, feedClient, baseUrl, apiKey, allowance}`.
 */
export async function readPages(connection, firstUrl, { pageSchema, rowSchema, nextUrl }) {
  const { service, feedClient, apiKey, allowance } = connection;
  const headers = apiKey ? { 'X-Api-Key': apiKey } : {};
  const options = { service, allowance, headers, schema: pageSchema, timeoutMs: TIMEOUT };
  const unreadable = (detail) => new FeedError(service, 'malformed', { detail });
  const rows = [];
  const visited = new Set();
  let thinPages = 0;
  let url = firstUrl;
  while (url) {
    if (url.origin !== firstUrl.origin) throw unreadable('its next page is on another host');
    if (visited.has(url.href) || visited.size === MAX_PAGES || thinPages === MAX_THIN_PAGES) {
      throw unreadable('its pages never end');
    }
    visited.add(url.href);
    const page = await feedClient.getJson(url.href, options);
    if (page.features.length < THIN_UNDER_ROWS) thinPages++;
    for (let from = 0; from < page.features.length; from += ROWS_PER_TURN) {
      await letRequestsIn();
      rows.push(...rowsThatFit(rowSchema, page.features.slice(from, from + ROWS_PER_TURN)));
    }
    url = nextUrl(page);
  }
  return rows;
}

/** The rows of an OGC collection that match `query`. */
export function readItems(connection, collection, query, rowSchema) {
  const url = new URL(`${connection.baseUrl}/ogcapi/v1/collections/${collection}/items`);
  url.search = new URLSearchParams({ f: 'json', limit: MAX_ROWS_PER_PAGE, ...query });

  // A last page that is exactly full links on by offset, and that link leads back to page 2.
  function nextUrl({ links }) {
    const next = links.find(({ rel, href }) => rel === 'next' && href.includes('cursor='));
    return next ? new URL(next.href, url) : null;
  }
  return readPages(connection, url, { pageSchema: itemsSchema, rowSchema, nextUrl });
}

// A query cancelled for its length is a 400, and an overlong URL is a 414 or a firewall's HTML page.
const askedTooMuch = ({ kind, status, body }) =>
  kind === 'timeout' ||
  status === 504 ||
  status === 414 ||
  (status === 403 && isHtmlPage({ body })) ||
  (status === 400 && /cancel/i.test(body));

/** The rows of `read(ids)`, asked for in halves whenever USGS finds a request too much. */
export async function readSplitting(ids, read) {
  try {
    return await read(ids);
  } catch (error) {
    if (ids.length < 2 || !askedTooMuch(error)) throw error;
    const half = Math.ceil(ids.length / 2);
    const first = await readSplitting(ids.slice(0, half), read);
    return first.concat(await readSplitting(ids.slice(half), read));
  }
}
