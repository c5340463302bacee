import { expect, test } from '../support/fixtures';
import { requestEmailedCode } from '../support/steps';

test('sign-in screens', async ({ app }) => {
  const { t } = app;
  await expect(app.findText(t('auth.guestNote'))).toBeVisible();
  await app.captureScreenshot('welcome');
  await app.pressButton(t('auth.continueAsGuest'));
  await app.openTab('discover');
  await app.captureScreenshot('guest-prompt');
  await app.pressButton(t('auth.signIn'));
  await app.fillField(t('auth.email'), 'meiling@example.com');
  await app.captureScreenshot('sign-in');
  await app.pressButton(t('auth.sendCode'));
  await app.fillField(t('auth.code'), '000000');
  await expect(app.findText(t('errors.code_incorrect'))).toBeVisible();
  await app.captureScreenshot('sign-in-wrong-code');
  await app.fillField(t('auth.code'), await app.getEmailedCode('meiling@example.com'));
  await app.fillField(t('auth.displayName'), 'Mei Ling 美玲');
  await app.pressButton(t('auth.createAccount'));
  await app.captureScreenshot('sign-in-profile');
  await app.pressButton(t('auth.readTerms'));
  await app.captureScreenshot('terms');
});

test('sign-in after the session has expired', async ({ app, context, page }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.setTime('2027-08-01T12:00:00+08:00');
  await page.reload();
  await expect(app.findText(t('errors.unauthenticated'))).toBeVisible();
  await app.captureScreenshot('welcome-session-expired');
  await requestEmailedCode(app, 'meiling@example.com');
  await app.setTime('2027-08-01T12:30:00+08:00');
  await app.fillField(t('auth.code'), await app.getEmailedCode('meiling@example.com'));
  await expect(app.findText(t('errors.code_expired'))).toBeVisible();
  await app.captureScreenshot('sign-in-expired-code');
  await context.setOffline(true);
  await app.pressButton(t('common.back'));
  await app.pressButton(t('auth.sendCode'));
  await app.captureScreenshot('sign-in-offline');
});
