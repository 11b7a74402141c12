import { useEffect, useRef, useState } from 'react';

const SIDEWAYS_DP = 6;
// A thumb hides what it points at, so the crosshair outstays it.
const LINGER_MS = 5000;

/**
 * Where a finger or a mouse points on a chart: `{x, handlers}`, with `x` null when nothing does. A drag up or
 * down is left to the screen, which takes the touch away. Once a drag goes sideways, `onScrub(true)` asks the
 * screen to hold still, since iOS would otherwise begin to scroll midway.
 */
export function usePointer(onScrub) {
  const [pointer, setPointer] = useState(null);
  const touch = useRef(null);
  const isMouse = useRef(false);

  useEffect(() => {
    if (!pointer?.lifted) return undefined;
    const timer = setTimeout(() => setPointer(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [pointer]);

  useEffect(() => () => onScrub(false), [onScrub]);

  function press({ nativeEvent: { pageX, pageY, locationX } }) {
    touch.current = { pageX, pageY, locationX, scrubbing: false };
    setPointer({ x: locationX });
  }

  function drag({ nativeEvent: { pageX, pageY } }) {
    const start = touch.current;
    const across = pageX - start.pageX;
    const isSideways = Math.abs(across) > Math.max(SIDEWAYS_DP, Math.abs(pageY - start.pageY));
    if (isSideways && !start.scrubbing && !isMouse.current) {
      start.scrubbing = true;
      onScrub(true);
    }
    // Android measures `locationX` from whichever view the finger is over by now.
    setPointer({ x: start.locationX + across });
  }

  function lift() {
    onScrub(false);
    setPointer((last) => last && { ...last, lifted: true });
  }

  function cancel() {
    onScrub(false);
    setPointer(null);
  }

  function hover({ nativeEvent: { pointerType, offsetX } }) {
    isMouse.current = pointerType === 'mouse';
    if (isMouse.current) setPointer({ x: offsetX });
  }

  return {
    x: pointer?.x ?? null,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => !touch.current.scrubbing,
      onResponderGrant: press,
      onResponderMove: drag,
      onResponderRelease: lift,
      onResponderTerminate: cancel,
      onPointerMove: hover,
      onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setPointer(null),
    },
  };
}
