import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

const SIDEWAYS_DP = 6;
const SCROLLS_FROM_DP = 10;
const HOLD_MS = 300;
// A thumb hides what it points at, so the crosshair outstays it.
const LINGER_MS = 5000;

const styles = StyleSheet.create({ parts: { flex: 1, pointerEvents: 'none' } });

/** A drag up or down fails the pan and so scrolls the screen. Once a pan has begun, the screen holds still. */
function pointingGesture(setPointer) {
  const point = ({ x }) => setPointer({ x });
  const lift = ({ x }) => setPointer({ x, lifted: true });
  const clear = () => setPointer(null);
  const unlessTouch = (handle) => (event) => event.pointerType !== PointerType.TOUCH && handle(event);
  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('scrub')
      .runOnJS(true)
      .activeOffsetX([-SIDEWAYS_DP, SIDEWAYS_DP])
      .failOffsetY([-SCROLLS_FROM_DP, SCROLLS_FROM_DP])
      .onBegin(clear)
      .onUpdate(point)
      .onEnd(lift),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLLS_FROM_DP).onEnd(lift),
    Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).onStart(point).onEnd(lift),
    Gesture.Hover()
      .runOnJS(true)
      .onStart(unlessTouch(point))
      .onUpdate(unlessTouch(point))
      .onEnd(unlessTouch(clear)),
  );
}

/**
 * A chart that can be pointed at. `label` is the chart in words, and `renderAt(x)` draws over the children where
 * a finger or a mouse points. The children are not rendered again while it moves. `atRest` is drawn only while
 * nothing points, since a number that is half covered reads as another.
 */
export function Scrubber({ label, height, renderAt, atRest, children }) {
  const [pointer, setPointer] = useState(null);
  const gesture = useMemo(() => pointingGesture(setPointer), []);

  useEffect(() => {
    if (!pointer?.lifted) return undefined;
    const timer = setTimeout(() => setPointer(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [pointer]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} testID="chart" collapsable={false} style={{ height }}>
        <View style={styles.parts}>
          {children}
          {pointer ? renderAt(pointer.x) : atRest}
        </View>
      </View>
    </GestureDetector>
  );
}
