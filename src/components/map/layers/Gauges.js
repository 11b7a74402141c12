import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { CLOSE_ZOOM } from '../../../../rules/map/camera.js';
import { LAYERS } from '../../../../rules/map/layers.js';
import { useTheme } from '../../ui/theme.js';
import { FollowMap } from '../motion.js';
import { Labels, LabelStems } from './Labels.js';
import { Layer } from './Layer.js';
import { FloodMarks, Markers } from './Markers.js';
import { CreekHighlight, SpotPins } from './Places.js';
import { Position } from './Position.js';
import { ReportBadges, ReportCircles } from './ReportCircles.js';

// By then a pinch has drawn the passing gauges, which take over.
const MAX_STRETCH = 1.6;

/** A scene from `buildScene`, and the `highlight` of a creek or null. */
export const Gauges = memo(function Gauges({ scene, highlight }) {
  const { accent } = useTheme();
  const { view, position, found, radii, labels } = scene;
  const largest = radii.at(-1);
  const user = position && <Position position={position} gaugeRadius={largest} />;
  // Up close the user must not hide the gauge beside them; far out, a crowd of gauges must not hide the user.
  const isUserBeneath = view.zoom >= CLOSE_ZOOM || position?.isAtFlood;
  return (
    <FollowMap view={view} maxStretch={MAX_STRETCH}>
      {isUserBeneath && user}
      <Layer view={view} {...LAYERS.gauges}>
        <ReportCircles circles={scene.circles} />
        {highlight && <CreekHighlight highlight={highlight} />}
        <ReportBadges badges={scene.badges} />
        {found && <Circle cx={found.x} cy={found.y} r={largest + 10} fill={accent} fillOpacity={0.3} />}
        <SpotPins pins={scene.pins} />
        <Markers markers={scene.markers} />
        <FloodMarks floods={scene.floods} />
        <LabelStems labels={labels} />
      </Layer>
      {!isUserBeneath && user}
      <Labels labels={labels} />
    </FollowMap>
  );
});

/** A scene from `buildPassingScene`. */
export function PassingGauges({ scene: { view, markers, floods, position, radii } }) {
  return (
    <FollowMap view={view}>
      {position && <Position position={position} gaugeRadius={radii.at(-1)} />}
      <Layer view={view} {...LAYERS.passing}>
        <Markers markers={markers} />
        <FloodMarks floods={floods} />
      </Layer>
    </FollowMap>
  );
}
