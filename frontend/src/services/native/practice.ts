import { Asset } from 'expo-asset';
import { totalMemory } from 'expo-device';
import * as onnxRuntime from 'onnxruntime-react-native';
import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import type { PracticeServices } from '../practice';
import { createModelSession, wrapAudioBuffer } from '../practiceAdapters';
import { pickAudioFile } from './audioPicker';
import { playPreview } from './audioPreview';
import { keepAwake } from './keepAwake';
import { MODEL_ASSETS } from './modelAssets';
import { getPracticeFile, practiceFiles } from './practiceFiles';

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

  keepAwake,
  pickAudioFile,
  playPreview,
  totalMemoryBytes: totalMemory ?? Infinity,
};
