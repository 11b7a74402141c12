// NOW is 2 PM on a Thursday, and forecast points are 12 hours apart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { floodOf } from '../../../rules/judgment/flood.js';
import { judgeDay, judgeGauge } from '../../../rules/judgment/index.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import { METRIC } from '../chart/support.js';
import { alertOf, forecastOf, inputOf, judge, levels, NOW, riverAt } from './support.js';

function says(given, tone, short, long) {
  const judgment = judge(given);
  assert.deepEqual([judgment.tone, judgment.short, judgment.long], [tone, short, long]);
}

const PEAK = { forecastCategory: 'major', forecastPeakAt: NOW + DAY };

const SKAGIT = {
  gauge: riverAt(69_400, {
    latestHeightFt: 28.81,
    risingSlowly: true,
    floodCategory: 'minor',
    floodAlert: 'warning',
  }),
  outlook: {
    forecast: forecastOf([
      [69_000, 28.8],
      [95_000, 33],
      [133_000, 37.73],
      [110_000, 35],
    ]),
    floodStages: levels(23.5, 28, 30, 32),
    floodCategory: 'minor',
    upstream: [riverAt(90_000, { risingFast: true, trend: 'rising', distanceM: 40_000 })],
  },
  alerts: [alertOf({ ends: NOW + 2 * DAY })],
};

test('a flood leads, with its crest, and the note holds the rest', () => {
  assert.deepEqual(judge({ ...SKAGIT, recordFt: 37.37 }), {
    tone: 'danger',
    kind: 'flood',
    short: 'Flooding; major by tonight',
    long: 'Minor flooding now. Forecast to crest at 37.73 ft Friday afternoon, a major flood above the record.',
    note: 'NOAA, 9 AM · Flood Warning · Rising fast upstream',
  });
});

test('a height over the record is called that, in the past tense too', () => {
  const given = {
    gauge: riverAt(133_000, { latestHeightFt: 37.73, floodCategory: 'major' }),
    recordFt: 37.37,
  };
  assert.equal(judge(given).long, 'Major flooding now, above the record.');
  assert.equal(
    judge({ ...given, now: NOW + DAY }).long,
    'Major flooding, above the record, when last checked, Thu 2 PM.',
  );
  assert.equal(judge({ ...given, recordFt: 37.73 }).long, 'Major flooding now.');
});

test('it speaks in the zone and the units that it is given', () => {
  const { long, note } = judge({ ...SKAGIT, units: METRIC, zone: zoneNamed('Pacific/Guam') });
  assert.equal(long, 'Minor flooding now. Forecast to crest at 11.50 m early Saturday, a major flood.');
  assert.match(note, /^NOAA, 12 AM /);
});

test('three days offline turn a flood, its forecast and its warning to the past tense', () => {
  assert.deepEqual(judge({ ...SKAGIT, failed: true, now: NOW + 3 * DAY }), {
    tone: 'danger',
    kind: 'flood',
    short: 'Was flooding, Thu 2 PM; major flood was forecast',
    long: 'Minor flooding when last checked, Thu 2 PM. A major flood was forecast for Friday.',
    note: 'Flood Warning as of Thu 2 PM · Was rising fast upstream · Flood alerts not checked',
  });
});

test('a bare gauge is judged by what it carries', () => {
  const bare = (fields) => ({ gauge: riverAt(900, fields) });
  says(bare(), 'plain', null, 'Normal for the date, and steady.');
  says(bare({ risingSlowly: true }), 'plain', null, 'Normal for the date, and rising slowly.');
  says(bare({ risingFast: true }), 'notice', 'Height rising fast', 'Height rising fast now.');
  says(
    bare({ floodCategory: 'minor', risingFast: true, trend: 'rising' }),
    'danger',
    'Minor flooding; rising fast',
    'Minor flooding now.',
  );
  says(bare({ floodAlert: 'watch' }), 'notice', 'Flood watch', 'Flood watch in force.');
  says(
    bare({ floodCategory: 'action' }),
    'notice',
    'At flood action stage',
    'At flood action stage now: high enough to prepare for a flood.',
  );
  says(
    bare({ floodCategory: 'major', floodAlert: 'warning' }),
    'danger',
    'Major flooding',
    'Major flooding now.',
  );
  says(
    bare({ latestCfs: null, status: 'flood' }),
    'danger',
    'Silenced by a flood',
    'A flood has silenced this gauge.',
  );
  assert.equal(judge({ ...bare(), outlook: {} }).note, 'No forecast for this gauge');
  assert.equal(
    judge({ ...bare(), outlook: { checkedAt: NOW - 2 * DAY }, failed: true }).long,
    'Forecast not checked.',
  );
});

