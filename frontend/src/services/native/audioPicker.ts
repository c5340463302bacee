import { getDocumentAsync } from 'expo-document-picker';

import type { PickedAudioFile } from '../practice';

/** Offers all audio, because file providers disagree on the MIME types of FLAC, WAV and M4A. */
export async function pickAudioFile(): Promise<PickedAudioFile | null> {
  const { assets } = await getDocumentAsync({ type: 'audio/*', base64: false });
  return assets?.[0] ?? null;
}
