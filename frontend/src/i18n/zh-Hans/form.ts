import type * as english from '../en/form';
import type { Translation } from '../types';

export default {
  saveChanges: '保存更改',
  saved: '已保存',
  offlineReason: '当前无网络，请联网后保存。',
  checkFields: '请检查标出的填写项。',
  fieldRefused: '{{field}}：{{message}}',
  integerRange: '请输入 {{min}} 到 {{max}} 之间的整数。',
  startTime: '从',
  endTime: '到',
  hour: '时',
  minute: '分',
  endsNextDay: '次日结束',
} satisfies Translation<typeof english.default>;
