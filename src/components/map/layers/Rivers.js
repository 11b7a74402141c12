import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme.js';
import { Layer } from './Layer.js';

export const Rivers = memo(function Rivers({ rivers, size }) {
  const { river } = useTheme();
  if (rivers.strokes.length === 0) return null;
  return (
    <Layer {...size}>
      {rivers.banks !== '' && <Path d={rivers.banks} fill={river} fillRule="evenodd" />}
      {rivers.strokes.map(({ key, pace, width, path }) => (
        <Path key={key} testID={`river-${pace}`} d={path} stroke={river} strokeWidth={width} />
      ))}
    </Layer>
  );
});
