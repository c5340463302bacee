export const paymentErrors = {
  payments_unavailable: 'We can’t take payments at the moment. Nothing was held or charged.',
  payment_declined: 'Your payment was declined and you haven’t been charged. Try another card.',
  payment_pending: 'We couldn’t confirm the payment yet. Retrying won’t charge you twice.',
};

export default {
  unavailable: 'Payments are unavailable',
  inProgress: 'Please wait while we confirm your payment.',
  offlineReason: 'You’re offline. Reconnect to pay.',
  wallet: 'Phone wallet',
  addCard: 'Add a card',
  saveCard: 'Save card',
  cardNumber: 'Card number',
  expiry: 'Expiry',
  expiryPlaceholder: 'MM/YY',
  securityCode: 'Security code',
  privacyNote: 'Your card number goes straight to the card processor.',
  numberInvalid: 'Check the card number.',
  expiryInvalid: 'Enter it as MM/YY.',
  cardExpired: 'This card has expired.',
  securityCodeInvalid: 'Enter 3 or 4 digits.',
};
