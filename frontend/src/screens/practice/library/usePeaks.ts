import { useMemo } from 'react';

import { readPeaks } from '../../../practice/library/peaks';
import type { Track } from '../../../practice/library/track';
import { useServices } from '../../../services/context';

export function usePeaks({ id, frameCount }: Track): Uint8Array {
  const { files } = useServices().practice;
  return useMemo(() => readPeaks(files, { id, frameCount }), [files, id, frameCount]);
}
