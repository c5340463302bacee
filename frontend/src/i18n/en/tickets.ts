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
  ticket_not_valid: 'This ticket has already been used, transferred or refunded.',
  transfer_closed: 'Transfers close 1 hour before the event starts.',
  recipient_not_found: 'We can’t find anyone with that handle. Check it with your friend.',
  self_transfer: 'That’s your own handle. Enter your friend’s.',
};

export default {};
