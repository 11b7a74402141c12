// Lets the dev panel and tests change a river while the feeds run.
import { json, Router } from 'express';
import { floorTo, QUARTER_HOUR, SECOND } from '../../../rules/time.js';

export const STEERING_PATH = '/steering';

/** `world`, where a site that has been given readings has those alone from then on. */
export function createSteering({ world, now }) {
  const sites = new Map();

  function givenTo(siteId, param, until) {
    const given = (sites.get(siteId) ?? []).filter((reading) => param in reading && reading.t <= until);
    return given.flatMap(({ t, holds, qualifier = null, [param]: value }, at) => {
      const times = [t];
      const end = holds ? (given[at + 1]?.t ?? until + 1) : t;
      for (let next = floorTo(t, QUARTER_HOUR) + QUARTER_HOUR; next < end; next += QUARTER_HOUR)
        times.push(next);
      return times.map((time) => ({ t: time, value, qualifier }));
    });
  }

  function readings(siteId, param, from, to) {
    const own = world.readings(siteId, param, from, to);
    const given = givenTo(siteId, param, to);
    if (given.length === 0) return own;
    return [...own.filter(({ t }) => t < given[0].t), ...given.filter(({ t }) => t >= from)];
  }

  const latest = (siteId, param, time) =>
    givenTo(siteId, param, time).at(-1) ?? world.latest(siteId, param, time);

  return {
    // Not a copy, because tests change their world while it is being served.
    world: Object.assign(Object.create(world), { readings, latest }),

    /** Takes any of `{flow, height, qualifier, t, holds}`. One that `holds` is repeated every quarter-hour. */
    addReading(siteId, { t = floorTo(now(), SECOND), ...values }) {
      sites.set(siteId, [...(sites.get(siteId) ?? []).filter((given) => given.t < t), { t, ...values }]);
    },

    reset: () => sites.clear(),
  };
}

/** The same over HTTP, since `npm run dev` runs the feeds in a thread of their own. */
export const steeringRoutes = (actions) =>
  Router().post('/:action', json(), (req, res) => {
    actions[req.params.action](...req.body);
    res.sendStatus(204);
  });
