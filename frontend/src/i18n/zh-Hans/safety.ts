import type * as english from '../en/safety';
import type { Translation } from '../types';

export const safetyErrors = {
  user_blocked: '你们中有一方已拉黑对方，无法进行此操作。',
} satisfies Translation<typeof english.safetyErrors>;

export default {
  blockedUsers: '黑名单',
} satisfies Translation<typeof english.default>;
