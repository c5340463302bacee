import { cancelBooking, listBookings } from '../../frontend/src/api/generated';
import { expect, test } from '../support/fixtures';
import { addCard, registerAccount, signInWithCode } from '../support/steps';

test('a cancellation arrives in the open inbox and opens its booking', async ({ app }) => {
  await app.signInAs('Client');
  await app.pressButton('Notifications');
  await app.pressButton('Mark all as read');
  await expect(app.findText('Mark all as read')).toBeHidden();
  const bookings = await listBookings({ client: await app.createClientFor('jasonwong') });
  const lesson = bookings.data.items.find(({ title }) => title === 'Private guitar lesson')!;

  await cancelBooking({
    client: await app.createClientFor('carmenleung'),
    path: { booking_id: lesson.id },
    body: { refundHKD: lesson.priceHKD },
  });

  await expect(app.findText('1 unread')).toBeVisible();
  await app.pressButton(/Unread$/);
  await expect(app.findText(/^Cancelled/)).toBeVisible();
});

test('a new card replaces the default card', async ({ app, page }) => {
  await app.signInAs('Client');
  await app.openTab('me');
  await app.pressButton('Saved cards');
  await addCard(app, '5555 5555 5555 4444');

  await app.pressButton('Remove Visa');
  await expect(app.findText(/^This card pays for/)).toBeVisible();
  await app.pressButton('Remove card');

  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(1);
  await expect(app.findText('Default')).toBeVisible();
});

test('a muted category stays muted after signing in again', async ({ app, page }) => {
  async function openSettings() {
    await app.signInAs('Client');
    await app.openTab('me');
    await app.pressButton('Notification settings');
  }
  await openSettings();

  await app.pressControl('switch', 'Messages');

  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await openSettings();
  await expect(page.getByRole('switch', { name: 'Messages' }).first()).not.toBeChecked();
});

test('an edited name shows on the Me tab', async ({ app }) => {
  await app.signInAs('Client');
  await app.openTab('me');
  await app.pressButton('Edit profile');

  await app.fillField('Name', 'Jason 黃子軒');
  await app.pressButton('Save changes');

  await expect(app.findText('Jason 黃子軒')).toBeVisible();
});

test('deleting the account returns to Welcome', async ({ app }) => {
  await registerAccount(app, 'Mei Ling', 'meiling');
  await app.openTab('me');
  await app.pressButton('Delete account');

  await app.fillField('Type meiling to confirm', '@MeiLing');
  await app.pressButton('Delete my account');

  await expect(app.findText('Your account was deleted')).toBeVisible();
  await expect(app.findText('Continue as guest')).toBeVisible();
});

test('a suspended user can delete the account', async ({ app }) => {
  await signInWithCode(app, 'promo_hk@example.com');
  await expect(app.findText('Your account is suspended')).toBeVisible();
  await app.openTab('me');
  await app.pressButton('Delete account');

  await app.fillField('Type promo_hk to confirm', 'promo_hk');
  await app.pressButton('Delete my account');

  await expect(app.findText('Your account was deleted')).toBeVisible();
});
