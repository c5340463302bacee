import { expect, test } from '../support/fixtures';
import {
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

test('events and ticket checkout', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await openWhatsOn(app);
  await app.captureScreenshot('events-whats-on');
  await app.pressButton(INDIE_NIGHT);
  await app.captureScreenshot('events-detail');
  await app.pressButton('Runway Live House');
  await app.pressControl('tab', t('events.title'));
  await app.captureScreenshot('events-on-profile');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.increase'));
  await app.pressButton(t('events.getTickets'));
  await app.captureScreenshot('events-checkout');
  await app.setTime('2027-01-08T10:00:00+08:00');
  await expect(app.findText(t('events.checkout.expired'))).toBeVisible();
  await app.captureScreenshot('events-checkout-expired');
  await app.pressButton(t('events.checkout.holdAgain'));
  await app.pressButton(t('events.checkout.pay', { price: 'HK$480' }));
  await expect(app.findText(t('common.done'))).toBeVisible();
  await app.captureScreenshot('events-checkout-confirmed');
  await app.pressButton(t('events.checkout.viewTickets', { count: 2 }));
  await app.captureScreenshot('tickets-group');
});

test('a sold-out event, and a ticket offline after transfers close', async ({ app, page }) => {
  const { t } = app;
  await app.setTime('2027-01-23T19:30:00+08:00');
  await app.signInAs('Client');
  await openWhatsOn(app);
  await app.pressButton('Late Jazz');
  await app.captureScreenshot('events-sold-out');
  await app.pressButton(t('common.back'));
  await page.context().setOffline(true);
  await app.pressButton(INDIE_NIGHT);
  await app.captureScreenshot('events-offline');
  await app.pressButton(t('events.ownTickets', { count: 1 }));
  await app.captureScreenshot('tickets-offline');
});

test('ticket and transfer', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await openTicket(app, INDIE_NIGHT);
  await app.captureScreenshot('tickets-valid');
  await app.pressButton(t('tickets.transfer.title'));
  await enterRecipient(app, 'nobody');
  await expect(app.findText(t('errors.recipient_not_found'))).toBeVisible();
  await app.captureScreenshot('tickets-transfer-unknown');
  await enterRecipient(app, 'tiffanychan');
  await expect(app.findText('@tiffanychan')).toBeVisible();
  await app.captureScreenshot('tickets-transfer-confirm');
  await app.pressButton(t('tickets.transfer.confirm'));
  await expect(app.findText(t('tickets.state.transferred'))).toBeVisible();
  await app.captureScreenshot('tickets-transferred');
  await app.page.reload();
  await app.openTab('bookings');
  await app.findText(t('tickets.title')).click();
  await app.captureScreenshot('tickets-list');
});

test('venue events', async ({ app }) => {
  const { t } = app;
  await openVenueShortcut(app, t('events.title'));
  await app.captureScreenshot('host-events');
  await app.pressButton('Spring Band Showcase');
  await app.captureScreenshot('host-draft');
  await app.pressButton(t('venueEvents.form.save.published'));
  await app.captureScreenshot('host-publish');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.pressButton(LOFT_SESSIONS);
  await app.captureScreenshot('host-sales');
  await app.pressButton(t('venueEvents.cancel.action'));
  await app.captureScreenshot('host-cancel');
  await app.pressButton(t('venueEvents.keep'));
  await app.pressButton('Jason Wong');
  await app.pressButton(t('venueEvents.refund.action'));
  await app.captureScreenshot('host-refund');
  await app.pressButton(t('venueEvents.refund.confirm', { price: 'HK$240' }));
  await expect(app.findText('5 / 12')).toBeVisible();
  await app.pressButton(t('common.edit'));
  await app.captureScreenshot('host-editor');
  await app.fillField(t('venueEvents.form.capacity'), '4');
  await app.pressButton(t('form.saveChanges'));
  await expect(app.findText(t('errors.capacity_below_sold', { takenCount: 5 }))).toBeVisible();
  await app.findText(t('venueEvents.form.addEntryType')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('host-editor-entry-types');
});

test('a new event', async ({ app }) => {
  const { t } = app;
  await openVenueShortcut(app, t('events.title'));
  await app.pressButton(t('venueEvents.create'));
  await app.captureScreenshot('host-editor-new');
  await app.pressButton(t('venueEvents.form.save.draft'));
  await app.findText(t('venueEvents.form.statusHint.draft')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('host-editor-errors');
});

test('door', async ({ app, page }) => {
  const { t } = app;
  const { code } = await fetchTicket(app, 'tiffanychan', LOFT_SESSIONS);
  await openVenueShortcut(app, t('door.title'));
  await app.captureScreenshot('door-early');
  await app.pressButton(t('common.back'));
  await app.setTime('2027-01-15T19:30:00+08:00');
  await app.pressButton(t('door.title'));
  await app.captureScreenshot('door-scanner');
  await scanCode(app, code);
  await expect(app.findText(t('door.outcome.admitted'))).toBeVisible();
  await app.captureScreenshot('door-admitted');
  await expect(app.findText(t('door.outcome.admitted'))).toBeHidden();
  await scanCode(app, (await fetchTicket(app, 'jasonwong', INDIE_NIGHT)).code);
  await app.captureScreenshot('door-wrong-event');
  await app.pressButton(t('door.next'));
  await page.context().setOffline(true);
  await app.captureScreenshot('door-offline');
  await scanCode(app, code);
  await app.captureScreenshot('door-not-checked');
  await app.pressButton(t('door.next'));
  await page.context().setOffline(false);
  await app.findText(t('door.mode.code')).click();
  await app.fillField(t('door.code'), code);
  await app.captureScreenshot('door-code');
  await app.pressButton(t('door.checkCode'));
  await expect(app.findText(t('door.outcome.already_used'))).toBeVisible();
  await app.captureScreenshot('door-already-used');
  await app.pressButton(t('door.next'));
  await app.findText(t('door.mode.name')).click();
  await app.captureScreenshot('door-name');
  await denyCameraPermission(app);
  await app.findText(t('door.mode.camera')).click();
  await app.captureScreenshot('door-camera-denied');
});
