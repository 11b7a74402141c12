import { boxAround, boxContains } from '../../../../rules/geo.js';

const LOWER_48 = [-124.8, 24.63, -66.9, 52.88];

/** USGS's river network, behind both the fabric and NLDI, leaves out Alaska and the islands. */
export const isOnRiverNetwork = (point) => boxContains(LOWER_48, point);

export const pointGeometry = ({ lat, lon }) =>
  lat === null ? null : { type: 'Point', coordinates: [lon, lat] };

/** The closed ring of a square that reaches `meters` each way. */
export function squareAround(point, meters) {
  const [west, south, east, north] = boxAround(point, meters);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
