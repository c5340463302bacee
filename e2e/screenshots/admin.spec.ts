import { captureAdminPage, test } from '../support/admin';

test('admin pages', async ({ admin, app }) => {
  const capturePage = (name: string, url: string) => captureAdminPage(admin, app, name, url);

  for (const section of ['verifications', 'users', 'reports', 'payouts', 'audit', 'flags']) {
    await capturePage(section, `/admin/${section}`);
  }
  const flagUrls = await admin
    .locator('.queue-item')
    .evaluateAll((links: HTMLAnchorElement[]) => links.slice(1).map((link) => link.href));
  for (const [index, url] of flagUrls.entries()) {
    await capturePage(`flags-${index + 2}`, url);
  }
  await capturePage('suspension-preview', '/admin/users?search=carmenleung');
  await capturePage('empty', '/admin/users?search=nobody');
  await capturePage('error', '/admin/missing');
  await capturePage('sign-in', '/admin/sign-in');
  await admin.setViewportSize({ width: 390, height: 844 });
  await capturePage('narrow', '/admin/verifications');
});
