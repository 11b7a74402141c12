import { listen } from '../../dev/server/listen.js';
import { createSite, exportedWebApp } from '../../dev/server/site.js';
import { startStack } from './stack.js';
import { WEB_BUILD } from './webBuild.js';

/** `startStack`, with the exported app and the API together at `stack.siteUrl`. */
export async function startWebStack(options) {
  const stack = await startStack(options);
  const site = await listen(
    createSite({
      api: stack.handler,
      webApp: exportedWebApp(WEB_BUILD),
      pageSettings: { storageName: 'test', tilesUrl: null, panel: null },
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
