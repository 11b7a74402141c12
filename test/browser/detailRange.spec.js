import { BLANK_ENTRY } from '../../rules/logbook/entry.js';
import { DAY, HOUR, toIso } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC_ID } from '../support/potomac.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';
import { choose, storedFavorites, UNITS } from './detailSupport.js';

function storedVisit(daysAgo, rating, cfs) {
  const at = toIso(Date.now() - daysAgo * DAY);
  const times = { at, createdAt: at, updatedAt: at };
  const visit = {
    id: `${daysAgo}`,
    siteId: POTOMAC_ID,
    gaugeName: 'POTOMAC RIVER',
    cfs,
    rating,
    snapshotFinal: true,
  };
  return { [`user:entry:${visit.id}`]: { ...BLANK_ENTRY, ...times, ...visit } };
}

const IN_EACH_SYSTEM = {
  US: {
    low: '6,000',
    high: '9k cfs',
    typed: '6,000 to 9,000 cfs',
    offered: '3,000 to 5,000 cfs',
    flood: '40,000 cfs',
  },
  metric: {
    low: '170,4',
    high: ' 255 m3/s',
    typed: '170 to 255 m³/s',
    offered: '85 to 142 m³/s',
    flood: '1,133 m³/s',
  },
};

for (const [system, { low, high, typed, offered, flood }] of Object.entries(IN_EACH_SYSTEM)) {
  test(`my range is typed or taken from good visits, in ${system} units`, async ({ page, app, stack }) => {
    const visits = {
      ...storedVisit(30, 5, 3000),
      ...storedVisit(60, 4, 5000),
      ...storedVisit(90, 1, 40_000),
    };
    await app.open({
      path: '/favorites',
      stored: { ...storedFavorites([stack.world.site(POTOMAC_ID)], UNITS[system]), ...visits },
    });
    await button(page, /^Potomac River/).click();
    await expect(button(page, new RegExp(`${flood}, 1 of 5 stars`))).toBeVisible();

    await button(page, 'Set my range').click();
    const sheet = page.getByRole('dialog');
    await sheet.getByLabel('Low').fill(high);
    await sheet.getByLabel('High').fill(low);
    await button(sheet, 'Save').click();
    await expect(sheet.getByText('The high can’t be below the low.')).toBeVisible();
    await sheet.getByLabel('Low').fill(low);
    await sheet.getByLabel('High').fill(high);
    await button(sheet, 'Save').click();
    await expect(button(page, `My range, ${typed}`)).toBeVisible();
    await expect(page.getByTestId('judgment')).toContainText('In your range');
    await expect(page.getByTestId('chart-range')).toBeVisible();

    await expect(page.getByTestId('my-range')).toContainText(`${offered}From your 2 visits`);
    await button(page, 'Use this range').click();
    await expect(page.getByTestId('judgment')).toContainText('Above your range');
    await expect(button(page, 'Use this range')).toBeHidden();
    expect(await app.storage.read('user:ranges')).toEqual({
      [POTOMAC_ID]: { param: 'flow', low: 3000, high: 5000 },
    });
    await button(page, 'Back').click();
    await expect(button(page, /^Potomac River.*Above range/)).toBeVisible();
  });
}

test('a typed range is never lost unasked, and a stale reading gets no verdict', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ path: `/gauge/${stack.world.examples.stale.siteId}` });
  await button(page, 'Set my range').click();
  const sheet = page.getByRole('dialog', { name: 'My range' });
  await sheet.getByLabel('High').fill('800');
  await choose(sheet, 'Height');
  await expect(sheet.getByLabel('High')).toHaveValue('');
  await sheet.getByLabel('High').fill('30');

  await button(sheet, 'Close').click();
  await button(page, 'Keep editing').click();
  await app.storage.failWrites(true);
  await button(sheet, 'Save').click();
  await expect(sheet.getByText('Your range couldn’t be saved.')).toBeVisible();
  await app.storage.failWrites(false);
  await button(sheet, 'Save').click();

  await expect(page.getByTestId('chart')).toHaveAccessibleName(/^Gage height/);
  await expect(page.getByTestId('judgment')).toContainText(
    'Can’t tell if it is in your range: the height is stale',
  );
  await button(page, 'My range, Up to 30.00 ft').click();
  await button(sheet, 'Remove').click();
  await expect(button(page, 'Set my range')).toBeVisible();
  expect(await app.storage.read('user:ranges')).toEqual({});
});

test('no screen says “in range” alone beside a forecast that ends it, offline too', async ({
  page,
  app,
  stack,
}) => {
  const points = [6, 12].map((hours) => ({ t: Date.now() + hours * HOUR, flow: 16_000, height: 4.9 }));
  stack.feeds.setForecast(POTOMAC_ID, { points });
  await stack.refreshFloods();
  const site = stack.world.site(POTOMAC_ID);
  const ranges = { [POTOMAC_ID]: { param: 'flow', low: 6000, high: 9000 } };
  await app.open({
    path: '/nearby',
    location: site,
    stored: { ...storedFavorites([site]), 'user:ranges': ranges },
  });
  const row = button(page, /^Potomac River.*In range now; above it /);
  await expect(row).toBeVisible();
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await expect(button(page, 'Edit favorites')).toBeVisible();
  await expect(row).toBeVisible();
  await untilSaved(app, ...COUNTRY, '/outlook', 'summaries');

  await app.goOffline();
  for (const path of ['/nearby', '/favorites']) {
    await app.restart(path);
    await expect(row).toBeVisible();
  }
  await row.click();
  await expect(page.getByTestId('judgment')).toContainText(/^In your range now; above it .*16,000/);
});
