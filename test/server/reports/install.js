import { randomUUID } from 'node:crypto';
import { areaOf } from '../../../rules/geo.js';

/** A request's `{status, headers, text, body}`. */
export async function call(url, options) {
  const response = await fetch(url, options);
  const text = await response.text();
  return { status: response.status, headers: response.headers, text, body: text ? JSON.parse(text) : null };
}

/** A valid report from a gauge's site, or from any `{lat, lon}`. */
export function draftAt(place, changes) {
  const { lat, lon } = areaOf(place);
  return {
    id: randomUUID(),
    siteId: place.siteId ?? null,
    areaLat: lat,
    areaLon: lon,
    clarity: 'clear',
    ...changes,
  };
}

/** One phone, talking to the server at `url`. */
export function createInstall(url, key = randomUUID()) {
  const headers = { 'X-Author-Key': key, 'Content-Type': 'application/json' };
  return {
    key,
    post: (draft) => call(`${url}/reports`, { method: 'POST', headers, body: JSON.stringify(draft) }),
    addWeather: (id, weather) =>
      call(`${url}/reports/${id}/weather`, { method: 'PUT', headers, body: JSON.stringify(weather) }),
    flag: (id, address = '127.0.0.1') =>
      call(`${url}/reports/${id}/flag`, {
        method: 'POST',
        headers: { ...headers, 'X-Forwarded-For': address },
      }),
    remove: (id) => call(`${url}/reports/${id}`, { method: 'DELETE', headers }),
    list: async (query) => (await call(`${url}/reports?${new URLSearchParams(query)}`)).body.reports,
  };
}

/** `{201: 1, 429: 49}` */
export function countStatuses(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
