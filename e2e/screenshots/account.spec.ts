import type { AppDriver } from '../support/AppDriver';
import { openThread } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { addCard, registerAccount, signInWithCode } from '../support/steps';

/** Opens, captures and leaves the screen behind each button label. */
async function captureSubScreens(app: AppDriver, labelsByScreenshot: Record<string, string>) {
  for (const [name, label] of Object.entries(labelsByScreenshot)) {
    await app.pressButton(label);
    await app.captureScreenshot(name);
    await app.pressButton(app.t('common.back'));
  }
}

test('Me and the inbox', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.openTab('me');
  await app.captureScreenshot('me');
  await captureSubScreens(app, {
    inbox: t('notifications.title'),
    'me-edit': t('me.editProfile'),
    'me-payments': t('me.history.title'),
    'me-notification-settings': t('notifications.settingsTitle'),
    'me-deletion-blocked': t('me.deletion.title'),
  });
  await app.pressButton(t('common.language'));
  await app.captureScreenshot('me-language');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('me.contactSupport'));
  await app.captureScreenshot('me-support');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('me.cards.title'));
  await addCard(app, '5555 5555 5555 4444');
  await app.captureScreenshot('me-cards');
  await app.pressButton(t('me.cards.removeLabel', { name: 'Visa' }));
  await app.captureScreenshot('me-card-removal');
});

test('a new account', async ({ app }) => {
  const { t } = app;
  await registerAccount(app, 'Mei Ling 美玲', 'meiling');
  await app.openTab('me');
  await captureSubScreens(app, {
    'inbox-empty': t('notifications.title'),
    'tickets-empty': t('tickets.title'),
    'me-cards-empty': t('me.cards.title'),
    'me-payments-empty': t('me.history.title'),
    'me-deletion': t('me.deletion.title'),
  });
});

test('a provider with a failing server, then offline', async ({ app, page }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await openThread(app, 'Tiffany Chan');
  await app.fillField(t('chat.composerLabel'), 'Of course');
  await app.pressButton(t('common.back'));
  await app.openTab('me');
  await app.captureScreenshot('me-provider');
  await page.route('**/notifications?*', (route) => route.fulfill({ status: 500 }));
  await captureSubScreens(app, { 'inbox-error': t('notifications.title') });
  await page.context().setOffline(true);
  await app.captureScreenshot('me-offline');
  await app.pressButton(t('auth.signOut'));
  await app.captureScreenshot('me-sign-out');
});

test('a suspended user and a guest', async ({ app }) => {
  await signInWithCode(app, 'promo_hk@example.com');
  await expect(app.findText(app.t('me.suspended.reason'))).toBeVisible();
  await app.captureScreenshot('suspended');
  await app.openTab('me');
  await app.captureScreenshot('me-suspended');
  await captureSubScreens(app, { 'me-deletion-suspended': app.t('me.deletion.title') });
  await app.pressButton(app.t('auth.signOut'));
  await app.pressButton(app.t('auth.continueAsGuest'));
  await app.openTab('me');
  await app.captureScreenshot('me-guest');
});
