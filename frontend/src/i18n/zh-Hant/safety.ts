import type * as english from '../en/safety';
import type { Translation } from '../types';

export const safetyErrors = {
  user_blocked: '你們其中一方已封鎖對方，因此無法進行。',
} satisfies Translation<typeof english.safetyErrors>;

export default {
  blockedUsers: '已封鎖的用戶',
} satisfies Translation<typeof english.default>;
