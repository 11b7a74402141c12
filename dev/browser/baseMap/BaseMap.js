// Leaflet in place of Google's map, with the interface of src/api/services/phone/BaseMap.js.
import Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { wrapLon } from '../../../rules/geo.js';
import { MAX_ZOOM, MIN_ZOOM } from '../../../rules/map/camera.js';
import './baseMap.css';
import { tapAtLift } from './tapAtLift.js';
import { zoomFrameByFrame } from './zoomFrameByFrame.js';

const TILES_WAIT_MS = 1000;
const DARKEN_TILES = 'invert(1) hue-rotate(180deg) brightness(0.8) saturate(0.5)';

const pointOf = ({ lat, lng }) => ({ lat, lon: wrapLon(lng) });
const cameraOf = (map) => ({ ...pointOf(map.getCenter()), zoom: map.getZoom() });

function drawnTilesUrl({ land, sea, line, muted, river }) {
  return `/dev/tiles/{z}/{x}/{y}.svg?${new URLSearchParams({ land, sea, line, muted, river })}`;
}

/** Unlike a phone's, these tiles share a thread and six connections with the gauges, so they go second. */
function afterFirstMarkers(callback) {
  const deadline = performance.now() + TILES_WAIT_MS;
  const timer = setInterval(() => {
    if (performance.now() < deadline && !document.querySelector('[data-testid^="markers-"]')) return;
    clearInterval(timer);
    callback();
  }, 50);
  return () => clearInterval(timer);
}

/** `tilesUrl` is a `{z}/{x}/{y}` template, or null for the tiles that the dev server draws itself. */
export function createBaseMap({ tilesUrl }) {
  function BaseMap({ ref, initialCamera, size, colors, onMove, onSettle, onPress }) {
    const element = useRef(null);
    const map = useRef(null);

    useImperativeHandle(ref, () => ({
      glideTo: ({ lat, lon, zoom }) => map.current.flyTo([lat, lon], zoom, { duration: 0.6 }),
      jumpTo: ({ lat, lon, zoom }) => map.current.setView([lat, lon], zoom, { animate: false }),
    }));

    const report = useEffectEvent(({ type, target, latlng }) => {
      if (type === 'click') onPress(pointOf(latlng));
      else (type === 'move' ? onMove : onSettle)(cameraOf(target));
    });

    const open = useEffectEvent(() =>
      Leaflet.map(element.current, {
        center: [initialCamera.lat, initialCamera.lon],
        zoom: initialCamera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        worldCopyJump: true,
        trackResize: false,
        zoomControl: false,
        attributionControl: false,
      }),
    );

    useEffect(() => {
      map.current = open().on('move moveend click', (event) => report(event));
      tapAtLift(map.current);
      zoomFrameByFrame(map.current);
      return () => map.current.off('move moveend').remove();
    }, []);

    useEffect(() => void map.current.invalidateSize(), [size]);

    const url = tilesUrl ?? drawnTilesUrl(colors);
    useEffect(() => {
      const tiles = Leaflet.tileLayer(url, { updateWhenZooming: false, updateWhenIdle: false });
      const cancel = afterFirstMarkers(() => tiles.addTo(map.current));
      return () => {
        cancel();
        tiles.remove();
      };
    }, [url]);

    const filter = tilesUrl && colors.isDark ? DARKEN_TILES : undefined;
    return (
      <div
        ref={element}
        role="application"
        aria-label="Map. Arrow keys move it; plus and minus zoom."
        data-testid="base-map"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'none', filter }}
      />
    );
  }

  BaseMap.logoHeight = 0;
  return BaseMap;
}
