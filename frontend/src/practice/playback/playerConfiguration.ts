import { shallow } from 'zustand/vanilla/shallow';

import type { TimeRange } from '../chords/bars';
import { type Chart, createChart } from '../chords/chart';
import { STEM_NAMES, type Track } from '../library/track';
import { listTrackClicks } from './clicks';
import { snapLoop } from './loop';
import type { PlaybackPlan } from './PlaybackRun';
import type { PlayerSettings } from './playerSettings';

export interface PlayerConfiguration {
  track: Track;
  settings: PlayerSettings;
  /** The analysis with the user's corrections, transposition and capo. */
  chart: Chart;
  /** The range that repeats, snapped to bars. Null while the loop is off. */
  loop: TimeRange | null;
}

/** Keeps the previous chart and loop if they are unchanged, so that their views do not render. */
export function createConfiguration(
  track: Track,
  settings: PlayerSettings,
  previous?: PlayerConfiguration,
): PlayerConfiguration {
  const keepsChart =
    previous?.track.beats === track.beats &&
    shallow(getChartOptions(previous.settings), getChartOptions(settings));
  const chart = keepsChart ? previous.chart : createChart(track, getChartOptions(settings));
  const { isLooping, loopRange } = settings;
  const loop = isLooping && loopRange ? snapLoop(chart, loopRange) : null;
  const keepsLoop = previous && shallow(previous.loop, loop);
  return { track, settings, chart, loop: keepsLoop ? previous.loop : loop };
}

function getChartOptions(settings: PlayerSettings) {
  const { corrections, transposeSemitones, instrument, capoFret } = settings;
  return { corrections, transposeSemitones, capoFret: instrument === 'guitar' ? capoFret : 0 };
}

function listPlanInputs({ track, settings, loop }: PlayerConfiguration): unknown[] {
  const { tempoFactor, downbeatSec, beatsPerBar } = settings.corrections;
  const gridInputs = [track.beats, tempoFactor, downbeatSec, beatsPerBar];
  return [...gridInputs, track.stages.stems === 'done', settings.speedPercent, loop];
}

/** A new plan restarts the audio, so changes that only affect levels or the chart keep the old one. */
export function hasSamePlan(first: PlayerConfiguration, second: PlayerConfiguration): boolean {
  return shallow(listPlanInputs(first), listPlanInputs(second));
}

export function createPlan({ track, settings, chart, loop }: PlayerConfiguration): PlaybackPlan {
  return {
    track,
    sources: track.stages.stems === 'done' ? STEM_NAMES : ['mixture'],
    clicks: listTrackClicks(chart),
    speed: settings.speedPercent / 100,
    loop,
  };
}
