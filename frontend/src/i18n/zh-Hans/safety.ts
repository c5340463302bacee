import type * as english from '../en/safety';
import type { Translation } from '../types';

export const safetyErrors = {
  user_blocked: '你们中有一方已拉黑对方，无法进行此操作。',
} satisfies Translation<typeof english.safetyErrors>;

export default {
  blockedUsers: '黑名单',
  noBlockedUsers: '你还没有拉黑任何人',
  noBlockedUsersMessage: '如需拉黑用户，请打开对方主页或聊天中的菜单。',
  reportOrBlock: '举报或拉黑',
  block: '拉黑',
  unblock: '移出黑名单',
  blockTitle: '要拉黑 {{name}} 吗？',
  blockEffects:
    '你们将无法互发消息、新建预约或转赠门票。已有预约会保留，你仍可管理。我们不会通知对方。',
  blocked: '你已拉黑 {{name}}。',
  unblocked: '已将 {{name}} 移出黑名单。',
  reportProfile: '举报该用户',
  reportMessage: '举报消息',
  reportReview: '举报评价',
  reportReply: '举报回复',
  reportPrompt: '请选择原因。对方不会知道举报人是谁。',
  reportNote: '补充说明（选填）',
  sendReport: '提交举报',
  reportSent: '感谢举报，管理员会尽快处理。',
  reason: {
    harassment: '骚扰或辱骂',
    threat: '威胁或暴力',
    scam: '诈骗',
    off_platform_payment: '要求在平台外付款',
    nudity: '色情内容',
    impersonation: '虚假内容或冒充他人',
    spam: '垃圾广告',
    other: '其他原因',
  },
} satisfies Translation<typeof english.default>;
