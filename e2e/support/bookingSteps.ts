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

/** Lets the next request that matches urlPattern reach the server, and drops its response. */
export async function dropNextResponse(app: AppDriver, urlPattern: string): Promise<void> {
  await app.page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

/** From Discover, opens a musician's profile. */
export async function openMusician(app: AppDriver, name: string): Promise<void> {
  await app.fillField(app.t('common.search'), name);
  await expect(
    app.findText(app.t('discover.resultCount.musician', { count: 1, total: 1 })),
  ).toBeVisible();
  await app.pressButton(new RegExp(`${name}.*HK\\$`));
}

/** From Discover, opens Checkout for a service that needs approval and the client's address. */
export async function openWeddingCheckout(app: AppDriver): Promise<void> {
  await openMusician(app, 'Priya');
  await app.pressControl('radio', 'Wedding ceremony singer');
  await app.pressControl('radio', /14 Jan|1月14日/);
  await app.pressControl('radio', '15:00');
  await app.pressButton(app.t('profile.request'));
}
