import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conditionOf } from '../../../rules/gauges/condition.js';
import { classifyFlow } from '../../../rules/gauges/flowClass.js';
import { readAtWords, siteLabel, conditionWords } from '../../../rules/gauges/readingWords.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { ZONES, zoneSuffix } from '../../../rules/zoneText.js';
import { gaugeWith, NOW } from '../chart/support.js';

function standing(latestCfs, medianCfsToday, fields) {
  const gauge = gaugeWith({
    latestCfs,
    medianCfsToday,
    flowClass: classifyFlow(latestCfs, medianCfsToday),
    ...fields,
  });
  return Object.values(conditionWords(gauge, conditionOf(gauge, NOW)))
    .filter(Boolean)
    .join(' | ');
}

test('the ratio stands beside the class, and never contradicts it', () => {
  assert.equal(standing(5670, 1320), 'Very high | 4.3× today’s median');
  assert.equal(standing(147, 100), 'Normal | 1.47× today’s median');
  assert.equal(standing(304, 100), 'Very high | 3.04× today’s median');
  assert.equal(standing(3, 100), 'Very low | 0.03× today’s median');
  assert.equal(standing(0.1, 100), 'Very low | under 0.01× today’s median');
});

test('a reading that cannot be ranked says why, and has no ratio', () => {
  assert.equal(standing(0.1, 0), 'Usually dry | on this date');
  assert.equal(standing(500, 0), 'Very high | usually dry on this date');
  assert.equal(standing(-40, 100), 'Reverse flow | running upstream');
  assert.equal(standing(40, null), 'Not ranked | no median for today');
  assert.equal(standing(null, null, { latestHeightFt: 3.2 }), 'Height only | no flow reading');
  assert.equal(standing(null, 100, { status: 'ice' }), 'Ice at the gauge');
  assert.equal(standing(938, 668, { status: 'unconfirmed' }), 'Sudden drop, may be a sensor fault');
  assert.equal(standing(100, 100, { latestAt: NOW - 3 * DAY }), 'Old reading');
});

test('a time shows its date when it is not today, and is stale past 2 hours', () => {
  const words = (age) => readAtWords(NOW - age, NOW, 'America/New_York');
  assert.equal(words(QUARTER_HOUR), '1:45 PM · 15 min ago');
  assert.equal(words(5 * HOUR), '9:00 AM · 5 h ago · stale');
  assert.equal(words(3 * DAY), 'Jan 4, 2:00 PM · 3 days ago · stale');
});

test('the phone’s zone is named as Intl names it, unless it is the gauge’s', (t) => {
  t.after(() => (process.env.TZ = 'America/New_York'));
  for (const timeZone of Object.keys(ZONES).filter((zone) => !/Guam|Pago/.test(zone))) {
    process.env.TZ = timeZone;
    for (const time of [NOW, NOW + 180 * DAY]) {
      const name = new Date(time)
        .toLocaleString('en-US', { timeZone, timeZoneName: 'short' })
        .split(' ')
        .at(-1);
      const suffixes = [timeZone, 'Pacific/Guam', null].map((gaugeZone) => zoneSuffix(time, gaugeZone));
      assert.deepEqual(suffixes, ['', ` ${name}`, ` ${name}`]);
    }
  }
  for (const [timeZone, suffix] of Object.entries({ 'Europe/Paris': ' UTC+1', UTC: ' UTC' })) {
    process.env.TZ = timeZone;
    assert.equal(zoneSuffix(NOW, 'America/Denver'), suffix);
  }
});

test('a site number carries its agency and its leading zeros', () => {
  assert.deepEqual(['01646500', 'NWS-BRKM2'].map(siteLabel), ['USGS 01646500', 'NWS BRKM2']);
});
