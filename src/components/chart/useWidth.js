import { useState } from 'react';

/** `[width, onLayout]` for a view. A covered screen measures 0, and keeps the width that it had. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
