import type * as english from '../en/payment';
import type { Translation } from '../types';

export const paymentErrors = {
  payments_unavailable: '暫時未能接受付款，沒有預留或扣除任何款項。',
  payment_declined: '付款被拒，沒有扣除任何款項。請改用其他卡。',
  payment_pending: '暫時未能確認付款結果。重試不會重複收費。',
} satisfies Translation<typeof english.paymentErrors>;

export default {
  unavailable: '暫停付款服務',
  inProgress: '正在確認付款，請稍候。',
  offlineReason: '你已離線，連線後方可付款。',
  wallet: '手機錢包',
  addCard: '新增付款卡',
  saveCard: '儲存付款卡',
  cardNumber: '卡號',
  expiry: '到期日',
  expiryPlaceholder: '月/年',
  securityCode: '保安編碼',
  privacyNote: '卡號只會直接交予支付處理商。',
  numberInvalid: '請檢查卡號。',
  expiryInvalid: '請按「月/年」輸入。',
  cardExpired: '此卡已過期。',
  securityCodeInvalid: '請輸入 3 或 4 位數字。',
} satisfies Translation<typeof english.default>;
