import { expect, test } from '../support/fixtures';
import {
  addDemoSong,
  analyzeTrack,
  createSongWav,
  importFile,
  restartWithLowMemory,
  startAnalysis,
} from '../support/practice';

test.beforeEach(async ({ app }) => {
  await app.pressButton('Continue as guest');
  await expect(app.findText('Import a track to start.')).toBeVisible();
});

test('a guest imports a wav file and gets tempo, chords and stems with no upload', async ({
  app,
  page,
}) => {
  const uploadUrls: string[] = [];
  page.on('request', (request) => request.method() !== 'GET' && uploadUrls.push(request.url()));

  await importFile(app, '觀塘海旁 Demo.WAV', createSongWav(6));
  await analyzeTrack(app);

  await expect(app.findText('觀塘海旁 Demo')).toBeVisible();
  await expect(app.findText('0:12 · 120 BPM · Chords · 4 stems')).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('with too little memory, beats and chords still arrive', async ({ app }) => {
  await restartWithLowMemory(app);
  await importFile(app, 'song.wav', createSongWav(6));

  await analyzeTrack(app);

  await expect(app.findText('Stem separation needs more memory')).toBeVisible();
  await expect(app.findText('0:12 · 120 BPM · Chords')).toBeVisible();
});

test('an analysis interrupted by closing the app can be restarted and cancelled', async ({
  app,
  page,
}) => {
  await addDemoSong(app);
  await startAnalysis(app);
  await page.getByRole('button', { name: /Separating stems [1-9]/ }).waitFor({ timeout: 120_000 });

  await page.reload();
  await expect(app.findText('Analysis was interrupted')).toBeVisible();
  await startAnalysis(app);
  await app.pressButton('Cancel analysis');

  await expect(page.getByRole('button', { name: 'Analyse', exact: true })).toBeVisible();
});

test('a damaged file is refused with its cause', async ({ app }) => {
  await importFile(app, 'song.mp3', Buffer.from('not audio'));

  await expect(app.findText(/^That file is damaged/)).toBeVisible();
  await expect(app.findText('Import a track to start.')).toBeVisible();
});

test('a track can be renamed, then deleted', async ({ app }) => {
  await importFile(app, 'take 1.wav', createSongWav(1));

  await app.pressButton('Options for take 1');
  await app.pressButton('Rename');
  await app.fillField('Track name', ' 尾班小巴 ');
  await app.pressButton('Save');
  await app.pressButton('Options for 尾班小巴');
  await app.pressButton('Delete');
  await expect(app.findText('Delete this track?')).toBeVisible();
  await app.pressButton('Delete');

  await expect(app.findText('Import a track to start.')).toBeVisible();
});

test('a guest who signs in keeps their tracks', async ({ app }) => {
  await importFile(app, 'take 1.wav', createSongWav(1));

  await app.openTab('discover');
  await app.pressButton(app.t('auth.signIn'));
  await app.pressButton('Client');
  await expect(app.findText('Musicians')).toBeVisible();
  await app.openTab('practice');

  await expect(app.findText('take 1')).toBeVisible();
});
