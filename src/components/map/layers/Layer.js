import Svg, { G } from 'react-native-svg';
import { MARGIN } from '../../../../rules/map/path.js';

/** One drawing in screen coordinates. Android repaints a whole Svg on any change, so each kind has its own. */
export function Layer({ size, margin = MARGIN, children }) {
  const outer = { width: size.width + 2 * margin, height: size.height + 2 * margin };
  return (
    <Svg
      {...outer}
      viewBox={`${-margin} ${-margin} ${outer.width} ${outer.height}`}
      style={{ position: 'absolute', left: -margin, top: -margin }}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
