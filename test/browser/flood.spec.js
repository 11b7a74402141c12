import { DAY } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { floodWorld, MOUNT_VERNON } from '../support/replay.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';
import { needsShared } from '../support/shared.js';
import { storedFavorites } from './detailSupport.js';

const DOWNTOWN = { lat: 48.4212, lon: -122.334 };

test.skip(Boolean(needsShared.skip), String(needsShared.skip));
test.use({ timezoneId: 'America/Los_Angeles' });

test('in Mount Vernon every screen says that the Skagit is flooding, and three days offline that it was', async ({
  page,
  app,
  ownStack,
}) => {
  test.slow();
  const world = await floodWorld({ siteFilter: ({ name }) => /SKAGIT|SAUK|SAMISH|NOOKACHAMPS/.test(name) });
  const stack = await ownStack({ world });
  await stack.refreshFloods();
  await app.open({ stack, location: DOWNTOWN, stored: storedFavorites([world.site(MOUNT_VERNON)]) });
  const row = button(page, /^Skagit River, near Mount Vernon, WA, 69,400 cfs/);

  async function expectOnEveryScreen({ short, long, alert }) {
    await expect(page.getByTestId('live-map').getByText(short).first()).toBeInViewport();
    for (const tab of ['Nearby', 'Favorites']) {
      await page.getByRole('tab', { name: tab }).click();
      await expect(page.getByRole('heading', { name: tab })).toBeVisible();
      await expect(row.getByText(short)).toBeInViewport();
    }
    await row.click();
    await expect(page.getByTestId('judgment').getByText(long)).toBeInViewport({ ratio: 1 });
    await expect(button(page, alert)).toBeInViewport();
  }

  await expectOnEveryScreen({
    short: /Minor flooding/,
    long: /^Minor flooding now\./,
    alert: /^Flood Warning until /,
  });
  await expect(page.getByTestId('reading')).toContainText(/^69,400 cfs28\.81 ftVery high.*Rising slowly/);
  await expect(page.getByTestId('judgment')).toContainText('No forecast for this gauge');
  await expect(page.getByTestId('chart').getByText('Flood stage 28.00 ft')).toBeInViewport();
  await untilSaved(app, ...COUNTRY, '/series', '/outlook', '/alerts');

  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 3 * DAY);
  await app.restart('/');
  await expectOnEveryScreen({
    short: /Was flooding/,
    long: /^Minor flooding when last checked, \w{3} \d/,
    alert: /^Flood Warning when last checked, \w{3} \d/,
  });
  await expect(page.getByTestId('reading')).not.toContainText(/Steady|Rising|Falling/);
});
