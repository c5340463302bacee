export const safetyErrors = {
  user_blocked: 'This isn’t possible, because one of you has blocked the other.',
};

export default {
  blockedUsers: 'Blocked users',
};
