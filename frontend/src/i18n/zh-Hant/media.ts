import type * as english from '../en/media';
import type { Translation } from '../types';

export const mediaErrors = {
  image_unreadable: '無法開啟這張相片，請試試另一張。',
  image_too_large: '相片太大，請選擇較小的相片。',
  image_unavailable: '有相片已失效，請移除後重新加入。',
} satisfies Translation<typeof english.mediaErrors>;

export default {
  addPhoto: '加入相片',
  source: {
    library: '從相簿選擇',
    camera: '拍攝相片',
  },
  cameraDenied: '相機權限已關閉，你仍可從相簿選擇。',
} satisfies Translation<typeof english.default>;
