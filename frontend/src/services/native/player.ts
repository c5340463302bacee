import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PlayerServices } from '../player';
import { openAudioOutput } from './audioOutput';
import { microphone } from './microphone';

/** In points. iOS reads the margins from here, and Android from the page's CSS. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Paths.join leaves brackets unescaped, and Android rejects the URI of `Song [Live].pdf`. */
function getCacheFile(fileName: string): File {
  return new File(`${Paths.cache.uri}${encodeURIComponent(fileName)}`);
}

export const playerServices: PlayerServices = {
  openAudioOutput,
  microphone,

  async shareText(fileName, mimeType, text) {
    const file = getCacheFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
