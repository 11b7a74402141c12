// The addresses of a gauge outside the app.
export const APP_ID = 'app.creekword';
export const APP_SCHEME = 'creekword';

/** Detail in the app, and a page on the server. Phones are told to open this path in the app. */
export const GAUGE_PATH = '/gauge/';

// The Corps' pages are named by district and code, which a site id does not keep apart.
const AGENCIES = {
  USGS: { name: 'USGS', url: (id) => `https://waterdata.usgs.gov/monitoring-location/${id}/` },
  NWS: { name: 'NOAA', url: (_id, code) => `https://water.noaa.gov/gauges/${code.toLowerCase()}` },
  CODWR: { name: 'Colorado DWR', url: (_id, code) => `https://dwr.state.co.us/Tools/Stations/${code}` },
  USACE: { name: 'the Army Corps', url: () => 'https://water.usace.army.mil/' },
};

/** `{name, url}` of the agency's own page. USGS also publishes gauges under other agencies' ids. */
export function agencyPageOf(siteId) {
  const id = siteId.includes('-') ? siteId : `USGS-${siteId}`;
  const [agency, code] = id.split('-');
  const { name, url } = AGENCIES[agency] ?? AGENCIES.USGS;
  return { name, url: url(id, code) };
}
