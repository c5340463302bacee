type StereoGains = readonly [left: number, right: number];

const LEFT: StereoGains = [1, 0];
const RIGHT: StereoGains = [0, 1];
const CENTRE: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const SUBWOOFER: StereoGains = [0, 0];
const REAR_CENTRE: StereoGains = [0.5, 0.5];
const SURROUND_PAIR: StereoGains[] = [
  [Math.SQRT1_2, 0],
  [0, Math.SQRT1_2],
];

/** The channel order that WAV and FLAC use for each channel count. */
const LAYOUTS: Record<number, StereoGains[]> = {
  1: [[1, 1]],
  2: [LEFT, RIGHT],
  3: [LEFT, RIGHT, CENTRE],
  4: [LEFT, RIGHT, ...SURROUND_PAIR],
  5: [LEFT, RIGHT, CENTRE, ...SURROUND_PAIR],
  6: [LEFT, RIGHT, CENTRE, SUBWOOFER, ...SURROUND_PAIR],
  7: [LEFT, RIGHT, CENTRE, SUBWOOFER, REAR_CENTRE, ...SURROUND_PAIR],
  8: [LEFT, RIGHT, CENTRE, SUBWOOFER, ...SURROUND_PAIR, ...SURROUND_PAIR],
};

/** Returns a 2 × channelCount matrix whose rows add up to 1, so the downmix cannot clip. */
export function createDownmixMatrix(channelCount: number): Float32Array {
  const layout = LAYOUTS[channelCount] ?? Array<StereoGains>(channelCount).fill(CENTRE);
  const leftGains = layout.map(([left]) => left);
  const rightGains = layout.map(([, right]) => right);
  const totalGain = leftGains.reduce((sum, gain) => sum + gain);
  return Float32Array.from([...leftGains, ...rightGains], (gain) => gain / totalGain);
}
