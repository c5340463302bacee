import type { Route } from '@playwright/test';

import { createAnalysis } from '../../frontend/dev/practice/syntheticTrack';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { dragControl, openPlayerTab, playIntoMicrophone, pressBar } from '../support/player';
import {
  addDemoSong,
  createSongWav,
  importFile,
  restartWithLowMemory,
  restartWithTracks,
  startAnalysis,
} from '../support/practice';

const BALLAD_BARS = [
  'Abmaj7 Bb/Ab',
  'Gm7 Cm7',
  'Fm7 Gm7 Abmaj7 Bbsus4',
  'Eb',
  'Dm7b5 G7/B',
  'Cm7/Bb',
  'Am7b5/Eb Abm6',
  'Bbsus4 Bb7',
];
const BALLAD = createAnalysis({
  bpm: 72,
  key: 'Eb major',
  bars: Array(14).fill(BALLAD_BARS).flat(),
});

async function captureSheet(app: AppDriver, buttonName: string, name: string) {
  await app.pressButton(buttonName);
  await app.captureScreenshot(name);
  await app.pressButton(app.t('common.close'));
}

test('player screens', async ({ app, page }) => {
  test.slow();
  const { t } = app;
  await app.pressButton(t('auth.continueAsGuest'));
  await addDemoSong(app);
  await app.pressButton(/^Star Ferry Nights/);
  await app.captureScreenshot('player-not-analysed');
  await captureSheet(app, t('player.export.title'), 'player-export-not-analysed');
  await openPlayerTab(app, 'chords');
  // The analysis waits for its model until the route continues.
  const modelRoute = new Promise<Route>((resolve) => void page.route(/music.*\.onnx/, resolve));
  await startAnalysis(app);
  await app.captureScreenshot('player-chords-analysing');
  await (await modelRoute).continue();
  await openPlayerTab(app, 'mixer');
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
  await captureSheet(app, t('player.chords.transpose'), 'player-transpose');
  for (const instrument of ['piano', 'bass'] as const) {
    await app.pressControl('radio', t(`player.instruments.${instrument}`));
    await app.captureScreenshot(`player-chords-${instrument}`);
  }
  await app.pressButton(t('player.edit.start'));
  await captureSheet(app, `${t('player.bar', { first: 6 })} ·`, 'player-edit-chord');

  await openPlayerTab(app, 'mixer');
  await app.pressButton(new RegExp(`^${t('player.play')}$`));
  await app.captureScreenshot('player-mixer');
  await app.pressButton(t('player.pause'));
  await captureSheet(app, t('player.speed.title'), 'player-speed');
  await captureSheet(app, t('player.loop.options'), 'player-loop');
  await captureSheet(app, t('player.metronome.options'), 'player-metronome');
  await captureSheet(app, t('player.grid.title'), 'player-beat');
  await captureSheet(app, t('player.export.title'), 'player-export');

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

test('player with long chord names', async ({ app, page }) => {
  const { t } = app;
  await app.pressButton(t('auth.continueAsGuest'));
  await restartWithTracks(app, { '深水埗的黃昏（2026 年現場錄音・鋼琴伴奏版）': BALLAD });
  await app.pressButton(/^深水埗/);
  await app.pressControl('switch', t('player.loop.title'));
  await app.pressControl('switch', t('player.soloStem', { stem: t('player.stems.bass') }));
  await app.captureScreenshot('player-ballad-mixer');
  await openPlayerTab(app, 'chords');
  await app.pressButton(t('player.edit.start'));
  await app.captureScreenshot('player-ballad-editing');

  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('ENOSPC');
    };
  });
  await app.pressButton(t('player.export.title'));
  await captureSheet(app, t('player.export.pdf.subtitle'), 'player-export-failed');

  await page.setViewportSize({ ...page.viewportSize()!, height: 720 });
  await app.pressButton(t('common.done'));
  await pressBar(app, 7);
  await app.captureScreenshot('player-short-chords');
  await openPlayerTab(app, 'mixer');
  await app.captureScreenshot('player-short-mixer');
});

test('player without beats or chords', async ({ app }) => {
  const silence = { ...createAnalysis({}), durationSec: 42, bpm: null, key: null };
  await app.pressButton(app.t('auth.continueAsGuest'));
  await restartWithTracks(app, { 'Voice memo': silence });
  await app.pressButton(/^Voice memo/);
  await app.pressControl('switch', app.t('player.loop.title'));
  await app.captureScreenshot('player-no-beat');
  await openPlayerTab(app, 'chords');
  await app.captureScreenshot('player-no-chords');
  await captureSheet(app, app.t('player.export.title'), 'player-export-empty');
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
  await captureSheet(app, t('tuner.referenceValue', { frequency: 440 }), 'tuner-reference');
  await app.pressButton(t('tuner.tunings.guitar'));
  await app.captureScreenshot('tuner-instruments');
  await app.pressControl('radio', t('tuner.tunings.violin'));
  await app.captureScreenshot('tuner-violin-sharp');
  await app.pressButton(t('tuner.tunings.violin'));
  await app.pressControl('radio', t('tuner.tunings.chromatic'));
  await playIntoMicrophone(app, 370);
  await app.captureScreenshot('tuner-chromatic');
});
