import path from 'node:path';

import type { AppDriver } from './AppDriver';

const ARTWORK_DIRECTORY = path.join(__dirname, '..', '..', 'frontend', 'assets', 'artwork');

export async function openDashboard(app: AppDriver): Promise<void> {
  await app.openTab('me');
  await app.pressButton(app.t('dashboard.entry'));
}

/** Presses the button whose whole accessible name is name. */
export async function pressExactButton(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('button', { name, exact: true }).last().click();
}

/** Sets the From or To box that currently shows oldTime. */
export async function changeTime(app: AppDriver, oldTime: string, newTime: string): Promise<void> {
  const labels = `${app.t('form.startTime')}|${app.t('form.endTime')}`;
  await app.pressButton(new RegExp(`^(${labels}) ${oldTime}$`));
  await app.pressControl('radio', new RegExp(`^${newTime.slice(0, 2)}$`));
  await app.pressControl('radio', newTime.slice(2));
}

export async function addArtworkPhoto(app: AppDriver, fileName: string): Promise<void> {
  await app.pressButton(app.t('media.addPhoto'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('media.source.library'));
  await (await fileChooser).setFiles(path.join(ARTWORK_DIRECTORY, fileName));
}
