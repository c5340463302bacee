import type * as english from '../en/calendar';
import type { Translation } from '../types';

export const calendarErrors = {
  time_already_blocked: '該時段有部分已暫停預約或已安排活動。',
} satisfies Translation<typeof english.calendarErrors>;

export default {
  title: '日曆',
  slotLength: '每 {{slotMin}} 分鐘一節',
  slotStep: '每節開始時間相隔',
  weeklyHours: '每星期開放時間',
  slotsPerWeek_other: '每星期 {{count}} 個時段',
  slotsOnDay_other: '逢{{day}} {{count}} 個時段',
  closedOnDay: '逢{{day}}休息',
  hourTotal: '{{hours}}小時',
  dayOff: '休息',
  addHours: '新增時間',
  removeRange: '移除 {{start}}–{{end}}',
  overlap: '這些時間互相重疊，會視為同一段。',
  noHours: '設定開放時間後，客人才可預約。你可先設定一日，再複製至其他日子。',
  tooShort: '這段時間短於一節（{{duration}}），客人無法預約。',
  copy: '複製',
  copyTitle: '將{{day}}複製至',
  copyMessage: '所選日子的原有時間會被取代。',
  copyHours: '複製時間',
  everyDay: '每日',
  reuseHours: '沿用「{{name}}」的時間？',
  blockedDates: '暫停預約日期',
  blockHint: '點按日期即可暫停',
  blockDate: '暫停{{date}}的預約',
  hasBookings: '已有預約',
  blocked: '暫停預約',
  blocksAll: {
    musician: '套用至所有服務',
    venue: '套用至所有房間',
  },
  blocksAllHint: '適用於你這次暫停或恢復的日期',
  blockPartOfDay: '暫停部分時段',
  blockPartOfDayHint: '適用於即場客人、維修或休息',
  conflictsTitle: '已儲存，但與現有預約撞期',
  conflicts_other:
    '有 {{count}} 個預約在你已關閉的時間內。預約仍然有效，你可開啟預約聯絡客人或取消。',
  dayView: '日程',
  previousDay: '前一日',
  nextDay: '後一日',
  blockTime: '暫停開放時段',
  blockHour: '暫停 {{name}} {{time}} 的預約',
  unblock: '重新開放',
  room: '房間',
  event: '活動',
  note: '私人備註',
  notePlaceholder: '即場客人、維修…',
} satisfies Translation<typeof english.default>;
