// What differs between sample, replayed and live rivers. `startFeeds()` gives `{settings, reports?, close?}`.
import path from 'node:path';
import { startFeedsInThread } from '../server/feedsThread.js';
import { DEV_SETTINGS, standInSettings } from '../server/standInSettings.js';

const NATIONAL_MAP_TILES =
  'https://basemap.nationalmap.gov/arcgis/rest/services/USGSTopo/MapServer/tile/{z}/{y}/{x}';

const LIVE_HINT = '`npm run dev -- --live` shows real rivers.';

async function startStandIns(notice, replay) {
  const feeds = await startFeedsInThread(replay);
  return {
    settings: { ...standInSettings(feeds), NOTICE: notice },
    reports: feeds.reports,
    close: feeds.close,
  };
}

const sampleMode = () => ({
  name: 'sample',
  title: 'Sample rivers',
  storageName: 'sample',
  tilesUrl: null,
  note: `These are sample rivers. ${LIVE_HINT}`,
  startFeeds: () => startStandIns('Sample data'),
});

const replayMode = (folder, until) => ({
  name: 'replay',
  title: `Replay of ${path.basename(folder)}`,
  // What a browser saved of one moment would pass for newer readings of another.
  storageName: ['replay', path.basename(folder), until].filter(Boolean).join('-'),
  tilesUrl: null,
  // Each start moves the recording by a different amount, so what was stored no longer lines up.
  freshDatabase: true,
  note: `These are recorded readings, moved to end now. ${LIVE_HINT}`,
  startFeeds: () => startStandIns('Replayed data', { replayFolder: folder, until }),
});

const liveMode = (env) => ({
  name: 'live',
  title: 'Live rivers',
  storageName: 'live',
  tilesUrl: env.MAP_TILES_URL || NATIONAL_MAP_TILES,
  note: env.USGS_API_KEY
    ? 'These are real rivers.'
    : 'These are real rivers. Without USGS_API_KEY in .env, USGS is asked at most 50 times an hour.',
  startFeeds: async () => ({ settings: { ...DEV_SETTINGS, ...env } }),
});

export function chooseMode({ live, replayFolder, until }, env) {
  if (live) return liveMode(env);
  return replayFolder ? replayMode(replayFolder, until) : sampleMode();
}
