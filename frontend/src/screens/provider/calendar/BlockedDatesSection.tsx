import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import DayCell, { DayDot } from '../../../components/calendar/DayCell';
import MonthGrid from '../../../components/calendar/MonthGrid';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { getLocalWeekday } from '../../../utils/dates';
import { toggleItem } from '../../../utils/lists';
import { joinDetails } from '../../../utils/text';

interface BlockedDatesSectionProps {
  blockedDates: string[];
  bookedDates: string[];
  openWeekdays: number[];
  onChange: (blockedDates: string[]) => void;
}

export default function BlockedDatesSection({
  blockedDates,
  bookedDates,
  openWeekdays,
  onChange,
}: BlockedDatesSectionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function renderDay(date: string, today: string) {
    const isBlocked = blockedDates.includes(date);
    const isBooked = bookedDates.includes(date);
    const isOpen = openWeekdays.includes(getLocalWeekday(date));
    return (
      <DayCell
        role="checkbox"
        aria-checked={isBlocked}
        aria-label={joinDetails(
          t('calendar.blockDate', { date: formatDate(date) }),
          isBooked && t('calendar.hasBookings'),
        )}
        date={date}
        textProps={
          isBlocked
            ? { variant: 'bodyStrong', color: 'accent', style: styles.struckThrough }
            : { color: isOpen ? 'contentPrimary' : 'contentTertiary' }
        }
        backgroundColor={isBlocked ? 'accentContainer' : undefined}
        hasDot={isBooked}
        disabled={date < today}
        onPress={() => onChange(toggleItem(blockedDates, date).sort())}
      />
    );
  }

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('calendar.blockedDates')}>
        <AppText variant="caption" color="contentSecondary">
          {t('calendar.blockHint')}
        </AppText>
      </SectionHeader>
      <Card padding={spacing.tiny} gap={spacing.tiny}>
        <MonthGrid renderDay={renderDay} />
        <Row gap={spacing.medium} justify="center" wraps style={styles.legend}>
          <Row gap={6}>
            <DayDot />
            <AppText variant="label" color="contentSecondary">
              {t('calendar.hasBookings')}
            </AppText>
          </Row>
          <Row gap={6}>
            <AppText aria-hidden variant="labelStrong" color="accent" style={styles.struckThrough}>
              6–9
            </AppText>
            <AppText variant="label" color="contentSecondary">
              {t('calendar.blocked')}
            </AppText>
          </Row>
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
  legend: { paddingBottom: spacing.small },
});
