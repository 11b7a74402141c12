// The app's loading side, on a connection whose requests hang until the test settles them.
import { QueryClient } from '@tanstack/react-query';
import { createBackoff } from '../../../src/api/failures.js';
import { createTileQueue } from '../../../src/api/rivers.js';
import { BackendError } from '../../../src/api/services/backend.js';
import { createCache } from '../../../src/api/storage/cache.js';
import { createAndroidStorage } from '../../support/androidStorage.js';

const settle = async () => {
  for (let round = 0; round < 20; round++) await new Promise(setImmediate);
};

export function startHeldCore(t, cacheOptions) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.UTC(2027, 0, 7) });
  const requests = [];
  const state = { offline: false };
  const clock = { now: () => Date.now() };
  const request = (path, options) =>
    new Promise((resolve, reject) => requests.push({ path, options, resolve, reject }));
  const last = (path) => requests.findLast((each) => each.path === path);
  return {
    core: {
      clock,
      connection: { request, getState: () => state },
      cache: createCache(createAndroidStorage(), cacheOptions),
      backoff: createBackoff(clock),
      queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
      tileQueue: createTileQueue(),
    },
    state,
    requests,
    answer: (path, body, status = 200) => last(path).resolve({ status, body, text: JSON.stringify(body) }),
    fail: (path, kind, details) => last(path).reject(new BackendError(kind, details)),
    async askedAfter(ms) {
      await settle();
      t.mock.timers.tick(ms);
      await settle();
      return requests.map(({ path }) => path);
    },
  };
}
