import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.signInAs('Client'));

test('Discover and its filters', async ({ app }) => {
  const { t } = app;
  await app.captureScreenshot('discover-musicians');
  for (const name of ['district', 'price', 'date'] as const) {
    await app.pressButton(t(`discover.filter.${name}`));
    await app.captureScreenshot(`discover-filter-${name}`);
    await app.pressButton(t('common.close'));
  }
  await app.pressControl('tab', t('discover.kind.venue'));
  await app.pressButton(t('discover.filter.price'));
  await app.pressControl('radio', 'HK$250');
  await app.page.getByRole('dialog').getByRole('button').last().click();
  await app.captureScreenshot('discover-spaces');
  await app.fillField(t('common.search'), 'bagpipes');
  await expect(app.findText(t('discover.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('discover-empty');
});

test('Discover without a connection', async ({ app, page, context }) => {
  await expect(app.findText(app.t('discover.freeToday'))).toBeVisible();
  await context.setOffline(true);
  await app.captureScreenshot('discover-offline');
  await context.setOffline(false);
  await page.route('**/providers?*kind=venue*', async (route) => {
    await app.captureScreenshot('discover-loading', { isLoading: true });
    await route.abort();
  });
  await app.pressControl('tab', app.t('discover.kind.venue'));
  await expect(app.findText(app.t('common.loadFailed'))).toBeVisible();
  await app.captureScreenshot('discover-error');
});

test('venue profile and room comparison', async ({ app }) => {
  const { t } = app;
  await app.pressControl('tab', t('discover.kind.venue'));
  await app.pressButton('Block 9 Studios');
  await app.captureScreenshot('venue-profile');
  for (const name of ['Room A', 'The Loft', 'Booth D', 'Room B']) {
    await app.pressControl('checkbox', name);
  }
  await app.captureScreenshot('venue-fourth-room');
  await app.pressButton(t('profile.compareRooms'));
  await expect(app.findText(t('profile.compareLimit', { max: 3 }))).not.toBeInViewport();
  await app.captureScreenshot('venue-compare');
  await app.pressButton(t('profile.pickTime'));
  await app.pressButton(t('common.increase'));
  await app.pressControl('radio', '23:00');
  await app.captureScreenshot('venue-room');
});
