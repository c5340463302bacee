import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { totalMemory } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as onnxRuntime from 'onnxruntime-react-native';
import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { PracticeServices } from '../practice';
import { createModelSession, wrapAudioBuffer } from '../practiceAdapters';
import { pickAudioFile } from './audioPicker';
import { MODEL_ASSETS } from './modelAssets';
import { getPracticeFile, practiceFiles } from './practiceFiles';

const KEEP_AWAKE_TAG = 'analysis';

export const practiceServices: PracticeServices = {
  files: practiceFiles,

  decoder: {
    probeDurationSec: (path) =>
      getAudioDuration(getPracticeFile(path).uri).then(
        (durationSec) => durationSec || null,
        () => null,
      ),
    decodeFile: async (path, sampleRate) =>
      wrapAudioBuffer(await decodeAudioData(getPracticeFile(path).uri, sampleRate)),
  },

  async loadModel(name) {
    // In a release build this resolves to the bundled file and uses no network.
    const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
    return createModelSession(onnxRuntime, name, decodeURI(localUri!));
  },

  keepAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },

  pickAudioFile,

  playPreview(path, onEnd) {
    void setAudioModeAsync({ playsInSilentMode: true });
    // Deactivating the iOS audio session would silence a practice player that opens next.
    const player = createAudioPlayer(getPracticeFile(path).uri, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && onEnd());
    player.play();
    return () => {
      player.pause();
      player.remove();
      player.release();
    };
  },

  totalMemoryBytes: totalMemory ?? Infinity,
};
