export default {
  warning: {
    typhoon: 'Typhoon signal 8 or above',
    black_rainstorm: 'Black rainstorm warning',
  },
  affected: 'Affected by severe weather',
  period: '{{start}} to {{end}}',
  openEndedPeriod: 'From {{start}}, until further notice',
  stage: {
    free_choice: {
      client: 'Stay safe. This booking stands unless you or {{name}} change it.',
      provider: 'Stay safe. This booking stands unless you or {{name}} change it.',
    },
    consent_required: {
      client: 'Couldn’t go? The start has passed, so {{name}} needs to agree to your choice.',
      provider:
        'The start has passed, so a move or refund that {{name}} asks for comes to you first.',
    },
    awaiting_provider: {
      client:
        'Waiting for {{name}}. If they decline or don’t reply, Harbour Jam decides on a refund.',
      provider:
        '{{name}} is waiting for your reply. If you decline or don’t reply, Harbour Jam decides on a refund.',
    },
    awaiting_admin: {
      client:
        '{{name}} didn’t accept your request, so Harbour Jam is deciding on a full refund. We’ll let you know.',
      provider: 'Harbour Jam is deciding whether {{name}} gets a full refund. We’ll let you know.',
    },
    rejected: {
      client: 'We looked into your request. This booking stands, without a refund.',
      provider: 'We looked into the request. This booking stands, and you’ll be paid.',
    },
  },
  moveOption: {
    client: 'Move it without using a reschedule',
    provider: 'The client can move it without using a reschedule',
  },
  refundOption: {
    client: 'Or get the full {{price}} back',
    provider: 'Cancelling refunds the full {{price}}',
  },
  deadline: 'Choose by {{time}}',
  openEndedDeadline: 'Choose within 48 hours after the warning ends',
  consentLater: 'Once it starts, {{name}} needs to agree',
  payoutWaits: 'Your payout waits until this is settled',
  cancelNotice: 'Severe weather: the whole price is refunded, however close the start is.',
  rescheduleNotice: 'Severe weather: this move doesn’t use one of your reschedules.',
  refundRequest: {
    action: 'Get a refund',
    title: 'Ask for a full refund?',
    message:
      'If {{name}} agrees, the booking is cancelled and you get {{price}} back. If they decline or don’t reply in 24 hours, Harbour Jam decides.',
    confirm: 'Send request',
    sent: 'Refund request sent',
    pending: 'Full refund requested',
    replyDeadline: 'Reply due by {{time}}',
    label: 'Refund request',
    accept: 'Refund in full',
  },
  declineMessage: 'Harbour Jam will then decide whether {{name}} gets a full refund.',
};
