export default {
  title: 'Calendar feed',
  heading: 'See it all in your calendar',
  message:
    'Your bookings and tickets appear in your calendar app, and update when they move or are cancelled.',
  enable: 'Create my private link',
  subscribe: 'Add to my calendar',
  copy: 'Copy link',
  copied: 'Link copied',
  noCalendarApp: 'Copy the link, then add it by URL in your calendar.',
  privacy:
    'Anyone with this link can see your schedule. It never includes door codes or home addresses.',
  revoke: 'Turn off this link',
  revokeMessage: 'Calendars that use it will stop updating. You can create a new link at any time.',
};
