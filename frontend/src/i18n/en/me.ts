export const meErrors = {
  deletion_blocked: 'Something is still open on your account. Settle it first.',
};

export default {
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  nameHint: 'Shown on your bookings, messages and reviews.',
  emailNote: 'You sign in with this address. Other users never see it.',
  paymentsSection: 'Payments',
  settingsSection: 'Settings',
  helpSection: 'Help',
  contactSupport: 'Contact support',
  supportMessage:
    'Tell us what happened, and include your handle or booking reference. We’ll never ask for your sign-in code or card number.',
  writeEmail: 'Write an email',
  noMailApp: 'No mail app opened. Press and hold the address to copy it.',
  signOutTitle: 'You have unsent messages',
  signOutMessage: 'Signing out deletes your drafts and any messages that are waiting to be sent.',
  signOutAction: 'Sign out anyway',
  version: 'Harbour Jam {{version}}',
  suspended: {
    title: 'Your account is suspended',
    message:
      'You can’t book, chat or use tickets. Upcoming bookings were cancelled and refunded in full. Practice still works.',
    reason: 'Reason',
    checkAgain: 'Check again',
  },
  cards: {
    title: 'Saved cards',
    emptyTitle: 'No saved cards',
    emptyMessage: 'Save a credit or debit card to check out faster.',
    privacyNote: 'Harbour Jam never sees your full card number.',
    default: 'Default',
    makeDefault: 'Make default',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'No upcoming booking needs this card. Any refund still goes back to it.',
    removeWarning_one:
      'This card pays for an upcoming booking. Money already held is still charged. If the hold runs out first, we’ll ask for another card, and cancel the booking without one.',
    removeWarning_other:
      'This card pays for {{count}} upcoming bookings. Money already held is still charged. If a hold runs out first, we’ll ask for another card, and cancel that booking without one.',
    keep: 'Keep',
    remove: 'Remove card',
  },
  history: {
    title: 'Payment history',
    emptyTitle: 'No payments yet',
    emptyMessage: 'Every hold, charge and refund will be listed here.',
    partialRefund: '{{amount}} refunded',
    status: {
      authorized: 'Held',
      paid: 'Paid',
      refunded: 'Refunded',
      released: 'Not charged',
    },
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    erasedTitle: 'Erased at once',
    erasedDetail:
      'Your name, email, handle, cards, profile, photos, documents, notes and messages.',
    keptTitle: 'Kept without your name',
    keptDetail: 'The amounts and dates of past payments, and the stars you gave.',
    safetyTitle: 'Kept for safety',
    safetyDetail:
      'If an account is suspended or has an open report, we keep a one-way code of its email for up to 2 years, and any reported text for 30 days.',
    tracksTitle: 'Stays on this phone',
    tracksDetail: 'Your practice tracks. You can keep using them as a guest.',
    blockedTitle: 'Settle these first',
    suspendedDetail: 'Contact support to settle this.',
    ticketsLapse: 'Any tickets you still hold are lost, without a refund.',
    blocker: {
      client_bookings: {
        title_one: '{{count}} open booking',
        title_other: '{{count}} open bookings',
        detail: 'Cancel, or wait until completed.',
      },
      provider_bookings: {
        title_one: '{{count}} booking from a client',
        title_other: '{{count}} bookings from clients',
        detail: 'Decline, cancel or complete each one.',
      },
      tickets: {
        title_one: '{{count}} valid ticket',
        title_other: '{{count}} valid tickets',
        detail: 'Use or transfer each ticket.',
      },
      events: {
        title_one: '{{count}} event with tickets sold',
        title_other: '{{count}} events with tickets sold',
        detail: 'Cancel each event, or wait until it ends.',
      },
      earnings: {
        title: '{{amount}} in unpaid earnings',
        detail: 'Check your payout account and wait for the weekly payout.',
      },
    },
    confirmLabel: 'Type {{handle}} to confirm',
    submit: 'Delete my account',
    done: 'Your account was deleted',
  },
};
