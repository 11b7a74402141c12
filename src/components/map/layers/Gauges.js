import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';
import { Labels, LabelStems } from './Labels.js';
import { Layer } from './Layer.js';
import { Markers } from './Markers.js';
import { Position } from './Position.js';
import { ReportBadges, ReportCircles } from './ReportCircles.js';

/** A scene from `buildScene`. */
export const Gauges = memo(function Gauges({ scene, size }) {
  const { accent } = useTheme();
  const { position, circles, found, radius, markers, stems, labels } = scene;
  return (
    <>
      {position && <Position position={position} />}
      <Layer {...size}>
        <ReportCircles circles={circles} />
        {found && <Circle cx={found.x} cy={found.y} r={radius + 11} fill={accent} fillOpacity={0.3} />}
        <Markers markers={markers} />
        <LabelStems stems={stems} />
      </Layer>
      <ReportBadges circles={circles} />
      <Labels labels={labels} />
    </>
  );
});
