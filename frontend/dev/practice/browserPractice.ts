import { Asset } from 'expo-asset';
import type * as OnnxRuntime from 'onnxruntime-web';

import { pickAudioFile } from '../../src/services/native/audioPicker';
import { MODEL_ASSETS } from '../../src/services/native/modelAssets';
import type { PracticeServices } from '../../src/services/practice';
import { createModelSession } from '../../src/services/practiceAdapters';
import { browserFiles as files } from './browserFiles';
import { createWebAudioDecoder } from './webAudioDecoder';

declare const ort: typeof OnnxRuntime | undefined;

/** metro.config.js serves these files. */
async function loadOnnxRuntime(): Promise<typeof OnnxRuntime> {
  if (typeof ort === 'undefined') {
    await new Promise((onload, onerror) => {
      const attributes = { src: '/onnxruntime/ort.wasm.min.js', onload, onerror };
      document.head.append(Object.assign(document.createElement('script'), attributes));
    });
  }
  return ort!;
}

export const browserPracticeServices: PracticeServices = {
  files,
  decoder: createWebAudioDecoder(files, OfflineAudioContext),
  async loadModel(name) {
    const onnxRuntime = await loadOnnxRuntime();
    const session = await createModelSession(
      onnxRuntime,
      name,
      Asset.fromModule(MODEL_ASSETS[name]).uri,
    );
    return {
      ...session,
      // WebAssembly runs on the page's thread, which must render and take input between chunks.
      run: (feeds) =>
        new Promise((resolve) => setTimeout(resolve, 20)).then(() => session.run(feeds)),
    };
  },
  pickAudioFile,
  playPreview(path, onEnd) {
    const url = URL.createObjectURL(new Blob([files.readBytes(path, 0, Infinity)]));
    const audio = new Audio(url);
    audio.onended = onEnd;
    audio.autoplay = true;
    return () => {
      audio.pause();
      URL.revokeObjectURL(url);
    };
  },
  // Only Chromium reports deviceMemory, in gigabytes.
  totalMemoryBytes: ((navigator as { deviceMemory?: number }).deviceMemory ?? Infinity) * 1e9,
};
