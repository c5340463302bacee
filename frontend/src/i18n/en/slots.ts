export const slotsErrors = {
  slot_taken: 'Slot just taken',
  slot_not_offered: 'That time is no longer open',
};

export default {
  fullCalendar: 'Full calendar',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  dayLabel_one: '{{date}}, {{count}} free time',
  dayLabel_other: '{{date}}, {{count}} free times',
  fullyBooked: 'No free times',
  noneOnDate: 'No free times on {{date}}.',
  goToDate: 'Next free: {{date}}',
};
