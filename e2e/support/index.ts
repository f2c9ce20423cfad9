import { test as base, expect } from '@playwright/test';
import { startServer, type RunningServer } from './server';
import { createUser, type ApiUser } from './user';

export * from './auth';
export * from './controls';
export * from './household';
export * from './server';
export * from './user';
export { expect };

/**
 * Tests in a worker share one server, and each has a user of its own. A test that imports the operator's market files
 * starts its own server, since every user sees those.
 */
export const test = base.extend<{ baseCurrency: string; user: ApiUser }, { server: RunningServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  baseCurrency: ['KRW', { option: true }],
  user: async ({ server, baseCurrency }, use) => use(await createUser(server.url, { baseCurrency })),
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});
