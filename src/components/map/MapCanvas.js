import { memo, useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { driftOf, hasOutrun, isFlung, viewOf } from '../../../rules/map/camera.js';
import { useTheme } from '../ui/theme.js';

const REDRAW_AT_MOST_EVERY_MS = 250;
const AT_REST = { camera: null, moving: false, flung: false, passingView: null };

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  // Phones move a view without repainting it. A browser has to be asked.
  scene: { willChange: 'transform' },
  flung: { opacity: 0.5 },
});

// What arrives during a gesture waits for the next redraw, instead of costing frames of its own.
const Scene = memo(
  function Scene({ view, renderScene }) {
    return renderScene(view);
  },
  (drawn, { view, moving }) => moving && view === drawn.view,
);

/** Keeps the drawn scene over a moving map. Nothing else renders during a gesture. */
function FollowMap({ motion, settledView, renderScene }) {
  const { camera, moving, flung, passingView } = useStore(motion);
  const view = passingView ?? settledView;
  const { x, y, scale } = driftOf(view, camera ?? view);
  // Between pixels, every layer would be resampled and blurred.
  const [translateX, translateY] = [x, y].map((shift) => PixelRatio.roundToNearestPixel(shift));
  const transform = [{ translateX }, { translateY }, { scale }];
  return (
    <View
      testID="map-scene"
      collapsable={false}
      style={[styles.scene, flung && styles.flung, { width: view.width, height: view.height, transform }]}
    >
      <Scene view={view} moving={moving} renderScene={renderScene} />
    </View>
  );
}

function MapWithOverlay({ BaseMap, viewport, renderScene, onPress }) {
  const theme = useTheme();
  const { view, size, command } = viewport;
  const baseMap = useRef(null);
  const redrawnAt = useRef(0);
  const [opening] = useState({ camera: view, command });
  const [motion] = useState(() => createStore(() => AT_REST));

  useLayoutEffect(() => {
    if (command === opening.command) return;
    baseMap.current[command.name](command.camera);
    if (command.name === 'jumpTo') motion.setState(AT_REST);
  }, [command, opening, motion]);

  function handleMove(camera) {
    const last = motion.getState();
    // The overlay trails a fast map by a few frames, so it dims rather than point at the wrong creek.
    motion.setState({ camera, moving: true, flung: isFlung(last.camera ?? view, camera) });
    const mayRedraw = performance.now() - redrawnAt.current >= REDRAW_AT_MOST_EVERY_MS;
    if (!mayRedraw || !hasOutrun(last.passingView ?? view, camera)) return;
    redrawnAt.current = performance.now();
    motion.setState({ passingView: viewOf(camera, size) });
  }

  function handleSettle(camera) {
    viewport.onSettle(camera);
    motion.setState({ ...AT_REST, camera });
  }

  return (
    <>
      <BaseMap
        ref={baseMap}
        initialCamera={opening.camera}
        size={size}
        colors={theme}
        onMove={handleMove}
        onSettle={handleSettle}
        onPress={onPress}
      />
      <View aria-hidden style={[styles.overlay, { bottom: BaseMap.logoHeight }]}>
        <FollowMap motion={motion} settledView={view} renderScene={renderScene} />
      </View>
    </>
  );
}

/** A base map under the layers that `renderScene(view)` draws. Its children float above both. */
export function MapCanvas({ BaseMap, viewport, renderScene, onPress, testID, children }) {
  const theme = useTheme();

  // A hidden tab can report no size at all.
  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    const isNew = width !== viewport.size?.width || height !== viewport.size?.height;
    if (width > 0 && height > 0 && isNew) viewport.onResize({ width, height });
  }

  return (
    <View testID={testID} onLayout={handleLayout} style={[styles.canvas, { backgroundColor: theme.land }]}>
      {viewport.view && (
        <MapWithOverlay BaseMap={BaseMap} viewport={viewport} renderScene={renderScene} onPress={onPress} />
      )}
      {children}
    </View>
  );
}
