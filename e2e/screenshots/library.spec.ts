import { encodeWav } from '../../frontend/dev/practice/encodeWav';
import { createAnalysis } from '../../frontend/dev/practice/syntheticTrack';
import { expect, test } from '../support/fixtures';
import {
  addDemoSong,
  analyzeTrack,
  createSongWav,
  importFile,
  restartWithLowMemory,
  restartWithTracks,
  startAnalysis,
} from '../support/practice';

test('practice library screens', async ({ app, page }) => {
  const { t } = app;
  await app.pressButton(t('auth.continueAsGuest'));
  await expect(app.findText(t('library.emptyTitle'))).toBeVisible();
  await app.captureScreenshot('library-empty');
  await importFile(app, 'lesson.ogg', Buffer.from('OggS'));
  await app.captureScreenshot('library-unsupported');

  await importFile(app, '尾班小巴 (Piano).wav', createSongWav(4));
  await importFile(app, 'Typhoon Signal Blues.wav', createSongWav(6));
  await analyzeTrack(app);
  await app.pressButton(/^Typhoon Signal Blues/);
  await app.pressButton(t('common.back'));
  await addDemoSong(app);
  await startAnalysis(app);
  const separating = new RegExp(`${t('library.stage.stems')} [1-9]\\d`);
  await page.getByRole('button', { name: separating }).waitFor({ timeout: 120_000 });
  await app.captureScreenshot('library');

  await page.evaluate(async () => {
    const cache = await caches.open('practice');
    await cache.put('/newer/track.json', new Response('{"version": 2}'));
  });
  await restartWithLowMemory(app);
  await app.pressButton(new RegExp(`^${t('library.analyse')}$`));
  await expect(app.findText(t('library.problem.needsMemory'))).toBeVisible();
  await app.captureScreenshot('library-problems');

  const openOptions = () =>
    app.pressButton(t('library.optionsFor', { title: 'Typhoon Signal Blues' }));
  await openOptions();
  await app.pressButton(t('library.preview'));
  await app.captureScreenshot('library-options');
  await app.pressButton(t('library.rename'));
  await app.captureScreenshot('library-rename');
  await app.pressButton(t('common.cancel'));
  await openOptions();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await app.captureScreenshot('library-delete');
});

test('a large library', async ({ app, page }) => {
  const { t } = app;
  const titles = [
    '深水埗的黃昏（2026 年校際音樂節決賽現場錄音・鋼琴伴奏版）',
    'Typhoon Signal Blues',
    ...[1, 2, 3, 4, 5, 6].map((number) => `Rehearsal ${number}`),
  ];
  const analysis = createAnalysis({ barCount: 96, bars: ['C'] });
  await app.pressButton(t('auth.continueAsGuest'));
  await restartWithTracks(app, Object.fromEntries(titles.map((title) => [title, analysis])));
  await app.pressButton(/^深水埗/);
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('library-large');

  await app.pressButton(t('library.order.recent'));
  await app.captureScreenshot('library-sort');
  await app.pressControl('radio', t('library.order.title'));
  await page.getByPlaceholder(t('library.searchPlaceholder')).fill('waltz');
  await app.captureScreenshot('library-no-matches');

  const sampleRate = 3000;
  await importFile(
    app,
    'concert.wav',
    encodeWav([new Float32Array(16 * 60 * sampleRate)], sampleRate),
  );
  await expect(app.findText(t('library.importError.tooLong'))).toBeVisible();
  await app.captureScreenshot('library-too-long');
});
