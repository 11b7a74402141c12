import { useImperativeHandle, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { buildRivers } from '../../../rules/map/rivers.js';
import { buildScene } from '../../../rules/map/scene.js';
import { Current } from './layers/Current.js';
import { Gauges } from './layers/Gauges.js';
import { Rivers } from './layers/Rivers.js';
import { useReducedMotion } from './useReducedMotion.js';

const SAME_ZOOM = 0.01;

/**
 * Today's layers for a view. Through a pan the labels of `restingView` ride along, since new text is the dearest
 * part of a redraw. Its ref is the labeled scene, which taps are judged against.
 */
export function LiveScene({ ref, view, restingView, content, fix, now, units, foundId, covered, visible }) {
  const { gaugeData, tiles, areas, favoriteIds } = content;
  const { gauges } = gaugeData;
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();

  const inputs = useMemo(
    () => ({ gauges, now, units, areas, fix, favoriteIds, foundId, fontScale, covered }),
    [gauges, now, units, areas, fix, favoriteIds, foundId, fontScale, covered],
  );
  const labeledView = Math.abs(view.zoom - restingView.zoom) < SAME_ZOOM ? restingView : view;
  const labeled = useMemo(() => buildScene({ ...inputs, view: labeledView }), [inputs, labeledView]);
  const scene = useMemo(
    () => (view === labeled.view ? labeled : buildScene({ ...inputs, view, labeled: false })),
    [inputs, view, labeled],
  );
  const rivers = useMemo(() => buildRivers({ tiles, gauges, view, now }), [tiles, gauges, view, now]);
  useImperativeHandle(ref, () => labeled, [labeled]);

  return (
    <>
      <Rivers rivers={rivers} size={view} />
      <Current rivers={rivers} size={view} moving={visible && !reducedMotion} />
      <Gauges scene={scene} labeled={labeled} />
    </>
  );
}
