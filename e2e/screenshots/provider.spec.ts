import type { Route } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/pageClock';
import {
  addArtworkPhoto,
  changeTime,
  openDashboard,
  pressExactButton,
  scrollToEnd,
} from '../support/providerSteps';

test('venue dashboard, day view and rooms', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Venue');
  await openDashboard(app);
  await app.captureScreenshot('provider-venue-dashboard');
  await app.pressButton(t('calendar.dayView'));
  await app.captureScreenshot('provider-venue-day');
  await app.pressButton('Walk-in: Ken');
  await app.captureScreenshot('provider-venue-time-block');
  await app.fillField(t('calendar.note'), 'Walk-in: Ken and Amy');
  await app.pressButton(t('common.close'));
  await app.captureScreenshot('provider-venue-time-block-unsaved');
  await app.pressButton(t('common.discard'));
  await app.pressButton(t('calendar.blockHour', { name: 'Room A', time: '18:00' }));
  await changeTime(app, '19:00', '21:00');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('common.done'));
  await app.captureScreenshot('provider-venue-day-conflict');
  await app.pressButton(t('common.back'));
  await pressExactButton(app, t('offerings.venue.title'));
  await app.captureScreenshot('provider-venue-rooms');
  await app.pressButton(t('offerings.remove'));
  await app.captureScreenshot('provider-room-removal');
  await pressExactButton(app, t('offerings.remove'));
  await expect(app.findText(t('offerings.archived'))).toBeVisible();
  await app.page.getByRole('switch').last().click();
  await scrollToEnd(app);
  await app.captureScreenshot('provider-rooms-hidden');
  await app.pressButton(t('common.edit'));
  await app.captureScreenshot('provider-room-editor');
  await scrollToEnd(app);
  await app.captureScreenshot('provider-room-editor-end');
});

test.describe('musician', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('Musician');
    await openDashboard(app);
  });

  test('dashboard and lists', async ({ app }) => {
    const { t } = app;
    await app.captureScreenshot('provider-dashboard');
    for (const [buttonName, screenName] of [
      [/^(See all|查看全部)/, 'requests'],
      [t('offerings.musician.title'), 'services'],
      [t('dashboard.bookings'), 'bookings'],
      [new RegExp(`^${t('profile.tabs.reviews')}`), 'reviews'],
    ] as const) {
      await app.pressButton(buttonName);
      await app.captureScreenshot(`provider-${screenName}`);
      await app.pressButton(t('common.back'));
    }
    await scrollToEnd(app);
    await app.captureScreenshot('provider-dashboard-end');
  });

  test('loading, error and offline', async ({ app, page, context }) => {
    const { t } = app;
    const calendarRoute = new Promise<Route>((resolve) => page.route('**/calendar', resolve));
    await pressExactButton(app, t('calendar.title'));
    await app.captureScreenshot('provider-calendar-loading', { isLoading: true });
    await (await calendarRoute).fulfill({ status: 500 });
    await app.captureScreenshot('provider-calendar-error');
    await app.pressButton(t('common.back'));
    await context.setOffline(true);
    await app.captureScreenshot('provider-dashboard-offline');
    await pressExactButton(app, t('earnings.title'));
    await app.captureScreenshot('provider-earnings-offline');
    await app.pressButton(t('common.back'));
    await pressExactButton(app, t('providerProfile.title'));
    await app.captureScreenshot('provider-profile-offline');
  });

  test('expired and no requests', async ({ app, page }) => {
    await app.pressButton(/^(See all|查看全部)/);
    await setPageTime(page, '2027-01-09T06:00:00+08:00');
    await expect(app.findText(app.t('dashboard.expired'))).toBeVisible();
    await app.captureScreenshot('provider-requests-expired');
    await app.setTime('2027-01-09T10:00:00+08:00');
    await expect(app.findText(app.t('dashboard.noRequestsMessage'))).toBeVisible();
    await app.captureScreenshot('provider-requests-empty');
  });

  test('calendar', async ({ app }) => {
    const { t } = app;
    await pressExactButton(app, t('calendar.title'));
    await app.pressControl('checkbox', /12 Jan|1月12日/);
    await app.captureScreenshot('provider-calendar');
    await app.pressButton(t('calendar.addHours'));
    await changeTime(app, '12:00', '01:00');
    await app.pressButton(`${t('form.startTime')} 13:00`);
    await app.captureScreenshot('provider-calendar-hours');
    await app.pressButton(t('common.back'));
    await app.captureScreenshot('provider-calendar-unsaved');
    await app.pressButton(t('common.keepEditing'));
    await pressExactButton(app, t('calendar.copy'));
    await app.captureScreenshot('provider-calendar-copy');
    await app.pressButton(t('common.close'));
    await app.pressButton('Private guitar lesson');
    await app.captureScreenshot('provider-calendar-services');
    await app.pressButton(t('form.saveChanges'));
    await expect(app.findText(t('calendar.conflictsTitle'))).toBeVisible();
    await app.captureScreenshot('provider-calendar-conflicts');
  });

  test('earnings', async ({ app }) => {
    const { t } = app;
    await pressExactButton(app, t('earnings.title'));
    await app.captureScreenshot('provider-earnings');
    await app.pressButton(t('earnings.range.week'));
    await app.pressControl('radio', t('earnings.range.month'));
    await app.captureScreenshot('provider-earnings-months');
    await app.pressButton(t('earnings.account'));
    await app.captureScreenshot('provider-payout-account');
    await app.pressButton(t('common.back'));
    await app.pressControl('tab', t('earnings.list.payouts'));
    await scrollToEnd(app);
    await app.captureScreenshot('provider-payouts');
  });

  test('profile editor', async ({ app }) => {
    const { t, page } = app;
    await pressExactButton(app, t('providerProfile.title'));
    await app.captureScreenshot('provider-profile');
    await page.route(/\/media(\?|\/pending$)/, (route) =>
      route.fulfill({ json: { id: 'pending', photo: null } }),
    );
    await addArtworkPhoto(app, 'piano.jpg');
    await expect(app.findText(t('form.upload.pending'))).toBeVisible();
    await page.route(/\/media\?/, (route) =>
      route.fulfill({
        status: 422,
        json: { code: 'content_blocked', context: { reason: 'qr_code' } },
      }),
    );
    await addArtworkPhoto(app, 'vinyl.jpg');
    await expect(app.findText(t('form.upload.refused'))).toBeVisible();
    await app.captureScreenshot('provider-profile-photos');
    await app.fillField(t('providerProfile.musician.name'), 'Carmen Leung Guitar');
    await app.pressButton(t('providerProfile.preview'));
    await app.captureScreenshot('provider-profile-preview');
  });
});
