import { declineBooking, listBookingRequests } from '../../frontend/src/api/generated';
import { dropNextResponse, openWeddingCheckout } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';
import {
  addCard,
  holdGuitarLessonAsOtherClient,
  registerAccount,
  selectGuitarLesson,
} from '../support/steps';

test('a new user goes from Welcome to a confirmed booking', async ({ app }) => {
  await registerAccount(app, 'Mei Ling', 'meiling');
  await app.fillField('Search', '觀塘結他導師');
  await expect(app.findText('1 musician')).toBeVisible();
  await selectGuitarLesson(app);
  await app.pressButton('Book now');
  await addCard(app, '4242 4242 4242 4242');
  await app.pressButton('Confirm booking · HK$400');
  await app.pressButton('View booking');

  await expect(app.findText('Confirmed')).toBeVisible();
  await expect(app.findText('Thu 14 Jan, 19:00')).toBeVisible();
});

test('a compared room is booked past midnight with the wallet', async ({ app }) => {
  await app.signInAs('Client');
  await app.pressControl('tab', 'Spaces');
  await app.fillField('Search', 'Fo Tan');
  await app.pressButton('Fo Tan Sound Works');
  await app.pressControl('checkbox', 'Compare The Hall');
  await app.pressControl('checkbox', 'Compare Garage');
  await app.pressButton('Compare rooms');
  await app.pressControl('radio', 'Garage');
  await app.pressButton('Pick a time');
  await app.pressButton('Increase');
  await app.pressControl('radio', '23:00');
  await app.pressButton('Book now');
  await app.pressControl('radio', 'Phone wallet');
  await app.pressButton('Confirm booking · HK$280');

  await expect(app.findText('Booking confirmed')).toBeVisible();
  await expect(app.findText('Fri 8 Jan, 23:00–01:00 next day')).toBeVisible();
});

test('a request that is declined while its result is open says so', async ({ app }) => {
  await app.signInAs('Client');
  await openWeddingCheckout(app);
  await app.fillField('Where is the session?', '1 Cotton Tree Drive');
  await app.pressButton('Send request');
  await expect(app.findText('Request sent')).toBeVisible();

  const client = await app.createClientFor('priyanair');
  const { id, start } = (await listBookingRequests({ client })).data.items[0]!;
  await declineBooking({ client, path: { booking_id: id }, body: { start } });

  await expect(
    app.findText('Priya Nair declined this request. Nothing was charged.'),
  ).toBeVisible();
});

test('a venue opens on the date of the times on its card', async ({ app }) => {
  await app.setTime('2027-01-08T22:00:00+08:00');
  await app.signInAs('Client');
  await app.pressControl('tab', 'Spaces');

  await app.pressButton('Block 9 Studios');

  await expect(app.findText('Sat 9 Jan')).toBeVisible();
});

test.describe('with a slot selected', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('Client');
    await selectGuitarLesson(app);
  });

  test('a taken slot offers the nearest time instead', async ({ app }) => {
    await holdGuitarLessonAsOtherClient(app);
    await app.pressButton('Book now');
    await expect(app.findText('Slot just taken')).toBeVisible();

    await app.pressButton('Continue with 18:00');

    await expect(app.findText('Thu 14 Jan, 18:00–19:00')).toBeVisible();
  });

  test('a taken slot is gone from the profile on return', async ({ app, page }) => {
    await holdGuitarLessonAsOtherClient(app);
    await app.pressButton('Book now');

    await app.pressButton('Choose another time');

    await expect(app.findText('Full calendar')).toBeVisible();
    // Shorter than the interval at which slots are polled.
    await expect(page.getByRole('radio', { name: '19:00' })).toBeHidden({ timeout: 10_000 });
  });

  test('closing Checkout asks before discarding the note', async ({ app }) => {
    await app.pressButton('Book now');
    await app.fillField('Note (optional)', 'I am a beginner');

    await app.pressButton('Close');

    await expect(app.findText('Discard your changes?')).toBeVisible();
  });

  test('a declined card can be replaced without losing the slot', async ({ app }) => {
    await app.pressButton('Book now');
    await addCard(app, '4000 0000 0000 0002');
    await app.pressButton('Confirm booking');
    await expect(app.findText(/Your payment was declined/)).toBeVisible();

    await app.pressControl('radio', '4242');
    await expect(app.findText(/Your payment was declined/)).toBeHidden();
    await app.pressButton('Confirm booking');

    await expect(app.findText('Booking confirmed')).toBeVisible();
  });

  test('Retry recovers a confirmation whose response was lost', async ({ app }) => {
    await dropNextResponse(app, '**/confirm');
    await app.pressButton('Book now');
    await app.pressButton('Confirm booking');

    await app.pressButton('Retry');

    await expect(app.findText('Booking confirmed')).toBeVisible();
  });

  test('leaving Checkout frees the slot for others', async ({ app }) => {
    await app.pressButton('Book now');
    await expect(app.findText('If you cancel')).toBeVisible();

    await app.pressButton('Close');

    await expect(() => holdGuitarLessonAsOtherClient(app)).toPass({ timeout: 10_000 });
  });

  test('an expired hold can be renewed with the note kept', async ({ app, page }) => {
    await app.pressButton('Book now');
    await app.fillField('Note (optional)', 'I am a beginner');
    await app.setTime('2027-01-08T10:00:00+08:00');

    await app.pressButton('Hold this slot again');

    await expect(page.getByLabel('Note (optional)')).toHaveValue('I am a beginner');
  });

  test('booking is disabled offline', async ({ page, context }) => {
    await context.setOffline(true);

    await expect(page.getByRole('button', { name: 'Book now' })).toBeDisabled();
  });
});
