import { useEffect, useRef, useState } from 'react';
import { useIsVisible } from '../device/useIsVisible.js';
import { useViewport } from '../map/useViewport.js';
import { useCore } from '../services/context.js';

/** Opens on the Map's view, and keeps its own until the Map is moved again. */
export function useWeekViewport() {
  const mapCamera = useCore().stores.camera;
  const [opening] = useState(() => mapCamera.getState().value);
  const followed = useRef(opening);
  const viewport = useViewport(opening);
  const { jumpTo } = viewport;
  const visible = useIsVisible();

  useEffect(() => {
    const camera = mapCamera.getState().value;
    if (!visible || !camera || camera === followed.current) return;
    followed.current = camera;
    jumpTo(camera);
  }, [visible, mapCamera, jumpTo]);

  return viewport;
}
