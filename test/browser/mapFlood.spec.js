// The Map and Week on the recorded floods of December 2025.
import { HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { drawnMap } from '../support/drawnMap.js';
import { floodWorld, MOUNT_VERNON } from '../support/replay.js';
import { button } from '../support/screens.js';
import { needsShared } from '../support/shared.js';

const [UPPER_SAUK, CONCRETE, WHITE_RIVER] = ['12186000', '12194000', '12099200'];
const VERY_HIGH = '#3A1772';

test.skip(Boolean(needsShared.skip), needsShared.skip);

test('Week shows the crest going down the Skagit, and a flume does not hide or slow the White River', async ({
  page,
  app,
  ownStack,
}) => {
  const siteFilter = ({ siteId, name }) =>
    [UPPER_SAUK, CONCRETE, MOUNT_VERNON].includes(siteId) || /AT BUCKLEY/.test(name);
  const world = await floodWorld({ until: '2025-12-15T22:00Z', siteFilter });
  const stack = await ownStack({ world });
  const camera = { lat: 48.3, lon: -121.9, zoom: 8 };
  const answered = page.waitForResponse(
    (answer) => answer.url().includes('/playback') && answer.status() === 200,
  );
  await app.open({ stack, camera, path: '/week' });
  const start = Date.parse((await (await answered).json()).start);
  await expect(button(page, 'Play')).toBeEnabled();

  const week = drawnMap(page, 'week-map', camera);
  const downstream = [UPPER_SAUK, CONCRETE, MOUNT_VERNON].map((siteId) => world.site(siteId));
  const showHour = (time) => week.scrubTo(Math.round((Date.parse(time) + world.shiftMs - start) / HOUR));
  const crests = ['2025-12-11T04:00Z', '2025-12-11T16:00Z', '2025-12-12T08:00Z'];
  for (const [at, time] of crests.entries()) {
    await showHour(time);
    expect(await week.colorsAt(downstream)).toEqual(Array(3).fill(VERY_HIGH));
    const widths = await week.widthsAt(downstream);
    expect(widths.map((width) => width >= widths[at])).toEqual(crests.map((_, other) => other === at));
  }
  // Under 5% in 3 hours, on its way to a record.
  await showHour('2025-12-11T05:15Z');
  expect(await week.ringsAt(downstream.slice(2))).toEqual([true]);

  const white = world.site(WHITE_RIVER);
  const mapAt = async (zoom) => {
    await app.open({ stack, camera: { ...white, zoom } });
    return drawnMap(page, 'live-map', { ...white, zoom });
  };
  const far = await mapAt(8);
  await expect.poll(() => far.colorsAt([white])).toEqual([VERY_HIGH]);
  await far.tap(white);
  const rows = page.getByRole('dialog', { name: '2 gauges here' }).getByRole('button', { name: /cfs/ });
  await expect(rows).toHaveText([/^White River.*6,050 cfs/, /^White River Flume.*Very low/]);
  await expect(rows.last()).toBeInViewport({ ratio: 1 });

  await mapAt(12);
  await expect(page.getByTestId('river-fast').first()).toBeAttached();
  await expect(page.getByTestId('river-slow')).toHaveCount(0);
});
