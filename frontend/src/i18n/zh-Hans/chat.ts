import type * as english from '../en/chat';
import type { Translation } from '../types';

export const chatErrors = {
  messaging_not_allowed: '你无法给该用户发消息。',
} satisfies Translation<typeof english.chatErrors>;

export default {
  message: '发消息',
} satisfies Translation<typeof english.default>;
