// The shapes of rivers, drawn on demand: a whole country's vertices would not be worth their memory.
import { METERS_PER_DEGREE } from '../../../../rules/geo.js';
import { touchesBox } from '../boxes.js';
import { groundAt } from '../land.js';
import { between, createDice, noise, rollsFor } from './random.js';

const SEGMENTS = 40;
const CREEKS_PER_CELL = 2;
const FIRST_CREEK_ID = 10_000_000;
const BANKS_FROM_WIDTH_M = 50;
const DRAINAGE_SQ_MI_BY_ORDER = [0, 5, 50, 180, 600, 3000, 15_000, 80_000, 400_000];

const orderOf = (cell) => DRAINAGE_SQ_MI_BY_ORDER.findLastIndex((least) => cell.drainageSqMi >= least) + 1;
const widthOf = (cell) => Math.min(700, Math.ceil(2.2 * Math.sqrt(cell.basin.cfs)));
const lonScaleAt = ({ lat }) => Math.cos((lat * Math.PI) / 180);
const toCoords = (points) => points.map(({ lon, lat }) => [lon, lat]);
const toMicrodegree = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** The point `meters` to the left of `point`, for someone heading from `behind` to `ahead`. */
function stepAside(point, behind, ahead, meters) {
  const east = (ahead.lon - behind.lon) * lonScaleAt(point);
  const north = ahead.lat - behind.lat;
  const scale = meters / METERS_PER_DEGREE / Math.sqrt(east * east + north * north);
  return {
    lat: toMicrodegree(point.lat + east * scale),
    lon: toMicrodegree(point.lon - (north * scale) / lonScaleAt(point)),
  };
}

/** A Catmull-Rom curve from `b` to `c`, so that a river turns smoothly from one cell to the next. */
const curve = (a, b, c, d, t) =>
  b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));

const guidesOf = (cell) => [
  cell.mainUp ?? cell,
  cell,
  cell.down,
  (cell.down.mainUp === cell && cell.down.down) || cell.down,
];

export function createChannels(seed, nameRiver) {
  const bends = createDice(seed, 'bends');
  const creekDice = createDice(seed, 'creeks');

  /** Vertex `index` of a line between the middle two guides. Wide rivers swing in fewer, longer bends. */
  function meander([a, b, c, d], id, widthM, index) {
    const t = index / SEGMENTS;
    const point = { lat: curve(a.lat, b.lat, c.lat, d.lat, t), lon: curve(a.lon, b.lon, c.lon, d.lon, t) };
    const lengthM = METERS_PER_DEGREE * Math.hypot(c.lat - b.lat, (c.lon - b.lon) * lonScaleAt(b));
    const turns = lengthM / (1800 + 4 * widthM);
    const swing = 0.12 * noise(bends, t * turns, id) + 0.045 * noise(bends, 50 + 3.1 * t * turns, id);
    return stepAside(point, b, c, lengthM * swing * Math.sin(Math.PI * t));
  }

  const trace = (guides, id, widthM) =>
    Array.from({ length: SEGMENTS + 1 }, (_, index) => meander(guides, id, widthM, index));

  /** From a cell to the next one down, or to the shore. */
  function courseOf(cell) {
    const points = trace(guidesOf(cell), cell.id, widthOf(cell));
    if (cell.down.river) return points;
    return points.slice(0, Math.max(2, points.findIndex((point) => groundAt(point) === 'sea') + 1));
  }

  /** Short ungauged creeks that join a course from either side. */
  function creeksOf(cell, course) {
    return Array.from({ length: CREEKS_PER_CELL }, (_, side) => {
      const id = FIRST_CREEK_ID + cell.id * CREEKS_PER_CELL + side;
      const roll = rollsFor(creekDice, id);
      const joinsAt = Math.floor(course.length * between(0.25, 0.7, roll()));
      const abreast = course[Math.floor(joinsAt * between(0.4, 0.9, roll()))];
      const source = stepAside(abreast, cell, cell.down, between(900, 2600, roll()) * (side ? 1 : -1));
      const points = trace([source, source, course[joinsAt], course[joinsAt]], id, 0);
      if (points.some((point) => groundAt(point) !== 'land')) return [];
      return {
        id,
        name: null,
        order: 1,
        levelPath: id,
        drainageSqMi: 2,
        widthM: 2,
        coords: toCoords(points),
      };
    }).flat();
  }

  function reachesOf(cell, minOrder) {
    const course = courseOf(cell);
    const reach = {
      id: cell.id,
      name: nameRiver(cell.river),
      order: orderOf(cell),
      levelPath: cell.river.levelPath,
      drainageSqMi: Math.round(cell.drainageSqMi),
      widthM: widthOf(cell),
      coords: toCoords(course),
    };
    return minOrder > 1 ? [reach] : [reach, ...creeksOf(cell, course)];
  }

  function bankOf(cell) {
    // Running one vertex into the next outline leaves no wedge of land where two meet.
    const course = [...courseOf(cell), ...(cell.down.river ? [courseOf(cell.down)[1]] : [])];
    const side = (meters) =>
      course.map((point, i) => stepAside(point, course[i - 1] ?? point, course[i + 1] ?? point, meters));
    const ring = [...side(-widthOf(cell) / 2), ...side(widthOf(cell) / 2).reverse()];
    return { id: cell.id, rings: [toCoords([...ring, ring[0]])] };
  }

  return {
    /** The vertex that lies `share` of the way from a cell to the next one down. */
    pointAlong: (cell, share) =>
      meander(guidesOf(cell), cell.id, widthOf(cell), Math.floor(share * SEGMENTS)),

    reaches: (terrain, box, minOrder) =>
      terrain
        .cellsAround(box)
        .filter((cell) => cell.river && orderOf(cell) >= minOrder)
        .flatMap((cell) => reachesOf(cell, minOrder))
        .filter(({ coords }) => touchesBox(coords, box)),

    banks: (terrain, box) =>
      terrain
        .cellsAround(box)
        .filter((cell) => cell.river && widthOf(cell) >= BANKS_FROM_WIDTH_M)
        .map(bankOf)
        .filter(({ rings }) => touchesBox(rings[0], box)),
  };
}
