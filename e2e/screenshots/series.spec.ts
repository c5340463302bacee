import { expect, test } from '../support/fixtures';
import { openDashboard, pressExactButton } from '../support/providerSteps';
import { repeatGuitarLesson } from '../support/seriesSteps';

test('weekly series for a client', async ({ app }) => {
  const { t } = app;
  const sessions = t('series.sessions', { count: 3 });
  await repeatGuitarLesson(app);
  await app.captureScreenshot('series-control');
  await app.findText(t('series.total', { sessions })).scrollIntoViewIfNeeded();
  await app.captureScreenshot('series-checkout');
  await app.pressButton(t('series.confirm', { sessions, price: 'HK$1,200' }));
  await expect(app.findText(t('checkout.viewBooking'))).toBeVisible();
  await app.captureScreenshot('series-result');
  await app.pressButton(t('checkout.viewBooking'));
  await app.pressButton(/28 Jan|1月28日/);
  await app.captureScreenshot('series-detail');
  await pressExactButton(app, t('bookings.cancel.shortAction'));
  await app.captureScreenshot('series-cancel-one');
  await app.pressControl('radio', t('series.cancel.following'));
  await app.captureScreenshot('series-cancel-following');
  await app.pressButton(t('bookings.cancel.confirm'));
  await expect(app.findText(t('bookings.bookAgain'))).toBeVisible();
  await app.captureScreenshot('series-cancelled');
});

test('weekly request for a provider', async ({ app }) => {
  await app.signInAs('Musician');
  await app.openTab('bookings');
  await app.captureScreenshot('series-list');
  await openDashboard(app);
  await expect(app.findText(app.t('series.request.title'))).toBeVisible();
  await app.captureScreenshot('series-request');
  await app.pressButton('詠詩');
  await app.captureScreenshot('series-request-detail');
});
