import { expect, test } from '../support/fixtures';

test('dragging a sheet down by its title closes it', async ({ app, page }) => {
  await app.signInAs('Client');
  await app.pressButton(app.t('discover.filter.district'));
  const sheet = page.getByRole('dialog');
  const { width, height } = page.viewportSize()!;

  await sheet.getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(width / 2, height - 1, { steps: 10 });
  await page.mouse.up();

  await expect(sheet).toBeHidden();
});
