import type { Route } from '@playwright/test';

import { pickDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/steps';

test('verification after a rejection', async ({ app, page }) => {
  const { t } = app;
  await signInWithCode(app, 'noracheung@example.com');
  await app.openTab('me');
  await app.pressButton(t('verification.title'));
  await app.captureScreenshot('verification-rejected');
  await app.pressButton(t('verification.resubmit'));
  await app.captureScreenshot('verification-form');
  await pickDocument(app);
  const uploadRoute = new Promise<Route>((resolve) => page.route(/\/verification\?/, resolve));
  await app.pressButton(t('verification.submit'));
  await app.captureScreenshot('verification-uploading', { isLoading: true });
  await (await uploadRoute).continue();
  await expect(app.findText(t('verification.pending.title'))).toBeVisible();
  await app.captureScreenshot('verification-pending');
});

test('verification after an approval', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Musician');
  await app.openTab('me');
  await app.pressButton(t('verification.title'));
  await app.captureScreenshot('verification-approved');
  await app.pressButton(t('verification.replace'));
  await pickDocument(app);
  await app.pressButton(t('verification.submit'));
  await app.captureScreenshot('verification-replace');
});
