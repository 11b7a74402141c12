// How NOAA's own stations and their points are named in the gauge store.
const PREFIX = 'NWS-';

export const PARAMS = ['flow', 'height'];

export const siteIdOf = (lid) => `${PREFIX}${lid}`;
export const lidOf = (siteId) => siteId.slice(PREFIX.length);
export const sensorIdOf = (lid, param) => `${siteIdOf(lid)}:${param}`;

export const toSite = ({ lid, usgsNumber, ...station }) => ({
  ...station,
  siteId: siteIdOf(lid),
  drainageSqMi: null,
  sensorIds: Object.fromEntries(PARAMS.map((param) => [param, [sensorIdOf(lid, param)]])),
});

export const toReading = (point, param) => ({
  t: point.t,
  value: point[param],
  status: point[param] === null ? 'unavailable' : null,
});

/** A Map from a sensor id to its readings in the span. A gauge with no flow in it has no flow sensor. */
export function toReadingsBySensor(sensors, points, { from, to }) {
  const inSpan = points.filter(({ t }) => t >= from && t <= to);
  const measured = sensors.filter(({ param }) => inSpan.some((point) => point[param] !== null));
  const readingsOf = (param) => inSpan.map((point) => toReading(point, param));
  return new Map(measured.map(({ sensorId, param }) => [sensorId, readingsOf(param)]));
}
