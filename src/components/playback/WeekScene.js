import { useEffect, useImperativeHandle, useMemo } from 'react';
import { useStore } from 'zustand';
import { buildRivers } from '../../../rules/map/rivers.js';
import { buildWeekScene, frameAt, WEEK_MARGIN } from '../../../rules/map/week.js';
import { Layer } from '../map/layers/Layer.js';
import { Markers, Rings } from '../map/layers/Markers.js';
import { Rivers } from '../map/layers/Rivers.js';

const LULL_AFTER_MS = 25;

/** `frameAt` for one scene, which keeps the frame that it gave last. */
function framesOf(scene) {
  let last = null;
  return (step) => {
    if (last?.step !== step) last = { step, frame: frameAt(scene, step) };
    return last.frame;
  };
}

function Frame({ scene, player }) {
  const step = useStore(player, (state) => state.step);
  const frameOf = useMemo(() => framesOf(scene), [scene]);
  const { markers, rings } = useMemo(() => frameOf(step), [frameOf, step]);

  // The next step is worked out in the lull after this one.
  useEffect(() => {
    const timer = setTimeout(() => frameOf(step + 1), LULL_AFTER_MS);
    return () => clearTimeout(timer);
  }, [frameOf, step]);

  return (
    <Layer size={scene.view} margin={WEEK_MARGIN}>
      <Rings rings={rings} />
      <Markers markers={markers} />
    </Layer>
  );
}

/** The week's layers for a view. Its ref is the scene that is drawn, which taps are judged against. */
export function WeekScene({ ref, view, gauges, week, tiles, player }) {
  const scene = useMemo(() => buildWeekScene({ gauges, week, view }), [gauges, week, view]);
  const rivers = useMemo(() => buildRivers({ tiles, view }), [tiles, view]);
  useImperativeHandle(ref, () => scene, [scene]);

  return (
    <>
      <Rivers rivers={rivers} size={view} />
      <Frame scene={scene} player={player} />
    </>
  );
}
