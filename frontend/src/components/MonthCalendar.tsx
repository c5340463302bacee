import DayCell from './calendar/DayCell';
import MonthGrid from './calendar/MonthGrid';

interface MonthCalendarProps {
  selectedDate?: string | null;
  onSelectDate: (date: string) => void;
}

/** Selects one date, from today in Hong Kong onwards. */
export default function MonthCalendar({ selectedDate, onSelectDate }: MonthCalendarProps) {
  function renderDay(date: string, today: string) {
    const isSelected = date === selectedDate;
    const unselectedColor = date === today ? 'accent' : 'contentPrimary';
    return (
      <DayCell
        role="radio"
        aria-checked={isSelected}
        date={date}
        textProps={{ variant: 'bodyStrong', color: isSelected ? 'onAccent' : unselectedColor }}
        backgroundColor={isSelected ? 'accent' : undefined}
        disabled={date < today}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return <MonthGrid initialDate={selectedDate} renderDay={renderDay} />;
}
