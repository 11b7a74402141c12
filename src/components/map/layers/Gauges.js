import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';
import { Labels } from './Labels.js';
import { Layer } from './Layer.js';
import { Markers } from './Markers.js';
import { ReportBadges, ReportCircles } from './ReportCircles.js';

/** A scene from `buildScene`: report areas, then gauges, then their labels. */
export const Gauges = memo(function Gauges({ scene, size }) {
  const { muted } = useTheme();
  const { circles, markers, labels } = scene;
  return (
    <>
      <Layer {...size}>
        <ReportCircles circles={circles} />
        {labels.length > 0 && (
          <Path d={labels.map((label) => label.stem).join('')} stroke={muted} strokeWidth={1.5} />
        )}
        <Markers markers={markers} />
      </Layer>
      <ReportBadges circles={circles} />
      <Labels labels={labels} />
    </>
  );
});
