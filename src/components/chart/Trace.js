import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../ui/theme.js';

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** A line of readings with its lone dots. A `dash` marks one that was not measured. */
export function Line({ line, dots, dash, width = 2, testID }) {
  const { accent } = useTheme();
  return (
    <>
      {line !== '' && (
        <Path
          testID={testID}
          d={line}
          stroke={accent}
          strokeWidth={width}
          strokeDasharray={dash}
          {...ROUND}
        />
      )}
      {dots !== '' && <Path d={dots} stroke={accent} strokeWidth={width * 2} {...ROUND} />}
    </>
  );
}

/** Measured readings over their tinted ground, ending in a dot. */
export function Trace({ fill, last, ...line }) {
  const { accent } = useTheme();
  return (
    <>
      {fill !== '' && <Path d={fill} fill={accent} fillOpacity={0.09} />}
      <Line {...line} />
      <Circle cx={last.x} cy={last.y} r={3} fill={accent} />
    </>
  );
}
