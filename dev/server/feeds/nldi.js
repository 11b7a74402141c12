// USGS's Network Linked Data Index: a gauge, and the gauges upstream of it.
import { distanceMeters } from '../../../rules/geo.js';
import { round } from './shared/format.js';
import { isOnRiverNetwork, pointGeometry } from './shared/geometry.js';
import { numberIn } from './shared/query.js';
import { rollingQuota } from './shared/quota.js';
import { geoJson, htmlPage, notPlayed, problem, Refusal } from './shared/replies.js';
import { fraction } from './shared/stable.js';
import { locationIdOf } from './usgs/series.js';

const SITES_PATH = '/nldi/linked-data/nwissite';
const DEFAULT_KM = { UM: 100000, UT: 100 };

export const comidOf = (site) => 1 + Math.floor(fraction(site.siteId, 'comid') * 24e6);

function toFeature(site, origin) {
  const id = locationIdOf(site);
  return {
    type: 'Feature',
    geometry: pointGeometry(site),
    properties: {
      identifier: id,
      navigation: `${origin}${SITES_PATH}/${id}/navigation`,
      name: site.name,
      source: 'nwissite',
      sourceName: 'NWIS Surface Water Sites',
      comid: comidOf(site),
      type: 'hydrolocation',
      uri: `${origin}/monitoring-location/${id}`,
      reachcode: String(comidOf(site)).padStart(14, '0'),
      measure: round(fraction(id, 'measure') * 100, 4),
      mainstem: site.levelPath ? `${origin}/ref/mainstems/${site.levelPath}` : null,
    },
    id,
  };
}

function answer({ url, query, headers }, sites) {
  if (!query.has('f') && headers.accept?.includes('text/html')) return htmlPage(200, 'NLDI');
  return geoJson({ type: 'FeatureCollection', features: sites.map((site) => toFeature(site, url.origin)) });
}

export function nldiService({ world, now }) {
  function findSite(id) {
    const site = world.sites.find((candidate) => locationIdOf(candidate) === id);
    if (!site || !isOnRiverNetwork(site)) throw new Refusal(problem(404, 'Not Found', `No feature ${id}`));
    return site;
  }

  /** Out of river order, and with the starting site and a sampling spot that is no gauge among them. */
  function navigate(request) {
    const { id, mode } = request.params;
    if (mode === 'DM' || mode === 'DD') throw notPlayed('downstream navigation');
    const km = request.query.has('distance') ? numberIn(request.query.get('distance')) : DEFAULT_KM[mode];
    if (!DEFAULT_KM[mode] || !(km > 0)) return problem(400, 'Bad Request', 'Invalid mode or distance');

    const start = findSite(id);
    const upstreamIds = new Set(world.upstream(start.siteId));
    const upstream = world.sites.filter(
      (site) => upstreamIds.has(site.siteId) && distanceMeters(start, site) <= km * 1000,
    );
    const samplingSpot = { ...start, siteId: start.siteId.padEnd(15, '7'), name: 'UNNAMED TRIBUTARY' };
    const sites = [start, samplingSpot, ...upstream].sort((a, b) => comidOf(a) - comidOf(b));
    return answer(request, sites);
  }

  const rateLimited = problem(429, 'Too Many Requests', 'The hourly limit is used up');
  const allowanceOf = ({ params }) => ({
    ...(params.mode ? { caller: 'navigation', limit: 1000 } : { caller: 'lookup', limit: 3600 }),
    announced: true,
  });

  return {
    routes: {
      [`${SITES_PATH}/:id`]: (request) => answer(request, [findSite(request.params.id)]),
      [`${SITES_PATH}/:id/navigation/:mode/nwissite`]: navigate,
    },
    quota: rollingQuota({ now, allowanceOf, rateLimited }),
    rateLimited,
  };
}
