import { useCallback, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { LiveScene } from './LiveScene.js';
import { MapCanvas } from './MapCanvas.js';
import { MapControls } from './MapControls.js';
import { MapHeader } from './MapHeader.js';
import { MapList } from './MapList.js';
import { useCoveredBoxes } from './useCoveredBoxes.js';
import { useMapList } from './useMapList.js';

/** Today's map: gauges, moving rivers and report areas, under the search box and the buttons. */
export function LiveMap({ BaseMap, viewport, content, banner, locate, fix, now, units, visible, ...events }) {
  const { view } = viewport;
  const screen = useWindowDimensions();
  const { gaugeData } = content;
  const scene = useRef(null);
  const { covered, cover } = useCoveredBoxes();
  const [foundId, setFoundId] = useState(null);
  const { showAll, ...list } = useMapList(events);
  const listAll = useCallback(
    () => scene.current && showAll(scene.current, gaugeData.gauges),
    [showAll, gaugeData.gauges],
  );
  const rows = { from: fix, units, now };

  function handlePress(point) {
    Keyboard.dismiss();
    list.tap(scene.current, point);
  }

  function handlePick(gauge) {
    setFoundId(gauge.siteId);
    viewport.centerOn(gauge);
    events.onOpenGauge(gauge);
  }

  const sceneProps = { restingView: view, content, fix, now, units, foundId, covered, visible };

  return (
    <MapCanvas
      testID="live-map"
      BaseMap={BaseMap}
      viewport={viewport}
      renderScene={(drawnView) => <LiveScene ref={scene} view={drawnView} {...sceneProps} />}
      onPress={handlePress}
    >
      <MapControls
        // A browser reports a new layout only to views whose own size changed.
        key={`${screen.width} ${screen.height}`}
        logoHeight={BaseMap.logoHeight}
        locate={locate}
        cover={cover}
        onList={listAll}
        onReport={events.onReport}
      />
      <MapHeader
        gaugeData={gaugeData}
        banner={banner}
        near={fix ?? view}
        rows={rows}
        visible={visible}
        onPick={handlePick}
        onLayout={cover('header')}
      />
      {list.shown && <MapList {...list.shown} rows={rows} />}
    </MapCanvas>
  );
}
