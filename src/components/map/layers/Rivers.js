import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { LAYERS } from '../../../../rules/map/layers.js';
import { buildRivers } from '../../../../rules/map/rivers.js';
import { RIVER_UNITS_PER_DP as DP } from '../../../../rules/map/riverTracer.js';
import { useTheme } from '../../ui/theme.js';
import { FollowMap, useAfterRest } from '../motion.js';
import { Layer } from './Layer.js';

const MAX_STRETCH = 3;

/** `buildRivers`, a moment after the gauges, so that the tiles of a new view are painted once and not one by one. */
export function useRivers({ tiles, view, gauges, now }) {
  const inputs = useAfterRest(useMemo(() => ({ tiles, view, gauges, now }), [tiles, view, gauges, now]));
  return useMemo(() => inputs && buildRivers(inputs), [inputs]);
}

/** Each bank is its own path: in a shared one, the rule that cuts out islands would also cut out overlaps. */
export const Rivers = memo(function Rivers({ rivers }) {
  const { river } = useTheme();
  if (!rivers || rivers.strokes.length + rivers.banks.length === 0) return null;
  return (
    <FollowMap view={rivers.view} maxStretch={MAX_STRETCH}>
      <Layer view={rivers.view} {...LAYERS.rivers} unitsPerDp={DP}>
        {rivers.banks.map((path, index) => (
          <Path key={index} d={path} fill={river} fillRule="evenodd" />
        ))}
        {rivers.strokes.map(({ key, pace, width, path }) => (
          <Path
            key={key}
            testID={`river-${pace}`}
            d={path}
            stroke={river}
            strokeWidth={width * DP}
            strokeLinejoin="bevel"
          />
        ))}
      </Layer>
    </FollowMap>
  );
});
