import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gaugesFor } from '../../../rules/creeks/gaugesFor.js';
import { similarNews } from '../../../rules/creeks/similarNews.js';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { riverKey } from '../../../rules/gauges/names/riverKey.js';
import { describeReadings, summarizeSite } from '../../../rules/gauges/readings.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { floodWorld } from '../../support/replay.js';
import { needsShared } from '../../support/shared.js';

const END = '2025-12-15T22:00Z';
const MOMENTS = Array.from({ length: 16 }, (_, n) => Date.parse(END) - 19 * DAY + n * 30 * HOUR);

function gaugesAt(world, time) {
  return world.sites.flatMap((site) => {
    const dayOf = (param) =>
      site.params.includes(param) ? world.readings(site.siteId, param, time - DAY, time) : [];
    const summary = summarizeSite({ flow: dayOf('flow'), height: dayOf('height') });
    const state = describeReadings(summary, world.normals(site.siteId, 12, 15)?.p50 ?? null, time);
    const belowDam = isNamedBelowDam(site.name);
    return state ? { ...site, ...state, belowDam, fetchedAt: time, river: riverKey(site.name) } : [];
  });
}

test(
  'similar creeks nearly always give warning of a real creek that is high or rising',
  needsShared,
  async (t) => {
    const world = await floodWorld({ until: END, now: Date.parse(END) });
    const trials = MOMENTS.flatMap((time) => {
      const gauges = gaugesAt(world, time);
      const creeks = gauges.filter(
        ({ drainageSqMi, belowDam, flowClass }) =>
          drainageSqMi && drainageSqMi < 100 && !belowDam && flowClass !== 'unknown',
      );
      return creeks.flatMap((hidden) => {
        const others = gauges.filter(({ river }) => river !== hidden.river);
        const { similar } = gaugesFor({ ...hidden, levelPath: 1, name: null }, others, []);
        if (similar.length === 0) return [];
        const isUp = /high/i.test(hidden.flowClass) || hidden.trend === 'rising';
        return { isUp, warned: /high|rising/.test(similarNews(similar, time).text) };
      });
    });

    const [whenUp, whenNot] = [true, false].map((isUp) => {
      const some = trials.filter((trial) => trial.isUp === isUp);
      const warned = some.filter((trial) => trial.warned).length;
      t.diagnostic(`${isUp ? 'High or rising' : 'Neither'}: warned of ${warned} in ${some.length}`);
      return warned / some.length;
    });
    assert.ok(whenUp > 0.88 && whenNot < 0.4);
  },
);
