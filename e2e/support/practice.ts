import { expect } from '@playwright/test';

import { encodeWav } from '../../frontend/dev/practice/encodeWav';
import { generateSong } from '../../frontend/dev/practice/generatedSong';
import { createTrack } from '../../frontend/dev/practice/syntheticTrack';
import type { Analysis } from '../../frontend/src/practice/chords/corrections';
import { PEAKS_PER_SEC } from '../../frontend/src/practice/library/peaks';
import type { AppDriver } from './AppDriver';

/** The browser runs the models on one WebAssembly thread. */
const ANALYSIS_TIMEOUT_MS = 200_000;

/** Returns a song at 120 BPM, two seconds a bar. */
export function createSongWav(barCount: number): Buffer {
  return encodeWav([generateSong(barCount).mixture]);
}

/** From the library, picks a file and waits until it is imported or refused. */
export async function importFile(app: AppDriver, name: string, buffer: Buffer): Promise<void> {
  const importButton = app.page.getByRole('button', { name: app.t('library.import') });
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), importButton.click()]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await expect(importButton).toBeEnabled();
}

/** From the library, imports "Star Ferry Nights". */
export async function addDemoSong(app: AppDriver): Promise<void> {
  await app.pressButton('Add the demo song');
  await expect(app.findText('Star Ferry Nights')).toBeVisible();
}

/** From the library, starts analysing the first track that needs it. */
export async function startAnalysis(app: AppDriver): Promise<void> {
  await app.pressButton(new RegExp(`^(${app.t('library.analyse')}|${app.t('library.restart')})$`));
}

export async function analyzeTrack(app: AppDriver): Promise<void> {
  await startAnalysis(app);
  const cancelButton = app.page.getByRole('button', { name: app.t('library.cancelAnalysis') });
  await expect(cancelButton).toHaveCount(0, { timeout: ANALYSIS_TIMEOUT_MS });
}

/** Restarts the app with analysed tracks that have a waveform and no audio. */
export async function restartWithTracks(
  app: AppDriver,
  analysesByTitle: Record<string, Analysis>,
): Promise<void> {
  for (const [index, [title, analysis]] of Object.entries(analysesByTitle).entries()) {
    const track = { ...createTrack(analysis), id: `stored-${index}`, title, sizeBytes: 50e6 };
    const peaks = Array.from(
      { length: track.durationSec * PEAKS_PER_SEC },
      (_, peakIndex) => 180 + 70 * Math.sin(peakIndex / 700) - 4 * (peakIndex % 25),
    );
    await app.page.evaluate(
      async ({ track, peaks }) => {
        const cache = await caches.open('practice');
        await cache.put(`/${track.id}/track.json`, Response.json({ version: 1, track }));
        await cache.put(`/${track.id}/peaks.u8`, new Response(Uint8Array.from(peaks)));
      },
      { track, peaks },
    );
  }
  await app.page.reload();
}

/** Restarts the app on a phone with 1 GB of memory. */
export async function restartWithLowMemory(app: AppDriver): Promise<void> {
  await app.page.addInitScript(() =>
    Object.defineProperty(navigator, 'deviceMemory', { value: 1 }),
  );
  await app.page.reload();
}
