import { expect, test } from '../support/fixtures';
import {
  dragControl,
  exportFile,
  openPlayerTab,
  playIntoMicrophone,
  pressBar,
  selectChip,
} from '../support/player';
import { analyzeTrack, createSongWav, importFile } from '../support/practice';

test.beforeEach(({ app }) => app.pressButton(app.t('auth.continueAsGuest')));

test('a guest practises a song, corrects a chord and exports it', async ({ app, page }) => {
  await importFile(app, '海旁 R&B.wav', createSongWav(12));
  await analyzeTrack(app);
  await app.pressButton(/^海旁 R&B/);

  await test.step('mutes the drums and loops bars 5–8 at another speed', async () => {
    await app.pressControl('switch', 'Mute Drums');
    await openPlayerTab(app, 'chords');
    await pressBar(app, 5);
    await app.pressControl('switch', 'Loop');
    await pressBar(app, 8);
    await openPlayerTab(app, 'mixer');
    await app.pressButton('Speed');
    await app.pressControl('radio', '0.75×');
    await app.pressButton('Increase');
    await app.pressButton('Close');
    await expect(app.findText('Bar 8 · Beat 1')).toBeVisible();
    await app.pressButton(/^Play$/);
    await expect(app.findText(/^Bar 5 · Beat/)).toBeVisible();
    await app.pressButton('Pause');
  });

  await test.step('drags a fader and the end of the loop', async () => {
    await dragControl(page.getByRole('slider', { name: 'Vocals' }), { x: 0, y: 200 });
    await expect(app.findText('0%')).toBeVisible();
    await dragControl(page.getByRole('slider', { name: 'To (B)' }), { x: -70, y: 0 });
    await expect(app.findText('Bars 5–7')).toBeVisible();
  });

  await test.step('corrects a chord', async () => {
    await openPlayerTab(app, 'chords');
    await app.pressButton('Edit chords');
    await pressBar(app, 6);
    await selectChip(app, 'Root', 'B');
    await selectChip(app, 'Type', 'm7b5');
    await app.pressButton('Save Bm7b5');
    await app.pressButton('Back');
    await expect(app.findText(/Loop bars 5–7/)).toBeVisible();
  });

  await test.step('resumes after a restart and exports offline', async () => {
    await page.reload();
    await app.pressButton('Continue practising');
    await expect(page.getByRole('switch', { name: 'Mute Drums' })).toBeChecked();
    await expect(app.findText('0.76×')).toBeVisible();
    await page.context().setOffline(true);
    await app.pressButton('Export sheet music');
    const { name, text } = await exportFile(app, 'musicxml');
    expect(name).toBe('海旁 R&B.musicxml');
    expect(text).toContain('<kind text="m7b5">half-diminished</kind>');
    expect((await exportFile(app, 'pdf')).text).toContain('<figcaption>Bm7b5</figcaption>');
  });
});

test('a track plays before it is analysed, and without the microphone', async ({ app }) => {
  await importFile(app, 'Sketch.wav', createSongWav(8));
  await app.pressButton(/^Sketch/);
  await openPlayerTab(app, 'tuner');
  await expect(app.findText('Open Settings')).toBeVisible();
  await app.pressButton('Back to mixer');

  await app.pressButton(/^Play$/);

  await expect(app.findText(/^0:0[2-9]$/)).toBeVisible();
});

test('the export sheet analyses a track that needs it', async ({ app }) => {
  await importFile(app, 'Sketch.wav', createSongWav(4));
  await app.pressButton(/^Sketch/);
  await app.pressButton('Export sheet music');

  await app.page.getByRole('dialog').getByRole('button', { name: 'Analyse' }).click();

  await expect(app.findText('PDF lead sheet')).toBeVisible({ timeout: 120_000 });
});

test('the tuner opens without a track and tells which way to tune', async ({ app }) => {
  await playIntoMicrophone(app, 109.24);
  await app.pressButton('Tuner');
  await expect(app.findText('12 cents flat. Tune up')).toBeVisible();

  await playIntoMicrophone(app, 110);

  await expect(app.findText('In tune')).toBeVisible();
});
