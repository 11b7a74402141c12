// The places, controls and steps that the browser tests of reports share.
import { METERS_PER_DEGREE } from '../../rules/geo.js';
import { POTOMAC } from './potomac.js';
import { button } from './screens.js';

export const BESIDE_THE_GAUGE = { lat: POTOMAC.lat + 20 / METERS_PER_DEGREE, lon: POTOMAC.lon };
export const DETAIL = `/gauge/${POTOMAC.siteId}`;
export const POST_SHEET = `/post?siteId=${POTOMAC.siteId}`;

export const chip = (page, name) => page.getByRole('checkbox', { name });
export const sheet = (page) => page.getByRole('dialog');
export const eligibility = (page) => page.getByTestId('eligibility');
export const reportCards = (scope) => scope.getByTestId('report').filter({ visible: true });

export async function post(page, ...words) {
  for (const word of words) await chip(page, word).click();
  await button(page, 'Post').click();
}

export const storedReports = async (stack) => (await stack.pool.query('SELECT * FROM reports')).rows;

export const sentPosts = (app) =>
  app.requests.filter((request) => request.method() === 'POST' && request.url().endsWith('/reports'));
