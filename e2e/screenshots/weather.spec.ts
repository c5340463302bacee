import { listBookings, requestRefund } from '../../frontend/src/api/generated';
import { captureAdminPage, test } from '../support/admin';
import { openBooking } from '../support/bookingSteps';
import { AFTER_TYPHOON, recordTyphoon } from '../support/weatherSteps';

test('severe weather for an admin and a client', async ({ admin, app }) => {
  const { t } = app;
  await captureAdminPage(admin, app, 'claims', '/admin/claims');
  await captureAdminPage(admin, app, 'weather', '/admin/weather');
  const periodQuery = await admin.locator('.queue-item').getAttribute('href');
  await captureAdminPage(admin, app, 'weather-period', `/admin/weather${periodQuery}`);
  await recordTyphoon(admin, app);
  await app.signInAs('Client');
  await app.openTab('bookings');
  await app.captureScreenshot('weather-1-list');
  await openBooking(app, 'upcoming', 'Room A');
  await app.captureScreenshot('weather-2-detail');
  await app.pressButton(t('bookings.reschedule.title'));
  await app.captureScreenshot('weather-3-reschedule');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('bookings.cancel.shortAction'));
  await app.captureScreenshot('weather-4-cancel');
  await app.setTime(AFTER_TYPHOON);
  await app.page.reload();
  await openBooking(app, 'past', t('weather.affected'));
  await app.pressButton(t('weather.refundRequest.action'));
  await app.captureScreenshot('weather-5-refund-sheet');
  await app.pressButton(t('weather.refundRequest.confirm'));
  await app.findText(t('weather.refundRequest.pending')).waitFor();
  await app.captureScreenshot('weather-6-refund-requested');
});

test('severe weather for a venue', async ({ admin, app }) => {
  await recordTyphoon(admin, app);
  await app.setTime(AFTER_TYPHOON);
  const client = await app.createClientFor('jasonwong');
  const bookings = await listBookings({ client, query: { scope: 'past' } });
  const { id } = bookings.data.items.find(({ isWeatherAffected }) => isWeatherAffected)!;
  await requestRefund({ client, path: { booking_id: id } });
  await app.signInAs('Venue');
  await app.openTab('me');
  await app.pressButton(app.t('dashboard.entry'));
  await app.captureScreenshot('weather-7-dashboard');
  await app.pressButton(app.t('weather.affected'));
  await app.captureScreenshot('weather-8-provider');
});
