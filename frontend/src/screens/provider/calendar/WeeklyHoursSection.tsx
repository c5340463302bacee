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
import CopyHoursSheet from './CopyHoursSheet';
import WeekdayColumn from './WeekdayColumn';
import {
  addRange,
  copyDay,
  hasOverlap,
  listDayRanges,
  MAX_RANGES_PER_DAY,
  type WeeklyRange,
} from './weeklyHours';

interface WeeklyHoursSectionProps {
  ranges: WeeklyRange[];
  /** Indexed by weekday. */
  slotCounts: number[];
  onChange: (ranges: WeeklyRange[]) => void;
}

export default function WeeklyHoursSection({
  ranges,
  slotCounts,
  onChange,
}: WeeklyHoursSectionProps) {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const [selectedWeekday, setSelectedWeekday] = useState(1);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const dayRanges = listDayRanges(ranges, selectedWeekday);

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
        <Row gap={spacing.compact} justify="space-between" wraps style={styles.footer}>
          <AppText variant="caption" color="contentSecondary">
            {t('calendar.slotsOnDay', {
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
              onPress={() => onChange(addRange(ranges, selectedWeekday))}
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
