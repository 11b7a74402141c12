import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listen } from '../../../dev/server/listen.js';
import { createMemoryReports } from '../../../dev/server/reports/memoryServer.js';
import { createLogger } from '../../../server/logger.js';
import { readSettings } from '../../../server/settings.js';
import { createClock, stoppedTime } from '../../support/clock.js';
import { startStack } from '../../support/stack.js';
import { testReportsContract } from './contract.js';
import { createInstall, draftAt } from './install.js';

const stack = await startStack({ now: stoppedTime });

const clock = createClock(stoppedTime);
const memory = createMemoryReports({
  gauges: stack.app.domain.gauges,
  settings: readSettings(stack.env),
  logger: createLogger({ level: 'silent' }),
  now: clock.now,
});
const { url, close } = await listen(memory.handler);

after(close);
after(stack.close);

testReportsContract('in memory', { url, world: stack.world, clock });

test('in memory: the switches refuse posts and hold answers back', async () => {
  const me = createInstall(url);
  const draft = draftAt({ lat: 35.5, lon: -83.5 });
  memory.switches.rateLimited = true;
  const refused = await me.post(draft);
  assert.deepEqual([refused.status, refused.headers.get('Retry-After')], [429, '1200']);

  Object.assign(memory.switches, { rateLimited: false, delayMs: 60_000 });
  const slowRead = fetch(`${url}/reports?siteId=01646500`, { signal: AbortSignal.timeout(200) });
  await assert.rejects(slowRead, { name: 'TimeoutError' });

  memory.switches.delayMs = 0;
  assert.equal((await me.post(draft)).status, 201);
});

testReportsContract('PostgreSQL', stack);
