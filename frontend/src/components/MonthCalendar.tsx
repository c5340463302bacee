import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { colors, spacing } from '../constants/theme';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useWeekdayFormatter, WEEKDAYS } from '../hooks/useWeekdayFormatter';
import { useFormatters } from '../i18n/useFormatters';
import { getLocalDate } from '../utils/dates';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.transparent,
  dayTextColor: colors.contentPrimary,
  todayTextColor: colors.accent,
  textDisabledColor: colors.outlineControl,
  selectedDayBackgroundColor: colors.accent,
  selectedDayTextColor: colors.onAccent,
  dotColor: colors.statusSuccess,
  textDayFontWeight: '600',
};

interface MonthCalendarProps extends CalendarProps {
  selectedDate?: string | null;
  onSelectDate: (date: string) => void;
}

/** A month of dates from today onwards. */
export default function MonthCalendar({
  selectedDate,
  onSelectDate,
  ...calendarProps
}: MonthCalendarProps) {
  const today = getLocalDate(useCurrentTime());

  return (
    <Calendar
      current={selectedDate ?? today}
      minDate={today}
      firstDay={1}
      hideExtraDays
      theme={CALENDAR_THEME}
      customHeader={MonthHeader}
      markedDates={selectedDate ? { [selectedDate]: { selected: true } } : undefined}
      onDayPress={(day) => onSelectDate(day.dateString)}
      {...calendarProps}
    />
  );
}

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatWeekday = useWeekdayFormatter();

  return (
    <Column gap={spacing.tiny}>
      <Row>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('common.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="bodyStrong" align="center" grows>
          {formatDate(month.toString('yyyy-MM-dd'), 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('common.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="label" color="contentTertiary" align="center" grows>
            {formatWeekday(weekday, 'weekday')}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
