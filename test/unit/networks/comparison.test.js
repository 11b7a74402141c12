import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toReading } from '../../../rules/gauges/qualifiers.js';
import { MINUTE } from '../../../rules/time.js';
import { compare, COMPARE_EVERY } from '../../../server/domain/networks/comparison.js';
import { twinChanges } from '../../../server/domain/networks/twinChanges.js';

const NEW = { gaugeId: '06714000' };

/** The Comparison after each of `moments` in turn: `{flow, height}`, each the site's value and the gauge's. */
function after(moments, isMatched = true) {
  return moments.reduce((before, moment, n) => {
    const t = n * COMPARE_EVERY;
    const [own, gauge] = [0, 1].map((side) =>
      Object.fromEntries(Object.entries(moment).map(([param, pair]) => [param, [toReading(t, pair[side])]])),
    );
    return compare(before, { own, gauge, isMatched }, t);
  }, NEW);
}

const times = (count, moment) => Array(count).fill(moment);
const rising = (offset, flow) =>
  [3, 4, 5, 6].map((feet) => ({ height: [feet, feet + offset], ...(flow && { flow }) }));
const heights = (byMinute) => ({
  height: Object.entries(byMinute).map(([minute, feet]) => toReading(minute * MINUTE, feet)),
});

test('only the same heights at several levels join two sites', () => {
  const verdicts = [
    rising(0),
    rising(0).slice(1),
    rising(0.05),
    times(9, { height: [3, 3] }),
    times(9, { flow: [500, 500] }),
  ].map((moments) => after(moments, false).verdict);
  assert.deepEqual(verdicts, ['one', undefined, undefined, undefined, undefined]);
});

test('flows that keep differing part two sites, but no glitch, trickle or rating in a flood does', () => {
  const [agree, differ] = [{ flow: [500, 520] }, { flow: [9000, 20_000] }];
  assert.equal(after(times(4, differ)).verdict, 'two');
  const stayTwins = [
    [differ, differ, differ, agree, differ],
    times(9, { flow: [0, 4] }),
    times(9, { flow: [15_000, 20_000] }),
    rising(0, differ.flow),
    rising(120, differ.flow),
  ];
  for (const moments of stayTwins) assert.notEqual(after(moments).verdict, 'two');

  assert.equal(after([...times(4, agree), ...times(40, differ)]).verdict, 'one');
  assert.equal(after([...times(4, differ), ...times(40, agree)]).verdict, 'two');
});

test('an offset comes from one moment, which a site that reports first waits for', () => {
  const early = compare(NEW, { own: heights({ 60: 10 }), gauge: heights({ 0: 5 }) }, 0);
  assert.deepEqual([early.heightOffset, early.lacksOffset], [undefined, true]);
  const later = compare(early, { own: heights({ 120: 12 }), gauge: heights({ 0: 5, 60: 7 }) }, 0);
  assert.deepEqual([later.heightOffset, later.lacksOffset], [-3, undefined]);

  const offsetBetween = (gauge) => compare(NEW, { own: heights({ 7: 10 }), gauge }, 0).heightOffset;
  assert.equal(offsetBetween(heights({ 0: 7, 15: 7.02 })), -2.99);
  assert.equal(offsetBetween(heights({ 0: 7, 15: 9 })), undefined);
});

test('an offset follows a new zero, and no stuck sensor', () => {
  assert.equal(after([...rising(0), ...rising(2).slice(2)]).heightOffset, 2);
  assert.equal(after([3, 4, 6, 6, 6].map((feet) => ({ height: [3, feet] }))).heightOffset, 0);
});

test("a silent gauge's id leads to its twin only if their heights could be compared", () => {
  const changedIds = (comparison) => {
    const site = { siteId: 'NWS-DNVC2', isLive: true, twinOf: NEW.gaugeId, heightOffset: 0, comparison };
    return twinChanges([site], new Map(), []).map(({ siteId }) => siteId);
  };
  assert.deepEqual(changedIds(after(rising(0))), ['NWS-DNVC2', NEW.gaugeId]);
  assert.deepEqual(changedIds({ ...NEW, lacksOffset: true }), ['NWS-DNVC2']);
});
