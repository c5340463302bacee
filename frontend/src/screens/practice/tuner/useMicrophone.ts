import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/context';

type MicrophoneStatus = 'starting' | 'listening' | 'denied' | 'failed';

/** Captures audio while it is mounted and the app is in the foreground. */
export function useMicrophone(onBuffer: (samples: Float32Array, sampleRate: number) => void) {
  const { microphone } = useServices().player;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [isInBackground, setIsInBackground] = useState(false);
  const [captureStatus, setCaptureStatus] = useState<MicrophoneStatus>('starting');
  const [attemptCount, setAttemptCount] = useState(0);
  const handleBuffer = useEffectEvent(onBuffer);

  useEffect(() => {
    microphone.requestPermission().then(setIsGranted, () => setIsGranted(false));
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInBackground(state === 'background');
      // The user may return from Settings. Requesting again here would loop on Android, where the
      // permission dialog also changes the app state.
      if (state === 'active') void microphone.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [microphone]);

  useEffect(() => {
    if (!isGranted || isInBackground) return;
    const capture = microphone
      .startCapture((...buffer) => handleBuffer(...buffer))
      .catch(() => null);
    void capture.then((stopCapture) => setCaptureStatus(stopCapture ? 'listening' : 'failed'));
    return () => void capture.then((stopCapture) => stopCapture?.());
  }, [microphone, isGranted, isInBackground, attemptCount]);

  return {
    status: isGranted === false ? 'denied' : captureStatus,
    retryCapture: () => setAttemptCount(attemptCount + 1),
  };
}
