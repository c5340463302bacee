export const earningsErrors = {
  provider_required: 'Set up a provider profile first.',
  payout_already_recorded: 'This payout has already been recorded.',
  payout_frozen: 'Payouts are frozen while the account is suspended.',
};

export default {
  title: 'Earnings',
};
