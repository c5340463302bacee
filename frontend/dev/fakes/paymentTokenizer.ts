import type { PaymentTokenizer } from '../../src/services/types';

const BRANDS_BY_FIRST_DIGIT: Record<string, string> = { 3: 'amex', 5: 'mastercard', 6: 'unionpay' };

function createNonce(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/** Issues the tokens that the server's fake payment gateway accepts. */
export const fakePaymentTokenizer: PaymentTokenizer = {
  async tokenizeCard({ number }) {
    const brand = BRANDS_BY_FIRST_DIGIT[number.charAt(0)] ?? 'visa';
    return `card:${brand}:${number.slice(-4)}:${createNonce()}`;
  },
  async requestWalletToken() {
    return `wallet:visa:4242:${createNonce()}`;
  },
};
