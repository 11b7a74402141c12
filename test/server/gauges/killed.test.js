import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { projectPath } from '../../../dev/paths.js';
import { MINUTE } from '../../../rules/time.js';
import { waitFor } from '../plumbing/waitFor.js';
import { copiesOf, startGauges } from './gaugeStack.js';

const BLOCKED_REFRESH = `SELECT FROM pg_stat_activity WHERE datname = current_database()
  AND wait_event_type = 'Lock' AND query LIKE 'UPDATE gauge_sources SET latest_fetched_at%'`;

test('a server killed in mid-refresh leaves the last refresh whole, and the next one takes over', async (t) => {
  const scripts = copiesOf({ flow: 100 }, 6);
  const stack = await startGauges(t, scripts, { now: Date.now });
  const before = await stack.get('/gauges/latest');
  await stack.stop();
  for (const script of Object.values(scripts)) script.flow = 120;

  // With this row held, the refresh stops at its last statement, with every reading written.
  const blocker = await stack.pool.connect();
  await blocker.query("BEGIN; SELECT FROM gauge_sources WHERE source = 'USGS' FOR UPDATE");
  const env = { ...process.env, ...stack.env, PORT: '0' };
  const server = spawn(process.execPath, [projectPath('server', 'main.js')], { env, stdio: 'ignore' });
  const exited = once(server, 'exit');
  try {
    await waitFor(async () => (await stack.pool.query(BLOCKED_REFRESH)).rowCount > 0);
  } finally {
    server.kill('SIGKILL');
    await exited;
    blocker.release(true);
  }

  stack.feeds.setFault('usgs', { kind: 'html' });
  await stack.start();
  assert.deepEqual(await stack.get('/gauges/latest'), before);

  stack.feeds.setFault('usgs', null);
  await stack.advance(MINUTE);
  assert.deepEqual((await stack.get('/gauges/latest')).flows, Array(6).fill(120));
});
