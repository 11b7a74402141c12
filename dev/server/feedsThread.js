import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SetupProblem } from '../setupProblem.js';

/**
 * The stand-in feeds in a thread of their own, where writing a national answer never stalls the server.
 * Gives their settings as `env`, and the sample world's `reports`.
 */
export async function startFeedsInThread({ replayFolder = null, until, gaugeCount } = {}) {
  const workerData = { replayFolder, until, gaugeCount };
  const worker = new Worker(new URL('feedsWorker.js', import.meta.url), { workerData });
  const [{ env, reports, problem }] = await once(worker, 'message');
  if (problem) throw new SetupProblem(problem);
  return { env, reports, close: () => worker.terminate() };
}
