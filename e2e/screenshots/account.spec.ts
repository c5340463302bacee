import { pickDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { addCard, registerAccount, signInWithCode } from '../support/steps';

test('Me and the inbox', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.openTab('me');
  await app.captureScreenshot('me');
  const labelsByScreenshot = {
    inbox: t('notifications.title'),
    'me-edit': t('me.editProfile'),
    'me-payments': t('me.history.title'),
    'me-notification-settings': t('notifications.settingsTitle'),
    'me-deletion-blocked': t('me.deletion.title'),
  };
  for (const [name, label] of Object.entries(labelsByScreenshot)) {
    await app.pressButton(label);
    await app.captureScreenshot(name);
    await app.pressButton(t('common.back'));
  }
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
  await registerAccount(app, 'Mei Ling 美玲', 'meiling');
  await app.openTab('me');
  await app.pressButton(app.t('notifications.title'));
  await app.captureScreenshot('inbox-empty');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('me.deletion.title'));
  await app.captureScreenshot('me-deletion');
});

test('a suspended user and a guest', async ({ app }) => {
  await signInWithCode(app, 'promo_hk@example.com');
  await expect(app.findText(app.t('me.suspended.reason'))).toBeVisible();
  await app.captureScreenshot('suspended');
  await app.openTab('me');
  await app.captureScreenshot('me-suspended');
  await app.pressButton(app.t('auth.signOut'));
  await app.pressButton(app.t('auth.continueAsGuest'));
  await app.openTab('me');
  await app.captureScreenshot('me-guest');
});

test('verification after a rejection', async ({ app }) => {
  const { t } = app;
  await signInWithCode(app, 'noracheung@example.com');
  await app.openTab('me');
  await app.pressButton(t('verification.title'));
  await app.captureScreenshot('verification-rejected');
  await app.pressButton(t('verification.resubmit'));
  await app.captureScreenshot('verification-form');
  await pickDocument(app);
  await app.pressButton(t('verification.submit'));
  await expect(app.findText(t('verification.pending.title'))).toBeVisible();
  await app.captureScreenshot('verification-pending');
});

test('verification after an approval', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await app.openTab('me');
  await app.captureScreenshot('me-provider');
  await app.pressButton(t('verification.title'));
  await app.captureScreenshot('verification-approved');
  await app.pressButton(t('verification.replace'));
  await pickDocument(app);
  await app.pressButton(t('verification.submit'));
  await app.captureScreenshot('verification-replace');
});
