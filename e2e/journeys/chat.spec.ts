import { blockOtherUser, openMessageMenu, openThread, sendPhoto, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';

const BLOCK_NOTICE = "Not sent: contact details or off-platform payment aren't allowed.";

test.beforeEach(({ app }) => app.signInAs('Client'));

test('a message and its read receipt reach the other phone', async ({ app, venueApp }) => {
  await openThread(app, 'Block 9');

  await sendText(app, 'Is there a keyboard stand?');
  await expect(venueApp.page.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();
  await expect(app.findText(/· Sent$/)).toBeVisible();
  await openThread(venueApp, 'Is there a keyboard stand?');

  await expect(app.findText(/· Sent$/)).toBeHidden();
  await sendText(venueApp, 'Yes, by the door.');
  await expect(app.findText('Yes, by the door.')).toBeVisible();
});

test('a blocked message reaches the other phone only after an edit', async ({ app, venueApp }) => {
  await openThread(venueApp, 'Jason Wong');
  await openThread(app, 'Block 9');

  await sendText(app, 'pay me at my number 9xxx xxxx');
  await expect(app.findText(BLOCK_NOTICE)).toBeVisible();
  await app.pressButton('Edit');
  await expect(app.page.getByLabel('Your message')).toHaveValue('pay me at my number 9xxx xxxx');
  await sendText(app, 'See you tomorrow');

  await expect(app.findText(BLOCK_NOTICE)).toBeHidden();
  await expect(venueApp.findText('See you tomorrow')).toBeVisible();
  await expect(venueApp.page.getByText('9xxx')).toHaveCount(0);
});

test('a sent photo loads on the other phone', async ({ app, venueApp }) => {
  await openThread(venueApp, 'Jason Wong');
  await openThread(app, 'Block 9');

  await sendPhoto(app);

  const photos = venueApp.page.getByRole('button', { name: /^Photo$/ }).locator('img');
  await expect(photos).toHaveCount(2);
  await expect(photos.first()).toHaveJSProperty('naturalWidth', 480);
});

test('a message written offline is sent after a restart', async ({ app, page, venueApp }) => {
  await openThread(venueApp, 'Jason Wong');
  await openThread(app, 'Block 9');
  await page.context().setOffline(true);
  await sendText(app, 'Written in the tunnel');
  await expect(app.findText('Sends when you’re back online')).toBeVisible();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  await expect(venueApp.page.getByRole('button', { name: 'Written in the tunnel' })).toHaveCount(1);
});

test('a first message written offline appears in the thread list', async ({ app, page }) => {
  await app.fillField('Search', 'Nora');
  await app.pressButton(/Nora Cheung.*HK\$/);
  await page.getByRole('button', { name: 'Report or block' }).waitFor();
  await page.context().setOffline(true);
  await app.pressButton(/^Message$/);

  await sendText(app, 'Do you teach beginners?');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('messages');
  await expect(page.getByRole('button', { name: /Nora Cheung.*beginners/ })).toBeVisible();
});

test('scrolling up loads older messages', async ({ app, page }) => {
  await openThread(app, 'Marcus Ho');
  for (let index = 0; index < 31; index++) {
    await sendText(app, 'One more take');
  }
  await expect(app.findText('Sending…')).toBeHidden();
  const newestPage = page.waitForResponse(/\/messages$/);
  await app.pressButton('Back');
  await app.pressButton('Marcus Ho');
  await newestPage;
  const oldestMessage = app.findText(/^Hi Marcus/);
  await expect(oldestMessage).toBeHidden();

  await app.findText('One more take').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(oldestMessage).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a user blocked on their profile can be unblocked in Me', async ({ app }) => {
  await app.pressButton(/Carmen Leung.*HK\$/);
  await blockOtherUser(app);
  await app.pressButton(/^Message$/);
  await expect(app.page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await app.page.reload();

  await app.openTab('me');
  await app.pressButton('Blocked users');
  await app.pressButton('Unblock');

  await expect(app.findText('You haven’t blocked anyone')).toBeVisible();
});

test('a received message can be reported', async ({ app }) => {
  await openThread(app, 'Marcus Ho');

  await openMessageMenu(app, 'Export every track');
  await app.pressButton('Report message');
  await app.pressButton('Spam');
  await app.pressButton('Send report');

  await expect(app.findText('Thanks. A moderator will look at your report.')).toBeVisible();
});

test('signing out removes drafts from the phone', async ({ app, page }) => {
  await openThread(app, 'Marcus Ho');
  await app.fillField('Your message', 'Unfinished thought');
  await app.pressButton('Back');
  await expect(app.findText('Draft: Unfinished thought')).toBeVisible();

  await app.openTab('me');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out anyway');

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Unfinished');
});
