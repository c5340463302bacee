import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import MonthCalendar from '../../../components/MonthCalendar';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { toHongKongTime } from '../../../utils/dates';
import { toggleItem } from '../../../utils/lists';
import { joinDetails } from '../../../utils/text';

interface DateMarks {
  blockedDates: string[];
  bookedDates: string[];
  openWeekdays: number[];
}

/** The calendar library passes no props of ours to its day component. */
const DateMarksContext = createContext<DateMarks>({
  blockedDates: [],
  bookedDates: [],
  openWeekdays: [],
});

interface BlockedDatesSectionProps extends DateMarks {
  onChange: (blockedDates: string[]) => void;
}

export default function BlockedDatesSection({ onChange, ...marks }: BlockedDatesSectionProps) {
  const { t } = useTranslation();

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('calendar.blockedDates')}>
        <AppText variant="caption" color="contentSecondary" align="right" grows>
          {t('calendar.blockHint')}
        </AppText>
      </SectionHeader>
      <Card padding={spacing.tiny} gap={spacing.tiny}>
        <DateMarksContext value={marks}>
          <MonthCalendar
            dayComponent={DayCell}
            onSelectDate={(date) => onChange(toggleItem(marks.blockedDates, date).sort())}
          />
        </DateMarksContext>
        <Row gap={6} justify="center" wraps style={styles.legend}>
          <View style={styles.dot} />
          <AppText variant="label" color="contentSecondary" style={styles.legendLabel}>
            {t('calendar.hasBookings')}
          </AppText>
          <AppText aria-hidden variant="labelStrong" color="accent" style={styles.struckThrough}>
            6–9
          </AppText>
          <AppText variant="label" color="contentSecondary">
            {t('calendar.blocked')}
          </AppText>
        </Row>
      </Card>
    </Column>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { blockedDates, bookedDates, openWeekdays } = use(DateMarksContext);

  if (!date) {
    return null;
  }
  const isBlocked = blockedDates.includes(date.dateString);
  const isBooked = bookedDates.includes(date.dateString);
  const isOpen = openWeekdays.includes(toHongKongTime(date.dateString).getDay());
  const unblockedColor = isOpen ? 'contentPrimary' : 'contentTertiary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBlocked}
      aria-label={joinDetails(
        t('calendar.blockDate', { date: formatDate(date.dateString) }),
        isBooked && t('calendar.hasBookings'),
      )}
      disabled={state === 'disabled'}
      hitSlop={2}
      onPress={() => onPress?.(date)}
      style={[styles.day, isBlocked && styles.blockedDay]}
    >
      <AppText
        variant={isBlocked ? 'bodyStrong' : 'body'}
        color={isBlocked ? 'accent' : unblockedColor}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={isBlocked && styles.struckThrough}
      >
        {date.day}
      </AppText>
      {isBooked && <View style={[styles.dot, styles.dayDot]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '92%',
    maxWidth: MIN_TOUCH_SIZE,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    // The cell is taller than the library's own, and takes the space from the gap between weeks.
    marginVertical: -5,
    borderRadius: radii.field,
  },
  blockedDay: { backgroundColor: colors.accentContainer },
  struckThrough: { textDecorationLine: 'line-through' },
  dot: { width: 5, height: 5, borderRadius: radii.full, backgroundColor: colors.statusSuccess },
  dayDot: { position: 'absolute', bottom: 3 },
  legend: { paddingBottom: spacing.small },
  legendLabel: { marginRight: spacing.compact },
});
