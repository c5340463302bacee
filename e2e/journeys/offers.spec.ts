import { openThread } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { closeOffer, fillOffer, pressOfferButton } from '../support/offers';

test('an offer is corrected, withdrawn, sent again and booked on two phones', async ({
  app,
  venueApp,
}) => {
  await app.signInAs('Client');
  await openThread(app, 'Block 9');
  await openThread(venueApp, 'Jason Wong');

  await fillOffer(venueApp, 'Call me on 9123 4567');
  await venueApp.pressButton('Send offer');
  await expect(venueApp.findText(app.t('codes.blockReason.contact_details'))).toBeVisible();
  await venueApp.fillField(app.t('offers.text'), 'An early start for your video shoot.');
  await venueApp.pressButton('Send offer');
  await expect(app.findText('An early start for your video shoot.')).toBeVisible();
  await expect(app.page.getByText('9123')).toHaveCount(0);

  await closeOffer(venueApp, 'withdraw');
  await expect(app.findText('Withdrawn')).toBeVisible();

  await pressOfferButton(venueApp, 'sendAgain');
  await venueApp.fillField('Total price (HK$)', '950');
  await venueApp.pressButton('Send offer');
  await pressOfferButton(app, 'accept');
  await expect(app.findText('Sat 9 Jan, 05:00–07:30')).toBeVisible();
  await expect(app.findText('Repeat weekly')).toBeHidden();
  await app.pressButton(app.t('checkout.confirm', { price: 'HK$950' }));

  await expect(app.findText(app.t('checkout.confirmedTitle'))).toBeVisible();
  await expect(venueApp.findText('Accepted')).toBeVisible();
  await venueApp.pressButton(/^View booking$/);
  await expect(venueApp.findText('HK$855')).toBeVisible();
});

test('the notification of a declined offer opens its thread', async ({ app, venueApp }) => {
  await openThread(venueApp, 'Jason Wong');
  await fillOffer(venueApp, 'An early start for your video shoot.');
  await venueApp.pressButton('Send offer');
  await app.signInAs('Client');
  await openThread(app, 'Offer · HK$1,200');
  await closeOffer(app, 'decline');
  await venueApp.pressButton('Back');

  await venueApp.pressButton('Notifications');
  await venueApp.pressButton(/offer.*declined|declined.*offer/i);

  await expect(venueApp.findText('An early start for your video shoot.')).toBeVisible();
});
