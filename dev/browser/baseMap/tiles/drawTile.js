import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { loadGeography } from './geography.js';
import { townsAt } from './towns.js';

const SIZE = 256;
const BLEED = 0.02;
// The two atlases disagree along the borders by up to this many pixels at zoom 0.
const BORDER_GAP = 0.025;
const geography = loadGeography();

function pathOf(shapes, { z, x, y }, clip) {
  const tiles = 2 ** z;
  const box = [x - BLEED, y - BLEED, x + 1 + BLEED, y + 1 + BLEED].map((edge) => edge / tiles);
  const inTile = (point) => ({ x: (point[0] * tiles - x) * SIZE, y: (point[1] * tiles - y) * SIZE });
  return shapes
    .filter(
      ({ bounds }) => bounds[0] < box[2] && bounds[2] > box[0] && bounds[1] < box[3] && bounds[3] > box[1],
    )
    .flatMap(({ points }) => clip(points, box))
    .filter((points) => points.length > 1)
    .map((points) => simplify(points.map(inTile), 0.4))
    .map((points) => `M${points.map((point) => `${point.x.toFixed(1)} ${point.y.toFixed(1)}`).join(' ')}`)
    .join('');
}

function townNames({ z, x, y }) {
  const isNear = (town) => Math.abs(town.x - x - 0.5) < 0.9 && Math.abs(town.y - y - 0.5) < 0.6;
  const at = (town) => `x="${Math.round((town.x - x) * SIZE)}" y="${Math.round((town.y - y) * SIZE)}"`;
  return townsAt(z)
    .filter(isNear)
    .map((town) => `<text ${at(town)}>${town.name.replaceAll('&', '&amp;')}</text>`)
    .join('');
}

/** One map tile as SVG. The coarse rivers stop at zoom 7, where the app draws its own. */
export function drawTile(tile, { land, sea, line, muted, river }) {
  const area = (shapes) => pathOf(shapes, tile, (points, box) => [clipPolygon(points, box)]);
  const lines = (shapes) => pathOf(shapes, tile, clipPolyline);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}" fill="none" stroke-linejoin="round">
<rect width="${SIZE}" height="${SIZE}" fill="${sea}"/>
<path d="${area(geography.neighbors)}" fill="${land}"/>
<path d="${lines(geography.countries)}" stroke="${land}" stroke-width="${2 ** tile.z * BORDER_GAP}"/>
<path d="${area(geography.nation)}" fill="${land}"/>
<path d="${lines(tile.z >= 6 ? geography.counties : [])}" stroke="${line}" stroke-width="0.8"/>
<path d="${lines(tile.z < 7 ? geography.rivers : [])}" stroke="${river}"/>
<path d="${area(geography.lakes)}" fill="${sea}"/>
<path d="${lines([...geography.states, ...geography.countries])}" stroke="${muted}" stroke-opacity="0.35"/>
<g fill="${muted}" fill-opacity="0.8" font-family="Inter, Helvetica, Arial, sans-serif" font-size="11" text-anchor="middle">${townNames(tile)}</g>
</svg>`;
}
