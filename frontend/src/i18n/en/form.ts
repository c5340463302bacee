export default {
  saveChanges: 'Save changes',
  saved: 'Saved',
  offlineReason: 'You’re offline. Reconnect to save.',
  checkFields: 'Check the highlighted fields.',
  fieldRefused: '{{field}}: {{message}}',
  integerRange: 'Enter a whole number from {{min}} to {{max}}.',
  startTime: 'From',
  endTime: 'To',
  hour: 'Hour',
  minute: 'Minute',
  endsNextDay: 'Ends the next day',
};
