import type * as english from '../en/chat';
import type { Translation } from '../types';

export const chatErrors = {
  messaging_not_allowed: '你無法向此用戶傳送訊息。',
} satisfies Translation<typeof english.chatErrors>;

export default {
  message: '傳送訊息',
} satisfies Translation<typeof english.default>;
