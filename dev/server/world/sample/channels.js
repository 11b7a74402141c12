// The shapes of rivers, drawn on demand: a whole country's vertices would not be worth their memory.
import { touchesBox } from '../boxes.js';
import { groundAt } from '../land.js';
import { meander, pointBetween, stepAside } from './meanders.js';
import { between, createDice, rollsFor } from './random.js';

const RIVER_SEGMENTS = 56;
const CREEK_SEGMENTS = 24;
const FIRST_CREEK_ID = 10_000_000;
const BANKS_FROM_WIDTH_M = 50;

const widthOf = (cell) => Math.min(700, Math.ceil(2.2 * Math.sqrt(cell.basin.cfs)));
const toCoords = (points) => points.map(({ lon, lat }) => [lon, lat]);

function streamOf(cell) {
  const { id, mainUp, down } = cell;
  const beyond = down.mainUp === cell ? down.down : down;
  return { id, guides: [mainUp ?? cell, cell, down, beyond], widthM: widthOf(cell) };
}

/** Draws the rivers of one terrain. */
export function createChannels({ seed, terrain, nameRiver }) {
  const bends = createDice(seed, 'bends');
  const creeks = createDice(seed, 'creeks');

  const trace = (stream, segments) =>
    Array.from({ length: segments + 1 }, (_, index) => meander(bends, stream, index / segments));

  /** From a cell to the next one down, or to the shore. */
  function courseOf(cell) {
    const points = trace(streamOf(cell), RIVER_SEGMENTS);
    if (cell.down.river) return points;
    const firstAtSea = points.findIndex((point) => groundAt(point) === 'sea');
    return points.slice(0, Math.max(2, firstAtSea + 1));
  }

  /** An ungauged creek from each side. It rises toward the cell on that side, where no river runs. */
  function creeksOf(cell, course) {
    const besideNext = terrain.neighborsOf(cell.down);
    const sides = terrain.neighborsOf(cell).filter((side) => side?.river && besideNext.includes(side));
    return sides.flatMap((side, index) => {
      const id = FIRST_CREEK_ID + 2 * cell.id + index;
      const roll = rollsFor(creeks, id);
      const mouth = course[Math.floor(course.length * between(0.45, 0.7, roll()))];
      const abreast = course[Math.floor(course.length * between(0.3, 0.5, roll()))];
      const source = pointBetween(abreast, side, between(0.25, 0.42, roll()));
      const points = trace({ id, guides: [source, source, mouth, mouth], widthM: 2 }, CREEK_SEGMENTS);
      if (points.some((point) => groundAt(point) !== 'land')) return [];
      return {
        id,
        nextId: cell.id,
        name: null,
        order: 1,
        levelPath: id,
        drainageSqMi: 1.5,
        widthM: 2,
        coords: toCoords(points),
      };
    });
  }

  function reachesOf(cell, minOrder) {
    const course = courseOf(cell);
    const reach = {
      id: cell.id,
      nextId: cell.down.id,
      name: nameRiver(cell.river),
      order: cell.order,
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
      meander(bends, streamOf(cell), Math.floor(share * RIVER_SEGMENTS) / RIVER_SEGMENTS),

    reaches: (box, minOrder = 1) =>
      terrain
        .cellsAround(box)
        .filter((cell) => cell.river && cell.order >= minOrder)
        .flatMap((cell) => reachesOf(cell, minOrder))
        .filter(({ coords }) => touchesBox(coords, box)),

    banks: (box) =>
      terrain
        .cellsAround(box)
        .filter((cell) => cell.river && widthOf(cell) >= BANKS_FROM_WIDTH_M)
        .map(bankOf)
        .filter(({ rings }) => touchesBox(rings[0], box)),
  };
}
