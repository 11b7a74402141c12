import { findSpot } from '../../dev/server/spots.js';
import { areaOf, boxAround, distanceMeters } from '../../rules/geo.js';
import { GAUGE_REACH_M } from '../../rules/rivers/proximity.js';
import { tilesAround } from '../../rules/rivers/wantedTiles.js';
import { createInstall, draftAt } from '../server/reports/install.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import {
  BESIDE_THE_GAUGE,
  chip,
  DETAIL,
  post,
  POST_SHEET,
  reportCards,
  sentPosts,
  sheet,
  eligibility,
  storedReports,
} from '../support/reportScreens.js';
import { button, COUNTRY, fillTiles, untilSaved } from '../support/screens.js';

test('20 m from a gauge, a double tap posts once, to Detail and the logbook, with no exact spot', async ({
  app,
  page,
  stack,
}) => {
  await app.open({ path: DETAIL, location: BESIDE_THE_GAUGE });
  await button(page, 'Post report').click();
  await expect(eligibility(page)).toContainText('You’re at the Potomac River');
  await expect(page.getByTestId('weather-line')).toContainText(/°F, .* mphOpen-Meteo/);
  await expect(button(page, 'Post')).toBeDisabled();

  for (const word of ['Muddy', 'Clear', 'Rising']) await chip(page, word).click();
  await expect(chip(page, 'Muddy')).not.toBeChecked();
  // Both taps land before the button can be drawn again.
  await button(page, 'Post').evaluate((element) => [element.click(), element.click()]);
  await expect(page.getByText('Report posted')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  await expect(reportCards(page)).toHaveText([
    /^ClearRisingYours.?Just now at 8,120 cfs · -?\d+°F, .*\smph$/,
  ]);

  expect(sentPosts(app)).toHaveLength(1);
  const stored = await storedReports(stack);
  expect(stored).toMatchObject([{ site_id: POTOMAC.siteId, area_lat: 38.95, area_lon: -77.15 }]);
  expect(JSON.stringify({ ...stored[0], created_at: null })).not.toMatch(/38\.94|77\.12/);

  await button(page, 'Post report').click();
  await chip(page, 'Debris').click();
  await expect(sheet(page)).toContainText(/one report per gauge every 30 minutes\. Try again at .*[AP]M/);
  await expect(button(page, 'Post')).toBeDisabled();

  await app.restart('/logbook');
  await expect(page.getByTestId('entry')).toHaveText([/Potomac River.*· shared reportClearRising/]);
});

test('each state of location says what is in the way, and words can be kept private anywhere', async ({
  app,
  page,
  stack,
}) => {
  await app.open({ path: DETAIL, location: await findSpot(stack.url, 'inland', POTOMAC.siteId) });
  await button(page, 'Post report').click();
  await chip(page, 'Wadeable').click();
  await expect(eligibility(page)).toContainText('Move within about 100 ft of the river or gauge to post');
  await expect(eligibility(page)).toContainText(/water is 6[3-5]\d ft away/);
  await expect(button(page, 'Post')).toBeDisabled();

  await app.setLocation(BESIDE_THE_GAUGE);
  await expect(button(page, 'Post')).toBeEnabled();
  await app.setLocation({ ...BESIDE_THE_GAUGE, accuracyM: 51 });
  await expect(eligibility(page)).toContainText('too rough');
  await expect(button(page, 'Post')).toBeDisabled();

  await app.setLocation('denied');
  await expect(eligibility(page)).toContainText('Turn on location to post');
  await button(page, /Continue|Open Settings/).click();
  await expect.poll(app.openedSettings).toBe(true);
  await app.setLocation('searching');
  await expect(eligibility(page)).toContainText('Finding your location');
  await expect(button(page, 'Post')).toBeDisabled();

  await button(page, 'Keep private').click();
  await expect(page.getByText('Saved to your logbook only')).toBeVisible();
  await app.restart('/logbook');
  await expect(page.getByTestId('entry')).toHaveText([/Potomac River.*private.*Wadeable/]);
  expect(sentPosts(app)).toEqual([]);
});

test('with the weather service down, and after a failed save, the report still posts', async ({
  app,
  page,
  stack,
}) => {
  stack.feeds.setFault('weather', { kind: 'serverError' });
  await app.open({ path: POST_SHEET, location: BESIDE_THE_GAUGE });
  await expect(sheet(page)).toContainText('Weather unavailable');

  const wordsBefore = await chip(page, 'Muddy').boundingBox();
  await app.storage.failWrites();
  await post(page, 'Choppy');
  await expect(sheet(page)).toContainText('Couldn’t save');
  expect(await chip(page, 'Muddy').boundingBox()).toEqual(wordsBefore);
  expect(sentPosts(app)).toEqual([]);

  await app.storage.failWrites(false);
  await post(page);
  await expect(reportCards(page)).toHaveText([/^Choppy.*Weather unavailable$/]);
  expect(await storedReports(stack)).toMatchObject([{ weather: null }]);
});

test('a post does not wait for slow weather, which catches up, and its author can delete it from its card', async ({
  app,
  page,
  stack,
}) => {
  const held = new Promise((resolve) => page.route('**/weather?*', resolve, { times: 1 }));
  await app.open({ path: DETAIL, location: BESIDE_THE_GAUGE });
  await button(page, 'Post report').click();
  const sent = page.waitForRequest((request) => request.method() === 'POST');
  await post(page, 'Debris');
  expect((await sent).postDataJSON().weather).toBeNull();
  await (await held).continue();
  await expect(reportCards(page)).toHaveText([/^Debris.*°F/]);
  await expect.poll(async () => (await storedReports(stack))[0].weather).not.toBeNull();

  await button(page, 'Delete your report').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Your report is removed.')).toBeVisible();
  expect(await storedReports(stack)).toEqual([]);
  await app.restart('/logbook');
  await expect(page.getByTestId('entry')).toHaveText([/not sharedDebris/]);
});

test('a post goes without weather that never comes, and the server’s limit is a plain notice', async ({
  app,
  page,
  stack,
}) => {
  const earlier = createInstall(stack.url);
  await earlier.post(draftAt(POTOMAC));
  await page.route('**/weather?*', () => {});
  await app.open({
    path: DETAIL,
    location: BESIDE_THE_GAUGE,
    stored: { 'user:authorKey': JSON.stringify({ version: 1, value: earlier.key }) },
  });
  await button(page, 'Post report').click();
  await post(page, 'Crowds');

  await expect(sheet(page)).toContainText(/one report per gauge every 30 minutes\. Try again at .*[AP]M/);
  await expect(chip(page, 'Crowds')).toBeChecked();
  expect(sentPosts(app).map((request) => request.postDataJSON().weather)).toEqual([null]);
  await app.restart('/logbook');
  await expect(page.getByText('No entries yet')).toBeVisible();
  expect(sentPosts(app)).toHaveLength(1);
});

test('an ungauged creek is posted and read from the Map, also without signal', async ({
  app,
  page,
  stack,
}) => {
  const creek = await findSpot(stack.url, 'creek', POTOMAC.siteId);
  // At this zoom the Map itself draws only coarse tiles.
  await app.open({ camera: { ...creek, zoom: 10 }, location: creek });
  await untilSaved(app, ...COUNTRY, ...tilesAround(creek));
  await app.goOffline();
  await app.restart();

  await button(page, 'Report').click();
  await expect(eligibility(page)).toContainText('No gauge here');
  await post(page, 'Muddy');
  await expect(page.getByText(/^Saved in your logbook/)).toBeVisible();
  await app.goOnline();
  await expect(page.getByText(/is now shared/)).toBeVisible();
  const { lat, lon } = areaOf(creek);
  expect(await storedReports(stack)).toMatchObject([{ site_id: null, area_lat: lat, area_lon: lon }]);

  const badge = await page.getByTestId('report-badge').boundingBox();
  await page.touchscreen.tap(badge.x + badge.width / 2, badge.y + badge.height / 2);
  await expect(sheet(page)).toContainText(/Maryland|Virginia|District of Columbia/);
  await expect(reportCards(page)).toHaveText([/^Muddy.*From water with no gauge$/]);
});

test('a report that belongs elsewhere than the open gauge is followed there', async ({
  app,
  page,
  stack,
}) => {
  await app.open({ path: DETAIL, location: await findSpot(stack.url, 'creek', POTOMAC.siteId) });
  await button(page, 'Post report').click();
  await expect(eligibility(page)).toContainText('away from the gauge you opened');
  await post(page, 'Glassy');
  await expect(reportCards(sheet(page))).toHaveText([/^Glassy/]);
  await button(page, 'Close').click();
  await expect(page.getByTestId('reports')).toContainText('No reports yet');

  const other = stack.world.examples.high;
  await app.setLocation(other);
  await button(page, 'Post report').click();
  await expect(eligibility(page)).toContainText('Posts to the');
  await post(page, 'Debris');
  await expect(page).toHaveURL(new RegExp(`/gauge/${other.siteId}$`));
  await expect(reportCards(page)).toHaveText([/^Debris/]);
});

function milesAlongThePotomac({ world }) {
  return world
    .reaches(boxAround(POTOMAC, GAUGE_REACH_M))
    .filter(({ levelPath }) => levelPath === world.site(POTOMAC.siteId).levelPath)
    .flatMap(({ coords }) => coords.map(([lon, lat]) => ({ lat, lon })))
    .find((point) => Math.abs(distanceMeters(point, POTOMAC) - 14_000) < 1000);
}

test('a favorite’s river takes posts 9 miles from the gauge, without signal', async ({
  app,
  page,
  stack,
}) => {
  const tiles = tilesAround(POTOMAC, GAUGE_REACH_M);
  await fillTiles(stack, tiles);
  await app.open({
    path: '/nearby',
    location: milesAlongThePotomac(stack),
    stored: { 'user:favorites': [{ ...POTOMAC, addedAt: '2027-01-01T00:00:00.000Z' }] },
  });
  await untilSaved(app, ...COUNTRY, ...tiles);
  await app.goOffline();
  await app.restart(POST_SHEET);
  await expect(eligibility(page)).toContainText(/Potomac River.*Little Falls/);
  await post(page, 'Clear');
  await expect(reportCards(page)).toHaveText([/Not shared yet/]);

  await app.goOnline();
  await expect(page.getByText(/is now shared/)).toBeVisible();
  expect(sentPosts(app)[0].postDataJSON()).toMatchObject({
    siteId: POTOMAC.siteId,
    areaLat: 38.95,
    areaLon: -77.15,
  });
});

test('with no river map nobody is called too far, a gauge still takes posts, and it recovers', async ({
  app,
  page,
  stack,
}) => {
  await page.route('**/flowlines/**', (route) => route.abort());
  await app.open({ path: POST_SHEET, location: BESIDE_THE_GAUGE });
  await chip(page, 'Clear').click();
  await expect(button(page, 'Post')).toBeEnabled();

  await app.setLocation(milesAlongThePotomac(stack));
  await expect(eligibility(page)).toContainText('No river map is saved for this spot');
  await expect(button(page, 'Post')).toBeDisabled();

  await page.unroute('**/flowlines/**');
  await app.toBackground();
  await app.toForeground();
  await expect(button(page, 'Post')).toBeEnabled();
});
