export default {
  title: 'Peak prices',
  link: 'Prices',
  ruleCount_one: '{{count}} peak price',
  ruleCount_other: '{{count}} peak prices',
  hourly: 'Hourly prices',
  standard: 'Standard price',
  otherTimes: 'Other times',
  explanation:
    'Charge more or less at certain times. Where prices overlap, a public holiday wins, then the one lower in this list. Existing bookings keep their price.',
  days: 'Days',
  daysRequired: 'Choose at least one day.',
  publicHolidays: 'Public holidays',
  add: 'Add a price',
  remove: 'Remove this price',
};
