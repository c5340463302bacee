import { PCM_SAMPLE_RATE } from '../../src/practice/library/pcm';

const HEADER_LENGTH = 44;
const IEEE_FLOAT_FORMAT = 3;

/** Encodes test audio as a 32-bit float WAV file. */
export function encodeWav(channels: Float32Array[], sampleRate = PCM_SAMPLE_RATE): Buffer {
  const samples = new Float32Array(channels.length * channels[0]!.length);
  channels.forEach((channel, channelIndex) =>
    channel.forEach((sample, index) => (samples[index * channels.length + channelIndex] = sample)),
  );
  const bytesPerFrame = channels.length * samples.BYTES_PER_ELEMENT;

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_LENGTH - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(IEEE_FLOAT_FORMAT, 20);
  header.writeUInt16LE(channels.length, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * bytesPerFrame, 28);
  header.writeUInt16LE(bytesPerFrame, 32);
  header.writeUInt16LE(32, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}
