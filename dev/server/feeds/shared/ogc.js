// What USGS's two OGC API Features services, Water Data and the fabric, have in common.
import { numberIn, parseBox, withParams } from './query.js';
import { json, Refusal } from './replies.js';

const COUNTS = { limit: { usual: 10, least: 1 }, offset: { usual: 0, least: 0 } };

const refusal = (status, code, description) => new Refusal(json({ code, type: code, description }, status));

export const invalidParameter = (description) => refusal(400, 'InvalidParameterValue', description);

export function findCollection(collections, name) {
  if (!Object.hasOwn(collections, name)) throw refusal(404, 'NotFound', 'Collection not found');
  return collections[name];
}

/** `limit` or `offset`. */
export function readCount(params, name) {
  const { usual, least } = COUNTS[name];
  const count = name in params ? numberIn(params[name]) : usual;
  if (!Number.isInteger(count) || count < least) throw invalidParameter(`Invalid ${name}`);
  return count;
}

export function readBox(text) {
  const box = parseBox(text);
  if (!box) throw invalidParameter('bbox should be 4 numbers (minx,miny,maxx,maxy)');
  return box;
}

/** The `{name, read}` of each field that `properties` asks for. */
export function readFields(params, fields) {
  return (params.properties?.split(',') ?? Object.keys(fields)).map((name) => {
    if (!Object.hasOwn(fields, name)) throw invalidParameter(`unknown property: ${name}`);
    return { name, read: fields[name] };
  });
}

export function propertiesOf(row, fields, now) {
  const properties = {};
  for (const { name, read } of fields) properties[name] = read(row, now);
  return properties;
}

export const nextLink = (url, params) => ({
  type: 'application/geo+json',
  rel: 'next',
  title: 'Items (next)',
  href: withParams(url, params).href,
});

/** A page's links. `nextParams` is what the next page's URL changes, or null on the last page. */
export const pageLinks = (url, nextParams) => [
  { type: 'application/geo+json', rel: 'self', title: 'This document as GeoJSON', href: url.href },
  ...(nextParams ? [nextLink(url, nextParams)] : []),
  {
    type: 'application/json',
    rel: 'collection',
    title: 'The collection',
    href: url.origin + url.pathname.replace(/\/items$/, ''),
  },
];
