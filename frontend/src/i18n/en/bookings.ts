export const bookingsErrors = {
  booking_action_not_allowed: 'This booking has changed, so that’s no longer possible.',
  refund_changed: 'The refund has changed, so nothing was cancelled. Check the new amount.',
  reschedule_price_changed: 'The price has changed, so nothing was moved. Check the new price.',
  booking_payment_method_required: 'Choose how to pay for the new time.',
  problem_already_decided: 'This report has already been decided.',
  already_reviewed: 'You’ve already reviewed this booking.',
};

export default {
  scope: {
    upcoming: 'Upcoming',
    past: 'Past',
  },
  status: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    declined: 'Declined',
    cancelled: 'Cancelled',
    completed: 'Completed',
    refunded: 'Refunded',
  },
  empty: {
    upcoming: 'Nothing booked yet',
    past: 'No past bookings',
  },
  emptyMessage: 'Your lessons, sessions and rooms will appear here.',
  emptyAction: 'Find a musician or room',
  awaitingReply: '{{name}} has {{duration}} left to reply. Not charged yet.',
  detailTitle: 'Booking details',
  startsIn: 'Starts in {{duration}}',
  address: 'Address',
  access: 'Getting in',
  accessFrom: 'Shown here from {{time}}',
  note: 'Note',
  payment: 'Payment',
  step: {
    authorize: 'Amount held',
    capture: 'Charged',
    release: 'Hold released',
    refund: 'Refund sent',
  },
  policy: 'Cancellation policy',
  reference: 'Booking reference {{reference}}',
};
