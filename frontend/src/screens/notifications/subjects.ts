import { useNavigation } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';

import type { SubjectType } from '../../api/generated';
import { accountKeys } from '../../queries/account';
import { bookingKeys } from '../../queries/bookings';
import { businessKeys } from '../../queries/business';
import { chatKeys } from '../../queries/chatCache';
import { eventKeys } from '../../queries/events';
import { paymentKeys } from '../../queries/payments';
import { providerKeys } from '../../queries/providers';
import { ticketKeys } from '../../queries/tickets';
import { verificationKeys } from '../../queries/verification';
import type { NotificationSubject } from '../../services/push';

/** The queries that a notification about each subject makes stale. */
export const QUERY_KEYS_BY_SUBJECT: Record<SubjectType, QueryKey[]> = {
  booking: [bookingKeys.all, chatKeys.details, paymentKeys.all, businessKeys.all],
  ticket: [ticketKeys.all],
  tickets: [ticketKeys.all, paymentKeys.all],
  event: [eventKeys.all, ticketKeys.all, paymentKeys.all],
  thread: [chatKeys.all],
  earnings: [businessKeys.all],
  verification: [verificationKeys.all, businessKeys.all, providerKeys.all],
  account: [accountKeys.all],
};

export function useOpenSubject(): (subject: NotificationSubject) => void {
  const navigation = useNavigation();

  return ({ subjectType, subjectId }) => {
    if (subjectType === 'booking' && subjectId) {
      navigation.navigate('BookingDetail', { bookingId: subjectId });
    } else if (subjectType === 'thread' && subjectId) {
      navigation.navigate('Thread', { userId: subjectId });
    } else if (subjectType === 'ticket' && subjectId) {
      navigation.navigate('Ticket', { ticketId: subjectId });
    } else if (subjectType === 'event' && subjectId) {
      navigation.navigate('Event', { eventId: subjectId });
    } else if (subjectType === 'tickets') {
      navigation.navigate('Tickets', { segment: 'mine' });
    } else if (subjectType === 'earnings') {
      navigation.navigate('Earnings', { listName: 'payouts' });
    } else if (subjectType === 'verification') {
      navigation.navigate('Verification');
    } else {
      // The subject has no screen, so the inbox shows the notification's full text.
      navigation.navigate('Notifications');
    }
  };
}
