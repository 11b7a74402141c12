// Long computations run on two other threads, so that they hold up no request.
import { Piscina } from 'piscina';

const ONE_THREAD = {
  minThreads: 1,
  maxThreads: 1,
  // So that it has its next task at hand, however busy the main thread is.
  concurrentTasksPerWorker: 32,
  resourceLimits: { maxYoungGenerationSizeMb: 12 },
  recordTiming: false,
};

/**
 * Gives `(url, task) => async input => task(input)`. The module at `url` must export that under the task's name.
 * Input and result are copied, so large ones should be text or bytes.
 */
function createThread() {
  let thread;
  return (url, task) =>
    Piscina.isWorkerThread
      ? task
      : (input) => (thread ??= new Piscina(ONE_THREAD)).run(input, { filename: url, name: task.name });
}

/** For one answer. */
export const threaded = createThread();

/** For work on many gauges or many years, which would keep answers waiting. */
export const threadedInBulk = createThread();
