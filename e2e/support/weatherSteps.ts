import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Later than the client's demo booking of Room A, and within its severe weather deadline. */
export const AFTER_TYPHOON = '2027-01-10T09:00:00+08:00';

/** Records a typhoon on Saturday 9 January, and moves the clock to that morning. */
export async function recordTyphoon(admin: Page, app: AppDriver): Promise<void> {
  await admin.goto('/admin/weather');
  await admin.locator('[name=starts_at]').fill('2027-01-09T06:40');
  await admin.locator('[name=ends_at]').fill('2027-01-09T22:20');
  await admin.getByRole('main').getByRole('button').last().click();
  await admin.waitForURL(/weather_recorded/);
  await app.setTime('2027-01-09T09:00:00+08:00');
}
