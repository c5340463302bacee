import type * as english from '../en/earnings';
import type { Translation } from '../types';

export const earningsErrors = {
  provider_required: '请先创建服务主页。',
  payout_already_recorded: '这笔结算已记录。',
  payout_frozen: '账号封禁期间，结算已冻结。',
} satisfies Translation<typeof english.earningsErrors>;

export default {
  title: '收入',
  overview: '概览',
  period: '时间范围',
  range: {
    day: '近 7 天',
    week: '近 8 周',
    month: '近 12 个月',
  },
  net: '净收入',
  netOf: {
    day: '{{date}}净收入',
    week: '{{date}}当周净收入',
    month: '{{date}}净收入',
  },
  gross: '总收入',
  fee: '{{feePercent}}% 服务费',
  breakdown: '{{gross}} − 服务费 {{fee}}',
  cleared: '已入账',
  clearsOn: '{{date}}入账',
  onHold: '待入账',
  payout: '结算',
  state: {
    pending: '处理中',
    paid: '已结算',
    failed: '结算失败',
  },
  failedMessage: '款项未能转入 •••• {{last4}}，已退回你的余额，并入下一次结算。',
  balance: '余额',
  balanceHint: '每次服务结束 48 小时后入账，每周结算。',
  nextPayout: '{{date}}结算 {{price}}',
  inTransit: '转账处理中',
  needsVerification: '完成身份认证后才能结算。',
  verify: '去认证',
  needsAccount: '添加银行账户以便收款。',
  list: {
    sales: '收入明细',
    payouts: '结算记录',
  },
  empty: {
    sales: '暂无收入',
    payouts: '暂无结算记录',
  },
  emptyMessage: {
    sales: '向客户扣款后，预约会显示在这里。',
    payouts: '已入账的收入会在每周一合并结算。',
  },
  account: '收款账户',
  accountMessage: '结算款通过银行转账汇入港币账户。处理中的结算仍会汇入原账户。',
  currentAccount: '当前账户',
  holderName: '户名',
  holderNameHint: '需与银行记录完全一致。',
  bankCode: '银行代码',
  bankCodeHint: '汇丰 004、恒生 024、中银香港 012、渣打 003',
  bankCodeInvalid: '银行代码为 3 位数字。',
  accountNumber: '银行账号',
  accountNumberHint: '需包含分行代码，不含银行代码。',
  accountNumberInvalid: '银行账号为 8 到 14 位数字。',
  accountPrivacy: '客户不会看到这些信息。',
  saveAccount: '保存账户',
} satisfies Translation<typeof english.default>;
