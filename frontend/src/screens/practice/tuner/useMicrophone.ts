import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/context';

/** A phone call ends the capture without an event, so this long without a buffer is a failure. */
export const BUFFER_TIMEOUT_MS = 3000;

type MicrophoneStatus = 'starting' | 'listening' | 'denied' | 'failed';

/** Asks for permission when it is mounted, and captures audio while isEnabled. */
export function useMicrophone(
  isEnabled: boolean,
  onBuffer: (samples: Float32Array, sampleRate: number) => void,
) {
  const { microphone } = useServices().player;
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [captureStatus, setCaptureStatus] = useState<MicrophoneStatus>('starting');
  const [attemptCount, setAttemptCount] = useState(0);
  const handleBuffer = useEffectEvent(onBuffer);

  useEffect(() => {
    microphone.requestPermission().then(setIsGranted, () => setIsGranted(false));
    const subscription = AppState.addEventListener('change', (state) => {
      // The user may return from Settings. Requesting again here would loop on Android, where the
      // permission dialog also changes the app state.
      if (state === 'active') void microphone.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [microphone]);

  useEffect(() => {
    if (!isGranted || !isEnabled) return;
    const reportFailure = () => setCaptureStatus('failed');
    let timer = setTimeout(reportFailure, BUFFER_TIMEOUT_MS);
    const capture = microphone
      .startCapture((samples, sampleRate) => {
        clearTimeout(timer);
        timer = setTimeout(reportFailure, BUFFER_TIMEOUT_MS);
        setCaptureStatus('listening');
        handleBuffer(samples, sampleRate);
      })
      .catch(reportFailure);
    return () =>
      void capture.then((stopCapture) => {
        stopCapture?.();
        clearTimeout(timer);
      });
  }, [microphone, isGranted, isEnabled, attemptCount]);

  function retryCapture() {
    setCaptureStatus('starting');
    setAttemptCount(attemptCount + 1);
  }

  return { status: isGranted === false ? 'denied' : captureStatus, retryCapture };
}
