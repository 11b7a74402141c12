import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { creekAt, creeksInView } from '../../../rules/creeks/creek.js';
import { whyNoGauge } from '../../../rules/map/emptyView.js';
import { hitTest } from '../../../rules/map/hitTest.js';
import { listInView, placeOfArea } from '../../../rules/map/listInView.js';
import { LiveScene } from './LiveScene.js';
import { MapCanvas } from './MapCanvas.js';
import { MapControls } from './MapControls.js';
import { MapFilter } from './MapFilter.js';
import { MapHeader } from './MapHeader.js';
import { MapList } from './MapList.js';
import { NoGaugeNote } from './NoGaugeNote.js';
import { useChosenCreek } from './useChosenCreek.js';
import { useCoveredBoxes } from './useCoveredBoxes.js';
import { countGauges, useMapList } from './useMapList.js';

/**
 * Today's map: gauges, moving rivers, saved spots and report areas, under the search box and the buttons.
 * `search` has more props for the search results. `gaugeToShow` is marked as a found one is.
 */
export function LiveMap({
  BaseMap,
  viewport,
  content,
  banner,
  search,
  gaugeToShow,
  locate,
  fix,
  now,
  units,
  visible,
  ...events
}) {
  const { onOpenGauge, onOpenArea, onOpenCreek, onOpenWaterHere, onSaveArea, onReport } = events;
  const { view } = viewport;
  const { gaugeData, tiles, areas, spots, favoriteIds, ranges } = content;
  const { gauges, complete, status } = gaugeData;
  const screen = useWindowDimensions();
  const scene = useRef(null);
  const { covered, cover } = useCoveredBoxes();
  const [foundId, setFoundId] = useState(null);
  if (gaugeToShow && gaugeToShow.siteId !== foundId) setFoundId(gaugeToShow.siteId);
  // Not saved: a filter left on last week must not hide today's flood.
  const [filter, setFilter] = useState('all');
  const chosen = useChosenCreek({ viewport, visible, onOpenCreek });
  const list = useMapList({ onOpenGauge, onOpenArea, onOpenWaterHere, onOpenCreek: chosen.choose });
  const rows = { from: fix, units, now };

  const inputs = useMemo(
    () => ({ gauges, now, units, areas, spots, fix, filter, favoriteIds, ranges, foundId, covered }),
    [gauges, now, units, areas, spots, fix, filter, favoriteIds, ranges, foundId, covered],
  );
  const noGauge = useMemo(
    () => view && status === 'ready' && whyNoGauge({ ...inputs, view, complete }),
    [inputs, view, status, complete],
  );

  function handlePress(point) {
    Keyboard.dismiss();
    const hit = hitTest(scene.current, point, tiles);
    if (hit?.line) chosen.choose(creekAt(point, hit.line));
    else if (hit?.isUser) onOpenWaterHere();
    else if (hit) list.open(hit);
  }

  const showList = list.show;
  const listAll = useCallback(() => {
    if (!scene.current) return;
    const inView = listInView(scene.current, now);
    showList({
      title: `${countGauges(inView.gauges)} in view`,
      ...inView,
      isWholeView: true,
    });
  }, [showList, now]);
  const saveArea = useCallback(() => scene.current && onSaveArea(scene.current.view), [onSaveArea]);

  function handlePick(gauge) {
    setFoundId(gauge.siteId);
    viewport.centerOn(gauge);
    onOpenGauge(gauge);
  }

  function changeFilter(name) {
    setFoundId(null);
    setFilter(name);
  }

  return (
    <MapCanvas
      testID="live-map"
      BaseMap={BaseMap}
      viewport={viewport}
      renderScene={(drawnView) => (
        <LiveScene
          ref={scene}
          view={drawnView}
          inputs={inputs}
          tiles={tiles}
          creek={chosen.creek}
          visible={visible}
        />
      )}
      onPress={handlePress}
      onGesture={chosen.onGesture}
    >
      <MapControls
        // A browser reports a new layout only to views whose own size changed.
        key={`${screen.width} ${screen.height}`}
        logoHeight={BaseMap.logoHeight}
        locate={locate}
        cover={cover}
        onList={listAll}
        onSaveArea={saveArea}
        onReport={onReport}
      />
      <MapHeader
        {...search}
        gaugeData={gaugeData}
        banner={banner}
        near={fix ?? view}
        rows={rows}
        visible={visible}
        onPick={handlePick}
        onLayout={cover('header')}
      >
        {status === 'ready' && (
          <MapFilter
            // A banner moves it without changing its size.
            key={banner.warning}
            filter={filter}
            onChange={changeFilter}
            onLayout={cover('filter')}
          />
        )}
        {noGauge && !chosen.creek && (
          <NoGaugeNote
            {...noGauge}
            hasCreeks={tiles.some((tile) => tile.lines.length > 0)}
            onShow={({ lat, lon }) => viewport.glideTo({ lat, lon, zoom: view.zoom })}
          />
        )}
      </MapHeader>
      {list.shown && (
        <MapList
          {...list.shown}
          rows={rows}
          findCreeks={() => creeksInView(tiles, view)}
          placeOfArea={(area) => placeOfArea(area, gauges, units)}
        />
      )}
    </MapCanvas>
  );
}
