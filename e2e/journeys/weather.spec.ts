import { acceptBooking, listBookingRequests } from '../../frontend/src/api/generated';
import { test } from '../support/admin';
import { openNotifiedBooking } from '../support/bookingSteps';
import { expect } from '../support/fixtures';
import { AFTER_TYPHOON, recordTyphoon } from '../support/weatherSteps';

const NOTIFICATION = /Severe weather affects your booking.*Room A/;

test.beforeEach(({ admin, app }) => recordTyphoon(admin, app));

test('a same-day booking in a typhoon is refunded in full', async ({ app }) => {
  await app.signInAs('Client');
  await openNotifiedBooking(app, NOTIFICATION);
  await app.pressButton('Cancel');

  await app.pressButton('Yes, cancel');

  await expect(app.findText('You cancelled this booking. Full refund: HK$180.')).toBeVisible();
});

test('after the start, a move takes effect when the venue agrees', async ({ app }) => {
  await app.setTime(AFTER_TYPHOON);
  await app.signInAs('Client');
  await openNotifiedBooking(app, NOTIFICATION);
  await app.pressButton('Reschedule');
  await app.pressControl('radio', /16 Jan/);
  await app.pressControl('radio', '15:00');
  await app.pressButton('Request new time');
  await expect(app.findText(/Waiting for Block 9/)).toBeVisible();

  const client = await app.createClientFor('block9');
  const requests = await listBookingRequests({ client });
  const request = requests.data.items.find(({ isWeatherAffected }) => isWeatherAffected)!;
  const { start } = request.pendingReschedule!;
  await acceptBooking({ client, path: { booking_id: request.id }, body: { start } });

  await expect(app.findText('Sat 16 Jan, 15:00')).toBeVisible();
  await expect(app.findText(/2 reschedules left/)).toBeVisible();
});
