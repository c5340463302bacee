import type { DecodedAudio, AnalysisServices } from '../../services/practice';
import { appendPcm } from '../library/pcm';
import { FRAMES_PER_PEAK, getPeaksPath } from '../library/peaks';
import { createDownmixMatrix } from './downmix';
import { runWithModel } from './runWithModel';

/** The input length of pcm.onnx. */
const BLOCK_FRAME_COUNT = 250 * FRAMES_PER_PEAK;

type EncoderOutputs = Record<'pcm' | 'peaks', { data: Int16Array }>;

/** Writes decoded audio as the track's stereo mixture and waveform peaks. */
export function storeMixture(
  services: AnalysisServices,
  trackId: string,
  decoded: DecodedAudio,
): Promise<void> {
  const { channelCount } = decoded;
  const downmix = { data: createDownmixMatrix(channelCount), dims: [2, channelCount] };
  const block = new Float32Array(channelCount * BLOCK_FRAME_COUNT);

  return runWithModel(services, 'pcm', async (model) => {
    for (let startFrame = 0; startFrame < decoded.frameCount; startFrame += BLOCK_FRAME_COUNT) {
      const frameCount = Math.min(BLOCK_FRAME_COUNT, decoded.frameCount - startFrame);
      if (frameCount < BLOCK_FRAME_COUNT) block.fill(0);
      for (let index = 0; index < channelCount; index += 1) {
        block.set(decoded.readChannel(index, startFrame, frameCount), index * BLOCK_FRAME_COUNT);
      }

      const audio = { data: block, dims: [channelCount, BLOCK_FRAME_COUNT] };
      const { pcm, peaks } = await model.run<EncoderOutputs>({ audio, downmix });
      appendPcm(services.files, trackId, 'mixture', pcm.data, { endFrame: frameCount });
      const peakCount = Math.ceil(frameCount / FRAMES_PER_PEAK);
      const peakBytes = new Uint8Array(peaks.data.subarray(0, peakCount));
      services.files.appendBytes(getPeaksPath(trackId), peakBytes);
    }
  });
}
