import { openApp } from '../../server/app.js';
import { allJobs } from '../../server/jobs/index.js';
import { readSettings } from '../../server/settings.js';
import { dropDatabase, ensureDatabase } from '../server/databases.js';
import { createPanel } from '../server/panel.js';
import { storeReports } from '../server/reports/sampleReports.js';
import { createSite } from '../server/site.js';
import { waitForColoredMap } from './coloredMap.js';
import { createTerminalLogger } from './logger.js';

async function prepareDatabase(mode, env) {
  const name = `${env.DATABASE_PREFIX || 'creekword_dev'}_${mode.name}`;
  if (mode.freshDatabase) await dropDatabase(name);
  return ensureDatabase(name);
}

/** After a day away every job is due, and together they would keep a laptop from the map. */
const mapFirst = (parts) =>
  allJobs(parts).map((job) => (job.atStart ? job : { ...job, yieldsTo: 'usgsLatest' }));

/** Puts the real server and the site behind `door`. Resolves once the map has colors. */
export async function startBackend({ mode, feeds, env, door, webApp, keep }) {
  const databaseUrl = await prepareDatabase(mode, env);
  const settings = readSettings({ ...feeds.settings, DATABASE_URL: databaseUrl }, { requireUsgsKey: false });
  const logger = createTerminalLogger();
  const app = keep(await openApp({ settings, logger, jobsOf: mapFirst }));

  const panel = createPanel({ app, apiUrl: door.url, settings, logger });
  const { storageName, tilesUrl, title } = mode;
  const pageSettings = { storageName, tilesUrl, panel: { title } };
  door.serve(createSite({ api: panel.api, panelRoutes: panel.routes, webApp, pageSettings }));

  if (feeds.reports) await storeReports(databaseUrl, feeds.reports);
  await waitForColoredMap(app, () =>
    console.log(
      `The map has no colors yet, and the server keeps trying. The app is at ${door.pageUrl} meanwhile.`,
    ),
  );
}
