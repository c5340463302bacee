import type * as english from '../en/weather';
import type { Translation } from '../types';

export default {
  warning: {
    typhoon: '八号及以上台风信号',
    black_rainstorm: '黑色暴雨警告',
  },
  affected: '受恶劣天气影响',
  period: '{{start}} 至 {{end}}',
  openEndedPeriod: '{{start}} 起，结束时间待定',
  stage: {
    free_choice: {
      client: '请注意安全。除非你或 {{name}} 作出更改，预约仍然有效。',
      provider: '请注意安全。除非你或 {{name}} 作出更改，预约仍然有效。',
    },
    consent_required: {
      client: '没能到场？由于已过开始时间，你的选择需要 {{name}} 同意。',
      provider: '由于已过开始时间，{{name}} 如需改期或退款，会先征求你的同意。',
    },
    awaiting_provider: {
      client: '正在等待 {{name}} 回复。如对方拒绝或超时未回复，将由 Harbour Jam 决定是否退款。',
      provider: '{{name}} 正在等待你回复。如你拒绝或超时未回复，将由 Harbour Jam 决定是否退款。',
    },
    awaiting_admin: {
      client: '{{name}} 没有接受申请，Harbour Jam 正在审核是否全额退款，有结果会通知你。',
      provider: 'Harbour Jam 正在审核是否向 {{name}} 全额退款，有结果会通知你。',
    },
    rejected: {
      client: '我们已核查你的申请，决定维持原预约，不予退款。',
      provider: '我们已核查申请，决定维持原预约，你的收入将正常结算。',
    },
  },
  moveOption: {
    client: '可以改期，不占用改期次数',
    provider: '客户可改期，不占用改期次数',
  },
  refundOption: {
    client: '或全额退回 {{price}}',
    provider: '取消预约将全额退回 {{price}}',
  },
  deadline: '请在 {{time}} 前选择',
  openEndedDeadline: '请在警告解除后 48 小时内选择',
  consentLater: '预约开始后，需要 {{name}} 同意',
  payoutWaits: '处理完毕前，收入将暂缓结算',
  cancelNotice: '恶劣天气安排：即使临近开始，仍可全额退款。',
  rescheduleNotice: '恶劣天气安排：本次改期不占用改期次数。',
  refundRequest: {
    action: '申请退款',
    title: '申请全额退款？',
    message:
      '如 {{name}} 同意，预约将取消并退回 {{price}}。如对方拒绝或 24 小时内未回复，将由 Harbour Jam 决定。',
    confirm: '提交申请',
    sent: '退款申请已发送',
    pending: '已申请全额退款',
    replyDeadline: '回复截止：{{time}}',
    label: '退款申请',
    accept: '全额退款',
  },
  declineMessage: '之后将由 Harbour Jam 决定是否向 {{name}} 全额退款。',
} satisfies Translation<typeof english.default>;
