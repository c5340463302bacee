import { test as base } from '@playwright/test';

import { startTestServer, type TestServer } from '../../scripts/testServer';
import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

/** `app` is at Welcome, on fresh demo data, at 09:41 on Friday 8 January 2027 in Hong Kong. */
export const test = base.extend<{ app: AppDriver; venueApp: AppDriver }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer('e2e_server');
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
  app: async ({ page, locale }, provideFixture) => {
    const response = await page.request.post('/e2e/reset', { failOnStatusCode: true });
    const app = new AppDriver(page, locale!);
    await app.openApp(await response.json());
    await provideFixture(app);
  },
  // A second phone, signed in as Block 9 Studios.
  venueApp: async ({ app, browser }, provideFixture) => {
    const venueApp = new AppDriver(await browser.newPage(), app.locale);
    await venueApp.openApp('2027-01-08T09:41:00+08:00');
    await venueApp.signInAs('Venue');
    await provideFixture(venueApp);
    await venueApp.page.close();
  },
});
