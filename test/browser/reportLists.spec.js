import { HOUR } from '../../rules/time.js';
import { createInstall, draftAt } from '../server/reports/install.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { DETAIL, reportCards, sheet, storedReports } from '../support/reportScreens.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';

async function postedEarlier(stack, { hoursAgo, cfs = 8120, ...words }) {
  const { body } = await createInstall(stack.url).post(draftAt(POTOMAC, { clarity: null, ...words }));
  const values = [body.id, new Date(Date.now() - hoursAgo * HOUR), cfs];
  await stack.pool.query('UPDATE reports SET created_at = $2, cfs = $3 WHERE id = $1', values);
  return body.id;
}

test('Detail warns of a rise and shows nothing over 72 hours old, from the cache either', async ({
  app,
  page,
  stack,
}) => {
  const id = await postedEarlier(stack, { hoursAgo: 2.5, cfs: 6500, clarity: 'muddy' });
  await postedEarlier(stack, { hoursAgo: 71, cfs: 6496, wadeable: true });
  await postedEarlier(stack, { hoursAgo: 72.1, debris: true });
  await app.open({ path: DETAIL });
  await expect(reportCards(page)).toHaveText([
    /^Muddy.*2 h ago at 6,500 cfs · Weather unavailable$/,
    /^Wadeable.*2 days ago at 6,496 cfs.*River has risen since$/,
  ]);
  await expect(page.getByTestId('reports')).toContainText('up to 10 miles along the river');

  await untilSaved(app, id, ...COUNTRY);
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 2 * HOUR);
  await app.restart();
  await expect(reportCards(page)).toHaveText([/^Muddy.*4 h ago/]);
  await expect(page.getByTestId('reports')).toContainText('There may be newer reports');
});

test('a circle on the Map lists its reports, and a confirmed flag hides one at once', async ({
  app,
  page,
  stack,
}) => {
  const id = await postedEarlier(stack, { hoursAgo: 1, crowds: true });
  await postedEarlier(stack, { hoursAgo: 2, surface: 'glassy' });
  await app.open({ camera: { ...POTOMAC, zoom: 10 } });
  const badge = await page.getByTestId('report-badge').boundingBox();
  await untilSaved(app, ...COUNTRY);
  await app.goOffline();
  await page.touchscreen.tap(badge.x + badge.width / 2, badge.y + badge.height / 2);
  await expect(sheet(page)).toContainText(/near Potomac River/i);

  const flagFirst = () => button(reportCards(page).first(), 'Flag this report').click();
  await flagFirst();
  await button(page, 'Cancel').click();
  await expect(reportCards(page)).toHaveText([/^Crowds/, /^Glassy/]);
  await flagFirst();
  await button(page, 'Flag report').click();
  await expect(reportCards(page)).toHaveText([/^Glassy/]);

  await button(page, /^Open Potomac River/).click();
  await expect(reportCards(page.getByTestId('reports'))).toHaveText([/^Glassy/]);

  await app.goOnline();
  const flagCount = async () => (await storedReports(stack)).find((row) => row.id === id).flag_count;
  await expect.poll(flagCount).toBe(1);
  await app.restart();
  await expect(reportCards(page)).toHaveText([/^Glassy/]);
});
