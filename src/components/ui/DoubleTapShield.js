// The second half of a double tap would press whatever the first has put there: a new sheet's button, the next
// panel's, or a link that a closing sheet has uncovered. So each tap briefly covers its own spot.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
const REACH = 28;

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'box-none' } });

const useLastTap = create(() => ({ tap: null }));

/** Wraps an `onPress`, so that a double tap counts once. */
export const oncePerDoubleTap = (onPress) => (event) => {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // A press made with a keyboard or a screen reader has no position.
  if (x || y) {
    const tap = { x, y, at: timestamp ?? timeStamp };
    const last = useLastTap.getState().tap;
    // A busy phone takes both taps before it has drawn the shield.
    if (last && tap.at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < REACH) return;
    useLastTap.setState({ tap });
  }
  onPress?.(event);
};

/** One lies over the app and one over each sheet, which a phone shows in a window of its own. */
export function DoubleTapShield() {
  const { tap } = useLastTap();

  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ tap: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  const spot = { left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH };
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View collapsable={false} style={{ position: 'absolute', ...spot }} />
    </View>
  );
}
