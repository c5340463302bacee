import type * as english from '../en/earnings';
import type { Translation } from '../types';

export const earningsErrors = {
  provider_required: '请先创建服务主页。',
  payout_already_recorded: '这笔结算已记录。',
  payout_frozen: '账号封禁期间，结算已冻结。',
} satisfies Translation<typeof english.earningsErrors>;

export default {
  title: '收入',
} satisfies Translation<typeof english.default>;
