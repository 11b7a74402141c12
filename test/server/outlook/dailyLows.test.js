import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { areaOf } from '../../../rules/geo.js';
import { areaOutlookSchema } from '../../../rules/outlook/schemas.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { startStack } from '../../support/stack.js';

test('an area names the hour of the low at each gauge around it that swings daily, and at no other', async (t) => {
  const sample = createSampleWorld({ gaugeCount: 60 });
  const site = sample.examples.normal;
  const melt = (reading) => ({
    ...reading,
    value: Math.round(1000 - 300 * Math.cos((2 * Math.PI * (reading.t - 14 * HOUR)) / DAY)),
  });
  const changeOf = (siteId, param) =>
    siteId === site.siteId && param === 'flow' ? melt : (reading) => reading;
  const world = {
    ...sample,
    readings: (...series) => sample.readings(...series).map(changeOf(...series)),
    latest: (...series) => changeOf(...series)(sample.latest(...series)),
  };
  const stack = await startStack({ world });
  t.after(stack.close);
  await (await fetch(`${stack.url}/gauges/${site.siteId}/series`)).json();

  async function lowsAt(point) {
    const response = await fetch(`${stack.url}/outlook?${new URLSearchParams(areaOf(point))}`);
    return areaOutlookSchema.parse(await response.json()).dailyLows;
  }
  assert.deepEqual(await lowsAt({ lat: site.lat + 0.5, lon: site.lon }), [
    { siteId: site.siteId, hourUtc: 14 },
  ]);
  assert.deepEqual(await lowsAt({ lat: site.lat + 1, lon: site.lon }), []);
});