test('the map’s word for a flood follows the same rules', () => {
  const wordOf = (fields, now = NOW) => floodOf(riverAt(900, fields), now)?.word;
  assert.equal(wordOf({ floodCategory: 'action', floodAlert: 'watch' }), undefined);
  assert.equal(wordOf({ floodCategory: 'moderate', floodAlert: 'warning' }), 'Moderate flooding');
  assert.equal(wordOf({ floodCategory: 'moderate' }, NOW + DAY), 'Was flooding');
  assert.equal(wordOf({ floodAlert: 'warning', alertSeenAt: NOW - DAY }), 'Had a flood warning');
  assert.equal(wordOf({ status: 'flood' }), 'Flooded out');
  assert.equal(wordOf(PEAK), 'Major flood forecast');
  assert.equal(wordOf(PEAK, NOW + 3 * HOUR), 'Major flood was forecast');
});

test('a row says that a flood is forecast, beside whatever else is wrong, and later that it was', () => {
  says({ gauge: riverAt(900, PEAK) }, 'danger', 'Major flood forecast', 'A major flood is forecast.');
  for (const [fields, short, now = NOW, tone = 'danger'] of [
    [{ floodCategory: 'minor' }, 'Flooding; major forecast'],
    [{ floodCategory: 'major' }, 'Major flooding'],
    [{ floodCategory: 'action', risingFast: true, trend: 'rising' }, 'Major flood forecast; rising fast'],
    [{ floodAlert: 'warning' }, 'Flood warning; major flood forecast'],
    [{ forecastCategory: 'action' }, 'Flood action stage forecast', NOW, 'notice'],
    [{ forecastSeenAt: NOW - DAY }, 'Major flood forecast as of Wed 2 PM'],
    [{}, 'Major flood forecast as of 2 PM', NOW + 3 * HOUR],
    [{}, 'Major flood was forecast for Friday', NOW + 3 * DAY],
  ]) {
    const judgment = judge({ gauge: riverAt(900, { ...PEAK, ...fields }), now });
    assert.deepEqual([judgment.tone, judgment.short], [tone, short]);
  }
});

test('the gauge’s peak adds to an outlook only what its forecast cannot show', () => {
  const gauge = riverAt(900, PEAK);
  const forecast = forecastOf([
    [900, 4],
    [5000, 11],
    [9000, 15],
  ]);
  const outlook = { forecast, floodStages: levels(9, 10, 12, 14) };
  assert.deepEqual(judge({ gauge, outlook }), judge({ gauge: riverAt(900), outlook }));

  const friday = { from: NOW + 18 * HOUR, to: NOW + 28 * HOUR };
  for (const lacking of [{ forecast }, { failed: ['forecast'] }, {}]) {
    const input = inputOf({ gauge, outlook: lacking });
    for (const { tone, short, note } of [judgeGauge(input), judgeDay(input, friday)]) {
      assert.match(`${tone}: ${short}`, /^danger: Major flood forecast/);
      assert.doesNotMatch(`${short} ${note}`, /no forecast/i);
    }
  }
  const saved = { ...gauge, fetchedAt: NOW - DAY };
  assert.equal(judge({ gauge: saved, outlook: {} }).tone, 'plain');
  assert.equal(judge({ gauge: saved, outlook: { failed: ['forecast'] } }).tone, 'danger');
});

test('a dip and then a rise back to the same level is never “stay near”', () => {
  says(
    { gauge: riverAt(7010), outlook: { forecast: forecastOf([7010, 5500, 4200, 3260, 7030]) } },
    'plain',
    'Falling, then rising sharply Saturday',
    'Forecast to fall, then rise sharply to 7,030 cfs by Saturday afternoon.',
  );
});

test('a first crest and a larger rise after it are both named', () => {
  says(
    { gauge: riverAt(1000), outlook: { forecast: forecastOf([1000, 1600, 200, 1100, 900]) } },
    'notice',
    'Rising tonight, again Saturday',
    'Forecast to crest at 1,600 cfs tonight, then rise again to a crest of 1,100 cfs early Saturday.',
  );
});

test('a second flood is named, though it is lower than the first', () => {
  const heights = [5.2, 4, 2.75, 4.7, 3].map((height) => [null, height]);
  says(
    {
      gauge: riverAt(900, { latestHeightFt: 5.2 }),
      outlook: { forecast: forecastOf(heights), floodStages: levels(null, 4.1) },
    },
    'danger',
    'Minor flooding; again Saturday',
    'Minor flooding now. Forecast to fall, then rise to a crest of 4.70 ft early Saturday, a minor flood.',
  );
});

test('where two agencies give different flows, the direction is NOAA’s own and the crest is a height', () => {
  const gauge = riverAt(960, { latestHeightFt: 3 });
  const ahead = [
    [900, 3.6],
    [860, 3.5],
    [820, 3.4],
  ];
  for (const observed of [[650, 3], null]) {
    const { long } = judge({ gauge, outlook: { forecast: forecastOf([observed, ...ahead]) } });
    assert.equal(long, 'Forecast to crest at 3.60 ft tonight.');
  }
});

test('a crest too high to have a flow is still the crest', () => {
  const forecast = forecastOf([
    [800, 8],
    [900, 9],
    [null, 14],
    [500, 5],
  ]);
  assert.equal(
    judge({ gauge: riverAt(800), outlook: { forecast } }).long,
    'Forecast to crest at 14.00 ft Friday afternoon.',
  );
});

