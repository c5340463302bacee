import path from 'node:path';

import { expect } from '@playwright/test';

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

/** From any tab, opens the last step of Become a provider for a band room. */
export async function openVenueDetailsStep(app: AppDriver): Promise<void> {
  await app.openTab('me');
  await app.pressButton(app.t('providerProfile.becomeProvider'));
  await app.pressControl('radio', app.t('providerProfile.venue.kind'));
  await app.pressButton(app.t('providerProfile.continue'));
  await app.pressControl('checkbox', app.t('codes.category.band'));
  await app.pressButton(app.t('providerProfile.continue'));
}

export async function chooseShaTin(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('providerProfile.district'));
  await app.findText(app.t('codes.district.sha_tin')).click();
}

/** In an empty calendar editor, saves Mondays from 10:00 to 12:00. */
export async function saveMondayHours(app: AppDriver): Promise<void> {
  const saveButton = app.page.getByRole('button', { name: app.t('form.saveChanges') });
  await app.pressButton(app.t('calendar.addHours'));
  await saveButton.click();
  await expect(saveButton.and(app.page.locator('[aria-busy="false"]'))).toBeDisabled();
}

export async function scrollToEnd({ page }: AppDriver): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 4000);
}
