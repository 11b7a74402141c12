// A newcomer's first `npm run dev`, with nothing left out: Metro, the whole sample country and a browser.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chromium, expect } from '@playwright/test';
import { dropDatabase } from '../../dev/server/databases.js';
import { MINUTE } from '../../rules/time.js';
import { createAppDriver } from '../support/appDriver.js';
import { chromiumLaunchOptions } from '../support/chromium.js';
import { testDatabaseName } from '../support/database.js';
import { spawnDev } from '../dev/devCommand.js';

test('npm run dev shows sample rivers, and leaves nothing running', { timeout: 10 * MINUTE }, async (t) => {
  const DATABASE_PREFIX = testDatabaseName();
  const dev = spawnDev({ env: { DATABASE_PREFIX, CI: 'false' } });
  t.after(async () => {
    dev.signalGroup('SIGKILL');
    await dropDatabase(`${DATABASE_PREFIX}_sample`, { force: true });
  });

  const output = await dev.printed(/Ctrl-C/);
  assert.match(output, /--live` shows real rivers/);
  const [, siteUrl] = output.match(/^Creekword is ready at (\S+)$/m);
  const read = async (path) => (await fetch(siteUrl + path)).json();
  assert.ok((await read('/health')).gauges > 14_000);
  const { gauges, notice } = await read('/gauges?bbox=-180,-90,180,90');
  assert.equal(notice, 'Sample data');
  assert.ok(gauges.filter((gauge) => gauge.flowClass !== 'unknown').length > 7000);
  assert.notDeepEqual((await read('/reports?siteId=01646500')).reports, []);

  const browser = await chromium.launch(chromiumLaunchOptions());
  t.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(2 * MINUTE);
  const { problems } = createAppDriver(page, { siteUrl });
  await page.goto(siteUrl);
  const phone = page.frameLocator('iframe');
  for (const name of ['Next', 'Next', 'Not now']) await phone.getByRole('button', { name }).click();
  await phone.getByText('Sample data').waitFor();
  assert.deepEqual(problems, []);
  await browser.close();

  dev.child.kill('SIGINT');
  assert.equal((await dev.ended).exitCode, 0);
  await expect.poll(() => dev.signalGroup(0), { timeout: MINUTE }).toBe(false);
});
