import type { NotificationCategory } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  bookings: 'calendar',
  reminders: 'alarm',
  messages: 'chatbubble',
  tickets: 'ticket',
  payments: 'card',
  account: 'shield-checkmark',
};
