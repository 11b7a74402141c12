// The creek that is open, and the user's saved spots.
import { Circle, G, Path } from 'react-native-svg';
import { dotPath, shapeAtEach } from '../../../../rules/map/path.js';
import { RIVER_UNITS_PER_DP as DP } from '../../../../rules/map/riverTracer.js';
import { PIN_RADIUS } from '../../../../rules/map/scene.js';
import { useTheme } from '../../ui/theme.js';

// From the pin's center.
const BOOKMARK = 'm-3.4 -4.6h6.8v9.6l-3.4 -2.8l-3.4 2.8z';

export function CreekHighlight({ highlight: { x, y, path } }) {
  const { accent, card } = useTheme();
  return (
    <>
      {path !== '' && (
        <G transform={`scale(${1 / DP})`}>
          <Path testID="creek-highlight" d={path} stroke={accent} strokeWidth={4.5 * DP} />
        </G>
      )}
      <Circle testID="creek-spot" cx={x} cy={y} r={7.5} fill={card} stroke={accent} strokeWidth={3.5} />
    </>
  );
}

export function SpotPins({ pins }) {
  const { accent, card } = useTheme();
  if (pins.length === 0) return null;
  const discs = pins.map(({ x, y }) => dotPath(x, y)).join('');
  return (
    <>
      <Path testID="spot-pins" d={discs} stroke={accent} strokeWidth={2 * PIN_RADIUS} />
      <Path d={discs} stroke={card} strokeWidth={2 * PIN_RADIUS - 3} />
      <Path d={shapeAtEach(pins, BOOKMARK)} fill={accent} />
    </>
  );
}
