import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { CLOSE_ZOOM } from '../../../../rules/map/camera.js';
import { useTheme } from '../../ui/theme.js';
import { Labels, LabelStems } from './Labels.js';
import { Layer } from './Layer.js';
import { Markers } from './Markers.js';
import { Position } from './Position.js';
import { ReportBadges, ReportCircles } from './ReportCircles.js';

/** A scene from `buildScene`. */
export const Gauges = memo(function Gauges({ scene }) {
  const { accent } = useTheme();
  const { view, position, circles, found, radius, markers, stems, labels } = scene;
  const user = position && <Position position={position} gaugeRadius={radius} />;
  // Up close the user must not hide the gauge beside them; far out, a crowd of gauges must not hide the user.
  const isClose = view.zoom >= CLOSE_ZOOM;
  return (
    <>
      {isClose && user}
      <Layer size={view}>
        <ReportCircles circles={circles} />
        <ReportBadges circles={circles} />
        {found && <Circle cx={found.x} cy={found.y} r={radius + 11} fill={accent} fillOpacity={0.3} />}
        <Markers markers={markers} />
        <LabelStems stems={stems} />
      </Layer>
      {!isClose && user}
      <Labels labels={labels} />
    </>
  );
});
