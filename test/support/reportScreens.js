// The places, controls and steps that the browser tests of reports share.
import { expect } from '@playwright/test';
import { METERS_PER_DEGREE } from '../../rules/geo.js';

export const POTOMAC = { siteId: '01646500', name: 'POTOMAC RIVER', lat: 38.9495, lon: -77.1276 };
export const BESIDE_THE_GAUGE = { lat: POTOMAC.lat + 20 / METERS_PER_DEGREE, lon: POTOMAC.lon };
export const COUNTRY = ['/gauges/catalog', '/gauges/latest'];
export const DETAIL = `/gauge/${POTOMAC.siteId}`;
export const POST_SHEET = `/post?siteId=${POTOMAC.siteId}`;

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const chip = (page, name) => page.getByRole('checkbox', { name });
export const sheet = (page) => page.getByRole('dialog');
export const standing = (page) => page.getByTestId('standing');
export const reportCards = (scope) => scope.getByTestId('report').filter({ visible: true });

export async function post(page, ...words) {
  for (const word of words) await chip(page, word).click();
  await button(page, 'Post').click();
}

export const storedReports = async (stack) => (await stack.pool.query('SELECT * FROM reports')).rows;

export const sentPosts = (app) =>
  app.requests.filter((request) => request.method() === 'POST' && request.url().endsWith('/reports'));

/** Waits until each text is in a cached answer or in its path. */
export async function untilSaved(app, ...texts) {
  async function unsaved() {
    const stored = Object.entries(await app.storage.all());
    const cached = stored.filter(([key]) => key.startsWith('cache:')).join();
    return texts.filter((text) => !cached.includes(text));
  }
  await expect.poll(unsaved, { intervals: [200], timeout: 60_000 }).toEqual([]);
}
