import type * as english from '../en/tuner';
import type { Translation } from '../types';

export default {
  instrument: '樂器',
  tunings: {
    chromatic: '半音階',
    guitar: '結他 · 標準',
    guitarDropD: '結他 · Drop D',
    bass: '低音結他',
    ukulele: '夏威夷小結他',
    violin: '小提琴',
  },
  reference: '標準音高',
  referenceValue: 'A4 = {{frequency}} Hz',
  resetReference: '使用 440 Hz',
  frequencies: '{{frequency}} Hz · 目標 {{target}} Hz',
  waiting: '請彈奏一個音',
  automatic: '自動偵測音高',
  selected: '再點按該弦即可回復自動偵測',
  inTune: '已調準',
  flat: '偏低 {{cents}} 音分，請調高',
  sharp: '偏高 {{cents}} 音分，請調低',
  string: '{{note}} 弦',
  listening: '正在收音，聲音只留在此手機。',
  starting: '正在開啟咪高峰…',
  deniedTitle: '調音器需要使用咪高峰',
  deniedMessage: '請在設定中允許使用咪高峰。混音、和弦及拍子機不受影響。',
  failedTitle: '未能開啟咪高峰',
  failedMessage: '可能正被通話或其他應用程式使用。',
  backToMixer: '返回混音',
} satisfies Translation<typeof english.default>;
