// The benchmark's crowd is only as true as its visit. When this fails, the app's requests have changed:
// bring `readsOf` in bench/server/visit.js into line.
import { favoritesNear, readsOf } from '../../bench/server/visit.js';
import { catalogSchema, joinColumns, latestSchema } from '../../rules/gauges/columns.js';
import { CLOSE_ZOOM } from '../../rules/map/camera.js';
import { call } from '../server/reports/install.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { post } from '../support/reportScreens.js';
import { button } from '../support/screens.js';

const pathOf = (request) => decodeURIComponent(request.url().replace(/^https?:\/\/[^/]+/, ''));

test("the benchmark's visit makes the requests that the app makes", async ({ page, app, stack }) => {
  const read = async (path, schema) => schema.parse((await call(stack.url + path)).body);
  const gauges = joinColumns(
    await read('/gauges/catalog', catalogSchema),
    await read('/gauges/latest', latestSchema),
  );
  const favorites = favoritesNear(POTOMAC, gauges);
  const [home] = favorites;
  const visitor = { favorites, opened: [] };

  const planned = () => readsOf(visitor, gauges).map(({ path }) => `GET ${path}`);
  const sent = () => [...new Set(app.requests.map((request) => `${request.method()} ${pathOf(request)}`))];
  async function untilSent(steps) {
    Object.assign(visitor, steps);
    await expect
      .poll(() => planned().filter((request) => !sent().includes(request)), { timeout: 90_000 })
      .toEqual([]);
  }
  const openFavorite = (number) =>
    page.getByRole('button', { name: new RegExp(`^Spot ${number}\\b`) }).click();

  const stored = favorites.map(({ siteId, name, lat, lon }, number) => ({
    siteId,
    name,
    lat,
    lon,
    nickname: `Spot ${number}`,
    addedAt: '2027-01-01T00:00:00Z',
  }));
  await app.open({
    camera: { ...home, zoom: CLOSE_ZOOM },
    location: home,
    stored: { 'user:favorites': stored },
  });
  await untilSent();

  await page.getByRole('tab', { name: 'Week' }).click();
  await untilSent({ opensWeek: true });

  await page.getByRole('tab', { name: 'Favorites' }).click();
  await openFavorite(1);
  await untilSent({ opened: [favorites[1]] });
  await page.goBack();
  await openFavorite(0);
  await untilSent({ opened: favorites.slice(0, 2) });

  await page.getByRole('radio', { name: 'Year', exact: true }).click();
  await untilSent({ opensYear: true });

  await button(page, 'Post report').click();
  await expect(page.getByTestId('weather-line')).toContainText('°F');
  await post(page, 'Clear');
  await expect(page.getByText('Report posted')).toBeVisible();
  await untilSent({ posts: true });

  expect(sent().sort()).toEqual([...planned(), 'POST /reports'].sort());
});
