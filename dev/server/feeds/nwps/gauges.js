// What NOAA knows of each river, for both its gauge service and its alerts. A point is `{t, height, flow}`,
// in feet on the world's own datum and in cfs; either can be null.
import { DAY, floorTo, HOUR, MINUTE } from '../../../../rules/time.js';
import { depthFt } from '../../world/sample/hydrographs.js';
import { lazily } from '../shared/stable.js';
import { listGauges, usgsGauge } from './listing.js';

const FORECAST_STEP = 6 * HOUR;
const FORECAST_STEPS = 12;
const ISSUE_DELAY = 73 * MINUTE;
const ICE_FREE_DAY = Date.UTC(2024, 6, 1);
const LEAST_MEDIAN_FOR_STAGES = 20;
const MEDIANS_AT_STAGE = { action: 3, minor: 4.5, moderate: 7, major: 10 };

const SAMPLE_IMPACTS = {
  major: 'Water enters homes along the river, and the highway bridge is closed.',
  moderate: 'The river road is under water in several places.',
  minor: 'Low fields, the boat ramp and the riverside trail are flooded.',
};

const upToTenth = (feet) => Math.ceil(feet * 10) / 10;

const byEitherId = (gauges) =>
  new Map(gauges.flatMap((gauge) => [gauge.lid, gauge.usgsId].map((id) => [id, gauge])));

/** From the lowest to the highest. */
export const FLOOD_CATEGORIES = Object.keys(MEDIANS_AT_STAGE);

export function createNoaaGauges({ world, now }) {
  const startedAt = new Date(now());
  // Recorded readings have no future. They are real rivers, so nothing is invented for them.
  const mayInvent = world.sites
    .slice(0, 1)
    .some(
      ({ siteId, params }) =>
        world.readings(siteId, params[0], now() + 999 * DAY, now() + 1000 * DAY).length > 0,
    );

  const listed = lazily(() => listGauges(world, mayInvent));
  const changed = new Map();
  const all = () => [...listed().filter(({ lid }) => !changed.has(lid)), ...changed.values()];
  const listedById = lazily(() => byEitherId(listed()));

  function find(anyCaseId) {
    const id = anyCaseId.toUpperCase();
    return byEitherId([...changed.values()]).get(id) ?? listedById().get(id) ?? null;
  }

  /** The site's gauge, or the one it would have if NOAA listed it. */
  const gaugeAt = (site) =>
    find(site.siteId.replace('NWS-', '')) ??
    usgsGauge(site, world.sites.indexOf(site), { hasStages: mayInvent });

  function pointsBetween({ siteId }, from, to) {
    const points = new Map();
    for (const param of ['height', 'flow']) {
      for (const { t, value } of world.readings(siteId, param, from, to)) {
        if (!points.has(t)) points.set(t, { t, height: null, flow: null });
        points.get(t)[param] = value;
      }
    }
    return [...points.values()].sort((a, b) => a.t - b.t);
  }

  function latest({ site }) {
    const readings = ['height', 'flow'].map((param) => world.latest(site.siteId, param, now()));
    const t = readings.find(Boolean)?.t;
    if (!t) return null;
    const [height, flow] = readings.map((reading) => (reading?.t === t ? reading.value : null));
    return { t, height, flow };
  }

  function floodStages({ site, hasStages, floodStages: given }) {
    if (given !== undefined) return given;
    const median =
      hasStages && world.normals(site.siteId, startedAt.getUTCMonth() + 1, startedAt.getUTCDate())?.p50;
    if (!(median >= LEAST_MEDIAN_FOR_STAGES)) return null;

    const [known] = pointsBetween(site, ICE_FREE_DAY, ICE_FREE_DAY);
    if (!known?.flow || known.height === null) return null;
    const bedFt = known.height - depthFt(known.flow);
    return Object.fromEntries(
      FLOOD_CATEGORIES.map((name) => [name, upToTenth(bedFt + depthFt(median * MEDIANS_AT_STAGE[name]))]),
    );
  }

  function forecast({ site, hasForecast, points: given, issuedAt }) {
    const cycle = floorTo(now() - ISSUE_DELAY, FORECAST_STEP);
    const times = Array.from(
      { length: hasForecast ? FORECAST_STEPS : 0 },
      (_, step) => cycle + (step + 1) * FORECAST_STEP,
    );
    const points = given ?? times.flatMap((t) => pointsBetween(site, t, t));
    return points.length > 0 ? { issuedAt: issuedAt ?? cycle + ISSUE_DELAY, points } : null;
  }

  return {
    all,
    /** By LID or bare USGS number, else null. */
    find,
    /** The newest observed point, or null. */
    latest,
    /** `{action, minor, moderate, major}` in feet, or null. */
    floodStages,
    /** `{issuedAt, points}`, or null. */
    forecast,

    /** The highest point of what is left of the forecast, or null. */
    crest(gauge) {
      const ahead = forecast(gauge)?.points.filter(({ t }) => t > now()) ?? [];
      return ahead.sort((a, b) => b.height - a.height || b.flow - a.flow)[0] ?? null;
    },

    /** Past crests in NOAA's own shape. */
    crests: ({ site }) => world.record?.(site.siteId)?.crests() ?? [],

    /** `[{stage, statement}]`, highest first. */
    impacts(gauge) {
      const stages = (mayInvent && floodStages(gauge)) || {};
      return Object.entries(SAMPLE_IMPACTS)
        .filter(([category]) => stages[category])
        .map(([category, statement]) => ({ stage: stages[category], statement }));
    },

    observed: (gauge) => pointsBetween(gauge.site, now() - 30 * DAY, latest(gauge)?.t ?? 0),

    /**
     * Gives a site `{points?, issuedAt?, floodStages?, datumFt?}`, and lists it if NOAA did not.
     * `points: []` is no forecast, and `datumFt` is added to every height that NOAA reports.
     */
    setForecast(siteId, given) {
      const site = world.site(siteId);
      if (!site) throw new Error(`The world has no site ${siteId}.`);
      const gauge = gaugeAt(site);
      changed.set(gauge.lid, { ...gauge, datumFt: 0, ...given });
    },

    reset: () => changed.clear(),
  };
}
