import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { driftOf, hasOutrun, isFlung } from '../../../rules/map/camera.js';
import { useTheme } from '../ui/theme.js';

const REDRAW_AT_MOST_EVERY_MS = 250;

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  // Phones move a view without repainting it. A browser has to be asked.
  scene: { willChange: 'transform' },
  flung: { opacity: 0.5 },
});

/** Keeps a scene drawn for `view` over a moving map. Nothing else renders during a gesture. */
function FollowMap({ motion, view, children }) {
  const { camera, flung } = useStore(motion);
  const { x, y, scale } = driftOf(view, camera ?? view);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <View
      testID="map-scene"
      collapsable={false}
      style={[styles.scene, flung && styles.flung, { width: view.width, height: view.height, transform }]}
    >
      {children}
    </View>
  );
}

function MapWithOverlay({ BaseMap, viewport, onPress, children }) {
  const theme = useTheme();
  const { view, size, command } = viewport;
  const baseMap = useRef(null);
  const redrawnAt = useRef(0);
  const [opening] = useState({ camera: view, command });
  const [motion] = useState(() => createStore(() => ({ camera: null, flung: false })));

  useLayoutEffect(() => {
    if (command === opening.command) return;
    baseMap.current[command.name](command.camera);
    if (command.name === 'jumpTo') motion.setState({ camera: null, flung: false });
  }, [command, opening, motion]);

  function handleMove(camera) {
    // The overlay trails a fast map by a few frames, so it dims rather than point at the wrong creek.
    motion.setState((last) => ({ camera, flung: isFlung(last.camera ?? view, camera) }));
    if (!hasOutrun(view, camera) || performance.now() - redrawnAt.current < REDRAW_AT_MOST_EVERY_MS) return;
    redrawnAt.current = performance.now();
    viewport.onOutrun(camera);
  }

  function handleSettle(camera) {
    viewport.onSettle(camera);
    motion.setState({ camera, flung: false });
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
        <FollowMap motion={motion} view={view}>
          {children}
        </FollowMap>
      </View>
    </>
  );
}

/** A base map under an `overlay` of layers drawn for `viewport.view`. Its children float above both. */
export function MapCanvas({ BaseMap, viewport, overlay, onPress, testID, children }) {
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
        <MapWithOverlay BaseMap={BaseMap} viewport={viewport} onPress={onPress}>
          {overlay}
        </MapWithOverlay>
      )}
      {children}
    </View>
  );
}
