import { distanceMeters } from '../../../../rules/geo.js';
import { groundAt } from '../land.js';
import { streamOrderOf } from '../streamOrder.js';
import { pointBetween } from './meanders.js';

const EROSION_PASSES = 3;

function canDrain(from, to) {
  if (from.mustDrainTo) return from.mustDrainTo === to;
  if (to.ground === 'sea') return true;
  const crossesInlet =
    (from.isCoastal || to.isCoastal) &&
    [0.1, 0.3, 0.5, 0.7, 0.9].some((share) => groundAt(pointBetween(from, to, share)) === 'sea');
  return to.takesBranches && !crossesInlet;
}

/** Climbs inland from the sea by the easiest ways. Returns the land, each cell after the one it drains to. */
function climbFromSea(terrain, shore) {
  for (const cell of terrain.cells) cell.down = null;
  const reached = [];
  const byHeight = [shore];
  for (let height = 0; height < byHeight.length; height++) {
    for (const cell of byHeight[height] ?? []) {
      for (const next of terrain.neighborsOf(cell)) {
        if (next?.ground !== 'land' || next.down || !canDrain(next, cell)) continue;
        next.down = cell;
        reached.push(next);
        // A big river has worn its bed flat, so on the next pass it draws its neighbors in as branches.
        const wear = Math.sqrt(1 + next.drainageSqMi / next.areaSqMi);
        (byHeight[height + Math.ceil((40 * next.resistance) / wear)] ??= []).push(next);
      }
    }
  }
  return reached;
}

function erode(terrain) {
  const shore = terrain.cells.filter(
    (cell) => cell.ground === 'sea' && terrain.neighborsOf(cell).some((next) => next?.ground === 'land'),
  );
  let downhill = [];
  for (let pass = 0; pass < EROSION_PASSES; pass++) {
    downhill = climbFromSea(terrain, shore).reverse();
    for (const cell of downhill) cell.drainageSqMi = cell.areaSqMi;
    for (const cell of downhill) cell.down.drainageSqMi += cell.drainageSqMi;
  }
  return downhill;
}

/** A basin is its usual flow, the center of where that water fell, and how far it has come on average. */
function gatherBasins(downhill) {
  for (const cell of downhill) {
    cell.basin = { cfs: cell.runoff * cell.areaSqMi, lat: cell.lat, lon: cell.lon, travelM: 0 };
  }
  for (const cell of downhill) {
    const { basin, down } = cell;
    if (!down.basin) continue;
    if (!down.mainUp || cell.mustDrainTo || (!down.mainUp.mustDrainTo && basin.cfs > down.mainUp.basin.cfs)) {
      down.mainUp = cell;
    }
    down.basin.cfs += basin.cfs;
    const share = basin.cfs / down.basin.cfs;
    down.basin.lat += share * (basin.lat - down.basin.lat);
    down.basin.lon += share * (basin.lon - down.basin.lon);
    down.basin.travelM += share * (basin.travelM + distanceMeters(cell, down) - down.basin.travelM);
  }
}

/**
 * Works out where each cell drains and what it gathers. A river keeps to the larger branch at every fork.
 * Returns the cells that reach the sea, each after the one it drains to.
 */
export function drain(terrain, firstLevelPath) {
  const downhill = erode(terrain);
  gatherBasins(downhill);
  const uphill = downhill.reverse();
  for (const cell of uphill) {
    // Dry country needs more land to make a stream of the same order.
    cell.order = streamOrderOf(Math.sqrt(cell.drainageSqMi * cell.basin.cfs));
    const continues = cell.down.mainUp === cell;
    cell.river = continues
      ? cell.down.river
      : { levelPath: firstLevelPath + cell.id, mouth: cell, name: null };
  }
  return uphill;
}
