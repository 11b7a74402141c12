// A series is `{id, site, locationId, param, statistic, primary, sublocation, description, begin}` with
// `latest(now)` and `readings(from, to)`. Beside the world's own come decoys like those in USGS's catalog.
// A reader that picks a decoy shows a plainly wrong number; one that follows the rules never sees them.
import { hexId } from '../shared/stable.js';

const INSTANTANEOUS = '00011';
const DAILY_MEAN = '00003';
const BEGIN = Date.UTC(2007, 9, 1, 5);
const EARLIER_BEGIN = Date.UTC(1990, 9, 1, 5);
const LAST_WORDS = { t: Date.UTC(2019, 9, 1, 3, 45), value: 7.77, qualifier: 'DISCONTINUED' };
const OTHER_SITE_TYPES = [
  { code: 'LK', name: 'Lake, Reservoir, Impoundment' },
  { code: 'SP', name: 'Spring' },
  { code: 'ES', name: 'Estuary' },
];

export const locationIdOf = ({ siteId }) => (siteId.includes('-') ? siteId : `USGS-${siteId}`);

const makeSeries = (site, param, role, traits) => ({
  id: hexId(site.siteId, param, role),
  site,
  locationId: locationIdOf(site),
  param,
  statistic: INSTANTANEOUS,
  primary: true,
  sublocation: null,
  description: null,
  begin: BEGIN,
  ...traits,
});

const liveSensor = (world, { siteId }, param) => ({
  latest: (now) => world.latest(siteId, param, now),
  readings: (from, to) => world.readings(siteId, param, from, to),
});

const deadSensor = {
  latest: () => LAST_WORDS,
  readings: (from, to) => (from <= LAST_WORDS.t && LAST_WORDS.t <= to ? [LAST_WORDS] : []),
  begin: EARLIER_BEGIN,
};

const noSensor = { latest: () => null, readings: () => [] };

/** Reads 0 at the very instants when `sensor` reports. */
function stuckTwin(sensor) {
  const stuck = (reading) => reading && { t: reading.t, value: 0, qualifier: null };
  return {
    latest: (now) => stuck(sensor.latest(now)),
    readings: (from, to) => sensor.readings(from, to).map(stuck),
    begin: EARLIER_BEGIN,
  };
}

/** Each kind goes to every 40th site, counted from the first ones so that the smallest world has them all. */
function decoyAt(world, site, index) {
  const [param] = site.params;
  const twin = () => stuckTwin(liveSensor(world, site, param));
  const kinds = [
    () => makeSeries(site, 'temperature', 'dead', deadSensor),
    () => makeSeries(site, param, 'dead', deadSensor),
    () => makeSeries(site, param, 'backup', { ...twin(), primary: false }),
    () => makeSeries(site, param, 'tailwater', { ...twin(), sublocation: 'Tailwater' }),
    () => makeSeries(site, param, 'unused', { ...noSensor, begin: null }),
    () => makeSeries(site, param, 'daily', { ...noSensor, statistic: DAILY_MEAN }),
    () => makeSeries(site, param, 'spillway', { ...twin(), description: 'Spillway' }),
  ];
  return kinds[index % 40]?.() ?? [];
}

/** Sites that are no live river gauge, modelled on one that is. */
function decoySites(world, model) {
  const [param] = model.params;
  const live = liveSensor(world, model, param);
  const decoys = [
    ...OTHER_SITE_TYPES.map((type) => [{ name: `${type.name.toUpperCase()} AT DECOY`, type }, live]),
    [{ name: 'UNPLACED CREEK NEAR DECOY', lat: null, lon: null }, live],
    [{ name: 'DISCONTINUED CREEK NEAR DECOY' }, deadSensor],
  ];
  return decoys.map(([traits, sensor], index) =>
    makeSeries({ ...model, ...traits, siteId: `99999999999990${index}` }, param, 'main', sensor),
  );
}

/** Every series that USGS would list for `world`, by id. */
export function listSeries(world) {
  const sites = world.sites.filter((site) => site.params.length > 0);
  const real = sites.flatMap((site) =>
    site.params.map((param) => makeSeries(site, param, 'main', liveSensor(world, site, param))),
  );
  return [
    ...real,
    ...sites.flatMap((site, index) => decoyAt(world, site, index)),
    ...sites.slice(0, 1).flatMap((site) => decoySites(world, site)),
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Spares a request for a few sites a pass over the whole country. */
export function indexSeries(all) {
  const positionsById = new Map();
  all.forEach((series, position) => {
    for (const id of [series.id, series.locationId]) {
      positionsById.set(id, [...(positionsById.get(id) ?? []), position]);
    }
  });

  /** The series that have one of `ids` as their own or their location's, in order. With no `ids`, all. */
  function among(ids) {
    if (!ids) return all;
    const positions = new Set(ids.flatMap((id) => positionsById.get(id) ?? []));
    return [...positions].sort((a, b) => a - b).map((position) => all[position]);
  }
  return { among };
}
