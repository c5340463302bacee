import path from 'node:path';

import type { AppDriver } from './AppDriver';

const PHOTO_PATH = path.join(__dirname, '../../frontend/assets/artwork/piano.jpg');

/** From a tab, opens the thread whose row contains name. */
export async function openThread(app: AppDriver, name: string): Promise<void> {
  await app.openTab('messages');
  await app.pressButton(name);
}

export async function sendText(app: AppDriver, text: string): Promise<void> {
  await app.fillField(app.t('chat.composerLabel'), text);
  await app.pressButton(new RegExp(`^${app.t('chat.send')}$`));
}

export async function sendPhoto(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('media.addPhoto'));
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(app.t('media.source.library')),
  ]);
  await chooser.setFiles(PHOTO_PATH);
}

export async function openMessageMenu(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('button', { name: text }).hover();
  await app.page.mouse.down();
  await app.findText(app.t('chat.messageOptions')).waitFor();
  await app.page.mouse.up();
}

/** From a thread or a profile, blocks the other user. */
export async function blockOtherUser(app: AppDriver): Promise<void> {
  const blockLabel = new RegExp(`^${app.t('safety.block')}$`);
  await app.pressButton(app.t('safety.reportOrBlock'));
  await app.pressButton(blockLabel);
  await app.findText(app.t('safety.blockEffects')).waitFor();
  await app.pressButton(blockLabel);
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}
