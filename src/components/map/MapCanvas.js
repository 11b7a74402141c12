import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { hasOutrun, isFlung, viewOf } from '../../../rules/map/camera.js';
import { useTheme } from '../ui/theme.js';
import { MapMotion, PassingView } from './motion.js';

const REDRAW_AT_MOST_EVERY_MS = 250;

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
});

// What arrives during a gesture waits for its end, instead of costing frames.
const Scene = memo(
  function Scene({ view, renderScene }) {
    return renderScene(view);
  },
  (drawn, { view, isMoving }) => isMoving() && view === drawn.view,
);

const placeOf = ({ x, y, scale }, flung = false) => ({ x, y, scale, flung });

function MapWithOverlay({ BaseMap, viewport, renderScene, onPress, onGesture }) {
  const theme = useTheme();
  const { view, size, command, covered } = viewport;
  const baseMap = useRef(null);
  const gesture = useRef(null);
  const [opening] = useState({ camera: view, command });
  const [passing, setPassing] = useState({ view: null });
  const liveView = useSharedValue(placeOf(view));
  const motion = useMemo(() => ({ liveView, isMoving: () => gesture.current !== null }), [liveView]);

  useLayoutEffect(() => {
    if (command !== opening.command) baseMap.current[command.name](command.camera);
  }, [command, opening]);

  // After a jump the scene is at its new place before the base map says so.
  useLayoutEffect(() => {
    if (!gesture.current) liveView.set(placeOf(view));
  }, [view, liveView]);

  function handleMove(camera) {
    if (!gesture.current) onGesture?.();
    const last = gesture.current ?? { camera: view, drawn: view, drawnAt: -Infinity };
    const live = viewOf(camera, size);
    liveView.set(placeOf(live, isFlung(last.camera, camera)));
    gesture.current = { ...last, camera };
    if (performance.now() - last.drawnAt < REDRAW_AT_MOST_EVERY_MS || !hasOutrun(last.drawn, live)) return;
    gesture.current = { camera, drawn: live, drawnAt: performance.now() };
    setPassing({ view: live });
  }

  function handleSettle(camera) {
    gesture.current = null;
    liveView.set(placeOf(viewOf(camera, size)));
    // A new object renders what waited, even when the map ends where it began.
    setPassing({ view: null });
    viewport.onSettle(camera);
  }

  return (
    <>
      <BaseMap
        ref={baseMap}
        initialCamera={opening.camera}
        size={size}
        colors={theme}
        covered={covered}
        onMove={handleMove}
        onSettle={handleSettle}
        onPress={onPress}
      />
      <View testID="map-scene" aria-hidden style={[styles.overlay, { bottom: BaseMap.logoHeight }]}>
        <MapMotion value={motion}>
          <PassingView value={passing.view}>
            <Scene view={view} isMoving={motion.isMoving} renderScene={renderScene} />
          </PassingView>
        </MapMotion>
      </View>
    </>
  );
}

/** A base map under the layers that `renderScene(view)` draws. Its children float above both. */
export function MapCanvas({ viewport, testID, children, ...mapProps }) {
  const theme = useTheme();

  // A hidden tab can report no size at all.
  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    const isNew = width !== viewport.size?.width || height !== viewport.size?.height;
    if (width > 0 && height > 0 && isNew) viewport.onResize({ width, height });
  }

  return (
    <View testID={testID} onLayout={handleLayout} style={[styles.canvas, { backgroundColor: theme.land }]}>
      {viewport.view && <MapWithOverlay viewport={viewport} {...mapProps} />}
      {children}
    </View>
  );
}
