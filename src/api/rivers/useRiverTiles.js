import { tilesToShow } from '../../../rules/rivers/shownTiles.js';
import { tilesForView } from '../../../rules/rivers/wantedTiles.js';
import { useStableList, useTiles } from './useTiles.js';

/** The tiles to draw for a view, `{box, zoom}` or null. It is the same array until they change. */
export function useRiverTiles(view) {
  const keys = view ? tilesForView(view) : [];
  const { tiles, awaitedKeys } = useTiles(keys);
  return useStableList((shown) => tilesToShow({ keys, tiles, awaitedKeys, shown }));
}
