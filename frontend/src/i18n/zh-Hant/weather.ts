import type * as english from '../en/weather';
import type { Translation } from '../types';

export default {
  warning: {
    typhoon: '八號或以上風球',
    black_rainstorm: '黑色暴雨警告',
  },
  affected: '受惡劣天氣影響',
  period: '{{start}} 至 {{end}}',
  openEndedPeriod: '{{start}} 起，直至另行通知',
  stage: {
    free_choice: {
      client: '請注意安全。除非你或 {{name}} 作出更改，預約仍然有效。',
      provider: '請注意安全。除非你或 {{name}} 作出更改，預約仍然有效。',
    },
    consent_required: {
      client: '未能出席？由於已過開始時間，你的選擇須經 {{name}} 同意。',
      provider: '由於已過開始時間，{{name}} 如要改期或退款，會先徵求你同意。',
    },
    awaiting_provider: {
      client: '正等待 {{name}} 回覆。如對方拒絕或逾時未回覆，將由 Harbour Jam 決定是否退款。',
      provider: '{{name}} 正等待你回覆。如你拒絕或逾時未回覆，將由 Harbour Jam 決定是否退款。',
    },
    awaiting_admin: {
      client: '{{name}} 未有接受申請，Harbour Jam 正審核是否全額退款，有結果會通知你。',
      provider: 'Harbour Jam 正審核是否向 {{name}} 全額退款，有結果會通知你。',
    },
    rejected: {
      client: '我們已查核你的申請，決定維持原有預約，不作退款。',
      provider: '我們已查核申請，決定維持原有預約，你的收入會照常發放。',
    },
  },
  moveOption: {
    client: '可以改期，不計入改期次數',
    provider: '客人可改期，不計入改期次數',
  },
  refundOption: {
    client: '或取回全數 {{price}}',
    provider: '取消預約會全數退回 {{price}}',
  },
  deadline: '請於 {{time}} 前選擇',
  openEndedDeadline: '請於警告取消後 48 小時內選擇',
  consentLater: '預約開始後，須經 {{name}} 同意',
  payoutWaits: '款項會暫緩發放，直至處理完畢',
  cancelNotice: '惡劣天氣安排：即使臨近開始，仍可全額退款。',
  rescheduleNotice: '惡劣天氣安排：這次改期不計入改期次數。',
  refundRequest: {
    action: '申請退款',
    title: '申請全額退款？',
    message:
      '如 {{name}} 同意，預約會取消並退回 {{price}}。如對方拒絕或 24 小時內未有回覆，將由 Harbour Jam 決定。',
    confirm: '提交申請',
    sent: '已提交退款申請',
    pending: '已申請全額退款',
    replyDeadline: '回覆期限：{{time}}',
    label: '退款申請',
    accept: '全額退款',
  },
  declineMessage: '之後將由 Harbour Jam 決定是否向 {{name}} 全額退款。',
} satisfies Translation<typeof english.default>;
