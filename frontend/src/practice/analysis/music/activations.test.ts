import type { ModelSession } from '../../../services/practice';
import { PCM_SAMPLE_RATE } from '../../library/pcm';
import { BEAT_FRAME_RATE, computeActivations } from './activations';

/** Returns an input whose model outputs each beat frame's index in the whole track. */
function createInput(durationSec: number) {
  const readFrames = jest.fn((startFrame: number, _frameCount: number) =>
    Int16Array.of((startFrame / PCM_SAMPLE_RATE) * BEAT_FRAME_RATE),
  );
  const runModel: ModelSession['run'] = async ({ audio }) => {
    const data = Float32Array.from({ length: 2000 }, (_, index) => audio!.data[0]! + index);
    const output = { data };
    return { beat: output, downbeat: output, chord: output, bass: output, power: output } as never;
  };
  return { frameCount: durationSec * PCM_SAMPLE_RATE, readFrames, runModel, onProgress: jest.fn() };
}

test('windows join without a gap or an overlap', async () => {
  const { beat } = await computeActivations(createInput(75));

  expect([...beat]).toEqual([...Array(75 * BEAT_FRAME_RATE).keys()]);
});

test('a 15-minute track is read at most 40 seconds at a time', async () => {
  const input = createInput(900);

  await computeActivations(input);

  const frameCounts = input.readFrames.mock.calls.map(([, frameCount]) => frameCount);
  expect(Math.max(...frameCounts)).toBe(40 * PCM_SAMPLE_RATE);
});

test('progress is reported after each window and ends at 1', async () => {
  const input = createInput(80);

  await computeActivations(input);

  expect(input.onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});
