import { useImperativeHandle, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { buildRivers } from '../../../rules/map/rivers.js';
import { buildScene } from '../../../rules/map/scene.js';
import { Current } from './layers/Current.js';
import { Gauges } from './layers/Gauges.js';
import { Rivers } from './layers/Rivers.js';
import { useReducedMotion } from './useReducedMotion.js';

/** Today's layers for a view. Its ref is the scene that is drawn, which taps are judged against. */
export function LiveScene({ ref, view, content, fix, now, units, foundId, covered, visible }) {
  const { gaugeData, tiles, areas, favoriteIds } = content;
  const { gauges } = gaugeData;
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();

  const scene = useMemo(
    () => buildScene({ gauges, view, now, units, areas, fix, favoriteIds, foundId, fontScale, covered }),
    [gauges, view, now, units, areas, fix, favoriteIds, foundId, fontScale, covered],
  );
  const rivers = useMemo(() => buildRivers({ tiles, gauges, view, now }), [tiles, gauges, view, now]);
  useImperativeHandle(ref, () => scene, [scene]);

  return (
    <>
      <Rivers rivers={rivers} size={view} />
      <Current rivers={rivers} size={view} moving={visible && !reducedMotion} />
      <Gauges scene={scene} />
    </>
  );
}
