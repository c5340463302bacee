import { openThread } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { closeOffer, fillOffer, pressOfferButton } from '../support/offers';

test('sending an offer', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await openThread(app, 'Tiffany Chan');
  await fillOffer(app, 'WhatsApp 9123 4567');
  await app.pressButton(t('offers.send'));
  await expect(app.findText(t('codes.blockReason.contact_details'))).toBeVisible();
  await app.captureScreenshot('offer-form-blocked');
  await app.fillField(t('offers.text'), '尼龍弦同鋼弦各錄一軌，包一次修改。');
  await app.pressButton(t('offers.send'));
  await expect(app.findText(t('offers.status.open'))).toBeVisible();
  await app.captureScreenshot('offer-sent');
  await closeOffer(app, 'withdraw');
  await app.captureScreenshot('offer-withdrawn');
  await pressOfferButton(app, 'sendAgain');
  await app.captureScreenshot('offer-form');
});

test.describe('receiving an offer', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('Client');
    await openThread(app, 'Offbeat');
  });

  test('accepting', async ({ app }) => {
    await app.captureScreenshot('offer-received');
    await pressOfferButton(app, 'accept');
    await app.captureScreenshot('offer-checkout');
    await app.setTime('2027-01-15T09:41:00+08:00');
    await app.pressButton(app.t('checkout.holdAgain'));
    await expect(app.findText(app.t('errors.offer_expired'))).toBeVisible();
    await app.captureScreenshot('offer-checkout-expired');
    await app.pressButton(app.t('offers.backToChat'));
    await app.findText(app.t('offers.status.expired')).waitFor();
    await app.captureScreenshot('offer-expired');
  });

  test('declining', async ({ app }) => {
    await pressOfferButton(app, 'decline');
    await app.captureScreenshot('offer-decline');
    await app.pressButton(app.t('offers.confirm.decline.action'));
    await expect(app.findText(app.t('offers.status.declined'))).toBeVisible();
    await app.captureScreenshot('offer-declined');
  });
});
