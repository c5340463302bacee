export const seriesErrors = {
  series_changed:
    'One of these dates is no longer free. Nothing was booked or charged. Check the dates and try again.',
};

export default {
  repeat: 'Repeat weekly',
  repeatHint: 'Keep this time for 2 to 26 weeks',
  length: 'How long',
  weeks_one: '{{count}} week',
  weeks_other: '{{count}} weeks',
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  conflict: {
    taken: 'Already booked',
    blocked: 'Closed',
    too_far_ahead: 'Too far ahead',
  },
  skipped_one: '{{count}} date isn’t free, so we skip it and book the rest.',
  skipped_other: '{{count}} dates aren’t free, so we skip them and book the rest.',
  firstSession: 'First session',
  total: 'Total for {{sessions}}',
  confirm: 'Book {{sessions}} · {{price}}',
  sendRequest: 'Request {{sessions}} · {{price}}',
  laterCharges:
    'We keep your payment method to hold each later session’s price 4 days ahead, and charge it the day before.',
  policy:
    'These deadlines are for the first session. Every session has its own, and you can cancel any of them.',
  replacementNote: 'We keep this payment method for the later sessions of this weekly series too.',
  title: 'Weekly series',
  firstAuthorization: 'Payment hold',
  notAuthorized: 'Nothing has been held or charged for this session.',
  weekly: 'Weekly',
  position: 'Session {{number}} of {{total}}',
  showAll: 'Show all {{sessions}}',
  request: {
    title: 'Weekly request',
    summary: '{{sessions}} until {{date}}',
    oneAnswer: 'One answer covers every requested date.',
    declineMessage:
      'This declines every date. {{name}} won’t be charged, and the slots open to others.',
  },
  cancel: {
    one: 'Only this session',
    following: 'This and the following sessions',
    count: 'You’re cancelling',
    free: 'You pay nothing for them. Any hold or charge is returned.',
    retained: 'This close to the start, you still pay {{retained}}. The rest costs you nothing.',
    byProvider: '{{name}} pays nothing for them, and you earn nothing from them.',
    charge: 'Cancellation charge',
  },
};
