import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findGauge, withNewer } from '../../../rules/gauges/gaugeList.js';

const SITE_IDS = [...'abcdefgh'];
const lists = fc.uniqueArray(fc.record({ siteId: fc.constantFrom(...SITE_IDS), latestCfs: fc.nat() }), {
  selector: (gauge) => gauge.siteId,
});

test('after any newer readings, each list still finds its own reading of every gauge', () => {
  const property = fc.property(lists, fc.array(lists), (first, updates) => {
    const versions = [first];
    for (const newer of updates) versions.push(withNewer(versions.at(-1), newer));
    versions.forEach((gauges, version) => {
      const told = [first, ...updates.slice(0, version)].flat();
      assert.equal(gauges.length, new Set(told.map((gauge) => gauge.siteId)).size);
      for (const siteId of SITE_IDS) {
        assert.equal(findGauge(gauges, siteId), told.findLast((gauge) => gauge.siteId === siteId) ?? null);
      }
    });
  });
  fc.assert(property, { seed: 41, numRuns: 200 });
});
