import { pickDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { bookFirstOffering, findProvider, listStartTimes } from '../support/providerApi';
import {
  addArtworkPhoto,
  changeTime,
  chooseShaTin,
  openDashboard,
  openVenueDetailsStep,
  pressExactButton,
  saveMondayHours,
} from '../support/providerSteps';
import { registerAccount, signInWithCode } from '../support/steps';

test('a new account becomes a provider, accepts a request and earns its net', async ({ app }) => {
  await registerAccount(app, 'Mei Ling', 'meiling');
  await app.openTab('me');
  await app.pressButton('Become a provider');
  await app.pressButton('Continue');
  await app.pressControl('checkbox', 'Teacher');
  await app.pressButton('Continue');
  await chooseShaTin(app);
  await app.pressButton('Create my profile');
  await app.pressButton('Add a service');
  await app.fillField('Service name', 'Erhu lesson');
  await app.fillField('Price (HK$)', '２２５');
  await app.pressControl('switch', 'Instant booking');
  await app.pressButton('Save');
  await saveMondayHours(app);
  await expect(app.findText('2 slots every Monday')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.findText('Bookable')).toBeVisible();

  const client = await app.createClientFor('tiffanychan');
  expect(await listStartTimes(client, 'Mei Ling', '2027-01-11')).toEqual(['10:00', '11:00']);
  await bookFirstOffering(client, 'Mei Ling', '2027-01-11T10:00:00+08:00');
  await expect(app.findText('You get HK$202')).toBeVisible();
  await app.pressButton('Accept');
  await expect(app.findText('No requests to answer')).toBeVisible();
  await expect(app.findText('Next: Mon 11 Jan, 10:00')).toBeVisible();

  await app.setTime('2027-01-10T10:01:00+08:00');
  await app.setTime('2027-01-11T12:01:00+08:00');
  await app.page.reload();
  await openDashboard(app);
  await pressExactButton(app, 'Earnings');
  await expect(app.findText('HK$202')).toBeVisible();
  await app.pressButton('HK$225 − HK$23 fee');
  await expect(app.findText('Completed')).toBeVisible();
});

test('going back a step of Become a provider keeps the details', async ({ app }) => {
  await app.signInAs('Client');
  await openVenueDetailsStep(app);
  await app.fillField('Name of the space', 'Fo Tan Sound');

  await app.pressButton('Back');
  await app.pressButton('Continue');

  await expect(app.page.getByLabel('Name of the space')).toHaveValue('Fo Tan Sound');
});

test('the checklist says that a sent document is in review', async ({ app }) => {
  await signInWithCode(app, 'noracheung@example.com');
  await openDashboard(app);
  await app.pressButton('Verify your identity');
  await app.pressButton('Send a new document');
  await pickDocument(app);
  await app.pressButton('Send for review');
  await expect(app.findText('Waiting for a moderator')).toBeVisible();

  await app.pressButton('Back');

  await expect(app.page.getByRole('button', { name: 'Verify your identity' })).toContainText(
    'We’re checking your document',
  );
});

test('lowering the minimum hours clears the error of the maximum', async ({ app }) => {
  await app.signInAs('Venue');
  await openDashboard(app);
  await pressExactButton(app, 'Rooms');
  await app.pressButton('Edit');
  await app.fillField('Minimum hours', '8');
  await pressExactButton(app, 'Save');
  await expect(app.findText('Can’t be below the minimum.')).toBeVisible();

  await app.fillField('Minimum hours', '2');

  await expect(app.findText('Can’t be below the minimum.')).toBeHidden();
});

test.describe('in a venue’s day view', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('Venue');
    await openDashboard(app);
    await app.pressButton('Day view');
  });

  test('a walk-in takes a room’s slots off sale until it is unblocked', async ({ app }) => {
    const client = await app.createClientFor('tiffanychan');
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

  test('closing a time block asks before discarding its note', async ({ app }) => {
    await app.pressButton('Block Room A at 15:00');
    await app.fillField('Private note', 'Walk-in: Amy');

    await app.pressButton('Close');
    await app.pressButton('Keep editing');

    await expect(app.page.getByLabel('Private note')).toHaveValue('Walk-in: Amy');
  });

  test('a booking can be opened while a time block covers its time', async ({ app }) => {
    await app.pressButton('Block Room A at 18:00');
    await changeTime(app, '19:00', '21:00');
    await app.pressButton('Save');
    await app.pressButton('Done');

    await app.pressButton(/Room A · 19:00–20:00/);

    await expect(app.findText(app.t('bookings.detailTitle'))).toBeVisible();
  });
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

  test('offline, another period does not show the last period’s earnings', async ({ app }) => {
    await pressExactButton(app, 'Earnings');
    await expect(app.findText('Net earnings')).toBeVisible();
    await app.page.context().setOffline(true);

    await app.pressButton('Last 8 weeks');
    await app.pressControl('radio', 'Last 12 months');

    await expect(app.findText('You’re offline')).toBeVisible();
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
