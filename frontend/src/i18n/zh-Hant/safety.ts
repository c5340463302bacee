import type * as english from '../en/safety';
import type { Translation } from '../types';

export const safetyErrors = {
  user_blocked: '你們其中一方已封鎖對方，因此無法進行。',
} satisfies Translation<typeof english.safetyErrors>;

export default {
  blockedUsers: '已封鎖的用戶',
  noBlockedUsers: '你沒有封鎖任何人',
  noBlockedUsersMessage: '如要封鎖用戶，請開啟對方專頁或對話中的選單。',
  reportOrBlock: '舉報或封鎖',
  block: '封鎖',
  unblock: '解除封鎖',
  blockTitle: '要封鎖 {{name}} 嗎？',
  blockEffects:
    '你們將無法互傳訊息、建立新預約或轉讓門票。現有預約會保留，你仍可管理。我們不會通知對方。',
  blocked: '你已封鎖 {{name}}。',
  unblocked: '你已解除封鎖 {{name}}。',
  reportProfile: '舉報此用戶',
  reportMessage: '舉報訊息',
  reportReview: '舉報評價',
  reportReply: '舉報回覆',
  reportPrompt: '請選擇原因。對方不會知道是誰舉報。',
  reportNote: '補充資料（選填）',
  sendReport: '提交舉報',
  reportSent: '多謝舉報，管理員會盡快跟進。',
  reason: {
    harassment: '騷擾或辱罵',
    threat: '恐嚇或暴力',
    scam: '詐騙',
    off_platform_payment: '要求在平台以外付款',
    nudity: '色情內容',
    impersonation: '虛假內容或冒充他人',
    spam: '濫發訊息',
    other: '其他原因',
  },
} satisfies Translation<typeof english.default>;
