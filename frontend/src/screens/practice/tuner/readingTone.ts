import type { Tone } from '../../../constants/theme';
import type { TunerReading } from '../../../practice/tuner/tunerState';

export function getReadingTone(reading: TunerReading | null): Tone {
  if (!reading) return 'neutral';
  return reading.isInTune ? 'success' : 'warning';
}
