import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioOutput } from '../player';
import { keepAwake } from './keepAwake';

const DEVICE_POLL_INTERVAL_MS = 200;

const openOutputs = new Set<AudioOutput>();

export function openAudioOutput(sampleRate: number, onInterruption: () => void): AudioOutput {
  const context = new AudioContext({ sampleRate });
  let releaseFocus: (() => void) | undefined;

  function releaseFocusIfHeld() {
    releaseFocus?.();
    releaseFocus = undefined;
  }

  const output: AudioOutput = {
    context,

    // On iOS, resuming also activates the audio session in the playback category.
    activate() {
      releaseFocus ??= acquireFocus(onInterruption);
      return context.resume();
    },

    deactivate() {
      releaseFocusIfHeld();
      return context.suspend();
    },

    close() {
      openOutputs.delete(output);
      releaseFocusIfHeld();
      return context.close();
    },
  };
  openOutputs.add(output);
  return output;
}

export async function deactivateAudioOutputs(): Promise<void> {
  await Promise.all([...openOutputs].map((output) => output.deactivate()));
}

/** Returns the function that releases the focus. */
function acquireFocus(onInterruption: () => void): () => void {
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onInterruption();
  });
  const unsubscribeFromRemoval = subscribeToOutputRemoval(onInterruption);
  const allowSleep = keepAwake();
  // On Android, this call is what requests the audio focus.
  AudioManager.observeAudioInterruptions(true);

  return () => {
    AudioManager.observeAudioInterruptions(false);
    allowSleep();
    unsubscribeFromRemoval();
    subscription.remove();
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
