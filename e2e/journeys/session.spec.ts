import type { Page } from '@playwright/test';

import { preventNameBreaks } from '../../frontend/src/utils/text';
import { expect, test } from '../support/fixtures';
import { requestEmailedCode } from '../support/steps';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('Simplified Chinese applies to every tab and to the booking detail', async ({ app }) => {
  await app.signInAs('Client');
  await app.openTab('me');
  await app.pressButton('Language');
  await app.pressControl('radio', '简体中文');

  for (const label of ['发现', '预约', '练习', '消息', '我的']) {
    await expect(app.findText(label)).toBeVisible();
  }
  await app.pressControl('tab', '预约');
  await app.pressButton('Private guitar lesson');
  for (const text of ['预约详情', '已确认', '1月12日 周二 17:00', '全额退款']) {
    await expect(app.findText(text)).toBeVisible();
  }
});

test('a guest is asked to sign in outside Practice', async ({ app, page }) => {
  await app.pressButton('Continue as guest');
  await expect(page.getByRole('tab', { name: 'Practice', selected: true })).toBeVisible();

  await app.openTab('discover');

  await expect(app.findText('Sign in to book and chat')).toBeVisible();
});

test('the right code can be typed straight after a wrong one', async ({ app, page }) => {
  await requestEmailedCode(app, 'jasonwong@example.com');
  await app.fillField('Sign-in code', '000000');
  await expect(app.findText(/That code isn’t right/)).toBeVisible();

  await page.keyboard.type(await app.getEmailedCode('jasonwong@example.com'));

  await expect(app.findText('Musicians')).toBeVisible();
});

test('an expired token returns to Welcome', async ({ app }) => {
  await app.signInAs('Client');
  await app.setTime('2027-08-01T12:00:00+08:00');

  await app.page.reload();

  await expect(app.findText('Your session has ended. Please sign in again.')).toBeVisible();
});

test('cached results show under a banner after an offline restart', async ({ app, page }) => {
  await app.signInAs('Client');
  await expect.poll(() => readStorage(page)).toContain('fromPriceHKD');
  await page.route('**/providers?*', (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await page.reload();

  await expect(app.findText(/^Offline · saved Fri 8 Jan/)).toBeVisible();
  await expect(app.findText(preventNameBreaks('Carmen Leung 梁嘉雯'))).toBeVisible();
});

test('signing out deletes the cached account data', async ({ app, page }) => {
  await app.signInAs('Client');
  await expect.poll(() => readStorage(page)).toContain('jasonwong');

  await app.openTab('me');
  await app.pressButton('Sign out');

  await expect.poll(() => readStorage(page)).not.toContain('jasonwong');
});
