// The Army Corps' reporting service, for a world's `damSites`. Each has a `district` and a `code`.
import { DAY } from '../../../rules/time.js';
import { toIsoSeconds } from './shared/format.js';
import { pointGeometry } from './shared/geometry.js';
import { json } from './shared/replies.js';

export const CORPS_PATH = '/cda/reporting';

const SERIES = {
  flow: { label: 'Outflow', unit: 'cfs', suffix: 'Flow.Ave.1Hour.1Hour.man-rev' },
  height: { label: 'Stage Tailwater', unit: 'ft', suffix: 'Stage-Tail.Inst.1Hour.0.dcp-rev' },
};
const LAKE = { label: 'Elevation', unit: 'ft', suffix: 'Elev-Pool.Inst.1Hour.0.dcp-rev' };

const listed = (code, { label, unit, suffix }, reading) => ({
  tsid: `${code}.${suffix}`,
  label,
  unit,
  latest_time: reading && toIsoSeconds(reading.t, 'Z'),
  latest_value: reading?.value ?? null,
});

const toFeature = (site, timeseries) => ({
  type: 'Feature',
  geometry: pointGeometry(site),
  properties: {
    provider: site.district,
    code: site.code,
    public_name: site.name,
    aliases: site.usgsId ? { 'USGS Station Number': site.usgsId } : {},
    timeseries,
  },
});

/** Projects that are no release to show: one with no series, a lake alone, and an outflow that stopped long ago. */
const decoysAt = (now) =>
  [
    undefined,
    [listed('Decoy 1', LAKE, { t: now, value: 777 })],
    [listed('Decoy 2', SERIES.flow, { t: now - 900 * DAY, value: 7.77 })],
  ].map((timeseries, n) =>
    toFeature(
      { district: 'SWT', code: `Decoy ${n}`, name: 'Decoy Lake', lat: 36 + n / 10, lon: -99.9 },
      timeseries,
    ),
  );

export function corpsService({ world, now }) {
  const sites = () => world.damSites ?? [];

  function projects() {
    const features = sites().map((site) => {
      const own = site.params.map((param) =>
        listed(site.code, SERIES[param], world.latest(site.siteId, param, now())),
      );
      return toFeature(site, [listed(site.code, LAKE, { t: now(), value: 777 }), ...own]);
    });
    return json([...features, ...decoysAt(now())]);
  }

  function timeseries({ params, query }) {
    const key = query.get('name');
    const site = sites().find(
      ({ district, code }) => district.toLowerCase() === params.district && key.startsWith(`${code}.`),
    );
    const param = site?.params.find((one) => key.endsWith(SERIES[one].suffix));
    // An unknown series is a 200 with no body.
    if (!param) return json('');
    const [from, to] = ['begin', 'end'].map((name) => Date.parse(query.get(name)));
    const last = Math.min(to, world.latest(site.siteId, param, now())?.t ?? -Infinity);
    const readings = last < from ? [] : world.readings(site.siteId, param, from, last);
    return json({
      key,
      unit: SERIES[param].unit,
      values: readings.map(({ t, value }) => [toIsoSeconds(t, 'Z'), value]),
    });
  }

  return {
    routes: {
      [`${CORPS_PATH}/providers/projects`]: projects,
      [`${CORPS_PATH}/providers/:district/timeseries`]: timeseries,
    },
  };
}
