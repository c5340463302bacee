import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioOutput } from '../player';

const KEEP_AWAKE_TAG = 'playback';
const DEVICE_POLL_INTERVAL_MS = 200;

export function openAudioOutput(sampleRate: number, onInterruption: () => void): AudioOutput {
  const context = new AudioContext({ sampleRate });
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onInterruption();
  });
  let unsubscribeFromRemoval: (() => void) | undefined;

  async function acquireFocus() {
    if (unsubscribeFromRemoval) return;
    unsubscribeFromRemoval = subscribeToOutputRemoval(onInterruption);
    // On Android, this call is what requests the audio focus.
    AudioManager.observeAudioInterruptions(true);
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosNotifyOthersOnDeactivation: false,
    });
    // The tuner leaves the iOS session inactive and record-only, while AudioManager still has it
    // cached as active. Deactivating clears the cache, so that activating restores the category.
    await AudioManager.setAudioSessionActivity(false);
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  async function releaseFocus() {
    if (!unsubscribeFromRemoval) return;
    unsubscribeFromRemoval();
    unsubscribeFromRemoval = undefined;
    AudioManager.observeAudioInterruptions(false);
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  }

  return {
    context,

    async activate() {
      await acquireFocus();
      await AudioManager.setAudioSessionActivity(true);
      await context.resume();
    },

    async deactivate() {
      await Promise.all([releaseFocus(), context.suspend()]);
    },

    async close() {
      interruptions.remove();
      await Promise.all([releaseFocus(), context.close()]);
    },
  };
}

function subscribeToOutputRemoval(listener: () => void): () => void {
  if (Platform.OS === 'ios') {
    const subscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener();
    });
    return () => subscription.remove();
  }

  // react-native-audio-api emits no routeChange event on Android.
  let previousCount = 0;
  const timer = setInterval(async () => {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    if (availableOutputs.length < previousCount) listener();
    previousCount = availableOutputs.length;
  }, DEVICE_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
