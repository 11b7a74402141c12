const WHEEL_PIXELS_PER_ZOOM = 160;

/**
 * Leaflet zooms with a CSS transition and reports nothing until it ends, which would leave the overlay
 * behind. This zooms by flying, which reports every frame as a phone's map does.
 */
export function zoomFrameByFrame(map) {
  let targetZoom = null;

  function zoomAround(pointer, change) {
    const zoom = Math.max(
      map.getMinZoom(),
      Math.min(map.getMaxZoom(), (targetZoom ?? map.getZoom()) + change),
    );
    const fromCenter = pointer.subtract(map.getSize().divideBy(2));
    const center = map.project(map.containerPointToLatLng(pointer), zoom).subtract(fromCenter);
    map.flyTo(map.unproject(center, zoom), zoom, { duration: 0.2 });
    targetZoom = zoom;
  }

  function handleWheel(event) {
    event.preventDefault();
    zoomAround(map.mouseEventToContainerPoint(event), -event.deltaY / WHEEL_PIXELS_PER_ZOOM);
  }

  map.scrollWheelZoom.disable();
  map.doubleClickZoom.disable();
  map.getContainer().addEventListener('wheel', handleWheel, { passive: false });
  map.on({
    dblclick: (event) => zoomAround(event.containerPoint, event.originalEvent.shiftKey ? -1 : 1),
    moveend: () => (targetZoom = null),
    unload: () => map.getContainer().removeEventListener('wheel', handleWheel),
  });
}
