import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';
import { Layer } from './Layer.js';

/** Each bank is its own path: in a shared one, the rule that cuts out islands would also cut out overlaps. */
export const Rivers = memo(function Rivers({ rivers, size }) {
  const { river } = useTheme();
  if (rivers.strokes.length + rivers.banks.length === 0) return null;
  return (
    <Layer size={size}>
      {rivers.banks.map((path, index) => (
        <Path key={index} d={path} fill={river} fillRule="evenodd" />
      ))}
      {rivers.strokes.map(({ key, pace, width, path }) => (
        <Path key={key} testID={`river-${pace}`} d={path} stroke={river} strokeWidth={width} />
      ))}
    </Layer>
  );
});
