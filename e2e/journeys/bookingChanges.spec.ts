import {
  createReview,
  listBookings,
  listCards,
  removeCard,
} from '../../frontend/src/api/generated';
import { dropNextResponse, openBooking, openNotifiedBooking } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';

test.describe('as a client', () => {
  test.beforeEach(({ app }) => app.signInAs('Client'));

  test('a refund that drops while the sheet is open must be confirmed again', async ({ app }) => {
    await openBooking(app, 'upcoming', 'Private guitar lesson');
    await app.pressButton('Cancel');
    await expect(app.findText(/You pay nothing/)).toBeVisible();
    await app.setTime('2027-01-11T09:00:00+08:00');
    await app.pressButton('Yes, cancel');
    await expect(app.findText(/you still pay HK\$200/)).toBeVisible();

    await app.pressButton('Yes, cancel');

    await expect(app.findText('You cancelled this booking. Refund: HK$200.')).toBeVisible();
  });

  test('a booking moves to another slot', async ({ app }) => {
    await openBooking(app, 'upcoming', 'Private guitar lesson');
    await app.pressButton('Reschedule');
    await app.pressControl('radio', /14 Jan/);
    await app.pressControl('radio', '19:00');

    await app.pressButton('Confirm new time');

    await expect(app.findText('Thu 14 Jan, 19:00')).toBeVisible();
  });

  test('a move whose response was lost still returns to the booking', async ({ app }) => {
    await dropNextResponse(app, '**/reschedule');
    await openBooking(app, 'upcoming', 'Private guitar lesson');
    await app.pressButton('Reschedule');
    await app.pressControl('radio', '19:00');

    await app.pressButton('Confirm new time');

    await expect(app.findText('Tue 12 Jan, 19:00')).toBeVisible();
  });

  test('a booking whose card was removed can still be cancelled', async ({ app }) => {
    const client = await app.createClientFor('jasonwong');
    const [card] = (await listCards({ client })).data.items;
    await removeCard({ client, path: { card_id: card!.id } });
    await app.setTime('2027-01-08T10:00:00+08:00');
    await openBooking(app, 'upcoming', 'Drum room 2');
    await expect(app.findText('Update payment')).toBeVisible();

    await app.pressButton('Cancel');
    await app.pressButton('Yes, cancel');

    await expect(app.findText('Booking cancelled')).toBeVisible();
  });

  test('a review appears on its booking', async ({ app }) => {
    await openBooking(app, 'past', 'Private guitar lesson');
    await app.pressButton('Write a review');
    await app.pressControl('radio', '5 stars');
    await app.fillField('Your review (optional)', 'Patient and well prepared.');

    await app.pressButton('Post review');

    await expect(app.page.getByRole('img', { name: '5 stars' })).toBeVisible();
  });

  test('a reported problem shows as under review', async ({ app }) => {
    await openBooking(app, 'past', 'Private guitar lesson');
    await app.pressButton('Report a problem');
    await app.pressControl('radio', 'It started late');
    await app.fillField('What happened?', 'We only had half an hour.');

    await app.pressButton('Send report');

    await expect(app.findText(/We’re looking into your report/)).toBeVisible();
  });

  test('a booking that was never opened shows its address offline', async ({ app, context }) => {
    await app.openTab('bookings');
    await app.page.waitForFunction(() =>
      Object.values(localStorage).some((value) => value.includes('"reference":"HJ-')),
    );
    await context.setOffline(true);

    await app.pressButton('Room A');

    await expect(app.findText('Address')).toBeVisible();
  });
});

test.describe('as a musician', () => {
  test.beforeEach(({ app }) => app.signInAs('Musician'));

  test('a request is accepted from its notification', async ({ app }) => {
    await openNotifiedBooking(app, /Tiffany.*Studio session/);

    await app.pressButton('Accept');

    await expect(app.findText('Confirmed')).toBeVisible();
  });

  test('a reply appears under its review', async ({ app }) => {
    const client = await app.createClientFor('jasonwong');
    const [lesson] = (await listBookings({ client, query: { scope: 'past' } })).data.items;
    await createReview({ client, body: { bookingId: lesson!.id, stars: 5 } });
    await openNotifiedBooking(app, /New review/);
    await app.pressButton('Reply to review');
    await app.fillField('Your reply', 'See you next week!');

    await app.pressButton('Post reply');

    await expect(app.findText(/Reply from Carmen/)).toBeVisible();
  });

  test('a declined card is replaced', async ({ app }) => {
    await openBooking(app, 'upcoming', 'Vocal coaching');
    await app.pressButton('Update payment');

    await app.pressButton('Use this payment method');

    await expect(app.findText('Payment · Visa •••• 4242')).toBeVisible();
  });
});
