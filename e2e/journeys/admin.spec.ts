import { readFile } from 'node:fs/promises';

import { suspendUser, test } from '../support/admin';
import { pickDocument } from '../support/documents';
import { expect } from '../support/fixtures';
import { signInWithCode } from '../support/steps';

test('an admin signs in with an e-mailed code', async ({ admin, app }) => {
  await admin.getByRole('button', { name: 'Sign out' }).click();
  await admin.getByLabel('Email').fill('mandylau@example.com');
  await admin.getByRole('button', { name: 'Send code' }).click();
  await expect(admin.getByLabel('Sign-in code')).toBeFocused();

  await admin.keyboard.type(await app.getEmailedCode('mandylau@example.com'));
  await admin.keyboard.press('Enter');

  await expect(admin.getByRole('heading', { name: 'Verifications' })).toBeVisible();
});

test('approving a resubmitted document shows the badge in the app', async ({ admin, app }) => {
  await signInWithCode(app, 'noracheung@example.com');
  await app.fillField('Search', 'Nora');
  const profileCard = app.page.getByRole('button', { name: /Nora Cheung.*HK\$/ });
  await expect(profileCard).not.toHaveAccessibleName(/Verified/);
  await app.pressButton('Notifications');
  await app.pressButton('We couldn’t verify your document');
  await app.pressButton('Send a new document');
  await pickDocument(app);
  await app.pressButton('Send for review');
  await expect(app.findText('In review')).toBeVisible();

  await admin.reload();
  await admin.getByRole('link', { name: 'Nora Cheung' }).click();
  await admin.getByRole('button', { name: 'Approve' }).click();

  await expect(app.findText('Approved')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(profileCard).toHaveAccessibleName(/Verified/);
});

test('a wrongly blocked message is released from the flag queue', async ({ admin }) => {
  await admin.getByRole('link', { name: 'Flags' }).click();
  const flagLink = admin.getByRole('link', { name: 'Sender asked for a review' });
  await flagLink.click();
  await expect(admin.getByText('Do you know its serial number?')).toBeVisible();

  await admin.getByRole('button', { name: 'Release message' }).click();

  await expect(admin.getByText('The message was delivered.')).toBeVisible();
  await expect(flagLink).toHaveCount(0);
});

test('the J key opens the next item', async ({ admin }) => {
  await admin.keyboard.press('j');

  await expect(admin.getByRole('heading', { name: 'Westwind Band Room' })).toBeVisible();
});

test('a suspended user sees the reason at once', async ({ admin, app }) => {
  await app.signInAs('Client');

  await suspendUser(admin, 'jasonwong', 'Abusive messages');

  await expect(app.findText('Abusive messages')).toBeVisible();
});

test('a reinstated user continues without signing in again', async ({ admin, app }) => {
  await signInWithCode(app, 'promo_hk@example.com');
  await app.openTab('discover');
  await expect(app.findText('Sent false refund links to several venues.')).toBeVisible();

  await admin.getByRole('link', { name: 'Suspensions' }).click();
  await admin.getByRole('button', { name: 'Reinstate account' }).click();
  await expect(admin.getByText('Nobody is suspended')).toBeVisible();
  await app.pressButton('Check again');

  await expect(app.findText('Musicians')).toBeVisible();
});

test('a partial refund of a problem report appears in the audit log', async ({ admin }) => {
  await admin.getByRole('link', { name: 'Problems' }).click();
  await admin.getByLabel('Refund in HK$').fill('150');

  await admin.getByRole('button', { name: 'Refund' }).click();

  await admin.getByRole('link', { name: 'Audit log', exact: true }).click();
  await expect(admin.getByRole('row', { name: /Problem report upheld.*HK\$150/ })).toBeVisible();
});

test('a payout recorded as paid leaves the export', async ({ admin }) => {
  async function exportRows() {
    const [download] = await Promise.all([
      admin.waitForEvent('download'),
      admin.getByRole('link', { name: 'Export CSV' }).click(),
    ]);
    return (await readFile(await download.path(), 'utf8')).trim().split('\r\n').slice(1);
  }
  await admin.getByRole('link', { name: 'Payouts' }).click();
  const rowsBefore = await exportRows();

  await admin.getByRole('button', { name: 'Record as paid' }).click();

  await expect(admin.getByText('The payout was recorded as paid.')).toBeVisible();
  expect(await exportRows()).toEqual(rowsBefore.slice(1));
});
