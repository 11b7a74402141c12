// How drawings keep up with a moving map. Its place is a shared value, so following it renders nothing.
import { createContext, useContext, useEffect, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { driftOf } from '../../../rules/map/camera.js';

// A map reports its place a hair differently each time.
const AT_REST_WITHIN = { dp: 1.5, scale: 0.005 };
const REST_MS = 120;

/** `{liveView, isMoving}`: a shared value with the base map's `{x, y, scale, flung}`, and a function. */
export const MapMotion = createContext(null);

/** The view that a gesture has had to draw anew, or null. */
export const PassingView = createContext(null);

const styles = StyleSheet.create({
  // Phones move a view without repainting it. A browser has to be asked.
  drawing: { position: 'absolute', willChange: 'transform' },
});

function Following({ view: { x, y, scale, width, height }, maxStretch = Infinity, atRestOnly, ...props }) {
  const { liveView } = useContext(MapMotion);
  const pixelsPerDp = PixelRatio.get();
  const following = useAnimatedStyle(() => {
    const live = liveView.get();
    const drift = driftOf({ x, y, scale }, live);
    const stretch = Math.max(drift.scale, 1 / drift.scale);
    const isAtRest = Math.hypot(drift.x, drift.y) < AT_REST_WITHIN.dp && stretch - 1 < AT_REST_WITHIN.scale;
    const isShown = atRestOnly ? isAtRest : stretch <= maxStretch;
    return {
      // The overlay trails a fast map by a few frames, so it dims rather than point at the wrong creek.
      opacity: isShown ? (live.flung ? 0.5 : 1) : 0,
      // Between pixels, every layer would be resampled and blurred.
      transform: [
        { translateX: Math.round(drift.x * pixelsPerDp) / pixelsPerDp },
        { translateY: Math.round(drift.y * pixelsPerDp) / pixelsPerDp },
        { scale: drift.scale },
      ],
    };
  }, [liveView, x, y, scale, maxStretch, atRestOnly, pixelsPerDp]);
  return (
    <Animated.View collapsable={false} style={[styles.drawing, { width, height }, following]} {...props} />
  );
}

/**
 * Lays what was drawn for `view` over the map, wherever that has moved. It is hidden once a pinch has scaled it
 * by over `maxStretch`, or, if `atRestOnly`, at any move.
 */
export function FollowMap(props) {
  const { x, y, scale } = props.view;
  // An animated style takes new inputs a frame after React does. Mounted anew, drawing and place change together.
  return <Following key={`${x} ${y} ${scale}`} {...props} />;
}

/** The `value` that has held for a moment on a resting map, or null at first. It batches redraws that can wait. */
export function useAfterRest(value) {
  const { isMoving } = useContext(MapMotion);
  const [rested, setRested] = useState(null);
  useEffect(() => {
    if (value === rested) return;
    const timer = setInterval(() => !isMoving() && setRested(value), REST_MS);
    return () => clearInterval(timer);
  }, [value, rested, isMoving]);
  return rested;
}
