// One origin for the API, the dev panel's routes and the web app: the page needs no address and no CORS.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { geographyTiles } from '../browser/baseMap/tiles/index.js';

const API_PATHS =
  /^\/(gauges|playback|flowlines|outlook|weather|reports|health|privacy|subscriptions|\.well-known)(\/|$)/;

export const isApiPath = (pathname) => API_PATHS.test(pathname);

// A gauge's address opens the app, as on a phone that has it. With `?page` it is the server's own page.
const isForApi = (url) => isApiPath(url.split('?')[0]) || /^\/gauge\/[^?]*\?page$/.test(url);

const wantsPage = (request) =>
  request.method === 'GET' && (request.path === '/' || request.get('accept')?.includes('text/html'));

// The settings travel inside the page, so that the app starts even when no request gets through.
function withPageSettings(html, pageSettings) {
  const json = JSON.stringify(pageSettings).replaceAll('<', '\\u003c');
  const tag = `<script id="page-settings" type="application/json">${json}</script>`;
  return html.replace('</head>', () => `${tag}</head>`);
}

/** The web app as `expo export` wrote it. */
export const exportedWebApp = (directory) => ({
  html: () => readFile(path.join(directory, 'index.html'), 'utf8'),
  files: express.static(directory, { maxAge: '1h', index: false }),
});

/** `webApp` is `{html(), files}`. dev/browser/pageSettings.js describes `pageSettings`. */
export function createSite({ api, webApp, pageSettings, panelRoutes }) {
  const site = express().disable('x-powered-by');
  site.use(geographyTiles());
  if (panelRoutes) site.use('/dev', panelRoutes);
  site.use(async (request, response, next) => {
    if (!wantsPage(request)) return next();
    response.set('Cache-Control', 'no-store').send(withPageSettings(await webApp.html(), pageSettings));
  });
  site.get('/favicon.ico', (_request, response) => response.sendStatus(204));
  site.use(webApp.files);

  // The API gets its requests untouched, as it does in production.
  return (request, response) => (isForApi(request.url) ? api : site)(request, response);
}
