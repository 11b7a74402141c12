import { fullName } from '../../../rules/gauges/names/index.js';
import { areaOf, distanceMeters } from '../../../rules/geo.js';
import { METERS_PER_MILE } from '../../../rules/units.js';
import { Problem } from '../../lib/errors.js';
import { stateAt } from '../stateAt.js';

const MAX_MILES_FROM_GAUGE = 15;

function placeAtGauge(area, gauge) {
  if (!gauge) throw new Problem('badInput', 'siteId is not a known gauge.');
  if (distanceMeters(area, gauge) > MAX_MILES_FROM_GAUGE * METERS_PER_MILE) {
    throw new Problem('badInput', `The area is over ${MAX_MILES_FROM_GAUGE} miles from its gauge.`);
  }
  // The gauge's own cell, whatever was sent: another cell would say where along the river someone stood.
  const { lat, lon } = areaOf(gauge);
  return { areaLat: lat, areaLon: lon, areaLabel: `near ${fullName(gauge.name)}` };
}

function placeInState(area) {
  const state = stateAt(area);
  if (!state) throw new Problem('badInput', 'The area is outside the United States.');
  return { areaLat: area.lat, areaLon: area.lon, areaLabel: state.name };
}

/** The `{areaLat, areaLon, areaLabel}` that a draft is shown under. `gauge` is the one it names, if known. */
export function placeOf(draft, gauge) {
  const area = { lat: draft.areaLat, lon: draft.areaLon };
  return draft.siteId === null ? placeInState(area) : placeAtGauge(area, gauge);
}
