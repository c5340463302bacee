export default {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Confirmations, reminders and ticket transfers will appear here.',
  permissionDenied: 'Alerts are turned off for Harbour Jam on this phone.',
  settingsTitle: 'Notification settings',
  pushTitle: 'Alerts on your phone',
  emailTitle: 'Email',
  settingsNote:
    'Alerts appear while Harbour Jam is running, so keep email on for anything you can’t miss. Account and safety notices are always sent.',
  category: {
    bookings: {
      title: 'Bookings',
      detail: 'Requests, changes and cancellations',
    },
    reminders: {
      title: 'Reminders',
      detail: '24 hours before you start',
    },
    messages: {
      title: 'Messages',
      detail: 'Unread messages and answers to offers',
    },
    tickets: {
      title: 'Tickets',
      detail: 'Orders, transfers and event changes',
    },
    payments: {
      title: 'Payments',
      detail: 'Failed payments, refunds and payouts',
    },
  },
};
