import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { getPracticeFile } from './practiceFiles';

export function playPreview(path: string, onEnd: () => void): () => void {
  let isStopped = false;
  // Deactivating the iOS audio session would silence a practice player that opens next.
  const player = createAudioPlayer(getPracticeFile(path).uri, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && onEnd());

  // The mode comes first, because the tuner leaves the iOS session without an output.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
    .then(() => {
      if (!isStopped) player.play();
    })
    // iOS refuses to activate the session during a phone call.
    .catch(onEnd);

  return () => {
    isStopped = true;
    player.pause();
    player.remove();
    player.release();
  };
}
