import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { test as appTest } from './fixtures';

/** `admin` is a desktop page at the first admin queue, on the same data as `app`. */
export const test = appTest.extend<{ admin: Page }>({
  admin: async ({ app, browser }, provideFixture) => {
    const page = await browser.newPage({
      viewport: { width: 1440, height: 900 },
      deviceScaleFactor: 1,
      isMobile: false,
      hasTouch: false,
    });
    await page.goto('/dev/admin');
    await page.goto(`/admin/verifications?locale=${app.locale}`);
    await provideFixture(page);
    await page.close();
  },
});

/** Opens url, and saves it as the screenshot admin-NAME. */
export async function captureAdminPage(
  admin: Page,
  app: AppDriver,
  name: string,
  url: string,
): Promise<void> {
  await admin.goto(url);
  await admin.screenshot({
    path: app.getScreenshotPath(`admin-${name}`),
    fullPage: true,
  });
}

export async function suspendUser(admin: Page, handle: string, reason: string): Promise<void> {
  await admin.goto(`/admin/users?search=${handle}`);
  await admin.getByRole('textbox').fill(reason);
  await admin.keyboard.press('Enter');
  await admin.waitForURL(/user_suspended/);
}
