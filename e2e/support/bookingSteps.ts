import { expect } from '@playwright/test';

import type { BookingScope } from '../../frontend/src/api/generated';
import type { AppDriver } from './AppDriver';

/** From any tab, opens the first booking whose card contains text. */
export async function openBooking(
  app: AppDriver,
  scope: BookingScope,
  text: string,
): Promise<void> {
  await app.openTab('bookings');
  await app.pressControl('tab', app.t(`bookings.scope.${scope}`));
  await app.pressButton(text);
  await expect(app.findText(app.t('bookings.detailTitle'))).toBeVisible();
}

/** From any tab, opens the booking of the newest notification that matches text. */
export async function openNotifiedBooking(app: AppDriver, text: RegExp): Promise<void> {
  await app.pressButton(app.t('notifications.title'));
  await app.pressButton(text);
  await expect(app.findText(app.t('bookings.detailTitle'))).toBeVisible();
}
