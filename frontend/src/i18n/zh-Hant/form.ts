import type * as english from '../en/form';
import type { Translation } from '../types';

export default {
  saveChanges: '儲存變更',
  saved: '已儲存',
  offlineReason: '你已離線，請重新連線後儲存。',
  checkFields: '請檢查已標示的欄位。',
  fieldRefused: '{{field}}：{{message}}',
  integerRange: '請輸入 {{min}} 至 {{max}} 的整數。',
  startTime: '由',
  endTime: '至',
  hour: '時',
  minute: '分',
  endsNextDay: '於翌日結束',
} satisfies Translation<typeof english.default>;
