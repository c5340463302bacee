import { dropNextResponse, openWeddingCheckout } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';
import { addCard, holdGuitarLessonAsOtherClient, selectGuitarLesson } from '../support/steps';

test.beforeEach(({ app }) => app.signInAs('Client'));

test('checkout and its result', async ({ app }) => {
  const { t } = app;
  await selectGuitarLesson(app);
  await app.pressButton(t('profile.bookNow'));
  await app.captureScreenshot('checkout');
  await app.pressButton(t('payment.addCard'));
  await app.captureScreenshot('checkout-add-card');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await addCard(app, '4000 0000 0000 0002');
  await app.pressButton(t('checkout.confirm', { price: 'HK$400' }));
  await expect(app.findText(t('errors.payment_declined'))).toBeVisible();
  await app.captureScreenshot('checkout-declined');
  await app.pressControl('radio', '4242');
  await app.pressButton(t('checkout.confirm', { price: 'HK$400' }));
  await expect(app.findText(t('checkout.confirmedTitle'))).toBeVisible();
  await app.captureScreenshot('checkout-confirmed');
  await app.pressButton(t('checkout.viewBooking'));
  await app.captureScreenshot('checkout-booking');
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('bookings-upcoming');
});

test('checkout without a slot', async ({ app }) => {
  const { t } = app;
  await selectGuitarLesson(app);
  await holdGuitarLessonAsOtherClient(app);
  await app.pressButton(t('profile.bookNow'));
  await expect(app.findText(t('checkout.continueWith', { time: '18:00' }))).toBeVisible();
  await app.captureScreenshot('checkout-slot-taken');
  await app.pressButton(t('checkout.continueWith', { time: '18:00' }));
  await expect(app.findText(t('checkout.holding'))).toBeVisible();
  await app.setTime('2027-01-08T10:00:00+08:00');
  await expect(app.findText(t('errors.hold_expired'))).toBeVisible();
  await app.captureScreenshot('checkout-hold-expired');
});

test('checkout for a request', async ({ app, context }) => {
  const { t } = app;
  const sendLabel = t('checkout.sendRequest', { price: 'HK$4,800' });
  await dropNextResponse(app, '**/bookings');
  await openWeddingCheckout(app);
  await app.captureScreenshot('checkout-hold-failed');
  await app.pressButton(t('common.retry'));
  await app.pressButton(sendLabel);
  await app.captureScreenshot('checkout-request');
  await app.fillField(t('checkout.address'), '1 Cotton Tree Drive, Central');
  await app.fillField(t('checkout.note'), 'Call me on 9123 4567');
  await app.pressButton(sendLabel);
  await expect(app.findText(t('codes.blockReason.contact_details'))).toBeVisible();
  await app.captureScreenshot('checkout-note-refused');
  await app.fillField(t('checkout.note'), 'Two songs, please.');
  await context.setOffline(true);
  await app.captureScreenshot('checkout-offline');
  await context.setOffline(false);
  await dropNextResponse(app, '**/confirm');
  await app.pressButton(sendLabel);
  await expect(app.findText(t('errors.payment_pending'))).toBeVisible();
  await app.captureScreenshot('checkout-unconfirmed');
  await app.pressButton(t('common.retry'));
  await expect(app.findText(t('checkout.requestedTitle'))).toBeVisible();
  await app.captureScreenshot('checkout-requested');
});
