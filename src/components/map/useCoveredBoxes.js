import { useCallback, useMemo, useState } from 'react';

/** The parts of the map under floating controls, where a label would be half hidden. `cover(name)` is an onLayout. */
export function useCoveredBoxes() {
  const [boxes, setBoxes] = useState({});
  const cover = useCallback(
    (name) => (event) => {
      const { x: left, y: top, width, height } = event.nativeEvent.layout;
      if (width > 0) setBoxes((all) => ({ ...all, [name]: { left, top, width, height } }));
    },
    [],
  );
  return { covered: useMemo(() => Object.values(boxes), [boxes]), cover };
}
