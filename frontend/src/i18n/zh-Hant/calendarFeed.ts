import type * as english from '../en/calendarFeed';
import type { Translation } from '../types';

export default {
  title: '日曆訂閱',
  heading: '在日曆查看所有行程',
  message: '你的預約及門票會顯示在日曆應用程式，改期或取消後亦會自動更新。',
  enable: '建立私人連結',
  subscribe: '加至我的日曆',
  copy: '複製連結',
  copied: '已複製連結',
  noCalendarApp: '請複製連結，再在日曆中以網址加入。',
  privacy: '任何取得此連結的人都可查看你的行程，但當中不會包含大門密碼或住址。',
  revoke: '停用此連結',
  revokeMessage: '使用此連結的日曆將停止更新。你可隨時建立新連結。',
} satisfies Translation<typeof english.default>;
