import type * as english from '../en/me';
import type { Translation } from '../types';

export const meErrors = {
  deletion_blocked: '你的账号还有未完成的事项，请先处理。',
} satisfies Translation<typeof english.meErrors>;

export default {
  editProfile: '编辑资料',
  profileSaved: '资料已保存',
  nameHint: '会显示在你的预约、消息和评价中。',
  emailNote: '该邮箱用于登录，其他用户不会看到。',
  paymentsSection: '支付',
  settingsSection: '设置',
  helpSection: '帮助',
  contactSupport: '联系客服',
  supportMessage:
    '请告诉我们遇到了什么问题，并附上你的用户名或预约编号。我们绝不会索要验证码或卡号。',
  writeEmail: '写邮件',
  noMailApp: '无法打开邮件应用，请长按地址复制。',
  signOutTitle: '你有未发送的消息',
  signOutMessage: '退出登录会删除草稿和所有待发送的消息。',
  signOutAction: '仍要退出',
  version: 'Harbour Jam {{version}}',
  suspended: {
    title: '你的账号已被封禁',
    message: '你暂时无法预约、聊天或使用门票。未开始的预约已取消并全额退款。练习功能仍可使用。',
    reason: '原因',
    checkAgain: '刷新账号状态',
  },
  cards: {
    title: '已保存的银行卡',
    emptyTitle: '还没有保存银行卡',
    emptyMessage: '保存信用卡或借记卡，支付更快捷。',
    privacyNote: 'Harbour Jam 不会获取你的完整卡号。',
    default: '默认',
    makeDefault: '设为默认',
    removeLabel: '移除 {{name}}',
    removeTitle: '移除 {{name}}？',
    removeMessage: '没有预约需要使用这张卡。如有退款，仍会原路退回。',
    removeWarning_other:
      '有 {{count}} 个预约使用这张卡支付。已预授权的款项仍会扣除；如果预授权先到期，你需要提供另一张卡，否则预约将被取消。',
    keep: '保留',
    remove: '移除该卡',
  },
  history: {
    title: '支付记录',
    emptyTitle: '暂无支付记录',
    emptyMessage: '每笔预授权、扣款和退款都会列在这里。',
    partialRefund: '已退款 {{amount}}',
    status: {
      authorized: '预授权',
      paid: '已支付',
      refunded: '已退款',
      released: '未扣款',
    },
  },
  deletion: {
    title: '注销账号',
    heading: '注销后无法恢复',
    erasedTitle: '立即删除',
    erasedDetail: '你的昵称、邮箱、用户名、银行卡、主页、照片、证件、备注和消息。',
    keptTitle: '匿名保留',
    keptDetail: '过往支付的金额和日期，以及你给出的评分。',
    safetyTitle: '因安全原因保留',
    safetyDetail:
      '如账号已被封禁或有未处理的举报，我们会保留邮箱的不可逆编码最多 2 年，被举报的文字保留 30 天。',
    tracksTitle: '保留在这台手机上',
    tracksDetail: '你的练习歌曲，以游客身份仍可使用。',
    blockedTitle: '请先处理以下事项',
    suspendedDetail: '请联系客服处理。',
    ticketsLapse: '你仍持有的门票将失效，且不予退款。',
    blocker: {
      client_bookings: {
        title_other: '{{count}} 个未完成的预约',
        detail: '请取消预约，或等待预约完成。',
      },
      provider_bookings: {
        title_other: '{{count}} 个来自客户的预约',
        detail: '请拒绝、取消或完成每个预约。',
      },
      tickets: {
        title_other: '{{count}} 张有效门票',
        detail: '请使用或转赠门票。',
      },
      events: {
        title_other: '{{count}} 场已售票的活动',
        detail: '请取消活动，或等待活动结束。',
      },
      earnings: {
        title: '{{amount}} 收入尚未结算',
        detail: '请检查收款账户，并等待每周结算。',
      },
    },
    confirmLabel: '输入 {{handle}} 以确认',
    submit: '注销我的账号',
    done: '你的账号已注销',
  },
} satisfies Translation<typeof english.default>;
