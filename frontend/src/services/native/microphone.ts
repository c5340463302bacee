import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { AudioManager } from 'react-native-audio-api';

import type { Microphone } from '../player';
import { deactivateAudioOutputs } from './audioOutput';
import { keepAwake } from './keepAwake';

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,

  async startCapture(onBuffer) {
    // A paused player runs until it has faded out. On iOS it would restart when the session's
    // category changes, restore the playback category, and so end the capture.
    await deactivateAudioOutputs();

    const allowSleep = keepAwake();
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
      allowSleep();
      // The stream leaves the iOS session inactive and record-only. Unless AudioManager knows that
      // it is inactive, it connects the next output before restoring the playback category.
      void AudioManager.setAudioSessionActivity(false);
    }

    try {
      await stream.start();
    } catch (error) {
      stopCapture();
      throw error;
    }
    return stopCapture;
  },
};
