import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G } from 'react-native-svg';
import { CLOSE_ZOOM, driftOf } from '../../../../rules/map/camera.js';
import { pointText } from '../../../../rules/map/path.js';
import { useTheme } from '../../ui/theme.js';
import { Labels, LabelStems } from './Labels.js';
import { Layer } from './Layer.js';
import { Markers } from './Markers.js';
import { Position } from './Position.js';
import { ReportBadges, ReportCircles } from './ReportCircles.js';

/** A scene from `buildScene`, with the labels and badges of a `labeled` one at the same zoom. */
export const Gauges = memo(function Gauges({ scene, labeled }) {
  const { accent } = useTheme();
  const { view, position, circles, found, radius, markers } = scene;
  const { x, y } = driftOf(labeled.view, view);
  const withLabels = `translate(${pointText(x, y)})`;
  const user = position && <Position position={position} gaugeRadius={radius} />;
  // Up close the user must not hide the gauge beside them; far out, a crowd of gauges must not hide the user.
  const isClose = view.zoom >= CLOSE_ZOOM;
  return (
    <>
      {isClose && user}
      <Layer size={view}>
        <ReportCircles circles={circles} />
        <G transform={withLabels}>
          <ReportBadges badges={labeled.badges} />
        </G>
        {found && <Circle cx={found.x} cy={found.y} r={radius + 11} fill={accent} fillOpacity={0.3} />}
        <Markers markers={markers} />
        <G transform={withLabels}>
          <LabelStems stems={labeled.stems} />
        </G>
      </Layer>
      {!isClose && user}
      <View style={[StyleSheet.absoluteFill, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <Labels labels={labeled.labels} />
      </View>
    </>
  );
});
