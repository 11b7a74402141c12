import { existsSync } from 'node:fs';
import { number, orBlank } from './fields.js';
import { readTable } from './table.js';

const CATEGORIES = ['action', 'minor', 'moderate', 'major'];

function noaaId(text) {
  if (!/^[a-z0-9]{5}$/i.test(text)) throw new Error("Expected NOAA's five-character id, such as MVEW1.");
  return text.toUpperCase();
}

/** A Map from site to NOAA's `{lid, floodStages: {action, minor, moderate, major}}`, in feet or null. */
export async function loadFloodStages(path, listedSite) {
  const noaaBySite = new Map();
  if (!existsSync(path)) return noaaBySite;
  const fields = {
    site_no: listedSite,
    lid: noaaId,
    ...Object.fromEntries(CATEGORIES.map((name) => [name, orBlank(number)])),
  };
  await readTable(path, { fields }, ({ site_no: siteId, lid, ...floodStages }) => {
    noaaBySite.set(siteId, { lid, floodStages });
  });
  return noaaBySite;
}
