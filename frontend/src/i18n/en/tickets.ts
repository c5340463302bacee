export const ticketsErrors = {
  venue_required: 'Only venues can host events.',
  event_not_editable:
    'This event has ended or its status has changed, so this change wasn’t saved.',
  event_start_out_of_range: 'Choose a start in the future, within {{maxDayCount}} days.',
  room_occupied:
    'This room has a booking, blocked time or another event then. Choose another room or time.',
  capacity_below_sold: 'Capacity can’t go below {{takenCount}}, the number sold or in checkout.',
  quota_below_sold:
    'Keep “{{name}}” with a quota of at least {{takenCount}}, the number sold or in checkout.',
  event_not_on_sale: 'Tickets for this event are no longer on sale.',
  own_event: 'You can’t buy tickets for your own event.',
  not_enough_tickets: 'There aren’t that many tickets left. You haven’t been charged.',
  order_expired:
    'We’re no longer holding these tickets. Anything you paid for them will be returned.',
  refund_exceeds_earnings:
    'This order has already been paid out to you. You can refund it once your newer earnings cover it.',
  ticket_not_valid: 'This ticket has already been used, transferred or refunded.',
  transfer_closed: 'Transfers close 1 hour before the event starts.',
  recipient_not_found: 'We can’t find anyone with that handle. Check it with your friend.',
  self_transfer: 'That’s your own handle. Enter your friend’s.',
};

export default {
  title: 'Tickets',
  ticket: 'Ticket',
  ticketNumber: 'Ticket {{number}}',
  count_one: '{{count}} ticket',
  count_other: '{{count}} tickets',
  segment: {
    mine: 'My tickets',
    whatsOn: 'What’s on',
  },
  upcoming: 'Ready to use',
  history: 'History',
  emptyTitle: 'No tickets yet',
  emptyMessage: 'Tickets you buy or receive are kept here, and open offline too.',
  emptyAction: 'See what’s on',
  starts: 'Starts',
  entry: 'Entry',
  holder: 'Holder',
  qrCode: 'QR code to show at the door',
  state: {
    valid: 'Valid',
    used: 'Used',
    transferred: 'Transferred',
    refunded: 'Refunded',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  stateMessage: {
    used: 'Checked in on {{time}}.',
    transferred: '{{name}} has this ticket now. Your QR code no longer works.',
    refunded: 'The venue cancelled this order. Any payment goes back to the buyer.',
    cancelled: 'This event was cancelled. Any payment goes back to the buyer.',
  },
  transfer: {
    title: 'Transfer ticket',
    offline: 'Reconnect to transfer',
    note: '<strong>Can’t make it?</strong> Transfer this ticket to a friend’s handle until {{time}} on {{date}}. They get a new QR code and this one stops working.',
    closedNote:
      '<strong>Transfers have closed.</strong> They end 1 hour before the start. Show this QR code at the door.',
    handle: 'Your friend’s handle',
    handleHint: 'They can find it at the top of their Me tab.',
    continue: 'Continue',
    warning: 'Your QR code stops working at once, and you can’t undo this.',
    confirm: 'Confirm transfer',
    done: 'Ticket sent to {{name}}',
  },
};
