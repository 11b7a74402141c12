// The land as a shaken honeycomb of cells. Its links never cross, and it shows no rows once shaken.
import { METERS_PER_DEGREE } from '../../../../rules/geo.js';
import { greatRivers, groundAt, outlines } from '../land.js';
import { append } from '../lists.js';
import { runoffAt } from './climate.js';
import { DIVIDES } from './divides.js';
import { POTOMAC, POTOMAC_COURSE } from './potomac.js';
import { between, createDice, noise } from './random.js';
import { TOWNS } from './towns.js';

const SQ_MI_PER_SQ_DEGREE = (METERS_PER_DEGREE / 1609.344) ** 2;
const SHAKE = 0.36;
const VALLEY_RESISTANCE = 0.1;

function createLattice({ box: [west, south, east, north], step }, seed) {
  const lonStep = (1.15 * step) / Math.cos(((south + north) * Math.PI) / 360);
  const columns = Math.ceil((east - west) / lonStep);
  const rows = Math.ceil((north - south) / step);
  const shake = createDice(seed, 'shake');
  const hills = createDice(seed, 'hills');

  const rowAt = (lat) => Math.round((lat - south) / step);
  const columnAt = (lon, row) => Math.round((lon - west) / lonStep - (row % 2) / 2);
  const cellIn = (row, column) =>
    row >= 0 && row < rows && column >= 0 && column < columns ? cells[row * columns + column] : undefined;

  const cells = Array.from({ length: rows * columns }, (_, id) => {
    const row = Math.floor(id / columns);
    const lat = south + step * (row + between(-SHAKE, SHAKE, shake(id, 0)));
    const lon = west + lonStep * ((id % columns) + (row % 2) / 2 + between(-SHAKE, SHAKE, shake(id, 1)));
    const relief = noise(hills, lon * 1.1, lat * 1.3) + noise(hills, lon * 3.5, lat * 4.3) + 2 * shake(id, 2);
    const sqDegrees = step * lonStep * Math.cos((lat * Math.PI) / 180);
    return {
      id,
      lat,
      lon,
      ground: groundAt({ lat, lon }),
      resistance: Math.exp(relief),
      areaSqMi: sqDegrees * SQ_MI_PER_SQ_DEGREE * between(0.45, 1.55, shake(id, 3)),
      runoff: runoffAt({ lat, lon }),
      towns: 0,
      isCoastal: false,
      takesBranches: true,
      mustDrainTo: null,
      // What draining the land works out:
      down: null,
      mainUp: null,
      drainageSqMi: 0,
      order: 0,
      basin: null,
      river: null,
    };
  });

  return {
    cells,
    step,
    cellAt: ({ lat, lon }) => cellIn(rowAt(lat), columnAt(lon, rowAt(lat))),

    neighborsOf({ id }) {
      const row = Math.floor(id / columns);
      const column = id % columns;
      const slant = column + (row % 2 ? 1 : -1);
      return [
        cellIn(row, column - 1),
        cellIn(row, column + 1),
        cellIn(row - 1, column),
        cellIn(row - 1, slant),
        cellIn(row + 1, column),
        cellIn(row + 1, slant),
      ];
    },

    /** The cells in a box and two deep around it. */
    cellsAround(box) {
      const found = [];
      for (let row = Math.max(0, rowAt(box[1]) - 2); row <= Math.min(rows - 1, rowAt(box[3]) + 2); row++) {
        const first = Math.max(0, columnAt(box[0], row) - 2);
        const last = Math.min(columns - 1, columnAt(box[2], row) + 2);
        for (let column = first; column <= last; column++) found.push(cellIn(row, column));
      }
      return found;
    },
  };
}

/** A Map from each cell that a course passes, in order, to points of the course inside it. */
function cellsAlong(terrain, course) {
  const passes = new Map();
  for (let i = 1; i < course.length; i++) {
    const [from, to] = [course[i - 1], course[i]];
    const steps = Math.ceil((8 * Math.hypot(to[0] - from[0], to[1] - from[1])) / terrain.step);
    for (let step = 0; step < steps; step++) {
      const point = {
        lon: between(from[0], to[0], step / steps),
        lat: between(from[1], to[1], step / steps),
      };
      const cell = terrain.cellAt(point);
      if (cell) append(passes, cell, point);
    }
  }
  return passes;
}

/** Moves the cells that a course passes onto it and makes them easy going. Returns them in order. */
function carveValley(terrain, course) {
  const passes = cellsAlong(terrain, course);
  for (const [cell, points] of passes) {
    Object.assign(cell, points[Math.floor(points.length / 2)], { resistance: VALLEY_RESISTANCE });
    // A great river runs on through its reservoirs and along the border.
    cell.ground = groundAt(cell) === 'sea' ? 'sea' : 'land';
  }
  return [...passes.keys()];
}

/** `region` is `{box, step}`, with the step in degrees of latitude. */
export function createTerrain(region, seed) {
  const terrain = createLattice(region, seed);
  for (const course of greatRivers()) carveValley(terrain, course);
  for (const divide of DIVIDES) {
    for (const cell of cellsAlong(terrain, divide).keys()) cell.takesBranches = false;
  }
  for (const outline of outlines()) {
    for (const cell of cellsAlong(terrain, outline).keys()) cell.isCoastal = true;
  }
  for (const cell of TOWNS.map(terrain.cellAt).filter(Boolean)) cell.towns++;

  const potomac = carveValley(terrain, POTOMAC_COURSE);
  potomac.forEach((cell, i) => {
    cell.mustDrainTo = potomac[i + 1] ?? null;
    if (cell === terrain.cellAt(POTOMAC))
      Object.assign(cell, { lat: POTOMAC.lat, lon: POTOMAC.lon, takesBranches: false });
  });
  return terrain;
}
