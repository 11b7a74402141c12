// Most of NOAA's stations are USGS gauges under another name. Such a pair are twins.
import { displayName } from '../../../rules/gauges/names/index.js';
import { distanceMeters } from '../../../rules/geo.js';
import { toUsgsNumber } from '../../feeds/noaa/stations.js';

/** The two agencies can place one site miles apart. Further than this, NOAA has mistyped the site number. */
export const SAME_NUMBER_WITHIN_M = 15_000;

const SAME_SPOT_WITHIN_M = 100;
const SAME_RIVER_WITHIN_M = 500;
const SAME_PLACE_WITHIN_M = 5000;
// Wider than that even in the north of Alaska.
const CELL_DEGREES = 0.15;

const COMMON_WORDS = new Set(['the', 'of', 'at', 'near', 'above', 'below', 'in']);

/** The words that tell one river or place from another. NOAA adds remarks in brackets, and USGS a state. */
function tellingWords(text) {
  const bare = text.replace(/\(.*?\)|(^|, )[A-Z]{2}$/g, '').toLowerCase();
  return bare.split(/[^a-z0-9]+/).filter((word) => word && !COMMON_WORDS.has(word));
}

function namesAgree(station, gauge, part) {
  const [noaas, ours] = [station, gauge].map(({ name }) => tellingWords(displayName(name)[part]).join(' '));
  return noaas === ours;
}

export const isOnSameRiver = (station, gauge) => namesAgree(station, gauge, 'river');

const sharesNumber = (station, gauge) =>
  station.usgsNumber !== null &&
  station.usgsNumber === toUsgsNumber(gauge.siteId) &&
  distanceMeters(station, gauge) <= SAME_NUMBER_WITHIN_M;

/** For the many stations whose site number is missing or wrong. */
function standsAt(station, gauge) {
  const meters = distanceMeters(station, gauge);
  if (meters <= SAME_SPOT_WITHIN_M) return true;
  if (meters > SAME_PLACE_WITHIN_M || !isOnSameRiver(station, gauge)) return false;
  return meters <= SAME_RIVER_WITHIN_M || namesAgree(station, gauge, 'place');
}

/** The station whose forecast is surely the gauge's, or null. Being close is not enough at a confluence. */
export function twinOf(gauge, stations) {
  const numbered = stations.filter((station) => sharesNumber(station, gauge));
  const isUnnumberedTwin = (station) =>
    station.usgsNumber === null && standsAt(station, gauge) && isOnSameRiver(station, gauge);
  const twins = numbered.length > 0 ? numbered : stations.filter(isUnnumberedTwin);
  return twins.sort((a, b) => distanceMeters(a, gauge) - distanceMeters(b, gauge))[0] ?? null;
}

const cellOf = ({ lat, lon }, north = 0, east = 0) =>
  `${Math.floor(lat / CELL_DEGREES) + north},${Math.floor(lon / CELL_DEGREES) + east}`;

const cellsAround = (site) =>
  [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cellOf(site, north, east)));

/** Sites by position, so that a station is compared with its neighbors and not with the whole country. */
function createGrid(sites) {
  const cells = new Map();
  const inCell = (cell) => cells.get(cell) ?? [];
  const add = (site) => cells.set(cellOf(site), [...inCell(cellOf(site)), site]);
  sites.forEach(add);
  return { add, around: (site) => cellsAround(site).flatMap(inCell) };
}

/** The stations that would put no gauge on the map twice, be it one of `gauges` or another station. */
export function withoutTwins(stations, gauges) {
  const byNumber = new Map(gauges.map((gauge) => [toUsgsNumber(gauge.siteId), gauge]));
  const gaugeGrid = createGrid(gauges);
  const kept = createGrid([]);

  function hasTwin(station) {
    const numbered = byNumber.get(station.usgsNumber);
    if (numbered && sharesNumber(station, numbered)) return true;
    if (gaugeGrid.around(station).some((gauge) => standsAt(station, gauge))) return true;
    const isSameStation = (other) =>
      distanceMeters(station, other) <= SAME_SPOT_WITHIN_M && isOnSameRiver(station, other);
    return kept.around(station).some(isSameStation);
  }

  return stations.filter((station) => {
    if (hasTwin(station)) return false;
    kept.add(station);
    return true;
  });
}
