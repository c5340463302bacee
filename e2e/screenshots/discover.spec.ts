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
  await app.pressButton(t('discover.sort.rating'));
  await app.captureScreenshot('discover-sort');
  await app.pressButton(t('common.close'));
  await app.pressControl('tab', t('discover.kind.venue'));
  await app.pressButton(t('discover.filter.price'));
  await app.fillField(t('discover.maxPriceHKD'), '20');
  await expect(app.findText(t('discover.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('discover-filter-no-matches');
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
  // These searches are never answered.
  await page.route('**/providers?*category=teacher*', () => {});
  await app.pressControl('radio', app.t('discover.category.teacher'));
  await app.captureScreenshot('discover-loading-musicians', { isLoading: true });
  await page.route('**/providers?*kind=venue*', async (route) => {
    await app.captureScreenshot('discover-loading-spaces', { isLoading: true });
    await route.abort();
  });
  await app.pressControl('tab', app.t('discover.kind.venue'));
  await expect(app.findText(app.t('common.loadFailed'))).toBeVisible();
  await app.captureScreenshot('discover-error');
});
