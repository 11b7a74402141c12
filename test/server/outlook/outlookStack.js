import { DAY, HOUR } from '../../../rules/time.js';
import { scriptedWorld, START, startGauges } from '../gauges/gaugeStack.js';

export { START };

export const MAIN = '02000000';
export const OWN = 'NWS-OWNW1';
export const HEIGHT_ONLY = 'NWS-LOWW1';

export const STAGES = { action: 9, minor: 10, moderate: 12, major: 14 };
export const FORECAST = [
  { t: START + 6 * HOUR, flow: 900, height: 9 },
  { t: START + DAY, flow: 2000, height: 9.5 },
  { t: START + 3 * DAY, flow: 700, height: 8.5 },
];

/** Four USGS gauges up one river from MAIN, of which NOAA does not list the last, and two of NOAA's own. */
function riverScripts() {
  const onRiver = (place, lat) => ({ name: `PINE RIVER AT ${place}, WA`, lat, flow: 400, height: 8 });
  const rising = (t) => Math.max(10, 1430 + (100 * (t - START)) / HOUR);
  return {
    [MAIN]: onRiver('MOUTH', 47),
    '02000001': onRiver('ASH', 47.1),
    '02000002': onRiver('ELM', 47.2),
    '02000003': onRiver('OAK', 47.3),
    [OWN]: { name: 'Cold Creek near Fir', lat: 46, flow: rising, height: 3 },
    [HEIGHT_ONLY]: { name: 'Low Creek at Yew', lat: 46, lon: -100, stateCd: 'ND', height: -0.4 },
  };
}

/** A stack with `scripts` for its rivers, which a test may change, and a forecast at MAIN. */
export async function startOutlook(t, { moreScripts, ...options } = {}) {
  const scripts = { ...riverScripts(), ...moreScripts };
  const scripted = scriptedWorld(scripts);
  const world = {
    ...scripted,
    // Without a future, the stand-in makes up no forecasts of its own.
    readings: (siteId, param, from, to) =>
      from > START + 99 * DAY ? [] : scripted.readings(siteId, param, from, to),
    upstream: (siteId) => Object.keys(scripts).filter((other) => other > siteId),
    rainMm: () => 0.5,
  };
  const stack = await startGauges(t, scripts, { world, ...options });
  stack.feeds.setForecast(MAIN, { points: FORECAST, issuedAt: START - HOUR, floodStages: STAGES });
  if (options.loaded !== false) await stack.refreshFloods();
  return Object.assign(stack, {
    scripts,
    outlook: (siteId = MAIN) => stack.get(`/gauges/${siteId}/outlook`),
    alerts: (siteId = MAIN) => stack.call(`/gauges/${siteId}/alerts`),
    siteIds: async () => (await stack.get('/gauges?bbox=-130,40,-90,50')).gauges.map((gauge) => gauge.siteId),
  });
}

/** Every fault that leaves a request with no answer to use, but for a hang. */
export const OUTRIGHT_FAULTS = [
  'rateLimit',
  'serverError',
  'html',
  'cutShort',
  'failPage2',
  'refusedKey',
  'foreignNext',
  'endless',
];
