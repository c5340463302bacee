import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedAudioFile, AnalysisServices } from '../../services/practice';
import { type AnalysisProgress, analyzeTrack } from '../analysis/analyzeTrack';
import { importTrack } from './importTrack';
import { normalizeTitle, type ResumePoint, type Track } from './track';
import { loadTracks, saveTrack, type StoredTracks } from './trackStorage';

export interface LibraryState extends StoredTracks {
  /** Has a value while the track's analysis is queued or running. */
  progressByTrackId: Record<string, AnalysisProgress | undefined>;
  /** classifyError names the cause of a rejection. */
  importTrack(file: PickedAudioFile): Promise<Track>;
  /** Queues every stage that is not done. It never rejects: outcomes are in Track.stages. */
  analyzeTrack(trackId: string): Promise<void>;
  /** Keeps the stages that have finished. */
  cancelAnalysis(trackId: string): void;
  renameTrack(trackId: string, title: string): void;
  /** Also makes the track the one that the library offers to continue. */
  saveResumePoint(trackId: string, resumePoint: ResumePoint): void;
  /** Removes the track's whole directory. It also accepts one of unreadableTrackIds. */
  deleteTrack(trackId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

/** Create one store per PracticeFiles: loading treats unfinished work as interrupted. */
export function createLibraryStore(services: AnalysisServices): LibraryStore {
  const { files } = services;
  const controllers = new Map<string, AbortController>();
  // Analyses run one at a time, so that only one large model is in memory.
  let queueTail = Promise.resolve();
  let activeJob: { trackId: string; completion: Promise<void> } | undefined;

  return createStore<LibraryState>()((set, get) => {
    const findTrack = (trackId: string) => get().tracks.find(({ id }) => id === trackId);

    function replaceTrack(track: Track) {
      set({ tracks: get().tracks.map((other) => (other.id === track.id ? track : other)) });
    }

    function updateTrack(trackId: string, changes: Partial<Track>) {
      const track = findTrack(trackId);
      if (!track) return;
      const updatedTrack = { ...track, ...changes };
      saveTrack(files, updatedTrack);
      replaceTrack(updatedTrack);
    }

    function setProgress(trackId: string, progress: AnalysisProgress | undefined) {
      set({ progressByTrackId: { ...get().progressByTrackId, [trackId]: progress } });
    }

    async function runJob(trackId: string, signal: AbortSignal) {
      const track = findTrack(trackId);
      if (!track || signal.aborted) return;
      const completion = analyzeTrack(services, track, {
        signal,
        onProgress: (progress) => setProgress(trackId, progress),
        saveChanges: (changes) => updateTrack(trackId, changes),
      }).then((stages) => replaceTrack({ ...(findTrack(trackId) ?? track), stages }));
      activeJob = { trackId, completion };
      await completion;
    }

    function releaseJob(trackId: string) {
      controllers.delete(trackId);
      setProgress(trackId, undefined);
    }

    return {
      ...loadTracks(files),
      progressByTrackId: {},

      async importTrack(file) {
        const track = await importTrack(services, file);
        set({ tracks: [...get().tracks, track] });
        return track;
      },

      analyzeTrack(trackId) {
        if (controllers.has(trackId)) return queueTail;
        const controller = new AbortController();
        controllers.set(trackId, controller);
        setProgress(trackId, { stage: 'queued', fraction: 0 });
        queueTail = queueTail.then(async () => {
          await runJob(trackId, controller.signal);
          if (!controller.signal.aborted) releaseJob(trackId);
        });
        return queueTail;
      },

      cancelAnalysis(trackId) {
        controllers.get(trackId)?.abort();
        releaseJob(trackId);
      },

      renameTrack(trackId, text) {
        const title = normalizeTitle(text);
        if (title) updateTrack(trackId, { title });
      },

      saveResumePoint(trackId, resumePoint) {
        updateTrack(trackId, { resumePoint, practisedAt: Date.now() });
      },

      async deleteTrack(trackId) {
        get().cancelAnalysis(trackId);
        // The chunk in progress still writes to the directory.
        if (activeJob?.trackId === trackId) await activeJob.completion;
        files.removePath(trackId);
        set({
          tracks: get().tracks.filter(({ id }) => id !== trackId),
          unreadableTrackIds: get().unreadableTrackIds.filter((id) => id !== trackId),
        });
      },
    };
  });
}
