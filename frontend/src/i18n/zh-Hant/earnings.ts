import type * as english from '../en/earnings';
import type { Translation } from '../types';

export const earningsErrors = {
  provider_required: '請先建立專頁。',
  payout_already_recorded: '這筆款項已有記錄。',
  payout_frozen: '帳戶停用期間，款項暫停發放。',
} satisfies Translation<typeof english.earningsErrors>;

export default {
  title: '收入',
  overview: '概覽',
  period: '期間',
  range: {
    day: '最近 7 日',
    week: '最近 8 星期',
    month: '最近 12 個月',
  },
  net: '淨收入',
  netOf: {
    day: '{{date}}淨收入',
    week: '{{date}}起一星期淨收入',
    month: '{{date}}淨收入',
  },
  gross: '總收入',
  fee: '{{feePercent}}% 服務費',
  breakdown: '{{gross}} − 服務費 {{fee}}',
  cleared: '已入賬',
  clearsOn: '{{date}}入賬',
  onHold: '待入賬',
  payout: '款項',
  state: {
    pending: '處理中',
    paid: '已發放',
    failed: '未能發放',
  },
  failedMessage: '款項未能存入 •••• {{last4}}，已退回你的結餘，並撥入下一次發放。',
  balance: '結餘',
  balanceHint: '每節完結 48 小時後入賬，每星期發放。',
  nextPayout: '{{date}}發放 {{price}}',
  inTransit: '轉賬處理中',
  needsVerification: '完成身份驗證後才會發放款項。',
  verify: '驗證',
  needsAccount: '設定銀行戶口以收取款項。',
  list: {
    sales: '收入明細',
    payouts: '發放記錄',
  },
  empty: {
    sales: '暫時未有收入',
    payouts: '暫時未有發放記錄',
  },
  emptyMessage: {
    sales: '向客人收款後，預約便會在此顯示。',
    payouts: '已入賬的收入會於每個星期一合併發放。',
  },
  account: '收款戶口',
  accountMessage: '款項會以銀行轉賬存入港幣戶口。處理中的款項仍會存入原有戶口。',
  currentAccount: '現時的戶口',
  holderName: '戶口持有人',
  holderNameHint: '須與銀行記錄完全相同。',
  bankCode: '銀行編號',
  bankCodeHint: '滙豐 004、恒生 024、中銀香港 012、渣打 003',
  bankCodeInvalid: '銀行編號為 3 位數字。',
  accountNumber: '戶口號碼',
  accountNumberHint: '須包括分行編號，毋須包括銀行編號。',
  accountNumberInvalid: '戶口號碼為 8 至 14 位數字。',
  accountPrivacy: '客人不會看到這些資料。',
  saveAccount: '儲存戶口',
} satisfies Translation<typeof english.default>;
