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
  const covered = useMemo(() => {
    // The filter's chip lies in the header and is narrow, so there is room for labels beside it.
    const { header, filter } = boxes;
    return Object.values(header && filter ? { ...boxes, header: { ...header, height: filter.top } } : boxes);
  }, [boxes]);
  return { covered, cover };
}
