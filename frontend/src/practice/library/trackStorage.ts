import { z } from 'zod';

import type { PracticeFiles } from '../../services/practice';
import { removeStems } from './pcm';
import { ANALYSIS_STAGES, type Track, trackSchema } from './track';

/** Covers track.json and the PCM and peak files beside it. */
const FORMAT_VERSION = 1;

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), track: trackSchema });

function getRecordPath(trackId: string): string {
  return `${trackId}/track.json`;
}

export function saveTrack(files: PracticeFiles, track: Track): void {
  files.writeText(getRecordPath(track.id), JSON.stringify({ version: FORMAT_VERSION, track }));
}

export interface StoredTracks {
  tracks: Track[];
  /** Damaged, or written by a newer version of the app. Their files are left untouched. */
  unreadableTrackIds: string[];
}

/** Also removes each directory without a record, which an interrupted import leaves behind. */
export function loadTracks(files: PracticeFiles): StoredTracks {
  const stored: StoredTracks = { tracks: [], unreadableTrackIds: [] };
  for (const trackId of files.listDirectories()) {
    try {
      const text = files.readText(getRecordPath(trackId));
      if (text === null) files.removePath(trackId);
      else stored.tracks.push(recoverTrack(files, recordSchema.parse(JSON.parse(text)).track));
    } catch {
      stored.unreadableTrackIds.push(trackId);
    }
  }
  return stored;
}

/** Marks a running stage as interrupted. Partial stems, which sizeBytes omits, are removed. */
function recoverTrack(files: PracticeFiles, track: Track): Track {
  const stage = ANALYSIS_STAGES.find((name) => track.stages[name] === 'running');
  if (stage === 'stems') removeStems(files, track.id);
  return stage ? { ...track, stages: { ...track.stages, [stage]: 'interrupted' } } : track;
}
