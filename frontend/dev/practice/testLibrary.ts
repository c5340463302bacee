import { OfflineAudioContext } from 'node-web-audio-api';

import { createLibraryStore } from '../../src/practice/library/libraryStore';
import { PCM_FULL_SCALE, type PcmSource, readPcm } from '../../src/practice/library/pcm';
import type { Track } from '../../src/practice/library/track';
import type { AnalysisServices } from '../../src/services/practice';
import { createMemoryFiles } from './memoryFiles';
import { loadNodeModel } from './nodeModels';
import { createWebAudioDecoder } from './webAudioDecoder';

/** A library with the real models, a real decoder and files in memory. */
export function createTestLibrary({ totalMemoryBytes = 4e9 } = {}) {
  const pickedBytes = new Map<string, Uint8Array>();
  const files = createMemoryFiles({ readPickedFile: async ({ uri }) => pickedBytes.get(uri)! });
  const services: AnalysisServices = {
    files,
    decoder: createWebAudioDecoder(files, OfflineAudioContext),
    loadModel: loadNodeModel,
    totalMemoryBytes,
  };
  const store = createLibraryStore(services);
  const getTrack = (trackId: string) => store.getState().tracks.find(({ id }) => id === trackId)!;

  return {
    services,
    store,
    getTrack,

    importBytes(name: string, bytes: Uint8Array): Promise<Track> {
      pickedBytes.set(name, bytes);
      return store.getState().importTrack({ name, uri: name });
    },

    async analyzeTrack(trackId: string): Promise<Track> {
      await store.getState().analyzeTrack(trackId);
      return getTrack(trackId);
    },

    readChannels(track: Track, source: PcmSource): [left: Float32Array, right: Float32Array] {
      const pcm = readPcm(files, track, source, 0, track.frameCount);
      const samples = new Float32Array(pcm).map((sample) => sample / PCM_FULL_SCALE);
      return [samples.subarray(0, track.frameCount), samples.subarray(track.frameCount)];
    },
  };
}
