import type * as english from '../en/form';
import type { Translation } from '../types';

export default {
  saveChanges: '保存更改',
  saved: '已保存',
  offlineReason: '当前无网络，请联网后保存。',
  checkFields: '请检查标红的内容。',
  checkNamedFields: '请检查：{{fields}}',
  fieldRefused: '{{field}}：{{message}}',
  integerRange: '请输入 {{min, number}} 到 {{max, number}} 之间的整数。',
  startTime: '从',
  endTime: '到',
  hour: '时',
  minute: '分',
  endsNextDay: '次日结束',
  upload: {
    uploading: '上传中',
    pending: '审核中',
    refused: '未通过',
    failed: '上传失败',
  },
  photoNumber: '第 {{number}} 张照片',
  removePhoto: '移除照片',
  moveFirst: '设为第一张',
  moveEarlier: '前移一位',
  moveLater: '后移一位',
  reorderHint: '点击照片可调整顺序或移除。',
  screeningHint: '照片通过安全审核后才会展示。',
  uploadingHint: '所有照片审核完成或移除后，即可保存。',
} satisfies Translation<typeof english.default>;
