import { expect, test } from '../support/fixtures';
import { repeatGuitarLesson } from '../support/seriesSteps';

test('a weekly series skips a taken date, and its later sessions are cancelled', async ({
  app,
}) => {
  await repeatGuitarLesson(app);
  await expect(app.findText('Already booked')).toBeVisible();
  await expect(app.findText(/We hold HK\$400 now/)).toBeVisible();
  await app.pressButton('Book 3 sessions · HK$1,200');
  await app.pressButton('View booking');
  await app.pressButton('Thu 28 Jan');
  await expect(app.findText('Session 2 of 3')).toBeVisible();

  await app.pressButton(/^Cancel$/);
  await app.pressControl('radio', 'This and the following sessions');
  await expect(app.findText('2 sessions')).toBeVisible();
  await app.pressButton('Yes, cancel');

  await expect(app.page.getByRole('button', { name: /Thu 4 Feb.*Cancelled/ })).toBeVisible();
  await expect(app.page.getByRole('button', { name: /Thu 14 Jan.*Confirmed/ })).toBeVisible();
});
