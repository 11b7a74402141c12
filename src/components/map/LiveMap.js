import { useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { buildRivers } from '../../../rules/map/rivers.js';
import { buildScene } from '../../../rules/map/scene.js';
import { Current } from './layers/Current.js';
import { Gauges } from './layers/Gauges.js';
import { Rivers } from './layers/Rivers.js';
import { MapCanvas } from './MapCanvas.js';
import { MapControls } from './MapControls.js';
import { MapHeader } from './MapHeader.js';
import { MapList } from './MapList.js';
import { useCoveredBoxes } from './useCoveredBoxes.js';
import { useMapList } from './useMapList.js';
import { useReducedMotion } from './useReducedMotion.js';

/** Today's map: gauges, moving rivers and report areas, under the search box and the buttons. */
export function LiveMap({ BaseMap, viewport, content, banner, locate, fix, now, units, visible, ...events }) {
  const { view, size } = viewport;
  const { gaugeData, tiles, areas, favoriteIds } = content;
  const { gauges } = gaugeData;
  const { fontScale } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const { covered, cover } = useCoveredBoxes();
  const [foundId, setFoundId] = useState(null);
  const list = useMapList(events);
  const rows = { from: fix, units, now };

  const scene = useMemo(
    () =>
      view && buildScene({ gauges, view, now, units, areas, fix, favoriteIds, foundId, fontScale, covered }),
    [gauges, view, now, units, areas, fix, favoriteIds, foundId, fontScale, covered],
  );
  const rivers = useMemo(() => view && buildRivers({ tiles, gauges, view, now }), [tiles, gauges, view, now]);

  function handlePress(point) {
    Keyboard.dismiss();
    list.tap(scene, point);
  }

  function handlePick(gauge) {
    setFoundId(gauge.siteId);
    viewport.centerOn(gauge);
    events.onOpenGauge(gauge);
  }

  const overlay = (
    <>
      <Rivers rivers={rivers} size={size} />
      <Current rivers={rivers} size={size} moving={visible && !reducedMotion} />
      <Gauges scene={scene} size={size} />
    </>
  );

  return (
    <MapCanvas
      testID="live-map"
      BaseMap={BaseMap}
      viewport={viewport}
      overlay={overlay}
      onPress={handlePress}
    >
      {size && (
        <MapControls
          // A browser reports a new layout only to views whose own size changed.
          key={`${size.width} ${size.height}`}
          logoHeight={BaseMap.logoHeight}
          locate={locate}
          cover={cover}
          onList={() => scene && list.showAll(scene, gauges)}
          onReport={events.onReport}
        />
      )}
      <MapHeader
        gaugeData={gaugeData}
        banner={banner}
        near={fix ?? viewport.settledView}
        rows={rows}
        visible={visible}
        onPick={handlePick}
        onLayout={cover('header')}
      />
      {list.shown && <MapList {...list.shown} rows={rows} />}
    </MapCanvas>
  );
}
