import { expect, test } from '../support/browser.js';
import { BESIDE_THE_GAUGE, chip, post, reportCards, sheet } from '../support/reportScreens.js';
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
