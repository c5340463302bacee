import { fireEvent, render, screen } from '@testing-library/react-native';

import MonthCalendar from './MonthCalendar';

/** Returns the list that collects the selected dates. */
function renderCalendar(): string[] {
  const selectedDates: string[] = [];
  render(<MonthCalendar onSelectDate={(date) => selectedDates.push(date)} />);
  return selectedDates;
}

beforeEach(() => {
  // Still 7 January in every time zone west of Hong Kong.
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T00:10:00+08:00'));
});

test('today in Hong Kong can be selected', async () => {
  const selectedDates = renderCalendar();

  fireEvent.press(await screen.findByRole('radio', { name: 'Fri 8 Jan' }));

  expect(selectedDates).toEqual(['2027-01-08']);
});

test('yesterday in Hong Kong is disabled', async () => {
  renderCalendar();

  expect(await screen.findByRole('radio', { name: 'Thu 7 Jan' })).toBeDisabled();
});

test('a past month cannot be opened', async () => {
  renderCalendar();

  expect(await screen.findByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the next month shows its own dates', async () => {
  renderCalendar();

  fireEvent.press(await screen.findByRole('button', { name: 'Next month' }));

  expect(await screen.findAllByRole('radio', { name: /Feb$/ })).toHaveLength(28);
});
