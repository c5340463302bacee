import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import TimeRangeField from '../../../components/form/TimeRangeField';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import { useWeekdayFormatter, WEEKDAYS } from '../../../hooks/useWeekdayFormatter';
import { useFormatters } from '../../../i18n/useFormatters';
import CopyHoursSheet from './CopyHoursSheet';
import WeekdayColumn from './WeekdayColumn';
import {
  addRange,
  copyDay,
  countSlots,
  hasOverlap,
  listDayRanges,
  MAX_RANGES_PER_DAY,
  type WeeklyRange,
} from './weeklyHours';

interface WeeklyHoursSectionProps {
  ranges: WeeklyRange[];
  slotMin: number;
  sessionMin: number;
  onChange: (ranges: WeeklyRange[]) => void;
}

export default function WeeklyHoursSection({
  ranges,
  slotMin,
  sessionMin,
  onChange,
}: WeeklyHoursSectionProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatWeekday = useWeekdayFormatter();
  const [selectedWeekday, setSelectedWeekday] = useState(1);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const dayRanges = listDayRanges(ranges, selectedWeekday);
  const slotCounts = countSlots(ranges, { slotMin, sessionMin });

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={t('calendar.weeklyHours')}>
        <AppText variant="caption" color="contentSecondary">
          {t('calendar.slotsPerWeek', { count: slotCounts.reduce((sum, count) => sum + count) })}
        </AppText>
      </SectionHeader>
      <Card padding={spacing.compact} gap={spacing.small}>
        <Row role="tablist" gap={2} align="stretch">
          {WEEKDAYS.map((weekday) => (
            <WeekdayColumn
              key={weekday}
              weekday={weekday}
              ranges={listDayRanges(ranges, weekday)}
              isSelected={weekday === selectedWeekday}
              onPress={() => setSelectedWeekday(weekday)}
            />
          ))}
        </Row>
        {dayRanges.map((range, index) => (
          <TimeRangeField
            key={`${selectedWeekday}:${index}`}
            value={range}
            onChange={(times) =>
              onChange(ranges.map((other) => (other === range ? { ...range, ...times } : other)))
            }
            trailing={
              <IconButton
                icon="trash-outline"
                size={20}
                color="contentSecondary"
                label={t('calendar.removeRange', { start: range.startTime, end: range.endTime })}
                onPress={() => onChange(ranges.filter((other) => other !== range))}
              />
            }
          />
        ))}
        {hasOverlap(dayRanges) && (
          <Notice tone="warning" icon="layers-outline" message={t('calendar.overlap')} />
        )}
        {dayRanges.length > 0 && slotCounts[selectedWeekday] === 0 && (
          <Notice
            tone="warning"
            icon="hourglass-outline"
            message={t('calendar.tooShort', { duration: formatDuration(sessionMin) })}
          />
        )}
        <Row gap={spacing.compact} justify="space-between" wraps style={styles.footer}>
          <AppText variant="caption" color="contentSecondary">
            {t(dayRanges.length > 0 ? 'calendar.slotsOnDay' : 'calendar.closedOnDay', {
              count: slotCounts[selectedWeekday],
              day: formatWeekday(selectedWeekday),
            })}
          </AppText>
          <Row gap={spacing.large} wraps>
            {dayRanges.length > 0 && (
              <LinkButton
                icon="copy-outline"
                label={t('calendar.copy')}
                onPress={() => setIsCopySheetOpen(true)}
              />
            )}
            <LinkButton
              icon="add-circle-outline"
              label={t('calendar.addHours')}
              disabled={dayRanges.length >= MAX_RANGES_PER_DAY}
              onPress={() => onChange(addRange(ranges, selectedWeekday, sessionMin))}
            />
          </Row>
        </Row>
      </Card>
      {isCopySheetOpen && (
        <CopyHoursSheet
          sourceWeekday={selectedWeekday}
          onCopy={(targetWeekdays) => onChange(copyDay(ranges, selectedWeekday, targetWeekdays))}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: 6 },
});
