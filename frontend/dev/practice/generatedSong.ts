/** A synthesised four-part song with a known tempo, chords and stems, for tests. */
import { PCM_SAMPLE_RATE } from '../../src/practice/library/pcm';
import type { StemName } from '../../src/practice/library/track';

export const SONG_BPM = 120;
/** One chord per bar of four beats. */
export const SONG_CHORDS = [
  { name: 'C', pitches: [48, 55, 60, 64, 67] },
  { name: 'G', pitches: [43, 55, 59, 62, 67] },
  { name: 'Am', pitches: [45, 57, 60, 64, 69] },
  { name: 'F', pitches: [41, 53, 57, 60, 65] },
];

const BEAT_SEC = 60 / SONG_BPM;

function renderSound(durationSec: number, getSample: (timeSec: number) => number): Float32Array {
  const length = Math.round(durationSec * PCM_SAMPLE_RATE);
  return new Float32Array(length).map((_, index) => {
    const fadeOut = Math.min(1, (length - index) / 500);
    return fadeOut * getSample(index / PCM_SAMPLE_RATE);
  });
}

function sumHarmonics(pitch: number, timeSec: number, gains: number[]): number {
  const phase = 2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12) * timeSec;
  return gains.reduce((sum, gain, index) => sum + gain * Math.sin((index + 1) * phase), 0);
}

function renderDrumBeat(isBackbeat: boolean): Float32Array {
  let seed = 1;
  return renderSound(BEAT_SEC, (time) => {
    seed = (seed * 16_807) % 2_147_483_647;
    const noise = seed / 2 ** 30 - 1;
    const hiHat = 0.04 * noise * Math.exp(-90 * (time % (BEAT_SEC / 2)));
    const snare = (0.25 * noise + 0.2 * Math.sin(1200 * time)) * Math.exp(-25 * time);
    const kick = 0.4 * Math.sin(330 * time - 15 * Math.exp(-50 * time)) * Math.exp(-22 * time);
    return hiHat + (isBackbeat ? snare : kick);
  });
}

function renderBar(pitches: number[]): Record<StemName, Float32Array[]> {
  const bass = renderSound(
    BEAT_SEC,
    (time) => sumHarmonics(pitches[0]! - 12, time, [0.15, 0.08, 0.03]) * Math.exp(-1.5 * time),
  );
  const chord = renderSound(2 * BEAT_SEC, (time) => {
    const notes = pitches.slice(1).map((pitch) => sumHarmonics(pitch, time, [4, 2, 1.2, 0.8]));
    return 0.013 * notes.reduce((sum, note) => sum + note) * Math.exp(-1.5 * time);
  });
  const voice = renderSound(4 * BEAT_SEC, (time) => {
    const vibratoTime = time + 0.0008 * Math.sin(35 * time);
    const vowel = sumHarmonics(pitches.at(-1)!, vibratoTime, [5, 7, 5, 1, 0.5, 1, 2, 1.5, 0.5]);
    return 0.011 * vowel * Math.min(1, 10 * time);
  });
  const [downbeat, backbeat] = [renderDrumBeat(false), renderDrumBeat(true)];
  return {
    vocals: [voice],
    drums: [downbeat, backbeat, downbeat, backbeat],
    bass: [bass, bass, bass, bass],
    other: [chord, chord],
  };
}

/** Returns mono samples at PCM_SAMPLE_RATE. */
export function generateSong(barCount: number): Record<StemName | 'mixture', Float32Array> {
  const bars = SONG_CHORDS.slice(0, barCount).map(({ pitches }) => renderBar(pitches));
  const barLength = 4 * BEAT_SEC * PCM_SAMPLE_RATE;

  function joinBars(stem: StemName): Float32Array {
    const samples = new Float32Array(barCount * barLength);
    for (let barIndex = 0; barIndex < barCount; barIndex += 1) {
      bars[barIndex % bars.length]![stem].forEach((sound, index) =>
        samples.set(sound, barIndex * barLength + index * sound.length),
      );
    }
    return samples;
  }

  const stems = {
    vocals: joinBars('vocals'),
    drums: joinBars('drums'),
    bass: joinBars('bass'),
    other: joinBars('other'),
  };
  const mixture = Object.values(stems).reduce((sum, stem) =>
    sum.map((sample, index) => sample + stem[index]!),
  );
  return { ...stems, mixture };
}
