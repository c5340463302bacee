import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  addArtworkPhoto,
  changeTime,
  openDashboard,
  pressExactButton,
} from '../support/providerSteps';

async function scrollToEnd({ page }: AppDriver): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 2000);
}

test('become a provider', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.openTab('me');
  await app.pressButton(t('providerProfile.becomeProvider'));
  await app.captureScreenshot('provider-start-kind');
  await app.pressButton(t('providerProfile.continue'));
  await app.pressControl('checkbox', t('codes.category.teacher'));
  await app.pressControl('checkbox', t('codes.category.composer'));
  await app.captureScreenshot('provider-start-categories');
  await app.pressButton(t('providerProfile.continue'));
  await app.pressButton(t('providerProfile.create'));
  await app.captureScreenshot('provider-start-details');
  await app.pressButton(t('providerProfile.district'));
  await app.pressControl('checkbox', t('codes.district.sha_tin'));
  await app.pressButton(t('providerProfile.create'));
  await expect(app.findText(t('dashboard.notBookable'))).toBeVisible();
  await app.captureScreenshot('provider-start-checklist');
  await pressExactButton(app, t('earnings.title'));
  await app.captureScreenshot('provider-earnings-empty');
  await app.pressButton(t('common.back'));
  await pressExactButton(app, t('offerings.musician.title'));
  await app.captureScreenshot('provider-services-empty');
  await app.pressButton(t('offerings.musician.add'));
  await app.captureScreenshot('provider-service-editor');
});

test('venue dashboard, day view and rooms', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Venue');
  await openDashboard(app);
  await app.captureScreenshot('provider-venue-dashboard');
  await app.pressButton(t('calendar.dayView'));
  await app.captureScreenshot('provider-venue-day');
  await app.pressButton('Walk-in: Ken');
  await app.captureScreenshot('provider-venue-time-block');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await pressExactButton(app, t('offerings.venue.title'));
  await app.captureScreenshot('provider-venue-rooms');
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

  test('calendar', async ({ app }) => {
    const { t } = app;
    await pressExactButton(app, t('calendar.title'));
    await app.pressControl('checkbox', /12 Jan|1月12日/);
    await app.captureScreenshot('provider-calendar');
    await app.pressButton(t('calendar.addHours'));
    await changeTime(app, '12:00', '01:00');
    await app.pressButton(`${t('form.startTime')} 13:00`);
    await app.captureScreenshot('provider-calendar-hours');
    await app.pressButton(t('form.saveChanges'));
    await expect(app.findText(t('calendar.conflictsTitle'))).toBeVisible();
    await app.captureScreenshot('provider-calendar-conflicts');
  });

  test('earnings', async ({ app }) => {
    const { t } = app;
    await pressExactButton(app, t('earnings.title'));
    await app.captureScreenshot('provider-earnings');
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
