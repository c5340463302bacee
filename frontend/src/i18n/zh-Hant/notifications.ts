import type * as english from '../en/notifications';
import type { Translation } from '../types';

export default {
  title: '通知',
  bellLabel_other: '通知，{{count}} 則未讀',
  unread: '未讀',
  unreadCount_other: '{{count}} 則未讀',
  markAllRead: '全部標示為已讀',
  emptyTitle: '暫時沒有通知',
  emptyMessage: '預約確認、提醒及門票轉讓都會在這裏顯示。',
  permissionDenied: '這部手機已關閉 Harbour Jam 的通知。',
  settingsTitle: '通知設定',
  pushTitle: '手機提示',
  emailTitle: '電郵通知',
  settingsNote:
    '手機提示只會在 Harbour Jam 運行時顯示，重要事項請保持開啟電郵。帳戶及安全通知一律會發出。',
  category: {
    bookings: {
      title: '預約',
      detail: '預約申請、更改及取消',
    },
    reminders: {
      title: '提醒',
      detail: '開始前 24 小時',
    },
    messages: {
      title: '訊息',
      detail: '未讀訊息及報價回覆',
    },
    tickets: {
      title: '門票',
      detail: '訂單、轉讓及活動變動',
    },
    payments: {
      title: '付款',
      detail: '付款失敗、退款及發放款項',
    },
  },
} satisfies Translation<typeof english.default>;
