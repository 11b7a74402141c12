import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catchUpWithSeries } from '../../../rules/gauges/catchUp.js';
import { MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { gaugeWith, NOW, seriesOf } from '../chart/support.js';

const BEFORE = NOW - QUARTER_HOUR;
const GAUGE = gaugeWith({
  latestCfs: 100,
  latestHeightFt: 3,
  latestAt: BEFORE,
  heightAt: BEFORE,
  medianCfsToday: 100,
  flowClass: 'normal',
  trend: 'steady',
  fetchedAt: NOW,
});

const endingWith = (value, fetchedAt = NOW + MINUTE) => ({
  ...seriesOf([...new Array(16).fill(100), value]),
  fetchedAt,
});

test('a newer reading on the chart becomes the big number, with its class and trend', () => {
  assert.deepEqual(catchUpWithSeries(GAUGE, endingWith(200)), {
    ...GAUGE,
    latestCfs: 200,
    latestAt: NOW,
    flowClass: 'high',
    trend: 'rising',
    risingFast: true,
  });
});

test('a sudden drop on the chart is doubted like any other', () => {
  const { latestCfs, status, flowClass, trend } = catchUpWithSeries(GAUGE, endingWith(30));
  assert.deepEqual([latestCfs, status, flowClass, trend], [30, 'unconfirmed', 'unknown', 'unknown']);
});

test('the gauge stands unless the chart was fetched later and has a later reading', () => {
  const offTheQuarter = { ...GAUGE, latestAt: NOW - 5 * MINUTE };
  const iced = { ...GAUGE, latestCfs: null, status: 'ice' };
  for (const [gauge, series] of [
    [null, endingWith(200)],
    [GAUGE, null],
    [GAUGE, endingWith(null)],
    [GAUGE, endingWith(200, NOW - MINUTE)],
    [offTheQuarter, endingWith(100)],
    [iced, endingWith(200)],
  ]) {
    assert.equal(catchUpWithSeries(gauge, series), gauge);
  }
});
