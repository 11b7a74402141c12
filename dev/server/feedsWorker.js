// The entry of the thread that feedsThread.js starts.
import { parentPort, workerData } from 'node:worker_threads';
import { startFeeds } from './feeds/index.js';
import { sampleReports } from './reports/sampleReports.js';
import { loadReplayWorld, ReplayError } from './world/replay.js';
import { createSampleWorld } from './world/sample.js';

const { replayFolder, until, gaugeCount } = workerData;

try {
  const world = replayFolder
    ? await loadReplayWorld(replayFolder, Date.now(), { until })
    : createSampleWorld({ gaugeCount });
  const { env } = await startFeeds({ world });
  parentPort.postMessage({ env, reports: replayFolder ? [] : sampleReports(world) });
} catch (error) {
  if (!(error instanceof ReplayError)) throw error;
  parentPort.postMessage({ problem: error.message });
}
