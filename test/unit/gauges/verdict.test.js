import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verdictOf } from '../../../rules/gauges/verdict.js';
import { HOUR } from '../../../rules/time.js';

const NOW = Date.UTC(2027, 0, 7, 12);
const GAUGE = { latestCfs: 500, latestAt: NOW, latestHeightFt: 3.2, heightAt: NOW, status: null };
const FLOW_RANGE = { param: 'flow', low: 200, high: 500 };
const HEIGHT_RANGE = { param: 'height', low: null, high: 3 };

test('both ends belong to a range, and either may be open', () => {
  const verdicts = [199, 200, 500, 501].map((latestCfs) =>
    verdictOf({ ...GAUGE, latestCfs }, FLOW_RANGE, NOW),
  );
  assert.deepEqual(verdicts, ['below', 'within', 'within', 'above']);
  assert.equal(verdictOf(GAUGE, HEIGHT_RANGE, NOW), 'above');
  assert.equal(verdictOf({ ...GAUGE, latestHeightFt: -0.4 }, HEIGHT_RANGE, NOW), 'within');
});

test('a stale, missing or doubted reading gives no verdict', () => {
  assert.equal(verdictOf(GAUGE, FLOW_RANGE, NOW + 2 * HOUR + 1), null);
  assert.equal(verdictOf({ ...GAUGE, heightAt: NOW - 3 * HOUR }, HEIGHT_RANGE, NOW), null);
  assert.equal(verdictOf({ ...GAUGE, latestCfs: null, status: 'ice' }, FLOW_RANGE, NOW), null);
  assert.equal(verdictOf({ ...GAUGE, status: 'unconfirmed' }, FLOW_RANGE, NOW), null);
  assert.equal(verdictOf(GAUGE, undefined, NOW), null);
});
