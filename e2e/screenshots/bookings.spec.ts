import { dropNextResponse, openBooking, openNotifiedBooking } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';

test('booking detail in every status', async ({ app, context }) => {
  await app.signInAs('Client');
  for (const [scope, title, status] of [
    ['upcoming', 'Private guitar lesson', 'confirmed'],
    ['upcoming', 'Single mix session', 'requested'],
    ['past', 'Private guitar lesson', 'completed'],
    ['past', 'Bass lesson', 'refunded'],
    ['past', 'Vocal coaching', 'cancelled'],
    ['past', 'Recording drummer', 'declined'],
  ] as const) {
    await openBooking(app, scope, title);
    await app.captureScreenshot(`booking-${status}`);
    await app.pressButton(app.t('common.back'));
  }
  await app.captureScreenshot('bookings-past');
  await context.setOffline(true);
  await openBooking(app, 'upcoming', 'Room A');
  await app.captureScreenshot('booking-offline');
});

test('no bookings', async ({ app }) => {
  await app.signInAs('Admin');
  await app.openTab('bookings');
  await app.captureScreenshot('bookings-empty');
});

test('reschedule and cancel', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await openBooking(app, 'upcoming', 'Room A');
  await app.pressButton(t('bookings.reschedule.title'));
  await app.pressControl('radio', '20:00');
  await app.captureScreenshot('booking-reschedule');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('bookings.cancel.shortAction'));
  await app.captureScreenshot('booking-cancel-half');
  await app.pressButton(t('bookings.cancel.keep'));
  await app.pressButton(t('bookings.reschedule.title'));
  await app.setTime('2027-01-08T19:00:00+08:00');
  await expect(app.findText(t('bookings.reschedule.unavailable'))).toBeVisible();
  await app.captureScreenshot('booking-reschedule-too-late');
  await app.pressButton(t('checkout.viewBooking'));
  await app.pressButton(t('bookings.cancel.action'));
  await app.captureScreenshot('booking-cancel-none');
  await app.pressButton(t('bookings.cancel.keep'));
  await app.pressButton(t('common.back'));
  await openBooking(app, 'upcoming', 'Private guitar lesson');
  await app.pressButton(t('bookings.cancel.shortAction'));
  await app.captureScreenshot('booking-cancel-full');
});

test('problem report and review', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await openBooking(app, 'past', 'Private guitar lesson');
  await app.pressButton(t('bookings.problem.title'));
  await app.captureScreenshot('booking-problem');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('bookings.review.title'));
  await app.pressControl('radio', t('common.stars', { count: 4 }));
  await app.captureScreenshot('booking-review');
  await app.pressButton(t('bookings.review.submit'));
  await expect(app.findText(t('bookings.review.done'))).toBeVisible();
  await app.captureScreenshot('booking-reviewed');
  await app.pressButton(t('common.back'));
  await openBooking(app, 'past', 'Bass lesson');
  await app.pressButton(t('bookings.review.title'));
  await app.pressControl('radio', t('common.stars', { count: 3 }));
  await dropNextResponse(app, '**/reviews');
  await app.pressButton(t('bookings.review.submit'));
  await expect(app.findText(t('errors.already_reviewed'))).toBeVisible();
  await app.captureScreenshot('booking-already-reviewed');
});

test('requests and a declined card', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await openBooking(app, 'upcoming', 'Vocal coaching');
  await app.captureScreenshot('booking-card-declined');
  await app.pressButton(t('bookings.replacePayment.action'));
  await app.captureScreenshot('booking-replace-card');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
  await openNotifiedBooking(app, /Tiffany.*Studio session/);
  await app.captureScreenshot('booking-provider-request');
  await app.pressButton(t('common.back'));
  await app.pressButton(/Fiona.*Studio session/);
  await app.captureScreenshot('booking-provider-reschedule');
});
