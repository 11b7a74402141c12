import { STATE_BY_CODE } from '../../../../rules/states.js';
import { stateAt } from '../land.js';
import { timeZoneOf } from '../timeZones.js';
import { number, numberFrom, orBlank, siteNumber, words } from './fields.js';
import { readTable } from './table.js';

function stateCode(text) {
  if (!STATE_BY_CODE.has(text.toUpperCase())) throw new Error('Expected a two-letter code such as WA.');
  return text.toUpperCase();
}

function toSite({ site_no: siteId, name, lat, lon, state, drainage_sq_mi: drainageSqMi }) {
  const stateCd = state ?? stateAt({ lat, lon });
  const timeZone = timeZoneOf(stateCd, { lat, lon });
  return { siteId, name, lat, lon, stateCd, drainageSqMi, timeZone, params: [], levelPath: null };
}

/** Gives the `sites` that have a position, and `listedSite`, the field for other files' site numbers. */
export async function loadSites(path) {
  const rows = new Map();
  const numberBySpelling = new Map();
  const fields = {
    site_no(text) {
      if (rows.has(siteNumber(text))) throw new Error('It is listed twice.');
      return siteNumber(text);
    },
    name: words,
    lat: orBlank(numberFrom(-90, 90)),
    lon: orBlank(numberFrom(-180, 180)),
    state: orBlank(stateCode),
    drainage_sq_mi: orBlank(number),
  };
  await readTable(path, { fields, optional: ['state', 'drainage_sq_mi'] }, (row) => {
    rows.set(row.site_no, row);
    numberBySpelling.set(row.site_no, row.site_no).set(row.site_no.replace(/^0+/, ''), row.site_no);
  });

  return {
    sites: [...rows.values()].filter(({ lat, lon }) => lat !== null && lon !== null).map(toSite),
    listedSite(text) {
      const siteId = numberBySpelling.get(text);
      if (!siteId) throw new Error('Expected a site that sites.csv lists, leading zeros included.');
      return siteId;
    },
  };
}
