import { tilesAround } from '../../../rules/rivers/wantedTiles.js';
import { METERS_PER_MILE } from '../../../rules/units.js';
import { useSavedTiles } from './useSavedTiles.js';

const A_WALK_M = 2 * METERS_PER_MILE;

/** Saves the river map around an opened gauge, so that posting from its water works without signal. */
export function useSaveRiversAround(gauge) {
  useSavedTiles(tilesAround(gauge, A_WALK_M));
}
