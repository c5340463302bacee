import path from 'node:path';

import type { AppDriver } from './AppDriver';

/** In the verification form, picks a photo from the library. */
export async function pickDocument(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('verification.addPhoto'));
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('media.source.library')),
  ]);
  await fileChooser.setFiles(path.join(__dirname, '../../frontend/assets/artwork/vinyl.jpg'));
  await app.findText(app.t('verification.changePhoto')).waitFor();
}
