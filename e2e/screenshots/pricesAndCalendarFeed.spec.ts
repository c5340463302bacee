import { expect, test } from '../support/fixtures';
import { openDashboard, pressExactButton } from '../support/providerSteps';

test('peak prices for a client', async ({ app }) => {
  const { t } = app;
  await app.signInAs('Client');
  await app.pressControl('tab', t('discover.kind.venue'));
  await app.pressButton('Block 9 Studios');
  await app.pressButton(/^Room A/);
  await app.pressButton(t('common.increase'));
  await app.pressControl('radio', /12 Jan|1月12日/);
  await app.pressControl('radio', '22:00');
  await app.captureScreenshot('prices-slots');
  await app.pressButton(t('profile.bookNow'));
  await app.captureScreenshot('prices-checkout');
});

test('price rule editor', async ({ app }) => {
  await app.signInAs('Venue');
  await openDashboard(app);
  await pressExactButton(app, app.t('offerings.venue.title'));
  await app.pressButton(new RegExp(`^${app.t('prices.link')}$`));
  await expect(app.findText(app.t('prices.title'))).toBeVisible();
  await app.captureScreenshot('prices-editor');
  await app.fillField(app.t('offerings.hourlyPrice'), '１２０');
  await app.pressButton(new RegExp(`^${app.t('common.save')}`));
  await expect(app.findText(app.t('form.saved'))).toBeVisible();
});

test('calendar feed', async ({ app }) => {
  await app.signInAs('Client');
  await app.openTab('me');
  await app.pressButton(app.t('calendarFeed.title'));
  await app.captureScreenshot('calendar-feed-off');
  await app.pressButton(app.t('calendarFeed.enable'));
  await expect(app.findText(/\.ics$/)).toBeVisible();
  await app.captureScreenshot('calendar-feed-on');
});
