import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FOLLOW_TWINS, shownId, withTwins } from '../../../rules/gauges/twins.js';

const [OLD, NEW, OTHER] = ['NWS-MCGL1', '07381600', '01646500'];
const twins = { [OLD]: { siteId: NEW, heightOffset: -120.1 } };

test('ranges and levels follow a gauge, with heights counted from its new zero', () => {
  const flows = { param: 'flow', low: 800, high: 1200 };
  const ranges = { [OLD]: { param: 'height', low: null, high: 128.3 }, [OTHER]: flows };
  assert.deepEqual(FOLLOW_TWINS.ranges(ranges, twins), {
    [NEW]: { param: 'height', low: null, high: 8.2 },
    [OTHER]: flows,
  });
  assert.deepEqual(FOLLOW_TWINS.ranges({ [OLD]: flows }, twins), { [NEW]: flows });
  assert.deepEqual(FOLLOW_TWINS.ranges({ ...ranges, [NEW]: flows }, twins)[NEW], flows);

  const choice = (above) => ({ floods: true, on: true, above });
  const moved = (above) => FOLLOW_TWINS.notifications({ [OLD]: choice(above) }, twins);
  assert.deepEqual(moved({ param: 'height', value: 130.1 }), {
    [NEW]: choice({ param: 'height', value: 10 }),
  });
  assert.deepEqual(moved(null), { [NEW]: choice(null) });
});

test('two favorites that turn out to be one gauge keep the first place, and the nickname', () => {
  const favorites = [{ siteId: NEW }, { siteId: OTHER }, { siteId: OLD, nickname: 'Camp' }];
  const followed = FOLLOW_TWINS.favorites(favorites, twins);
  assert.deepEqual(followed, [{ siteId: NEW, nickname: 'Camp' }, { siteId: OTHER }]);
  assert.equal(FOLLOW_TWINS.favorites(followed, twins), followed);
});

test('when twins swap, the later answer holds, in whichever order the phone reads them', () => {
  const answers = [
    [twins, 1],
    [{ [NEW]: { siteId: OLD, heightOffset: 120.1 } }, 2],
  ];
  for (const order of [answers, answers.toReversed()]) {
    const known = order.reduce((all, answer) => withTwins(all, ...answer), {});
    assert.deepEqual([shownId(known, OLD), shownId(known, NEW)], [OLD, OLD]);
  }
});
