export const earningsErrors = {
  provider_required: 'Set up a provider profile first.',
  payout_already_recorded: 'This payout has already been recorded.',
  payout_frozen: 'Payouts are frozen while the account is suspended.',
};

export default {
  title: 'Earnings',
  overview: 'Overview',
  period: 'Period',
  range: {
    day: 'Last 7 days',
    week: 'Last 8 weeks',
    month: 'Last 12 months',
  },
  net: 'Net earnings',
  netOf: {
    day: 'Net on {{date}}',
    week: 'Net, week of {{date}}',
    month: 'Net in {{date}}',
  },
  gross: 'Gross',
  fee: '{{feePercent}}% fee',
  breakdown: '{{gross}} − {{fee}} fee',
  cleared: 'Cleared',
  clearsOn: 'Clears {{date}}',
  onHold: 'Not cleared yet',
  payout: 'Payout',
  state: {
    pending: 'Pending',
    paid: 'Paid',
    failed: 'Failed',
  },
  failedMessage:
    'It didn’t reach •••• {{last4}}, so it went back to your balance for the next payout.',
  balance: 'Balance',
  balanceHint: 'Clears 48 hours after each session. Paid out weekly.',
  nextPayout: '{{price}} pays out on {{date}}',
  inTransit: 'On its way',
  needsVerification: 'Payouts start once your identity is verified.',
  verify: 'Verify',
  needsAccount: 'Add a bank account to get paid.',
  list: {
    sales: 'Sales',
    payouts: 'Payouts',
  },
  empty: {
    sales: 'No earnings yet',
    payouts: 'No payouts yet',
  },
  emptyMessage: {
    sales: 'A booking appears here once its client has been charged.',
    payouts: 'Every Monday, your cleared earnings become one payout.',
  },
  account: 'Payout account',
  accountMessage:
    'We pay by bank transfer to a Hong Kong dollar account. A payout that is already pending keeps its account.',
  currentAccount: 'Payouts go here now',
  holderName: 'Account holder',
  holderNameHint: 'Exactly as your bank writes it.',
  bankCode: 'Bank code',
  bankCodeHint: 'HSBC 004, Hang Seng 024, Bank of China 012, Standard Chartered 003',
  bankCodeInvalid: 'A bank code has 3 digits.',
  accountNumber: 'Account number',
  accountNumberHint: 'With the branch code, without the bank code.',
  accountNumberInvalid: 'An account number has 8 to 14 digits.',
  accountPrivacy: 'Clients never see these details.',
  saveAccount: 'Save account',
};
