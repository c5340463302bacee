import { expect, test } from '../support/fixtures';
import { dragControl, openPlayerTab, playIntoMicrophone, pressBar } from '../support/player';
import {
  addDemoSong,
  createSongWav,
  importFile,
  restartWithLowMemory,
  startAnalysis,
} from '../support/practice';

test('player screens', async ({ app, page }) => {
  test.slow();
  const { t } = app;
  async function captureSheet(buttonName: string, name: string) {
    await app.pressButton(buttonName);
    await app.captureScreenshot(name);
    await app.pressButton(t('common.close'));
  }

  await app.pressButton(t('auth.continueAsGuest'));
  await addDemoSong(app);
  await app.pressButton(/^Star Ferry Nights/);
  await app.captureScreenshot('player-not-analysed');
  await captureSheet(t('player.export.title'), 'player-export-empty');
  await startAnalysis(app);
  await expect(app.findText(t('library.stage.stems'))).toBeVisible({ timeout: 200_000 });
  await app.captureScreenshot('player-analysing');
  const otherFader = page.getByRole('slider', { name: t('player.stems.other') });
  await expect(otherFader).toBeVisible({ timeout: 300_000 });

  await dragControl(otherFader, { x: 0, y: 72 });
  await dragControl(page.getByRole('slider', { name: t('player.stems.vocals') }), { x: 0, y: 20 });
  await app.pressControl('switch', t('player.muteStem', { stem: t('player.stems.drums') }));
  await app.pressControl('switch', t('player.metronome.title'));
  await app.captureScreenshot('player-start');
  await openPlayerTab(app, 'chords');
  await pressBar(app, 5);
  await app.pressControl('switch', t('player.loop.title'));
  await pressBar(app, 6);
  await app.captureScreenshot('player-chords-guitar');
  await captureSheet(t('player.chords.transpose'), 'player-transpose');
  for (const instrument of ['piano', 'bass'] as const) {
    await app.pressControl('radio', t(`player.instruments.${instrument}`));
    await app.captureScreenshot(`player-chords-${instrument}`);
  }
  await app.pressButton(t('player.edit.start'));
  await captureSheet(`${t('player.bar', { first: 6 })} ·`, 'player-edit-chord');

  await openPlayerTab(app, 'mixer');
  await app.pressButton(new RegExp(`^${t('player.play')}$`));
  await app.captureScreenshot('player-mixer');
  await app.pressButton(t('player.pause'));
  await captureSheet(t('player.speed.title'), 'player-speed');
  await captureSheet(t('player.loop.options'), 'player-loop');
  await captureSheet(t('player.metronome.options'), 'player-metronome');
  await captureSheet(t('player.grid.title'), 'player-beat');
  await captureSheet(t('player.export.title'), 'player-export');

  await openPlayerTab(app, 'tuner');
  await expect(app.findText(t('tuner.deniedTitle'))).toBeVisible();
  await app.captureScreenshot('player-tuner-denied');
  await app.pressButton(t('tuner.backToMixer'));
  await playIntoMicrophone(app, 109.24);
  await openPlayerTab(app, 'tuner');
  await expect(app.findText(t('tuner.flat', { cents: 12 }))).toBeVisible();
  await app.captureScreenshot('player-tuner');
});

test('player without memory for stems', async ({ app }) => {
  await app.pressButton(app.t('auth.continueAsGuest'));
  await restartWithLowMemory(app);
  await importFile(app, '觀塘海旁 Demo 3.wav', createSongWav(8));
  await app.pressButton(/^觀塘海旁/);
  await startAnalysis(app);
  await expect(app.findText(app.t('library.problem.needsMemory'))).toBeVisible({
    timeout: 120_000,
  });
  await app.captureScreenshot('player-needs-memory');
});

test('tuner screens', async ({ app, page }) => {
  const { t } = app;
  await app.pressButton(t('auth.continueAsGuest'));
  await playIntoMicrophone(app, 0);
  await app.pressButton(t('library.tuner'));
  await app.captureScreenshot('tuner-listening');
  await playIntoMicrophone(app, 82.41);
  await expect(page.getByRole('checkbox', { name: t('tuner.inTune') })).toBeVisible();
  await app.captureScreenshot('tuner-in-tune');
  await playIntoMicrophone(app, 109.24);
  await app.captureScreenshot('tuner-flat');
  await playIntoMicrophone(app, 447);
  await app.pressButton(t('tuner.tunings.guitar'));
  await app.pressControl('radio', t('tuner.tunings.violin'));
  await app.captureScreenshot('tuner-violin-sharp');
  await app.pressButton(t('tuner.tunings.violin'));
  await app.pressControl('radio', t('tuner.tunings.chromatic'));
  await playIntoMicrophone(app, 370);
  await app.captureScreenshot('tuner-chromatic');
});
