import type { TFunction } from 'i18next';

import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import type { Track } from '../../../practice/library/track';
import { joinDetails } from '../../../utils/text';

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatSize(sizeBytes: number): string {
  const megabytes = Math.ceil(sizeBytes / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(sizeBytes / 1e9).toFixed(1)} GB`;
}

export function formatBpm(t: TFunction, bpm: number): string {
  return t('library.bpm', { bpm: Math.round(bpm) });
}

function describeTempo(t: TFunction, track: Track): string | null {
  const bpm = track.resumePoint.bpm ?? track.bpm;
  return bpm === null ? null : formatBpm(t, bpm);
}

export function describeTrack(t: TFunction, track: Track): string {
  return joinDetails(
    formatMinutesAndSeconds(track.durationSec),
    track.stages.music === 'none' && t('library.notAnalysed'),
    describeTempo(t, track),
    track.chords.length > 0 && t('library.chords'),
    track.stages.stems === 'done' && t('library.stems'),
  );
}

export function describeResumePoint(t: TFunction, track: Track): string {
  const { loopBars, positionSec } = track.resumePoint;
  const position = loopBars
    ? t(loopBars.first === loopBars.last ? 'library.loopBar' : 'library.loopBars', loopBars)
    : formatMinutesAndSeconds(positionSec);
  return joinDetails(describeTempo(t, track), position);
}
