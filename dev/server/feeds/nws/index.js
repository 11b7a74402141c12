// The National Weather Service's active alerts at a point.
import { floorTo, HOUR } from '../../../../rules/time.js';
import { toIsoSeconds } from '../shared/format.js';
import { squareAround } from '../shared/geometry.js';
import { geoJson, htmlPage, notPlayed, problem, withHeaders } from '../shared/replies.js';
import { hexId } from '../shared/stable.js';
import { ALERT_REACH_M } from './alerts.js';

const PARAMS = ['status', 'point', 'event', 'message_type', 'area', 'zone'];
const TIMES = ['sent', 'effective', 'onset', 'expires', 'ends'];
const POINT = /^(-?\d+(?:\.\d{1,4})?),(-?\d+(?:\.\d{1,4})?)$/;
// What Node's fetch sends when the caller names no app.
const ANONYMOUS_AGENTS = ['', 'node', 'undici'];
const OFFICE = 'NWS Sample Office';

function toFeature(alert, point, origin, now) {
  const id = `urn:oid:2.49.0.1.840.0.${hexId(JSON.stringify(alert))}.001.1`;
  const isWatch = alert.event.endsWith('Watch');
  const sent = floorTo(now, HOUR);
  const properties = {
    '@id': `${origin}/alerts/${id}`,
    '@type': 'wx:Alert',
    id,
    areaDesc: 'Sample County',
    geocode: { SAME: ['000001'], UGC: ['SMC001'] },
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
    parameters: {},
    ...alert,
  };
  for (const name of TIMES) properties[name] &&= toIsoSeconds(properties[name], '+00:00');

  // A watch covers whole forecast zones, and has no outline.
  const geometry = isWatch ? null : { type: 'Polygon', coordinates: [squareAround(point, ALERT_REACH_M)] };
  return { id: properties['@id'], type: 'Feature', geometry, properties };
}

export function nwsService({ alerts, now }) {
  function active({ url, query, headers }) {
    if (ANONYMOUS_AGENTS.includes(headers['user-agent'] ?? '')) return htmlPage(403, 'Access Denied');
    const unknown = [...query.keys()].find((name) => !PARAMS.includes(name));
    if (unknown) return problem(400, 'Bad Request', `Query parameter "${unknown}" is not recognized`);
    if (!query.has('point')) throw notPlayed('alerts without a point');
    const [, lat, lon] = POINT.exec(query.get('point')) ?? [];
    if (!lat) return problem(400, 'Bad Request', 'A point is lat,lon with at most four decimals');

    const point = { lat: Number(lat), lon: Number(lon) };
    const events = query.get('event')?.split(',');
    const body = {
      '@context': { '@version': '1.1' },
      type: 'FeatureCollection',
      features: alerts
        .at(point)
        .filter(({ event }) => !events || events.includes(event))
        .map((alert) => toFeature(alert, point, url.origin, now())),
      title: `Active alerts for ${lat}, ${lon}`,
      // As at the real service, this is no sign of freshness.
      updated: toIsoSeconds(now() - 48 * HOUR, '+00:00'),
    };
    return withHeaders(geoJson(body), { 'Cache-Control': 'public, max-age=30' });
  }

  return { routes: { '/alerts/active': active } };
}
