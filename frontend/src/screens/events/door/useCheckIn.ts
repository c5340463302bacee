import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { CheckInOutcome, CheckInRequest } from '../../../api/generated';
import { useCheckInMutation } from '../../../queries/venueEvents';
import { useServices } from '../../../services/context';
import { ScanTracker } from './ScanTracker';

export type CheckIn = ReturnType<typeof useCheckIn>;

type OutcomeListener = (outcome: CheckInOutcome) => void;

export function useCheckIn(eventId: string) {
  const { haptics } = useServices();
  const mutation = useCheckInMutation(eventId);
  const [tracker] = useState(() => new ScanTracker(randomUUID));

  function sendRequest(request: CheckInRequest | null | undefined, onOutcome?: OutcomeListener) {
    if (!request) {
      return;
    }
    Keyboard.dismiss();
    mutation.mutate(request, {
      onSuccess({ outcome }) {
        tracker.recordResponse(request.code);
        onOutcome?.(outcome);
        if (outcome === 'admitted') {
          haptics.playSuccess();
        } else {
          haptics.playError();
        }
      },
      onError: haptics.playError,
    });
  }

  return {
    result: mutation.data,
    error: mutation.error,
    pendingCode: mutation.isPending ? mutation.variables.code : undefined,
    checkCode: (code: string, onOutcome?: OutcomeListener) =>
      sendRequest(tracker.startScan(code), onOutcome),
    checkCameraCode: (code: string) => sendRequest(tracker.startCameraScan(code, Date.now())),
    retryScan: () => sendRequest(mutation.variables),
    dismissResult() {
      tracker.finishScan(Date.now());
      mutation.reset();
    },
  };
}
