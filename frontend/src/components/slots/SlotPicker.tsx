import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotsResponse } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import DateSheet from '../DateSheet';
import IconButton from '../IconButton';
import LinkButton from '../LinkButton';
import QueryView from '../QueryView';
import Row from '../Row';
import { BlocksSkeleton } from '../Skeleton';
import DateStrip from './DateStrip';
import SlotGrid from './SlotGrid';
import type { SlotPickerState } from './useSlotPicker';

export default function SlotPicker({ picker }: { picker: SlotPickerState }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <Column gap={spacing.compact}>
      <Row justify="space-between" wraps style={{ columnGap: 0 }}>
        <Row gap={0} style={styles.month}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {formatDate(picker.date, 'monthAndYear')}
          </AppText>
          <IconButton
            icon="chevron-back"
            size={18}
            label={t('slots.previousWeek')}
            disabled={picker.pageIndex === 0}
            onPress={() => picker.selectPage(picker.pageIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            size={18}
            label={t('slots.nextWeek')}
            onPress={() => picker.selectPage(picker.pageIndex + 1)}
          />
        </Row>
        <LinkButton
          icon="calendar-outline"
          label={t('slots.fullCalendar')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      <QueryView
        query={picker.slotsQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[68, 44, 44]} isPadded={false} />}
      >
        {(listing) => (
          <>
            <DateStrip
              days={listing.days}
              selectedDate={picker.date}
              onSelect={picker.selectDate}
            />
            {picker.slots.length > 0 ? (
              <SlotGrid
                slots={picker.slots}
                selectedStart={picker.slot?.start}
                onSelect={picker.selectStart}
              />
            ) : (
              <NoSlotsCard picker={picker} listing={listing} />
            )}
          </>
        )}
      </QueryView>
      {isCalendarOpen && (
        <DateSheet
          date={picker.date}
          onChange={picker.selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}

function NoSlotsCard({ picker, listing }: { picker: SlotPickerState; listing: SlotsResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const laterDay = listing.days.find((day) => day.date > picker.date && day.slots.length > 0);
  const nextFreeDate = laterDay?.date ?? listing.nextFreeDate;

  return (
    <Card>
      <AppText color="contentSecondary" align="center">
        {t('slots.noneOnDate', { date: formatDate(picker.date) })}
      </AppText>
      {nextFreeDate ? (
        <ActionButton
          variant="tonal"
          isCompact
          label={t('slots.goToDate', { date: formatDate(nextFreeDate) })}
          onPress={() => picker.selectDate(nextFreeDate)}
        />
      ) : (
        <ActionButton
          variant="tonal"
          isCompact
          label={t('slots.nextWeek')}
          onPress={() => picker.selectPage(picker.pageIndex + 1)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { flexShrink: 1, marginVertical: -spacing.small },
  title: { flexShrink: 1 },
});
