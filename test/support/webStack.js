import { listen } from '../../dev/server/listen.js';
import { createPanel } from '../../dev/server/panel.js';
import { createSite, exportedWebApp } from '../../dev/server/site.js';
import { readSettings } from '../../server/settings.js';
import { startStack } from './stack.js';
import { WEB_BUILD } from './webBuild.js';

const panelFor = ({ app, handler, url, env, logger }) =>
  createPanel({ app: { ...app, handler }, apiUrl: url, settings: readSettings(env), logger });

/** `startStack`, with the exported app and the API together at `stack.siteUrl`. */
export async function startWebStack({ withPanel = false, ...options } = {}) {
  const stack = await startStack(options);
  const panel = withPanel ? panelFor(stack) : null;
  const site = await listen(
    createSite({
      api: panel?.api ?? stack.handler,
      panelRoutes: panel?.routes,
      webApp: exportedWebApp(WEB_BUILD),
      pageSettings: { storageName: 'test', tilesUrl: null, panel: panel && { title: 'Test rivers' } },
    }),
  );
  const closeStack = stack.close;
  return Object.assign(stack, {
    siteUrl: site.url,
    close() {
      site.close();
      return closeStack();
    },
  });
}
