import { EMPTY_OUTBOX } from '../../rules/reports/outbox.js';
import { MINUTE } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import {
  BESIDE_THE_GAUGE,
  DETAIL,
  post,
  POST_SHEET,
  reportCards,
  sentPosts,
  sheet,
  eligibility,
  storedReports,
} from '../support/reportScreens.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';

const entries = (page) => page.getByTestId('entry');
const notice = (page) => page.getByTestId('lasting-notice');

async function postWithoutSignal({ app, page, stack }) {
  await app.open({ path: POST_SHEET, location: BESIDE_THE_GAUGE, stack });
  await expect(eligibility(page)).toContainText('You’re at');
  await untilSaved(app, ...COUNTRY);
  await app.goOffline();
  await post(page, 'Muddy');
  await expect(page.getByText(/^Saved in your logbook.*open with signal before .*[AP]M\.$/)).toBeVisible();
  await expect(reportCards(page)).toHaveText([/^Muddy.*Not shared yet/]);
}

test('a queued post outlives a restart, and so does its deletion, which gives no allowance back', async ({
  app,
  page,
  stack,
}) => {
  await postWithoutSignal({ app, page });
  await app.restart('/logbook');
  await expect(entries(page)).toHaveText([/waiting to be shared/]);
  await app.goOnline();
  await expect(entries(page)).toHaveText([/· shared report/]);
  expect(await storedReports(stack)).toMatchObject([{ clarity: 'muddy' }]);

  await app.goOffline();
  await entries(page).click();
  await button(page, 'Delete entry').click();
  await expect(sheet(page)).toContainText('its shared report will be removed too');
  await button(page, 'Delete').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(notice(page)).toContainText(/Potomac River may still be public.*expires by/);
  await app.restart(DETAIL);
  await expect(page.getByTestId('reports')).toBeVisible();
  await expect(reportCards(page)).toHaveCount(0);
  expect(await storedReports(stack)).toHaveLength(1);

  await app.goOnline();
  await expect.poll(() => storedReports(stack)).toEqual([]);
  await expect(page.getByText('Your report from the Potomac River is removed.')).toBeVisible();
  await expect(notice(page)).toHaveCount(0);
  await button(page, 'Post report').click();
  await expect(sheet(page)).toContainText('one report per gauge every 30 minutes');
});

test('a post that waited for a signal shows its true age, to others too', async ({ app, page, ownStack }) => {
  const stack = await ownStack();
  await postWithoutSignal({ app, page, stack });
  stack.clock.advance(20 * MINUTE);
  await page.clock.setSystemTime(stack.clock.now());
  await app.restart();
  await app.goOnline();
  await expect.poll(() => storedReports(stack)).toHaveLength(1);

  await app.open({
    path: DETAIL,
    stack,
    stored: { 'user:outbox': JSON.stringify({ version: 2, value: EMPTY_OUTBOX }) },
  });
  await expect(reportCards(page)).toHaveText([/^Muddy.*2\d min ago/]);
  await expect(reportCards(page)).not.toContainText('Yours');
});

test('after 30 minutes a post is discarded, with a notice that stays until it is answered', async ({
  app,
  page,
}) => {
  await postWithoutSignal({ app, page });
  await page.clock.setSystemTime(Date.now() + 31 * MINUTE);
  await app.toBackground();
  await app.toForeground();
  await expect(notice(page)).toContainText(/Potomac River isn’t shared.*within 30 minutes/);
  await expect(reportCards(page)).toHaveCount(0);

  await app.restart('/logbook');
  await expect(entries(page)).toHaveText([/not sharedMuddy/]);
  await button(notice(page), 'OK').click();
  await expect(notice(page)).toHaveCount(0);
  expect(await app.storage.read('user:outbox')).toMatchObject({ posts: [], notices: [] });
});

test('a post is discarded when signal returns far from where it was made', async ({ app, page }) => {
  await postWithoutSignal({ app, page });
  await app.toBackground();
  await app.setLocation({ ...BESIDE_THE_GAUGE, lat: BESIDE_THE_GAUGE.lat + 0.05 });
  await app.goOnline();
  await app.restart('/logbook');
  await expect(notice(page)).toContainText('You left the area');
  await expect(entries(page)).toHaveText([/not shared/]);
  expect(sentPosts(app)).toEqual([]);
});
