import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * `[width, onLayout]` for a view. Until it is measured it is taken to be the window less its `margins`, which
 * saves a frame. A covered screen measures 0, and keeps the width that it had.
 */
export function useWidth(margins) {
  const [width, setWidth] = useState(useWindowDimensions().width - margins);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
