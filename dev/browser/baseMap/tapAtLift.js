const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 30;

/**
 * Leaflet takes a tap from the click that a browser makes up for it, after a round of mouse events.
 * This reports the tap as the finger lifts, and spares the page those events.
 */
export function tapAtLift(map) {
  const listening = new AbortController();
  const listen = (type, listener) =>
    map.getContainer().addEventListener(type, listener, { signal: listening.signal });
  let isTap = false;
  let lastTap = null;

  listen('touchstart', ({ touches }) => (isTap = touches.length === 1));
  listen('touchend', (originalEvent) => {
    if (!isTap) return;
    originalEvent.preventDefault();
    const { timeStamp, changedTouches } = originalEvent;
    const containerPoint = map.mouseEventToContainerPoint(changedTouches[0]);
    const isSecond =
      timeStamp - lastTap?.timeStamp < DOUBLE_TAP_MS &&
      containerPoint.distanceTo(lastTap.containerPoint) < DOUBLE_TAP_REACH;
    lastTap = isSecond ? null : { timeStamp, containerPoint };
    const latlng = map.containerPointToLatLng(containerPoint);
    map.fire(isSecond ? 'dblclick' : 'click', { latlng, containerPoint, originalEvent });
  });
  map.on({ dragstart: () => (isTap = false), unload: () => listening.abort() });
}
