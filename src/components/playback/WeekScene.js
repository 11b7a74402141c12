import { useContext, useImperativeHandle, useMemo } from 'react';
import { useStore } from 'zustand';
import { LAYERS } from '../../../rules/map/layers.js';
import { buildWeekScene, frameAt } from '../../../rules/map/week.js';
import { Layer } from '../map/layers/Layer.js';
import { Markers, Rings } from '../map/layers/Markers.js';
import { Rivers, useRivers } from '../map/layers/Rivers.js';
import { FollowMap, PassingView } from '../map/motion.js';

function Frame({ scene, player }) {
  const step = useStore(player, (state) => state.step);
  const { markers, rings } = useMemo(() => frameAt(scene, step), [scene, step]);
  return (
    <>
      <Rings rings={rings} />
      <Markers markers={markers} />
    </>
  );
}

/** The week's layers for a view. Its ref is the scene that is drawn, which taps are judged against. */
export function WeekScene({ ref, view: restingView, gauges, week, tiles, player }) {
  const passingView = useContext(PassingView);
  const view = passingView ?? restingView;
  const layer = passingView ? LAYERS.passing : LAYERS.week;
  const scene = useMemo(
    () => buildWeekScene({ gauges, week, view, margin: layer.margin }),
    [gauges, week, view, layer],
  );
  useImperativeHandle(ref, () => scene, [scene]);

  return (
    <>
      <Rivers rivers={useRivers({ tiles, view: restingView })} />
      <FollowMap view={view}>
        <Layer view={view} {...layer}>
          <Frame scene={scene} player={player} />
        </Layer>
      </FollowMap>
    </>
  );
}
