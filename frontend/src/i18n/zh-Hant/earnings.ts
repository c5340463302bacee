import type * as english from '../en/earnings';
import type { Translation } from '../types';

export const earningsErrors = {
  provider_required: '請先建立服務檔案。',
  payout_already_recorded: '這筆款項已有記錄。',
  payout_frozen: '帳戶停用期間，款項暫停發放。',
} satisfies Translation<typeof english.earningsErrors>;

export default {
  title: '收入',
} satisfies Translation<typeof english.default>;
