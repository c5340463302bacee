import type * as english from '../en/notifications';
import type { Translation } from '../types';

export default {
  title: '通知',
  bellLabel_other: '通知，{{count}} 条未读',
  unread: '未读',
  unreadCount_other: '{{count}} 条未读',
  markAllRead: '全部标为已读',
  emptyTitle: '暂无通知',
  emptyMessage: '预约确认、提醒和门票转赠都会显示在这里。',
  permissionDenied: '这台手机已关闭 Harbour Jam 的通知。',
  settingsTitle: '通知设置',
  pushTitle: '手机提醒',
  emailTitle: '邮件通知',
  settingsNote:
    '手机提醒仅在 Harbour Jam 运行时显示，重要事项请保持邮件开启。账号与安全通知始终会发送。',
  category: {
    bookings: {
      title: '预约',
      detail: '预约申请、变更和取消',
    },
    reminders: {
      title: '提醒',
      detail: '开始前 24 小时',
    },
    messages: {
      title: '消息',
      detail: '未读消息和报价回复',
    },
    tickets: {
      title: '门票',
      detail: '订单、转赠和活动变更',
    },
    payments: {
      title: '支付',
      detail: '支付失败、退款和结算',
    },
  },
} satisfies Translation<typeof english.default>;
