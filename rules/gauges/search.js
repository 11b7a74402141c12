import { distanceMeters } from '../geo.js';
import { fullName } from './names/index.js';

const indexes = new WeakMap();

/** Builds the index ahead of the first keystroke. */
export function prepareSearch(gauges) {
  if (!indexes.has(gauges)) {
    indexes.set(
      gauges,
      gauges.map((gauge) => ` ${gauge.siteId} ${gauge.name} ${fullName(gauge.name)}`.toLowerCase()),
    );
  }
  return indexes.get(gauges);
}

export function searchGauges(gauges, query, { near = null, limit = 30 } = {}) {
  const words = query.toLowerCase().match(/[a-z0-9]+/g);
  if (!words) return [];
  const texts = prepareSearch(gauges);
  const found = gauges.filter((_, index) => words.every((word) => texts[index].includes(` ${word}`)));
  if (near) found.sort((a, b) => distanceMeters(near, a) - distanceMeters(near, b));
  return found.slice(0, limit);
}
