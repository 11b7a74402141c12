// USGS numbers a gauge by its part of the country, then in downstream order within the part.
import { boxContains } from '../../../../rules/geo.js';
import { append } from '../lists.js';
import { POTOMAC } from './potomac.js';

/** A basin belongs to the first part whose box holds its outlet. */
const PARTS = [
  ['15', [-180, 50, -125, 72]],
  ['16', [-180, 15, -150, 25]],
  ['12', [-126, 46.5, -116, 50]],
  ['14', [-126, 42, -116, 46.5]],
  ['11', [-126, 30, -116, 42]],
  ['09', [-116, 28, -110, 34]],
  ['08', [-110, 24, -92.5, 32]],
  ['07', [-92.5, 24, -89, 32]],
  ['04', [-98, 41.2, -74.5, 50]],
  ['01', [-80, 37.5, -60, 50]],
  ['02', [-180, -90, 180, 90]],
];
const NUMBERS_PER_PART = 1_000_000;

/** A cell's whole basin, itself last: the main stem above each fork comes before the branch. */
function listDownstream(cell, branchesOf, list) {
  if (cell.mainUp) listDownstream(cell.mainUp, branchesOf, list);
  for (const branch of branchesOf.get(cell) ?? []) listDownstream(branch, branchesOf, list);
  list.push(cell);
  return list;
}

function groupByPart(gauges) {
  const gaugesIn = new Map();
  const branchesOf = new Map();
  const outlets = [];
  const seen = new Set();
  for (const gauge of gauges.toSorted((a, b) => a.along - b.along)) {
    append(gaugesIn, gauge.cell, gauge);
    for (let { river } = gauge.cell; river && !seen.has(river); river = river.mouth.down.river) {
      seen.add(river);
      if (river.mouth.down.river) append(branchesOf, river.mouth.down, river.mouth);
      else outlets.push(river.mouth);
    }
  }

  const parts = new Map();
  for (const outlet of outlets.sort((a, b) => b.lat - a.lat)) {
    const [part] = PARTS.find(([, box]) => boxContains(box, outlet));
    for (const cell of listDownstream(outlet, branchesOf, [])) {
      for (const gauge of gaugesIn.get(cell) ?? []) append(parts, part, gauge);
    }
  }
  return parts;
}

/** Sets each gauge's `site.siteId`, counting out from the Potomac's number in its part. */
export function numberSites(gauges) {
  for (const [part, members] of groupByPart(gauges)) {
    const gap = Math.min(50, Math.floor(NUMBERS_PER_PART / 3 / members.length));
    const potomacAt = members.findIndex(({ kind }) => kind === 'potomac');
    const first = potomacAt < 0 ? Number(`${part}010000`) : Number(POTOMAC.siteId) - potomacAt * gap;
    members.forEach(({ site }, i) => (site.siteId = String(first + i * gap).padStart(8, '0')));
  }
}

/** NOAA's ids are four letters and a digit. The stride makes neighbors differ in every letter. */
export function noaaSiteId(index) {
  const number = (index + 1) * 104_729;
  const letters = [3, 2, 1, 0].map((place) =>
    String.fromCharCode(65 + (Math.floor(number / 26 ** place) % 26)),
  );
  return `NWS-${letters.join('')}${(index % 9) + 1}`;
}
