export const safetyErrors = {
  user_blocked: 'This isn’t possible, because one of you has blocked the other.',
};

export default {
  blockedUsers: 'Blocked users',
  noBlockedUsers: 'You haven’t blocked anyone',
  noBlockedUsersMessage:
    'To block someone, open the menu on their profile or in your conversation.',
  reportOrBlock: 'Report or block',
  block: 'Block',
  unblock: 'Unblock',
  blockTitle: 'Block {{name}}?',
  blockEffects:
    'Neither of you will be able to message, book or transfer tickets to the other. Existing bookings stay, and you can still manage them. We won’t notify them.',
  blocked: 'You blocked {{name}}.',
  unblocked: 'You unblocked {{name}}.',
  reportProfile: 'Report profile',
  reportMessage: 'Report message',
  reportReview: 'Report review',
  reportReply: 'Report reply',
  reportPrompt: 'What’s wrong? They won’t know who reported it.',
  reportNote: 'Anything else we should know? (optional)',
  sendReport: 'Send report',
  reportSent: 'Thanks. A moderator will look at your report.',
  reason: {
    harassment: 'Harassment or abuse',
    threat: 'Threats or violence',
    scam: 'Scam or fraud',
    off_platform_payment: 'Payment outside the app',
    nudity: 'Sexual content',
    impersonation: 'Fake or impersonating someone',
    spam: 'Spam',
    other: 'Something else',
  },
};
