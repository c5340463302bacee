import type * as english from '../en/form';
import type { Translation } from '../types';

export default {
  saveChanges: '儲存變更',
  saved: '已儲存',
  offlineReason: '你已離線，請重新連線後儲存。',
  checkFields: '請檢查已標示的欄位。',
  checkNamedFields: '請檢查：{{fields}}',
  fieldRefused: '{{field}}：{{message}}',
  integerRange: '請輸入 {{min, number}} 至 {{max, number}} 的整數。',
  startTime: '由',
  endTime: '至',
  hour: '時',
  minute: '分',
  endsNextDay: '於翌日結束',
  upload: {
    uploading: '上載中',
    pending: '檢查中',
    refused: '未獲接納',
    failed: '未能上載',
  },
  photoNumber: '第 {{number}} 張相片',
  removePhoto: '移除相片',
  moveFirst: '設為第一張',
  moveEarlier: '移前一格',
  moveLater: '移後一格',
  reorderHint: '點按相片即可移動或移除。',
  screeningHint: '相片須先通過安全檢查才會顯示。',
  uploadingHint: '所有相片完成檢查或移除後，即可儲存。',
} satisfies Translation<typeof english.default>;
