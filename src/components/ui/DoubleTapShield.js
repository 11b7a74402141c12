import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;
const REACH = 32;

let lastTouch = null;

export function noteTouch({ nativeEvent: { pageX, pageY } }) {
  // A press made with a keyboard has no position.
  lastTouch = pageX === undefined ? null : { left: pageX - REACH, top: pageY - REACH };
}

/**
 * Briefly covers the spot that was touched last. Without it, the second half of a double tap would press
 * whatever a new screen or sheet has put there, such as "Wadeable" over the Map's "Report".
 */
export function DoubleTapShield() {
  const [spot, setSpot] = useState(lastTouch);

  useEffect(() => {
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!spot) return null;
  return (
    <View
      collapsable={false}
      style={{ position: 'absolute', width: 2 * REACH, height: 2 * REACH, ...spot }}
    />
  );
}
