import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../rules/time.js';
import { at, createWatcher, RANGE, warning, WIND } from './watcher.js';

const EVENT = 'KPDT.FL.W.0012';
const FLOODS = { floods: true };

/** Gives the river each height in turn, with NOAA's category for it. Flood stage is 10 ft, and moderate 12. */
function rise(watcher, ...heights) {
  watcher.site.levels = { height: { action: 9, minor: 10, moderate: 12, major: null }, flow: null };
  for (const height of heights) {
    const category = height >= 12 ? 'moderate' : height >= 10 ? 'minor' : 'action';
    const observed = { t: watcher.miss({ height }).now(), flow: null, height };
    watcher.site.noaa = { category, current: true, observed };
    watcher.judge();
  }
  return watcher;
}

const stagesTold = (watcher) => watcher.bodies().map((body) => body.match(/(\w+) flood stage/)[1]);

test('a warning is told once, at any hour, however often it is reissued and however many gauges it covers', () => {
  const watcher = createWatcher({ start: at('02:00') }).read(900);
  watcher.subscribe(FLOODS, { ...FLOODS, siteId: WIND });
  const issued = [warning(EVENT, { ends: at('11:00', 2) })];
  for (const alerts of [issued, issued, [], [warning(EVENT, { ends: at('11:00', 3) })], []]) {
    for (const site of Object.values(watcher.sites)) site.alerts = alerts;
    watcher.judge();
  }
  assert.deepEqual(watcher.bodies(), [
    'Flood Warning until Tue 11 AM near Klickitat River and Wind River. Klickitat River: 900 cfs at 2:00 AM',
  ]);
});

test('a warning in force at the start is not told, nor is a watch, but next year’s of the same number is', () => {
  const watcher = createWatcher().read(900);
  watcher.site.alerts = [warning(EVENT)];
  watcher.subscribe(FLOODS).skipTo(at('09:00', 30)).read(900);
  watcher.site.alerts = [warning('KPDT.FA.A.0003', { event: 'Flood Watch', level: 'watch' })];
  assert.deepEqual(watcher.read(900).pushes, []);

  watcher.site.alerts = [warning(EVENT, { county: 'Klickitat County' })];
  watcher.skipTo(at('09:00') + 365 * DAY).read(900);
  assert.match(
    watcher.bodies().join(),
    /^Flood Warning until further notice for part of Klickitat County, near/,
  );
});

test('nothing mutes worse news', () => {
  const watcher = createWatcher({ start: at('08:30') }).read(700);
  watcher.subscribe({ range: RANGE, above: { param: 'flow', value: 1500 }, floods: true });
  watcher.read(850, 900, 1100, 1250, 1400, 1600, 1800);
  const flash = warning('KPDT.FF.W.0004', { event: 'Flash Flood Warning', ends: at('15:00') });
  watcher.site.alerts = [flash];
  watcher.read(2000, 2200);
  watcher.site.alerts = [{ ...flash, level: 'emergency' }];
  watcher.read(2400);
  watcher.site.alerts = [flash];
  watcher.read(2400);
  assert.deepEqual(
    watcher.pushes.map(({ at: time, body }) => [time, body.split(/:| until/)[0]]),
    [
      [at('09:00'), 'Klickitat River is in your range'],
      [at('10:00'), 'Klickitat River has passed 1,500 cfs'],
      [at('10:30'), 'Flash Flood Warning'],
      [at('11:00'), 'Flash Flood Emergency'],
    ],
  );
});

test('good news never stands alone beside a warning, or a forecast that ends it', () => {
  const watcher = createWatcher().read(700).subscribe({ range: RANGE });
  watcher.site.fields = { floodAlert: 'warning' };
  const points = Object.entries({ '18:00': 1000, '23:00': 3000 }).map(([clock, flow]) => ({
    t: at(clock),
    flow,
    height: null,
  }));
  watcher.site.outlook = { forecast: { points, start: { t: at('09:00'), flow: 900, height: null } } };
  assert.deepEqual(watcher.read(850, 900).bodies(), [
    'Flood warning. Klickitat River is in your range: 900 cfs and rising at 9:30 AM. Forecast to be above it tonight',
  ]);
});

test('each rise of NOAA’s category is told, from minor up, and a river that hovers at a stage only once', () => {
  const watcher = rise(createWatcher(), 9).subscribe(FLOODS);
  rise(watcher, 9.5, 10.5, 9.95, 10.05, 12.2, 11.95, 12.1, 11, 10.5);
  assert.deepEqual(stagesTold(watcher), ['minor', 'moderate']);
  assert.equal(
    watcher.bodies()[0],
    'Klickitat River has reached minor flood stage: 10.50 ft and rising at 9:30 AM',
  );
  assert.deepEqual(stagesTold(rise(watcher, 12, 9.9, 10)), ['minor', 'moderate', 'moderate', 'minor']);
});

test('a flood at the start is not told, nor when it comes back after a failed check, nor from an old reading', () => {
  const watcher = rise(createWatcher(), 10.5).subscribe(FLOODS);
  watcher.site.noaa = { category: null, current: true, observed: null };
  rise(watcher.judge(), 10.6);
  watcher.site.noaa = { ...watcher.site.noaa, category: 'moderate' };
  assert.deepEqual(watcher.judge(watcher.now() + 4 * HOUR).pushes, []);
});

test('a flood that NOAA sees first is not told with the gauge’s older, lower number', () => {
  const watcher = rise(createWatcher(), 9.5).subscribe(FLOODS);
  watcher.site.noaa = {
    category: 'minor',
    current: true,
    observed: { t: at('09:45'), flow: null, height: 10.5 },
  };
  assert.deepEqual(watcher.judge(at('10:00')).bodies(), [
    'Klickitat River has reached minor flood stage, as of 9:45 AM',
  ]);
});
