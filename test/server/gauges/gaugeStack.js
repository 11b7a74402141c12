// A stack whose rivers a test writes itself, on a clock that moves only when told to.
import { PARAMS } from '../../../rules/parameters.js';
import { DAY, floorTo, QUARTER_HOUR } from '../../../rules/time.js';
import { startStack } from '../../support/stack.js';
import { waitFor } from '../plumbing/waitFor.js';

/** Noon in Washington. */
export const START = Date.parse('2027-01-20T20:00Z');

function readingAt(sensor, t) {
  const value = typeof sensor === 'function' ? sensor(t) : sensor;
  if (value === undefined) return [];
  return typeof value === 'string' ? { t, value: null, qualifier: value } : { t, value, qualifier: null };
}

/**
 * `scripts` maps a site id to `{flow, height, temperature, median, years, ...site fields}`. A sensor is a
 * number, a qualifier such as 'ICE', or a function from a quarter-hour to one of those or to no reading.
 * A median is a number, or a function of month and day. A script may be changed while the stack runs.
 */
export function scriptedWorld(scripts) {
  const sites = Object.entries(scripts).map(([siteId, script]) => ({
    siteId,
    name: `CREEK ${siteId} NEAR TOWN, WA`,
    lat: 47,
    lon: -122,
    stateCd: 'WA',
    drainageSqMi: 10,
    timeZone: { abbreviation: 'PST', daylightSaving: true },
    params: PARAMS.filter((param) => param in script),
    ...script,
  }));

  function readings(siteId, param, from, to) {
    const first = -floorTo(-from, QUARTER_HOUR);
    const times = Array.from({ length: (to - first) / QUARTER_HOUR + 1 }, (_, n) => first + n * QUARTER_HOUR);
    return times.flatMap((t) => readingAt(scripts[siteId][param], t));
  }

  function latest(siteId, param, now) {
    const lastWithin = (ms) => readings(siteId, param, now - ms, now).at(-1);
    return lastWithin(QUARTER_HOUR) ?? lastWithin(40 * DAY) ?? null;
  }

  function normals(siteId, month, day) {
    const { median = 100, years = 30 } = scripts[siteId];
    const p50 = typeof median === 'function' ? median(month, day) : median;
    return p50 === null ? null : { p10: null, p25: p50 / 2, p50, p75: p50 * 2, p90: null, years };
  }

  const site = (siteId) => sites.find((candidate) => candidate.siteId === siteId);
  const sitesOf = (pattern) => sites.filter(({ siteId }) => pattern.test(siteId));
  const others = {
    noaaOnlySites: sitesOf(/^NWS-/),
    coloradoSites: sitesOf(/^CODWR-/),
    damSites: sitesOf(/^USACE-/),
  };
  return {
    sites: sitesOf(/^(?!NWS-|CODWR-|USACE-)/),
    ...others,
    site,
    readings,
    latest,
    normals,
    upstream: () => [],
    rainMm: () => 0,
  };
}

/** `count` copies of a script, with the site ids 12000000 and up. */
export const copiesOf = (script, count) =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [12_000_000 + n, { ...script }]));

/** A stack with helpers for the gauge routes. It closes when the test `t` ends. */
export async function startGauges(t, scripts, { at = START, ...options } = {}) {
  const stack = await startStack({ world: scriptedWorld(scripts), now: () => at, ...options });
  t.after(stack.close);

  async function call(path, headers) {
    const response = await fetch(stack.url + path, { headers });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  const get = async (path) => (await call(path)).body;

  return Object.assign(stack, {
    call,
    get,
    gauge: async (siteId) => (await get(`/gauges/${siteId}`)).gauge,
    series: (siteId, query = '') => get(`/gauges/${siteId}/series?${query}`),

    /** The first answer that is not "still loading", and that `isWanted`. */
    playback: (state = 'WA', isWanted = () => true) =>
      waitFor(async () => {
        const { status, body } = await call(`/playback?state=${state}`);
        return status !== 202 && isWanted(body) && body;
      }),

    /** The URLs that USGS has been asked for since this was last called. */
    takeRequests: (service = 'usgs') =>
      stack.feeds.requests
        .splice(0)
        .filter((request) => request.service === service)
        .map(({ url }) => url),

    warnings: () => stack.logs.filter(({ level }) => level >= 40),
  });
}

export const isForReadings = (url) => url.includes('/continuous/');

export const pick = (object, ...keys) => keys.map((key) => object[key]);

/** A chart's value at a time. */
export const valueAt = (series, param, time) =>
  series[param][(time - Date.parse(series.start)) / QUARTER_HOUR];
