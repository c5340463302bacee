import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/context';

/** Asks on mount and checks again on return from Settings. Undefined until the user has answered. */
export function useCameraPermission(): boolean | undefined {
  const { scanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    scanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        scanner.checkPermission().then(setIsGranted);
      }
    });
    return () => subscription.remove();
  }, [scanner]);

  return isGranted;
}
