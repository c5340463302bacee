import type * as english from '../en/media';
import type { Translation } from '../types';

export const mediaErrors = {
  image_unreadable: '无法打开这张照片，请换一张试试。',
  image_too_large: '照片太大，请选择小一些的照片。',
  image_unavailable: '有照片已失效，请删除后重新添加。',
} satisfies Translation<typeof english.mediaErrors>;

export default {
  addPhoto: '添加照片',
  source: {
    library: '从相册选择',
    camera: '拍照',
  },
  cameraDenied: '相机权限已关闭，你仍可从相册选择。',
} satisfies Translation<typeof english.default>;
