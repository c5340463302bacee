export const offersErrors = {
  offer_expired: 'This offer has expired',
  offer_closed: 'This offer is no longer available',
};

export default {
  create: 'Make an offer',
  send: 'Send offer',
  sent: 'Offer sent',
  intro: '{{name}} books by accepting and paying. The time stays open to others until then.',
  subject: {
    musician: 'Service',
    venue: 'Room',
  },
  emptyTitle: 'Nothing to offer yet',
  emptyMessage: {
    musician: 'An offer is for one of your services. Add one or switch one on first.',
    venue: 'An offer is for one of your rooms. Add one or switch one on first.',
  },
  emptyAction: {
    musician: 'Open my services',
    venue: 'Open my rooms',
  },
  date: 'Date',
  time: 'Time',
  timeHint: '{{duration}}. It can be outside your opening hours.',
  timeOutOfRange: 'Choose a time from now up to {{dayCount}} days ahead.',
  timeTaken: 'This clashes with a booking or blocked time in your calendar.',
  price: 'Total price (HK$)',
  validity: 'Expires after',
  validityHint: 'Or at the start time, if that is sooner.',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  text: 'What’s included (optional)',
  textPlaceholder: 'Sets, songs, equipment, travel…',
  expiresAt: 'Expires {{time}}',
  accept: 'Accept',
  decline: 'Decline',
  withdraw: 'Withdraw',
  sendAgain: 'Make a new offer',
  keep: 'Keep it',
  offlineReason: 'Reconnect to act on this offer.',
  confirm: {
    decline: {
      title: 'Decline this offer?',
      message: 'You won’t be able to accept it later, but you can ask for a new one.',
      action: 'Decline offer',
    },
    withdraw: {
      title: 'Withdraw this offer?',
      message: 'Your client won’t be able to book it, even if they are at checkout now.',
      action: 'Withdraw offer',
    },
  },
  status: {
    open: 'Awaiting reply',
    accepted: 'Accepted',
    declined: 'Declined',
    withdrawn: 'Withdrawn',
    expired: 'Expired',
    unavailable: 'Unavailable',
    undelivered: 'Not delivered',
  },
  lostMessage: 'You haven’t been charged. Ask for a new offer in the chat.',
  backToChat: 'Back to chat',
  policy:
    'Reschedule up to twice at this price, at least 24 hours ahead, if {{name}} agrees. If they cancel, you get a full refund.',
};
