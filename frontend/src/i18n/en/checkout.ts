export const checkoutErrors = {
  hold_expired: 'Your hold has ended',
  too_many_holds: 'You’re already holding three slots. Finish one, or wait up to 10 minutes.',
  self_booking: 'You can’t book yourself.',
  address_required: 'Enter the address for this session.',
};

export default {
  title: 'Checkout',
  holding: 'We’re holding this slot for you',
  total: 'Total',
  address: 'Where is the session?',
  addressHint: 'Shared only once the booking is confirmed.',
  note: 'Note (optional)',
  notePlaceholder: 'Your level, songs or gear you need',
  ifYouCancel: 'If you cancel',
  refundLevel: {
    full: 'Full refund',
    half: '50% refund',
    none: 'No refund',
  },
  refundDeadline: '{{weekday}} {{date}}',
  refundUntil: 'Until {{time}}',
  refundAfterwards: 'After that',
  policy:
    'Reschedule up to twice, at least 24 hours ahead. If {{name}} cancels, you get a full refund.',
  charge: {
    later: 'We hold {{price}} now\nand charge it on <strong>{{time}}</strong>.',
    renewed:
      'We hold {{price}} now, keep your payment method to renew that hold, and charge it on <strong>{{time}}</strong>.',
    now: 'We charge {{price}} <strong>now</strong>.',
    onAcceptance:
      'We hold {{price}} now and charge it <strong>if your request is accepted</strong>.',
  },
  confirm: 'Confirm booking · {{price}}',
  sendRequest: 'Send request · {{price}}',
  notCharged: 'You haven’t been charged.',
  otherTimes: 'You haven’t been charged.\nThere are other times on {{date}}.',
  continueWith: 'Continue with {{time}}',
  chooseAnotherTime: 'Choose another time',
  holdFailed: 'We couldn’t hold this slot',
  holdAgain: 'Hold this slot again',
  confirmedTitle: 'Booking confirmed',
  confirmedMessage: 'See you on {{time}}.',
  requestedTitle: 'Request sent',
  requestedMessage: '{{name}} has until {{time}} to accept. You pay only if they do.',
  viewBooking: 'View booking',
};
