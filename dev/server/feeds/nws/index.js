// The National Weather Service's active alerts, for the whole country.
import { floorTo, HOUR } from '../../../../rules/time.js';
import { createCoverage } from '../../../../server/domain/alerts/coverage.js';
import { COUNTY_CODES } from '../../../../server/domain/atlas.js';
import { toIsoSeconds } from '../shared/format.js';
import { squareAround } from '../shared/geometry.js';
import { geoJson, htmlPage, notPlayed, problem, withHeaders } from '../shared/replies.js';
import { fraction, hexId, lazily } from '../shared/stable.js';
import { ALERT_REACH_M } from './alerts.js';

const PARAMS = ['status', 'point', 'event', 'message_type', 'area', 'zone'];
const TIMES = ['sent', 'effective', 'onset', 'expires', 'ends'];
// What Node's fetch sends when the caller names no app.
const ANONYMOUS_AGENTS = ['', 'node', 'undici'];
const OFFICE = 'NWS Sample Office';

const VTEC_CODES = {
  'Flash Flood Warning': 'FF.W',
  'Flood Warning': 'FL.W',
  'Flood Advisory': 'FA.Y',
  'Flood Watch': 'FA.A',
};

// Whatever the rivers do, the real list has hundreds of other hazards.
const AT_SEA = Array.from({ length: 24 }, (_, n) => ({
  alert: { event: 'Small Craft Advisory' },
  point: { lat: 20 + n, lon: -140 },
}));

const counties = lazily(() =>
  createCoverage(COUNTY_CODES.map((fips) => ({ fips, polygons: [], counties: [fips] }))),
);

/** One event for each kind of alert at each place, however often it is reissued. */
function vtecOf({ event }, { lat, lon }) {
  const number = String(Math.floor(fraction(`${lat},${lon}`, event) * 10_000)).padStart(4, '0');
  return VTEC_CODES[event] && [`/O.CON.KSMP.${VTEC_CODES[event]}.${number}.000000T0000Z-000000T0000Z/`];
}

function toFeature({ alert, point, byCounty }, origin, now) {
  const county = byCounty ? counties().atPoint(point)[0]?.fips : undefined;
  const id = `urn:oid:2.49.0.1.840.0.${hexId(JSON.stringify([alert, point.lat, point.lon]))}.001.1`;
  const isWatch = alert.event.endsWith('Watch');
  const sent = floorTo(now, HOUR);
  const properties = {
    '@id': `${origin}/alerts/${id}`,
    '@type': 'wx:Alert',
    id,
    areaDesc: 'Sample County',
    geocode: { SAME: [`0${county ?? '00001'}`], UGC: ['SMC001'] },
    affectedZones: [`${origin}/zones/county/SMC001`],
    references: [],
    sent,
    effective: sent,
    onset: sent,
    expires: sent + 4 * HOUR,
    ends: sent + 12 * HOUR,
    status: 'Actual',
    messageType: 'Alert',
    category: 'Met',
    severity: 'Severe',
    certainty: isWatch ? 'Possible' : 'Observed',
    urgency: isWatch ? 'Future' : 'Immediate',
    senderName: OFFICE,
    headline: `${alert.event} issued by ${OFFICE}`,
    description: `* WHAT...A ${alert.event} is in effect.`,
    instruction: isWatch
      ? null
      : 'Keep out of the water and away from its banks. Do not drive\nacross flooded roads.',
    ...alert,
    parameters: { VTEC: vtecOf(alert, point), ...alert.parameters },
  };
  for (const name of TIMES) properties[name] &&= toIsoSeconds(properties[name], '+00:00');

  const geometry = county ? null : { type: 'Polygon', coordinates: [squareAround(point, ALERT_REACH_M)] };
  return { id: properties['@id'], type: 'Feature', geometry, properties };
}

export function nwsService({ alerts, now }) {
  function active({ url, query, headers }) {
    if (ANONYMOUS_AGENTS.includes(headers['user-agent'] ?? '')) return htmlPage(403, 'Access Denied');
    const unknown = [...query.keys()].find((name) => !PARAMS.includes(name));
    if (unknown) return problem(400, 'Bad Request', `Query parameter "${unknown}" is not recognized`);
    if (['point', 'area', 'zone'].some((name) => query.has(name))) throw notPlayed('alerts for one place');

    const events = query.get('event')?.split(',');
    const body = {
      '@context': { '@version': '1.1' },
      type: 'FeatureCollection',
      features: [...alerts.all(), ...AT_SEA]
        .filter(({ alert }) => !events || events.includes(alert.event))
        .map((entry) => toFeature(entry, url.origin, now())),
      title: 'Current watches, warnings, and advisories',
      // As at the real service, this is no sign of freshness.
      updated: toIsoSeconds(now() - 48 * HOUR, '+00:00'),
    };
    return withHeaders(geoJson(body), { 'Cache-Control': 'public, max-age=30' });
  }

  return { routes: { '/alerts/active': active } };
}
