import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hitTest } from '../../../rules/map/hitTest.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { GaugesPending } from '../map/GaugesPending.js';
import { MapCanvas } from '../map/MapCanvas.js';
import { MapList } from '../map/MapList.js';
import { useMapList } from '../map/useMapList.js';
import { PinnedText } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';
import { PlayerControls } from './PlayerControls.js';
import { usePlayer } from './usePlayer.js';
import { WeekHeader } from './WeekHeader.js';
import { WeekScene } from './WeekScene.js';

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  top: { gap: 8, marginHorizontal: MARGIN, pointerEvents: 'box-none' },
  bottom: { position: 'absolute', left: MARGIN, right: MARGIN },
});

/** The past week's map. `playback` is what `useWeek` gives, and `rows` are props for a list of gauges. */
export function WeekMap({
  BaseMap,
  viewport,
  gaugeData,
  playback,
  tiles,
  banner,
  rows,
  visible,
  onOpenGauge,
}) {
  const insets = useSafeAreaInsets();
  const { view } = viewport;
  const { gauges } = gaugeData;
  const { week } = playback;
  const player = usePlayer({ visible, playable: week !== null && playback.loading.length === 0 });
  const list = useMapList({ onOpenGauge });
  const scene = useRef(null);
  const sceneProps = { gauges, week, tiles, player };

  function handlePress(point) {
    const hit = hitTest(scene.current, point);
    if (!hit) return;
    player.getState().pause();
    list.open(hit);
  }

  return (
    <MapCanvas
      testID="week-map"
      BaseMap={BaseMap}
      viewport={viewport}
      renderScene={(drawnView) => <WeekScene ref={scene} view={drawnView} {...sceneProps} />}
      onPress={handlePress}
    >
      <PinnedText>
        <View style={[StyleSheet.absoluteFill, styles.controls, { paddingTop: insets.top + 12 }]}>
          <View style={styles.top}>
            <WeekHeader
              playback={playback}
              player={player}
              onZoomIn={() => viewport.glideTo({ ...view, zoom: Math.max(6, view.zoom + 1) })}
            />
            <DataBanner {...banner} />
          </View>
          <GaugesPending {...gaugeData} />
          {gaugeData.status !== 'error' && (
            <View style={[styles.bottom, { bottom: Math.max(12, BaseMap.logoHeight) }]}>
              <PlayerControls player={player} start={week?.start ?? null} />
            </View>
          )}
        </View>
      </PinnedText>
      {list.shown && <MapList {...list.shown} note="These are their latest readings." rows={rows} />}
    </MapCanvas>
  );
}
