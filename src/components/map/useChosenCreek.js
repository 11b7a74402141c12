import { useEffect, useEffectEvent, useState } from 'react';
import { cameraShowing } from '../../../rules/map/camera.js';

// Rivers are everywhere, so a tap on one may be the first half of a double tap that zooms.
const OPEN_AFTER_MS = 280;
// Between the search box and the creek's sheet.
const SPOT_FROM_TOP = 0.3;

/**
 * The `creek` to highlight, from a tap until its sheet has closed. `choose(creek)` opens that sheet, unless
 * `onGesture` comes first.
 */
export function useChosenCreek({ viewport, visible, onOpenCreek }) {
  const [chosen, setChosen] = useState(null);
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setChosen(null);
  }

  const open = useEffectEvent((creek) => {
    setChosen({ creek, isOpen: true });
    viewport.glideTo(cameraShowing(viewport.view, creek, SPOT_FROM_TOP));
    onOpenCreek(creek);
  });

  const waiting = visible && chosen?.isOpen === false ? chosen.creek : null;
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => open(waiting), OPEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [waiting]);

  return {
    creek: chosen?.creek ?? null,
    choose: (creek) => setChosen({ creek, isOpen: false }),
    onGesture: () => waiting && setChosen(null),
  };
}
