// The Census Bureau's outlines, as the us-atlas package has them. A polygon is a list of rings of `[lon, lat]`.
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { STATE_BY_FIPS } from '../../rules/states.js';

const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json');

const COUNTIES = new Map(atlas.objects.counties.geometries.map((county) => [county.id, county]));
export const COUNTY_CODES = [...COUNTIES.keys()];

// Alaska split Valdez-Cordova in two after the atlas was drawn.
for (const part of ['02063', '02066']) COUNTIES.set(part, COUNTIES.get('02261'));

const COUNTY_WORDS = { LA: ' Parish', AK: '', DC: '', PR: '', VI: '', GU: '', AS: '', MP: '' };
const FIRST_CITY_CODE = '510';

function polygonsOf(shape) {
  const { geometry } = feature(atlas, shape);
  if (!geometry) return [];
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** `{state, polygons}` for each state and territory. */
export const STATE_OUTLINES = atlas.objects.states.geometries.map((shape) => ({
  state: STATE_BY_FIPS.get(shape.id),
  polygons: polygonsOf(shape),
}));

/** `{name, polygons}` for a five-digit FIPS code, or null. */
export function countyOutline(fips) {
  const county = COUNTIES.get(fips);
  if (!county) return null;
  const isCity = fips.slice(2) >= FIRST_CITY_CODE;
  const word = isCity ? '' : (COUNTY_WORDS[STATE_BY_FIPS.get(fips.slice(0, 2))?.code] ?? ' County');
  return { name: county.properties.name + word, polygons: polygonsOf(county) };
}
