import { canAnalyzeTrack } from '../../../practice/analysis/analyzeTrack';
import type { Track } from '../../../practice/library/track';
import { useServices } from '../../../services/context';
import { useLibrary } from '../../../store/libraryStore';

export function useAnalysis(track: Track) {
  const { totalMemoryBytes } = useServices().practice;
  const progress = useLibrary((library) => library.progressByTrackId[track.id]);
  const analyzeTrack = useLibrary((library) => library.analyzeTrack);
  const cancelAnalysis = useLibrary((library) => library.cancelAnalysis);

  return {
    progress,
    canStart: !progress && canAnalyzeTrack(track, totalMemoryBytes),
    startAnalysis: () => void analyzeTrack(track.id),
    cancelAnalysis: () => cancelAnalysis(track.id),
  };
}
