import { createInstall, draftAt } from '../server/reports/install.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { BESIDE_THE_GAUGE, chip, DETAIL, post, reportCards, sheet } from '../support/reportScreens.js';
import { button } from '../support/screens.js';

test('a double tap presses once, the browser’s Back asks first, and a new report comes into view', async ({
  page,
  app,
}) => {
  await app.open({ location: BESIDE_THE_GAUGE });
  await button(page, 'Report').dblclick();
  await expect(chip(page, 'Wadeable')).not.toBeChecked();

  await page.setViewportSize({ width: 320, height: 568 });
  await app.restart('/gauge/USGS-01646500');
  await button(page, 'Add to logbook').click();
  await page.getByLabel('Note').fill('Two smallmouth');
  await page.goBack();
  await expect(sheet(page)).toContainText('Discard this entry?');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Two smallmouth');
  await button(page, 'Save').click();

  await button(page, 'Post report').click();
  await expect(chip(page, 'Wadeable')).toBeInViewport();
  await post(page, 'Muddy');
  await expect(reportCards(page)).toBeInViewport();
});

test('a second tap skips no panel and goes through no sheet, and a toast covers no control', async ({
  page,
  app,
  stack,
}) => {
  await createInstall(stack.url).post(draftAt(POTOMAC));
  await app.open({ fresh: true });
  await button(page, 'Next').click();
  await button(page, 'Next').dblclick();
  await expect(page.getByText('Look before you step in')).toBeVisible();
  await button(page, 'Not now').dblclick();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');

  await app.restart(DETAIL);
  await button(page, 'Flag this report').click();
  await button(page, 'Cancel').dblclick({ position: { x: 30, y: 25 } });
  await expect(page).toHaveURL(new RegExp(`${DETAIL}$`));
  await button(page, 'Flag this report').click();
  await button(page, 'Flag report').click();

  const toast = await page.getByRole('status').filter({ hasText: 'Flagged' }).boundingBox();
  const [back, postReport] = await Promise.all(
    ['Back', 'Post report'].map((name) => button(page, name).boundingBox()),
  );
  expect(toast.y).toBeGreaterThan(back.y + back.height);
  expect(toast.y + toast.height).toBeLessThan(postReport.y);
});
