// Which gauges NOAA lists. Each is `{lid, site, name, usgsId, element, datumFt, inService, hasStages,
// hasForecast}`. `element` is what it mainly measures: HG river stage, QR river flow, HP a pool, HM a tide.
import { fullName } from '../../../../rules/gauges/names/index.js';

const POTOMAC_ID = '01646500';
const POTOMAC = { hasForecast: true, floodStages: { action: 5, minor: 10, moderate: 12, major: 14 } };
const PLAIN = { element: 'HG', datumFt: 0, inService: true, hasStages: false, hasForecast: false };

// Dealt out in turn, so that the smallest world has every kind.
const USGS_KINDS = [
  { hasStages: true, hasForecast: true },
  { hasStages: true },
  {},
  { hasStages: true, hasForecast: true, datumFt: 120 },
  { hasStages: true, hasForecast: true, element: 'QR' },
  { hasStages: true },
  {},
  { hasStages: true },
  {},
  { hasStages: true },
];

// No live river gauge. They stand a few miles from a real one and borrow its readings.
const DECOYS = [
  { lid: 'POOL0', name: 'Decoy Lake at the Dam', element: 'HP', datumFt: 800 },
  { lid: 'TIDE0', name: 'Decoy Bay Tide Gauge (in MLLW)', element: 'HM' },
  { lid: 'SHUT0', name: 'Decoy Creek at the Old Bridge', inService: false },
];

/** The last digit is 0, which no gauge of the world's own has. */
function lidAt(index) {
  const letters = [...index.toString(26).padStart(4, '0')].map((digit) => 65 + parseInt(digit, 26));
  return `${String.fromCharCode(...letters)}0`;
}

function makeGauge(site, traits) {
  const gauge = { ...PLAIN, site, name: site.name, usgsId: '', ...traits };
  return gauge.element === 'QR' && !site.params.includes('flow') ? { ...gauge, element: 'HG' } : gauge;
}

/** NOAA's entry for `world.sites[index]`. */
export const usgsGauge = (site, index, traits) =>
  makeGauge(site, { lid: lidAt(index), name: fullName(site.name), usgsId: site.siteId, ...traits });

/**
 * Three in five USGS sites, those with recorded flood stages, and NOAA's own. Unless `mayInvent`, they have
 * what was recorded and nothing more.
 */
export function listGauges(world, mayInvent) {
  let dealt = 0;
  const shared = world.sites.flatMap((site, index) => {
    if (site.noaa) return usgsGauge(site, index, site.noaa);
    if (site.siteId === POTOMAC_ID)
      return usgsGauge(site, index, { lid: 'BRKM2', ...(mayInvent && POTOMAC) });
    if (index % 5 >= 3) return [];
    return usgsGauge(site, index, mayInvent ? USGS_KINDS[dealt++ % USGS_KINDS.length] : {});
  });
  const own = world.noaaOnlySites.map((site, index) =>
    makeGauge(site, {
      lid: site.siteId.replace('NWS-', ''),
      element: index % 10 === 2 ? 'QR' : 'HG',
      hasStages: true,
      hasForecast: index % 4 === 0,
    }),
  );
  const decoys = world.sites
    .slice(-1)
    .flatMap((site) => DECOYS.map((decoy) => makeGauge({ ...site, lat: site.lat + 0.035 }, decoy)));
  return [...shared, ...own, ...decoys];
}
