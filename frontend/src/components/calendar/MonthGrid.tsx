import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { colors, LARGE_FONT_SCALE } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWeekdayFormatter, WEEKDAYS } from '../../hooks/useWeekdayFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { getLocalDate } from '../../utils/dates';
import AppText from '../AppText';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: 0,
};

/** The calendar library passes no props of ours to its day component. */
const DayRendererContext = createContext<(date: string) => ReactNode>(() => null);

interface MonthGridProps {
  /** A date in the month that is shown first. The default is today. */
  initialDate?: string | null;
  /** Both parameters are `yyyy-MM-dd` dates in Hong Kong. */
  renderDay: (date: string, today: string) => ReactNode;
}

/** One month at a time, from the current month onwards. */
export default function MonthGrid({ initialDate, renderDay }: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getLocalDate(useCurrentTime());
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate ?? today));

  return (
    <Column>
      <Row>
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('common.previousMonth')}
          disabled={monthStart <= today}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText role="heading" aria-live="polite" variant="bodyStrong" align="center" grows>
          {formatDate(monthStart, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <DayRendererContext value={(date) => renderDay(date, today)}>
        <Calendar
          // A Calendar that changes its own month announces it in English.
          key={monthStart}
          current={monthStart}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayNames}
          dayComponent={RenderedDay}
          style={styles.calendar}
        />
      </DayRendererContext>
    </Column>
  );
}

function getMonthStart(date: string, monthOffset = 0): string {
  return lightFormat(addMonths(startOfMonth(parseISO(date)), monthOffset), 'yyyy-MM-dd');
}

function WeekdayNames() {
  const formatWeekday = useWeekdayFormatter();

  return (
    <Row aria-hidden gap={0}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="label"
          color="contentTertiary"
          align="center"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          grows
        >
          {formatWeekday(weekday, 'weekday')}
        </AppText>
      ))}
    </Row>
  );
}

function RenderedDay({ date }: { date?: DateData }) {
  const renderDay = use(DayRendererContext);

  return date && renderDay(date.dateString);
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
