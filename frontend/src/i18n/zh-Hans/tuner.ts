import type * as english from '../en/tuner';
import type { Translation } from '../types';

export default {
  instrument: '乐器',
  tunings: {
    chromatic: '半音阶',
    guitar: '吉他 · 标准',
    guitarDropD: '吉他 · Drop D',
    bass: '贝斯',
    ukulele: '尤克里里',
    violin: '小提琴',
  },
  reference: '基准音高',
  referenceValue: 'A4 = {{frequency}} Hz',
  resetReference: '使用 440 Hz',
  frequencies: '{{frequency}} Hz · 目标 {{target}} Hz',
  waiting: '请弹奏一个音',
  automatic: '自动识别音高',
  selected: '再次点击该弦可恢复自动识别',
  inTune: '已调准',
  flat: '偏低 {{cents}} 音分，请调高',
  sharp: '偏高 {{cents}} 音分，请调低',
  string: '{{note}} 弦',
  listening: '正在收音，声音只保留在本机。',
  starting: '正在开启麦克风…',
  deniedTitle: '调音器需要使用麦克风',
  deniedMessage: '请在设置中允许使用麦克风。混音、和弦和节拍器不受影响。',
  failedTitle: '麦克风未能开启',
  failedMessage: '可能正被通话或其他应用占用。',
  backToMixer: '返回混音',
} satisfies Translation<typeof english.default>;
