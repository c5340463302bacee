import { expect, test } from '../support/fixtures';
import { addCard, holdGuitarLessonAsOtherClient, selectGuitarLesson } from '../support/steps';

test.beforeEach(async ({ app }) => {
  await app.signInAs('Client');
  await selectGuitarLesson(app);
});

test('musician profile', async ({ app }) => {
  await app.captureScreenshot('musician-profile');
  for (const tab of ['about', 'reviews'] as const) {
    await app.pressControl('tab', app.t(`profile.tabs.${tab}`));
    await app.captureScreenshot(`musician-${tab}`);
  }
  await app.pressButton(app.t('profile.viewPhotos'));
  await app.captureScreenshot('musician-photos');
});

test('checkout and its result', async ({ app }) => {
  const { t } = app;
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
