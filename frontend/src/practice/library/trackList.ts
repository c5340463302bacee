import { normalizeWidth } from '../../utils/text';
import type { Track } from './track';

const getLastUsedAt = (track: Track) => track.practisedAt ?? track.importedAt;

const COMPARATORS = {
  recent: (first: Track, second: Track) => getLastUsedAt(second) - getLastUsedAt(first),
  title: (first: Track, second: Track) => first.title.localeCompare(second.title),
  size: (first: Track, second: Track) => second.sizeBytes - first.sizeBytes,
};

export type TrackOrder = keyof typeof COMPARATORS;
export const TRACK_ORDERS = Object.keys(COMPARATORS) as TrackOrder[];

const foldText = (text: string) => normalizeWidth(text).toLowerCase();

export function listTracks(tracks: Track[], searchText: string, order: TrackOrder): Track[] {
  return tracks
    .filter(({ title }) => foldText(title).includes(foldText(searchText)))
    .sort(COMPARATORS[order]);
}

export function findLastPractisedTrack(tracks: Track[]): Track | undefined {
  return tracks.filter(({ practisedAt }) => practisedAt !== null).sort(COMPARATORS.recent)[0];
}
