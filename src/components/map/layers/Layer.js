import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

/**
 * One drawing in a view's screen coordinates. Android repaints a whole Svg on any change, so each kind has its own.
 * rules/map/layers.js explains `margin` and `resolution`: below 1, a smaller drawing is stretched to fit.
 */
export function Layer({ view, margin = 0, resolution = 1, unitsPerDp = 1, children }) {
  const sides = [view.width, view.height];
  const [left, top] = sides.map((side) => -Math.floor(side * margin));
  const [width, height] = sides.map((side) => Math.floor(side * (1 + 2 * margin) * resolution));
  const viewBox = [left, top, width / resolution, height / resolution].map((dp) => dp * unitsPerDp).join(' ');
  const stretch = { transformOrigin: 'left top', transform: [{ scale: 1 / resolution }] };
  return (
    <View style={{ position: 'absolute', left, top, width, height, ...stretch }}>
      <Svg width={width} height={height} viewBox={viewBox}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
