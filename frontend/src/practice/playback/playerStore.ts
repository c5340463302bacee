import { createStore, type StoreApi } from 'zustand/vanilla';

import { isInRange, type TimeRange } from '../chords/bars';
import { type ResumePoint, type StemName, type Track } from '../library/track';
import { findLoopAt, getLoopBarNumbers } from './loop';
import { findSkipTarget } from './navigation';
import {
  createConfiguration,
  createPlan,
  hasSamePlan,
  type PlayerConfiguration,
} from './playerConfiguration';
import {
  calculateLevels,
  loadPlayerSettings,
  type PlayerSettings,
  savePlayerSettings,
  type StemMix,
} from './playerSettings';
import { Transport, type TransportServices } from './Transport';

/** Dragging a fader changes the settings many times a second. */
const SAVE_DELAY_MS = 300;

export interface PlayerState extends PlayerConfiguration {
  isPlaying: boolean;
  positionSec: number;
  /** At the end of the track, starts from its beginning. */
  startPlayback(): Promise<void>;
  pausePlayback(): void;
  /** Seeking out of the loop switches it off. */
  seekTo(positionSec: number): void;
  /** Wraps around within the loop. */
  skipBar(direction: 1 | -1): void;
  toggleLoop(): void;
  setLoop(loopRange: TimeRange): void;
  updateStem(stem: StemName, changes: Partial<StemMix>): void;
  updateSettings(changes: Partial<PlayerSettings>): void;
  /** Takes in the results of an analysis that finishes while the player is open. */
  updateTrack(track: Track): void;
  /** Saves the state and releases the audio output. */
  closePlayer(): void;
}

export type PlayerStore = StoreApi<PlayerState>;

interface PlayerCallbacks {
  saveResumePoint(resumePoint: ResumePoint): void;
  onError(code: 'playbackFailed' | 'saveFailed'): void;
}

export function createPlayerStore(
  services: TransportServices,
  initialTrack: Track,
  { saveResumePoint, onError }: PlayerCallbacks,
): PlayerStore {
  let transport: Transport | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<PlayerState>()((set, get) => {
    function saveState() {
      clearTimeout(saveTimer);
      const { track, settings, chart, loop, positionSec } = get();
      const bpm = chart.bpm === track.bpm ? null : chart.bpm;
      try {
        savePlayerSettings(services.files, track.id, settings);
        saveResumePoint({ positionSec, loopBars: getLoopBarNumbers(chart, loop), bpm });
      } catch {
        onError('saveFailed');
      }
    }

    function requestSave() {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveState, SAVE_DELAY_MS);
    }

    function applyConfiguration(track: Track, settings: PlayerSettings) {
      const previous = get();
      const next = createConfiguration(track, settings, previous);
      const { positionSec } = previous;
      const { loop } = next;
      set({
        ...next,
        positionSec: loop && !isInRange(loop, positionSec) ? loop.startSec : positionSec,
      });
      transport?.setLevels(calculateLevels(settings));
      if (!hasSamePlan(previous, next)) {
        transport?.setPlan(createPlan(next));
      }
    }

    function handlePosition(positionSec: number) {
      set({ positionSec });
      if (positionSec < get().track.durationSec) return;
      get().pausePlayback();
      get().seekTo(0);
    }

    function handlePlaybackError(error: unknown) {
      console.warn('Playback failed', error);
      get().closePlayer();
      onError('playbackFailed');
    }

    return {
      ...createConfiguration(initialTrack, loadPlayerSettings(services.files, initialTrack.id)),
      isPlaying: false,
      positionSec: initialTrack.resumePoint.positionSec,

      async startPlayback() {
        const { isPlaying, settings, chart, pausePlayback } = get();
        if (isPlaying) return;
        const positionSec = get().positionSec < chart.durationSec ? get().positionSec : 0;
        set({ isPlaying: true, positionSec });
        try {
          transport ??= new Transport(services, createPlan(get()), calculateLevels(settings), {
            onPosition: handlePosition,
            onInterruption: pausePlayback,
            onError: handlePlaybackError,
          });
          await transport.startPlayback(positionSec, settings.hasCountIn ? chart.beatsPerBar : 0);
        } catch (error) {
          handlePlaybackError(error);
        }
      },

      pausePlayback() {
        set({ isPlaying: false, positionSec: transport?.stopPlayback() ?? get().positionSec });
        saveState();
      },

      seekTo(targetSec) {
        const { track, loop, updateSettings } = get();
        const positionSec = Math.max(0, Math.min(track.durationSec, targetSec));
        if (loop && !isInRange(loop, positionSec)) updateSettings({ isLooping: false });
        set({ positionSec });
        transport?.seekTo(positionSec);
        requestSave();
      },

      skipBar(direction) {
        const { chart, loop, positionSec, seekTo } = get();
        const targetSec = findSkipTarget(chart, positionSec, direction);
        seekTo(loop && !isInRange(loop, targetSec) ? loop.startSec : targetSec);
      },

      toggleLoop() {
        const { settings, chart, positionSec, updateSettings } = get();
        const { isLooping, loopRange } = settings;
        updateSettings({
          isLooping: !isLooping,
          loopRange: isLooping ? loopRange : findLoopAt(chart, loopRange, positionSec),
        });
      },

      setLoop: (loopRange) => get().updateSettings({ loopRange, isLooping: true }),

      updateStem(stem, changes) {
        const { mix } = get().settings;
        get().updateSettings({ mix: { ...mix, [stem]: { ...mix[stem], ...changes } } });
      },

      updateSettings(changes) {
        applyConfiguration(get().track, { ...get().settings, ...changes });
        requestSave();
      },

      updateTrack: (track) => applyConfiguration(track, get().settings),

      closePlayer() {
        get().pausePlayback();
        transport?.close();
        transport = undefined;
      },
    };
  });
}
