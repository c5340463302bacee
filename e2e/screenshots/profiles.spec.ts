import { openMusician } from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';
import { selectGuitarLesson } from '../support/steps';

test.beforeEach(({ app }) => app.signInAs('Client'));

test('musician profile', async ({ app, context }) => {
  const { t } = app;
  await selectGuitarLesson(app);
  await app.captureScreenshot('musician-profile');
  await app.pressControl('radio', /13 Jan|1月13日/);
  await app.captureScreenshot('musician-no-times');
  for (const tab of ['about', 'reviews'] as const) {
    await app.pressControl('tab', t(`profile.tabs.${tab}`));
    await app.captureScreenshot(`musician-${tab}`);
  }
  await app.pressButton(t('common.back'));
  await app.pressButton(/Carmen Leung.*HK\$/);
  await app.pressButton(t('profile.viewPhotos'));
  await app.captureScreenshot('musician-photos');
  await app.pressButton(t('common.close'));
  await context.setOffline(true);
  await app.captureScreenshot('musician-offline');
});

test('profile of a new musician', async ({ app, page }) => {
  const { t } = app;
  await page.route(
    '**/providers/*',
    async (route) => {
      await app.captureScreenshot('musician-loading', { isLoading: true });
      await route.continue();
    },
    { times: 1 },
  );
  await openMusician(app, 'Chloe');
  await app.pressControl('tab', t('profile.tabs.reviews'));
  await expect(app.findText(t('profile.noReviews'))).toBeVisible();
  await app.captureScreenshot('musician-no-reviews');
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
  await app.setTime('2027-01-08T22:00:00+08:00');
  for (const name of ['compare', 'profile']) {
    await app.pressButton(t('common.back'));
    await expect(app.findText(t('slots.fullyBooked'))).toBeVisible();
    await app.captureScreenshot(`venue-${name}-no-times`);
  }
});
