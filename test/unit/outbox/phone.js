// A phone's outbox and logbook on failing storage and a failing network, against the real report routes.
import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { listen } from '../../../dev/server/listen.js';
import { createMemoryReports } from '../../../dev/server/reports/memoryServer.js';
import { areaOf } from '../../../rules/geo.js';
import { addressOf } from '../../../rules/reports/eligibility.js';
import { noticeWords } from '../../../rules/reports/messages.js';
import { deletionOf } from '../../../rules/reports/outbox.js';
import { NO_WORDS } from '../../../rules/reports/words.js';
import { createLogger } from '../../../server/logger.js';
import { readSettings } from '../../../server/settings.js';
import { createConnection } from '../../../src/api/device/connection.js';
import { createToasts } from '../../../src/api/device/toasts.js';
import { createBackoff } from '../../../src/api/failures.js';
import { createLogbook } from '../../../src/api/logbook.js';
import { createOutbox } from '../../../src/api/outbox/outbox.js';
import { createBackend } from '../../../src/api/services/backend.js';
import { createCache } from '../../../src/api/storage/cache.js';
import { createUserStores } from '../../../src/api/storage/stores.js';
import { createUserData } from '../../../src/api/storage/userData.js';
import { createInstall } from '../../server/reports/install.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { createClock } from '../../support/clock.js';

export const CREEK = { lat: 39.01234, lon: -77.16789 };
export const MUDDY = { ...NO_WORDS, clarity: 'muddy' };

export const reportFrom = (spot = CREEK) => ({
  content: { ...addressOf({ area: areaOf(spot) }), ...MUDDY, weather: null },
  entry: { kind: 'report', gaugeName: 'Rock Creek', words: MUDDY },
  river: 'Rock Creek',
  spot,
});

export const noSignal = () => Promise.reject(new Error('No signal'));
export const losesAnswers = (...request) => fetch(...request).then(noSignal);

const locationOf = (phone) => ({
  getPermission: async () => ({ status: phone.position ? 'granted' : 'denied' }),
  watch(_options, onFix) {
    onFix({ accuracyM: 5, at: Date.now(), ...phone.position });
    return () => {};
  },
});

async function launch(phone) {
  const { storage, clock } = phone;
  const userData = createUserData(storage, createCache(storage));
  const stores = createUserStores(userData);
  const backend = createBackend({ baseUrl: phone.url, fetch: (...request) => phone.fetch(...request) });
  const base = {
    userData,
    stores,
    clock,
    services: { location: locationOf(phone) },
    connection: createConnection({ backend }, { correct() {} }),
    backoff: createBackoff(clock),
    toasts: createToasts(),
    queryClient: new QueryClient(),
    newId: randomUUID,
    authorKey: () => stores.authorKey.update((key) => key ?? randomUUID()),
  };
  const logbook = createLogbook(base);
  await Promise.all([stores.outbox.load(), logbook.load()]);
  Object.assign(phone, base, { logbook, outbox: createOutbox({ ...base, logbook }) });
}

/** Assign to its `fetch` and `position` to change its surroundings. Its clock stands still until moved. */
export async function startPhone(t) {
  const clock = createClock(() => Date.UTC(2027, 4, 1, 14));
  const server = createMemoryReports({
    gauges: { find: async () => null, peek: async () => ({ bySiteId: new Map() }) },
    settings: readSettings({ DATABASE_URL: 'postgres://unused' }, { requireUsgsKey: false }),
    logger: createLogger({ level: 'silent' }),
    now: clock.now,
  });
  const { url, close } = await listen(server.handler);
  t.after(close);

  const phone = {
    url,
    clock,
    fetch,
    server,
    position: CREEK,
    storage: createAndroidStorage(),
    restart: () => launch(phone),
    sharings: () => phone.logbook.getState().entries.map((entry) => entry.sharing),
    notices: () => phone.stores.outbox.getState().value.notices.map((notice) => notice.reason),
    noticeWords() {
      const outbox = phone.stores.outbox.getState().value;
      const words = outbox.notices.map((notice) =>
        noticeWords(notice, deletionOf(outbox, notice.id), clock.now()),
      );
      return words.map(({ title, detail }) => `${title}. ${detail}`).join();
    },
    toast: () => phone.toasts.getState().toast?.message ?? null,
    onServer: () => createInstall(url).list({ bbox: '-180,-90,180,90' }),
    async reconnect() {
      phone.fetch = fetch;
      await phone.connection.request('/reports?bbox=0,0,0,0');
      await phone.outbox.flush();
    },
  };
  await launch(phone);
  return phone;
}
