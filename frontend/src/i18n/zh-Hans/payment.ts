import type * as english from '../en/payment';
import type { Translation } from '../types';

export const paymentErrors = {
  payments_unavailable: '暂时无法支付，未冻结或扣除任何款项。',
  payment_declined: '支付被拒，未扣除任何款项。请换一张卡。',
  payment_pending: '暂时无法确认支付结果。重试不会重复扣款。',
} satisfies Translation<typeof english.paymentErrors>;

export default {
  unavailable: '支付暂不可用',
  inProgress: '正在确认支付，请稍候。',
  offlineReason: '网络未连接，联网后才能支付。',
  wallet: '手机钱包',
  addCard: '添加银行卡',
  saveCard: '保存银行卡',
  cardNumber: '卡号',
  expiry: '有效期',
  expiryPlaceholder: '月/年',
  securityCode: '安全码',
  privacyNote: '卡号只会直接提交给支付机构。',
  numberInvalid: '请检查卡号。',
  expiryInvalid: '请按“月/年”输入。',
  cardExpired: '该卡已过期。',
  securityCodeInvalid: '请输入 3 或 4 位数字。',
} satisfies Translation<typeof english.default>;
