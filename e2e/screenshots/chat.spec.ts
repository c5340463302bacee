import { blockUser, getAccount } from '../../frontend/src/api/generated';
import { blockOtherUser, openMessageMenu, openThread, sendPhoto, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('threads', async ({ app, page }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.openTab('messages');
  await app.captureScreenshot('chat-threads');
  await app.pressButton('Carmen Leung');
  await app.captureScreenshot('chat-thread');
  await app.pressButton(t('chat.requestReview'));
  await expect(app.findText(t('chat.reviewRequested'))).toBeVisible();
  await app.pressButton(new RegExp(`^${t('chat.kind.image')}$`));
  await app.captureScreenshot('chat-photo');
  await page.mouse.dblclick(120, 420, { delay: 40 });
  await app.captureScreenshot('chat-photo-zoomed');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('media.addPhoto'));
  await app.captureScreenshot('chat-photo-source');
  await app.pressButton(t('common.close'));
  await page.context().setOffline(true);
  await sendPhoto(app);
  await sendText(app, '屋企仲有部琴，可以一齊練嗎？');
  await app.captureScreenshot('chat-offline');
});

test('reporting and blocking', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await openThread(app, 'Tiffany Chan');
  await openMessageMenu(app, 'nylon-string');
  await app.captureScreenshot('chat-message-menu');
  await app.pressButton(t('safety.reportMessage'));
  await app.captureScreenshot('chat-report-reason');
  await app.pressButton(t('safety.reason.spam'));
  await app.captureScreenshot('chat-report-note');
  await app.pressButton(t('common.close'));
  await blockOtherUser(app);
  await app.captureScreenshot('chat-blocked-user');
  await app.page.reload();
  await app.openTab('me');
  await app.pressButton(t('safety.blockedUsers'));
  await app.captureScreenshot('blocked-users');
});

test('a message that cannot be sent', async ({ app }) => {
  await app.signInAs('Client');
  await openThread(app, 'Marcus Ho');
  await expect(app.findText(/^Export every track/)).toBeVisible();
  const account = await getAccount({ client: await app.createClientFor('jasonwong') });
  await blockUser({
    client: await app.createClientFor('marcusho'),
    path: { user_id: account.data.id },
  });
  await sendText(app, 'The stems are ready.');
  await expect(app.findText(app.t('common.retry'))).toBeVisible();
  await app.captureScreenshot('chat-send-failed');
});

test('before the first message', async ({ app, page }) => {
  const { t } = app;
  await app.signInAs('Admin');
  await app.openTab('messages');
  await app.captureScreenshot('chat-threads-empty');
  await app.pressButton(t('chat.emptyAction'));
  await app.pressButton(/Carmen Leung.*HK\$/);
  await app.pressControl('tab', t('profile.tabs.reviews'));
  await app.captureScreenshot('chat-profile-entry');
  await app.pressButton(new RegExp(`^${t('chat.message')}$`));
  await app.captureScreenshot('chat-thread-empty');
  await page.context().setOffline(true);
  await sendText(app, 'Do you teach beginners?');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
  await app.openTab('messages');
  await app.captureScreenshot('chat-threads-offline');
});
