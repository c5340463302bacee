import {
  confirmBooking,
  createHold,
  getProvider,
  listSlots,
  searchProviders,
} from '../../frontend/src/api/generated';
import type { Client } from '../../frontend/src/api/generated/client';
import { expect, test } from '../support/fixtures';
import {
  addArtworkPhoto,
  changeTime,
  openDashboard,
  pressExactButton,
} from '../support/providerSteps';
import { registerAccount } from '../support/steps';

async function findProvider(client: Client, text: string) {
  const search = await searchProviders({ client, query: { text } });
  const profile = await getProvider({ client, path: { provider_id: search.data.items[0]!.id } });
  return profile.data;
}

/** Returns the `HH:mm` starts that a client is offered for the provider's first service or room. */
async function listStartTimes(client: Client, providerName: string, date: string) {
  const { id, services, rooms } = await findProvider(client, providerName);
  const query = { serviceId: services[0]?.id, roomId: rooms[0]?.id, date };
  const response = await listSlots({ client, path: { provider_id: id }, query });
  return response.data.days[0]!.slots.map((slot) => slot.start.slice(11, 16));
}

test('a new account becomes a provider, accepts a request and earns its net', async ({ app }) => {
  await registerAccount(app, 'Mei Ling', 'meiling');
  await app.openTab('me');
  await app.pressButton('Become a provider');
  await app.pressButton('Continue');
  await app.pressControl('checkbox', 'Teacher');
  await app.pressButton('Continue');
  await app.pressButton('District');
  await app.pressControl('checkbox', 'Sha Tin');
  await app.pressButton('Create my profile');
  await app.pressButton('Add a service');
  await app.fillField('Service name', 'Erhu lesson');
  await app.fillField('Price (HK$)', '２２５');
  await app.pressControl('switch', 'Instant booking');
  await app.pressButton('Save');
  await app.pressButton('Add hours');
  await expect(app.findText('2 slots every Monday')).toBeVisible();
  await app.pressButton('Save changes');
  await expect(app.page.getByRole('button', { name: 'Save changes' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await app.pressButton('Back');
  await expect(app.findText('Bookable')).toBeVisible();

  const client = await app.createClientFor('tiffanychan');
  expect(await listStartTimes(client, 'Mei Ling', '2027-01-11')).toEqual(['10:00', '11:00']);
  const serviceId = (await findProvider(client, 'Mei Ling')).services[0]!.id;
  const hold = await createHold({
    client,
    body: { serviceId, start: '2027-01-11T10:00:00+08:00' },
  });
  await confirmBooking({
    client,
    path: { booking_id: hold.data.id },
    body: { paymentMethod: { type: 'wallet', token: `wallet:visa:4242:${hold.data.id}` } },
  });
  await expect(app.findText('You get HK$202')).toBeVisible();
  await app.pressButton('Accept');
  await expect(app.findText('No requests to answer')).toBeVisible();

  await app.setTime('2027-01-10T10:01:00+08:00');
  await app.setTime('2027-01-11T12:01:00+08:00');
  await app.page.reload();
  await openDashboard(app);
  await pressExactButton(app, 'Earnings');
  await expect(app.findText('HK$202')).toBeVisible();
  await app.pressButton('HK$225 − HK$23 fee');
  await expect(app.findText('Completed')).toBeVisible();
});

test('a walk-in takes a room’s slots off sale until it is unblocked', async ({ app }) => {
  const client = await app.createClientFor('tiffanychan');
  await app.signInAs('Venue');
  await openDashboard(app);
  await app.pressButton('Day view');
  await app.pressButton('Block Room A at 15:00');
  await app.fillField('Private note', 'Walk-in: Amy');
  await app.pressButton('Save');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  expect(await listStartTimes(client, 'Block 9', '2027-01-08')).not.toContain('15:00');

  await app.pressButton('Walk-in: Amy');
  await app.pressButton('Unblock');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);

  expect(await listStartTimes(client, 'Block 9', '2027-01-08')).toContain('15:00');
});

test.describe('as a musician', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('Musician');
    await openDashboard(app);
  });

  test('edited hours are copied to another day', async ({ app }) => {
    await pressExactButton(app, 'Calendar');
    await changeTime(app, '10:00', '09:30');
    await pressExactButton(app, 'Copy');
    await app.pressControl('checkbox', 'Wednesday');
    await app.pressButton('Copy hours');
    await app.pressButton('Save changes');
    await expect(app.findText('Saved')).toBeVisible();

    const client = await app.createClientFor('tiffanychan');
    expect(await listStartTimes(client, 'Carmen', '2027-01-13')).toEqual(['09:30', '10:30']);
  });

  test('blocking a booked date lists the booking, which stays confirmed', async ({ app }) => {
    await pressExactButton(app, 'Calendar');
    await app.pressControl('checkbox', 'Block Tue 12 Jan');
    await app.pressButton('Save changes');
    await app.pressButton(/Tue 12 Jan.*Jason Wong/);

    await expect(app.findText('Confirmed')).toBeVisible();
  });

  test('a refused bio is named and kept, and leaving asks first', async ({ app }) => {
    const bio = 'WhatsApp me on 9123 4567';
    await pressExactButton(app, 'Profile');
    await app.fillField('About', bio);
    await app.pressButton('Save changes');
    await expect(app.findText(/^About: Contact details/)).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    await expect(app.page.getByLabel('About', { exact: true })).toHaveValue(bio);
  });

  test('a new photo that is moved to the front becomes the avatar', async ({ app }) => {
    const client = await app.createClientFor('tiffanychan');
    const { photos: oldPhotos } = await findProvider(client, 'Carmen');
    await pressExactButton(app, 'Profile');
    await addArtworkPhoto(app, 'piano.jpg');
    await app.pressButton('Photo 5');
    await app.pressButton('Make it the first photo');
    await app.pressButton('Save changes');
    await expect(app.findText('Saved')).toBeVisible();

    expect((await findProvider(client, 'Carmen')).photos.slice(1)).toEqual(oldPhotos);
  });
});
