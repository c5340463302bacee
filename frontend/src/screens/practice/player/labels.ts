import type { TFunction } from 'i18next';

import type { Chart } from '../../../practice/chords/chart';
import { parseKey } from '../../../practice/chords/chordNames';
import { joinDetails } from '../../../utils/text';
import { formatBpm } from '../library/labels';

export function formatKey(t: TFunction, key: string): string {
  const { tonic, mode } = parseKey(key);
  return t(`player.key.${mode}`, { tonic });
}

export function describeMusic(
  t: TFunction,
  { bpm, beatsPerBar }: Chart,
  key: string | null,
): string {
  return joinDetails(
    bpm !== null && formatBpm(t, bpm),
    bpm !== null && `${beatsPerBar}/4`,
    key !== null && formatKey(t, key),
  );
}

export function formatSpeed(speedPercent: number): string {
  return `${(speedPercent / 100).toFixed(speedPercent % 10 === 0 ? 1 : 2)}×`;
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

export function formatVolume(volume: number): string {
  return `${Math.round(100 * volume)}%`;
}
