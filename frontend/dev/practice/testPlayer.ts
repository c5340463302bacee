import { OfflineAudioContext } from 'node-web-audio-api';

import type { Analysis } from '../../src/practice/chords/corrections';
import { PCM_SAMPLE_RATE, type PcmSource } from '../../src/practice/library/pcm';
import { createPlan } from '../../src/practice/playback/playerConfiguration';
import { calculateLevels } from '../../src/practice/playback/playerSettings';
import { createPlayerStore } from '../../src/practice/playback/playerStore';
import type { TransportServices } from '../../src/practice/playback/Transport';
import type { PlaybackContext } from '../../src/services/player';
import { createMemoryFiles } from './memoryFiles';
import { loadNodeModel } from './nodeModels';
import { type Signal, writeSyntheticTrack } from './syntheticTrack';

export type TestPlayer = ReturnType<typeof createTestPlayer>;

/** Returns a context that creates real nodes and buffers, and never renders them. */
export function createSilentContext(getCurrentTime: () => number): PlaybackContext {
  const context = new OfflineAudioContext(2, 1, PCM_SAMPLE_RATE);
  return Object.defineProperty(context, 'currentTime', { get: getCurrentTime });
}

/** The app's player store on a synthetic track, with an audio device that the test controls. */
export function createTestPlayer(
  analysis: Analysis,
  signals: Partial<Record<PcmSource, Signal>> = {},
) {
  const files = createMemoryFiles({ readPickedFile: async () => new Uint8Array() });
  const device = { currentTime: 0, isActive: false, emitInterruption() {} };
  const errorCodes: string[] = [];
  const services: TransportServices = {
    files,
    loadModel: loadNodeModel,
    openAudioOutput(_, onInterruption) {
      device.emitInterruption = onInterruption;
      const setActive = async (isActive: boolean) => void (device.isActive = isActive);
      return {
        context: createSilentContext(() => device.currentTime),
        activate: () => setActive(true),
        deactivate: () => setActive(false),
        close: () => setActive(false),
      };
    },
  };

  let track = writeSyntheticTrack(files, analysis, signals);
  const openStore = () =>
    createPlayerStore(services, track, {
      saveResumePoint: (resumePoint) => (track = { ...track, resumePoint }),
      onError: (code) => errorCodes.push(code),
    });
  let store = openStore();

  return {
    files,
    device,
    errorCodes,
    getState: () => store.getState(),

    /** Returns what the store gives the scheduler, for renderPlayback. */
    getPlayback() {
      const state = store.getState();
      return { files, plan: createPlan(state), levels: calculateLevels(state.settings) };
    },

    reopenPlayer() {
      store.getState().closePlayer();
      store = openStore();
    },
  };
}
