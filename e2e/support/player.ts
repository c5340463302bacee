import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Replaces the browser's microphone with an oscillator. Call it again to change the pitch. */
export async function playIntoMicrophone(app: AppDriver, frequencyHz: number): Promise<void> {
  await app.page.evaluate((frequency) => {
    const devices = navigator.mediaDevices as MediaDevices & { oscillator?: OscillatorNode };
    if (!devices.oscillator) {
      const context = new AudioContext();
      const oscillator = (devices.oscillator = context.createOscillator());
      oscillator.start();
      devices.getUserMedia = async () => {
        const destination = context.createMediaStreamDestination();
        oscillator.connect(destination);
        return destination.stream;
      };
    }
    devices.oscillator.frequency.value = frequency;
  }, frequencyHz);
}

export async function dragControl(control: Locator, distance: { x: number; y: number }) {
  const { mouse } = control.page();
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + distance.x, y + distance.y, { steps: 20 });
  await mouse.up();
}

export async function openPlayerTab(app: AppDriver, tab: 'mixer' | 'chords' | 'tuner') {
  await app.pressControl('tab', app.t(`player.tabs.${tab}`));
}

/** On the Chords tab. */
export async function pressBar(app: AppDriver, number: number): Promise<void> {
  await app.pressButton(`${app.t('player.bar', { first: number })} ·`);
}

export async function selectChip(app: AppDriver, group: string, name: string): Promise<void> {
  await app.page
    .getByRole('radiogroup', { name: group })
    .getByRole('radio', { name, exact: true })
    .click();
}

/** From the export sheet. */
export async function exportFile(app: AppDriver, format: 'pdf' | 'musicxml') {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(app.t(`player.export.${format}.subtitle`)),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
