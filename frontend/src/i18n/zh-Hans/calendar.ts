import type * as english from '../en/calendar';
import type { Translation } from '../types';

export const calendarErrors = {
  time_already_blocked: '该时段有一部分已暂停预约或已安排活动。',
} satisfies Translation<typeof english.calendarErrors>;

export default {
  title: '日历',
  slotLength: '每 {{slotMin}} 分钟一档',
  slotStep: '开始时间的间隔',
  weeklyHours: '每周开放时间',
  slotsPerWeek_other: '每周 {{count}} 个时段',
  slotsOnDay_other: '每{{day}} {{count}} 个时段',
  closedOnDay: '每{{day}}休息',
  hourTotal: '{{hours}}小时',
  dayOff: '休息',
  addHours: '添加时间',
  removeRange: '移除 {{start}}–{{end}}',
  overlap: '这些时间有重叠，会合并为一段。',
  noHours: '设置开放时间后，客户才能预约。可以先设置一天，再复制到其他日期。',
  tooShort: '这段时间短于单次时长（{{duration}}），客户无法预约。',
  copy: '复制',
  copyTitle: '将{{day}}复制到',
  copyMessage: '所选日期原有的时间将被替换。',
  copyHours: '复制时间',
  everyDay: '每天',
  reuseHours: '沿用“{{name}}”的时间？',
  blockedDates: '暂停预约日期',
  blockHint: '点击日期即可暂停',
  blockDate: '暂停{{date}}的预约',
  hasBookings: '已有预约',
  blocked: '暂停预约',
  blocksAll: {
    musician: '应用到所有服务',
    venue: '应用到所有房间',
  },
  blocksAllHint: '适用于本次暂停或恢复的日期',
  blockPartOfDay: '暂停部分时段',
  blockPartOfDayHint: '适用于现场客人、维修或休息',
  conflictsTitle: '已保存，但与现有预约冲突',
  conflicts_other:
    '有 {{count}} 个预约在你已关闭的时间内。预约仍然有效，你可以打开预约联系客户或取消。',
  dayView: '日程',
  previousDay: '前一天',
  nextDay: '后一天',
  blockTime: '暂停开放时段',
  blockHour: '暂停 {{name}} {{time}} 的预约',
  unblock: '重新开放',
  room: '房间',
  event: '活动',
  note: '私人备注',
  notePlaceholder: '现场客人、维修…',
} satisfies Translation<typeof english.default>;