test('flood levels can be flows', () => {
  says(
    {
      gauge: riverAt(4000),
      outlook: { forecast: forecastOf([4000, 6000, 11_000]), floodFlows: levels(null, 7000, 10_000) },
    },
    'danger',
    'Moderate flood forecast by Friday',
    'Forecast to rise sharply to 11,000 cfs by Friday afternoon, a moderate flood.',
  );
});

test('a forecast with no rise to name says where it is heading', () => {
  const longOf = (...flows) => judge({ gauge: riverAt(400), outlook: { forecast: forecastOf(flows) } }).long;
  assert.equal(longOf(400, 390, 200), 'Forecast to fall to 200 cfs by Friday.');
  assert.equal(longOf(400, 405, 405), 'Forecast to stay near 405 cfs through Friday.');
  assert.equal(longOf(400, 460, 300), 'Forecast to crest at 460 cfs tonight.');
  assert.equal(longOf(400, 350, 400), 'Forecast to dip briefly to 350 cfs tonight.');
  assert.equal(longOf(null, 2000, 2000), 'Forecast to be near 2,000 cfs through Friday.');
  assert.equal(
    longOf(100, 300, 200),
    'Forecast to crest at 300 cfs tonight. The latest reading is already higher.',
  );
});

test('a flood that NOAA has not confirmed for 30 hours is still said', () => {
  const at = NOW - 30 * HOUR;
  const long = 'Major flooding when last checked, Wed 8 AM.';
  const outlook = { lastFlood: { category: 'major', at }, failed: ['forecast', 'floodCategory'] };
  says({ gauge: riverAt(900), outlook }, 'danger', 'Was flooding, Wed 8 AM', long);
  says(
    { gauge: riverAt(900, { floodCategory: 'major', floodSeenAt: at }) },
    'danger',
    'Was flooding, Wed 8 AM',
    long,
  );
});

test('of two warnings the later end is given, and an emergency is called one', () => {
  const gauge = riverAt(900);
  const alerts = [alertOf(), alertOf({ ends: NOW + 60 * HOUR })];
  says({ gauge, alerts }, 'danger', 'Flood Warning', 'Flood Warning until Sun 2 AM.');
  const emergency = alertOf({ event: 'Flash Flood Warning', level: 'emergency', county: 'Kerr County' });
  says(
    { gauge, alerts: [...alerts, emergency] },
    'danger',
    'Flash Flood Emergency',
    'Flash Flood Emergency for part of Kerr County until 4 PM.',
  );
});

test('a warning with no end outlasts its message offline, until a newer check replaces it', () => {
  const alerts = [alertOf({ ends: null })];
  const { tone, long } = judge({ gauge: riverAt(900), alerts, failed: true, now: NOW + DAY });
  assert.deepEqual([tone, long], ['danger', 'Flood Warning when last checked, Thu 2 PM.']);
  const gauge = riverAt(900, { floodAlert: 'warning', fetchedAt: NOW - HOUR });
  assert.equal(judge({ gauge, alerts: [] }).tone, 'plain');
});

test('a worse flood upstream is named with its level, and no fast rise hides it', () => {
  const above = (floodCategory) => [
    riverAt(9000, { risingFast: true, distanceM: 8000 }),
    riverAt(106_000, { floodCategory, risingFast: true, distanceM: 42_500 }),
  ];
  const skagit = (upstream) => ({ ...SKAGIT, outlook: { ...SKAGIT.outlook, forecast: null, upstream } });
  says(
    skagit(above('major')),
    'danger',
    'Minor flooding; major upstream',
    'Minor flooding now. Major flooding 26.4 mi upstream.',
  );
  says(skagit(above('minor')), 'danger', 'Minor flooding', 'Minor flooding now.');
  assert.match(judge(skagit(above('minor'))).note, /Minor flooding upstream · Rising fast upstream/);
  says(
    { gauge: riverAt(900), outlook: { upstream: above('major') } },
    'notice',
    'Major flooding upstream',
    'Major flooding 26.4 mi upstream.',
  );
});

test('a flood forecast upstream is a notice, today and for a day ahead', () => {
  const given = { gauge: riverAt(900), outlook: { upstream: [riverAt(800, { ...PEAK, distanceM: 8047 })] } };
  says(given, 'notice', 'Major flood forecast upstream', 'Major flood forecast 5.0 mi upstream.');
  const friday = judgeDay(inputOf(given), { from: NOW + 18 * HOUR, to: NOW + 28 * HOUR });
  assert.equal(friday.short, 'Major flood forecast upstream');
});

test('a very high river with no flood stage is a notice, whatever my range or its age', () => {
  const gauge = riverAt(68_600, { flowClass: 'veryHigh', trend: 'rising' });
  assert.match(judge({ gauge, now: NOW + 2 * DAY }).short, /^Was very high, Thu /);
  const upTo = (high) => ({ gauge, range: { param: 'flow', low: 2500, high } });
  const reading = 'Very high for the date, and rising.';
  says({ gauge }, 'notice', null, reading);
  says(upTo(6000), 'notice', 'Above range', `${reading} Above your range.`);
  says(upTo(null), 'notice', 'Very high, in range', `${reading} In your range.`);
});
