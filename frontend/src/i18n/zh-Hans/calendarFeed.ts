import type * as english from '../en/calendarFeed';
import type { Translation } from '../types';

export default {
  title: '日历订阅',
  heading: '在日历中查看全部行程',
  message: '你的预约和门票会显示在日历应用中，改期或取消后会自动更新。',
  enable: '生成专属链接',
  subscribe: '添加到我的日历',
  copy: '复制链接',
  copied: '链接已复制',
  noCalendarApp: '请复制链接，再在日历中通过网址添加。',
  privacy: '任何拿到该链接的人都能查看你的行程，但其中不含门禁密码或住址。',
  revoke: '停用该链接',
  revokeMessage: '使用该链接的日历将停止更新。你可以随时生成新链接。',
} satisfies Translation<typeof english.default>;
