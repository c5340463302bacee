import { listEvents, transferTicket } from '../../frontend/src/api/generated';
import { expect, test } from '../support/fixtures';
import {
  checkInAsVenue,
  decodeQrCode,
  denyCameraPermission,
  enterRecipient,
  fetchTicket,
  INDIE_NIGHT,
  LOFT_SESSIONS,
  openTicket,
  openVenueShortcut,
  openWhatsOn,
  scanCode,
} from '../support/ticketSteps';

test('the door accepts the QR code in a screenshot of a new ticket', async ({ app, page }) => {
  await app.signInAs('Client');
  await openWhatsOn(app);
  await app.pressButton(LOFT_SESSIONS);
  await app.pressButton('Get tickets');
  await app.pressButton('Pay HK$120');
  await app.pressButton('View ticket');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();

  const code = decodeQrCode(await page.screenshot());

  const { event } = await fetchTicket(app, 'jasonwong', LOFT_SESSIONS);
  expect(await checkInAsVenue(app, { event, code })).toBe('admitted');
});

test('a transfer removes the QR code and gives the recipient a valid ticket', async ({
  app,
  page,
}) => {
  await app.signInAs('Client');
  await openTicket(app, INDIE_NIGHT);

  await app.pressButton('Transfer ticket');
  await enterRecipient(app, '@CarmenLeung');
  await app.pressButton('Confirm transfer');

  await expect(app.findText('Transferred')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toHaveCount(0);
  expect(await fetchTicket(app, 'carmenleung', INDIE_NIGHT)).toMatchObject({ status: 'valid' });
});

test('a ticket that was never opened shows its code after an offline restart', async ({
  app,
  page,
}) => {
  const { code } = await fetchTicket(app, 'jasonwong', INDIE_NIGHT);
  await app.signInAs('Client');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(code);
  await page.route(/\/tickets/, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await page.reload();
  await openTicket(app, INDIE_NIGHT);

  expect(decodeQrCode(await page.screenshot())).toBe(code);
});

test('a free ticket needs no payment method', async ({ app }) => {
  await app.signInAs('Musician');
  await openWhatsOn(app);
  await app.page.getByRole('button', { name: LOFT_SESSIONS }).hover();
  await app.page.mouse.wheel(0, 2000);
  await app.pressButton('Open Day and Drum Clinic');
  await app.pressButton('Get tickets');

  await app.pressButton('Confirm free order');

  await expect(app.findText('Your ticket is ready, and opens offline too.')).toBeVisible();
});

test('the notification of a transfer opens the received ticket', async ({ app }) => {
  await app.signInAs('Musician');
  await transferTicket({
    client: await app.createClientFor('jasonwong'),
    path: { ticket_id: (await fetchTicket(app, 'jasonwong', INDIE_NIGHT)).id },
    body: { handle: 'carmenleung' },
  });

  await app.pressButton('Notifications');
  await app.pressButton('You got a ticket');

  await expect(app.findText('@carmenleung')).toBeVisible();
  await expect(app.findText('Valid')).toBeVisible();
});

test('leaving checkout returns the held tickets to sale', async ({ app }) => {
  const client = await app.createClientFor('kayiu');
  const fetchRemainingCount = async () =>
    (await listEvents({ client })).data.items[0]?.remainingCount;
  await app.signInAs('Client');
  await openWhatsOn(app);
  await app.pressButton(LOFT_SESSIONS);
  await app.pressButton('Get tickets');
  await expect.poll(fetchRemainingCount).toBe(4);

  await app.pressButton('Close');

  await expect.poll(fetchRemainingCount).toBe(5);
});

test('a venue publishes an event that buyers then find', async ({ app, page }) => {
  await openVenueShortcut(app, 'Events');
  await app.pressButton('New event');
  await app.fillField('Event name', 'Harbour Blues');
  await app.pressButton('Choose a date');
  await page.getByRole('dialog').getByText('9', { exact: true }).click();
  await app.fillField('Capacity', '１５０');
  await app.fillField('Entry type', 'Standing');
  await app.fillField('Price (HK$)', '$220');

  await app.pressControl('radio', 'Put on sale');
  await app.pressButton('Publish event');

  await expect(app.findText('No tickets sold yet')).toBeVisible();
  const response = await listEvents({ client: await app.createClientFor('kayiu') });
  expect(response.data.items[0]).toMatchObject({
    title: 'Harbour Blues',
    priceHKD: 220,
    remainingCount: 150,
  });
});

test('a draft is published without the editor', async ({ app, page }) => {
  await openVenueShortcut(app, 'Events');
  await app.pressButton('Spring Band Showcase');

  await app.pressButton('Publish event');
  await app.pressButton('Put on sale');

  await app.pressButton('View as a buyer');
  await expect(page.getByRole('group', { name: 'Standing' })).toContainText('30 left');
});

test('a check-in on another phone reaches the open attendee list', async ({ app, page }) => {
  await openVenueShortcut(app, 'Events');
  await app.pressButton(LOFT_SESSIONS);
  await expect(page.getByRole('button', { name: /Jason Wong.*Valid/ })).toHaveCount(2);

  await checkInAsVenue(app, await fetchTicket(app, 'jasonwong', LOFT_SESSIONS));

  await expect(page.getByRole('button', { name: /Jason Wong.*Used/ })).toBeVisible();
});

test('a check-in of the open ticket reaches the ticket list', async ({ app, page }) => {
  await app.signInAs('Client');
  await openTicket(app, LOFT_SESSIONS);

  await checkInAsVenue(app, await fetchTicket(app, 'jasonwong', LOFT_SESSIONS));

  await expect(app.findText('Used')).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByRole('button', { name: /Loft Sessions.*Used/ })).toBeVisible();
});

test('a scan whose response was lost is admitted on retry', async ({ app, page }) => {
  const { code } = await fetchTicket(app, 'wingsze', LOFT_SESSIONS);
  await openVenueShortcut(app, 'Check-in');
  await page.route('**/check-ins', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await scanCode(app, code);
  await app.pressButton('Retry');

  await expect(app.findText('1 of 7 checked in')).toBeVisible();
});

test('without the camera, the door admits by name', async ({ app, page }) => {
  await denyCameraPermission(app);
  await openVenueShortcut(app, 'Check-in');
  await expect(app.findText('Scanning needs the camera')).toBeVisible();

  await app.findText('Name').click();
  await app.fillField('Search', '陈芷晴');
  await expect(page.getByRole('button', { name: 'Admit' })).toHaveCount(2);
  await app.pressButton('Admit');

  await expect(app.findText('1 of 7 checked in')).toBeVisible();
});
