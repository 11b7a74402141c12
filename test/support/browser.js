// Playwright fixtures: the exported app against the real server and PostgreSQL.
import { test as base, expect } from '@playwright/test';
import { createAppDriver } from './appDriver.js';
import { startWebStack } from './webStack.js';

export { expect };

export const test = base.extend({
  /** A pattern for the page or console errors that a test causes on purpose. */
  expectedErrors: [null, { option: true }],

  workerStack: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const stack = await startWebStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** The stack that a worker's tests share. Each finds it with no reports, faults, or stored weather and outlooks. */
  async stack({ workerStack }, provide) {
    await workerStack.stop();
    workerStack.feeds.reset();
    await workerStack.pool.query(
      'TRUNCATE subscriptions, reports, deleted_reports, lookups, noaa_statuses, budget_requests, budget_pauses CASCADE',
    );
    await workerStack.start();
    await workerStack.refreshFloods();
    await provide(workerStack);
  },

  /** Starts a stack for this test alone: for another world, other settings or a moved clock. */
  async ownStack({ page }, provide) {
    const stacks = [];
    await provide(async (options) => {
      stacks.push(await startWebStack(options));
      return stacks.at(-1);
    });
    await page.close();
    await Promise.all(stacks.map((stack) => stack.close()));
  },

  /** Fails its test on any page error, console error or request to another host. */
  async app({ page, stack, expectedErrors }, provide) {
    const app = createAppDriver(page, stack);
    await provide(app);
    // A route that is still fetching when its page closes would fail the test.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(app.problems.filter((problem) => !expectedErrors?.test(problem))).toEqual([]);
  },
});
