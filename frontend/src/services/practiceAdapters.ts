import type { InferenceSession, Tensor } from 'onnxruntime-react-native';

import type { DecodedAudio, ModelName, ModelSession } from './practice';

/** The API that the React Native, Node and web builds of ONNX Runtime have in common. */
interface OnnxRuntime {
  InferenceSession: typeof InferenceSession;
  Tensor: typeof Tensor;
}

/**
 * Phones have as few as two fast cores, and a slow core would hold back every operator. The stretch
 * graph runs briefly throughout playback, so a second thread would mostly spin.
 */
const THREAD_COUNTS: Record<ModelName, number> = { pcm: 2, music: 2, separation: 2, stretch: 1 };

export async function createModelSession(
  runtime: OnnxRuntime,
  modelName: ModelName,
  modelUri: string,
): Promise<ModelSession> {
  const session = await runtime.InferenceSession.create(modelUri, {
    intraOpNumThreads: THREAD_COUNTS[modelName],
  });

  return {
    async run(feeds) {
      const tensors = Object.entries(feeds).map(([name, { data, dims }]) => {
        // onnxruntime-react-native ignores the byteOffset of a view.
        const values = data.byteOffset === 0 ? data : data.slice();
        const type = values.BYTES_PER_ELEMENT === 2 ? 'int16' : 'float32';
        return [name, new runtime.Tensor(type, values, dims)];
      });
      return (await session.run(Object.fromEntries(tensors))) as never;
    },
    release: () => session.release(),
  };
}

export function wrapAudioBuffer(
  buffer: Pick<AudioBuffer, 'numberOfChannels' | 'length' | 'getChannelData'>,
): DecodedAudio {
  // On a phone, each getChannelData call reports the whole channel to the garbage collector.
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
    buffer.getChannelData(channelIndex),
  );

  return {
    channelCount: channels.length,
    frameCount: buffer.length,
    readChannel: (channelIndex, startFrame, frameCount) =>
      channels[channelIndex]!.subarray(startFrame, startFrame + frameCount),
  };
}
