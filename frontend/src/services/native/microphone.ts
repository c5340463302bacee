import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Microphone } from '../player';

const KEEP_AWAKE_TAG = 'microphone';

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,

  async startCapture(onBuffer) {
    const stream = new AudioModule.AudioStream({
      sampleRate: 48_000,
      channels: 1,
      encoding: 'float32',
    });
    // The hardware may deliver another sample rate than the requested one.
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onBuffer(new Float32Array(data), sampleRate),
    );

    function stopCapture() {
      subscription.remove();
      stream.stop();
      stream.release();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    }

    try {
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      await stream.start();
    } catch (error) {
      stopCapture();
      throw error;
    }
    return stopCapture;
  },
};
