import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SlotDay } from '../../api/generated';
import { colors, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MIN_CELL_WIDTH = 36;
const CELL_GAP = 6;
const APPEARANCES = {
  selected: { background: 'accent', weekday: 'onAccent', day: 'onAccent', dot: 'onAccent' },
  free: {
    background: 'backgroundCard',
    weekday: 'contentSecondary',
    day: 'contentPrimary',
    dot: 'statusSuccess',
  },
  full: {
    background: 'transparent',
    weekday: 'contentTertiary',
    day: 'contentTertiary',
    dot: 'transparent',
  },
} as const;

interface DateStripProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export default function DateStrip({ days, selectedDate, onSelect }: DateStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  // The strip overflows with large text, which can hide the preselected date.
  function scrollToSelectedDate() {
    const offsetX = Math.max(0, selectedIndex - 1) * (minWidth + CELL_GAP);
    scrollViewRef.current?.scrollTo({ x: offsetX, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onContentSizeChange={scrollToSelectedDate}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {days.map(({ date, slots }) => {
        const isSelected = date === selectedDate;
        const availability = slots.length > 0 ? 'free' : 'full';
        const appearance = APPEARANCES[isSelected ? 'selected' : availability];
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('slots.dayLabel', { date: formatDate(date), count: slots.length })}
            onPress={() => onSelect(date)}
            style={[styles.cell, { minWidth, backgroundColor: colors[appearance.background] }]}
          >
            <AppText variant="label" color={appearance.weekday}>
              {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="heading" color={appearance.day}>
              {formatDate(date, 'day')}
            </AppText>
            <View
              style={[styles.dot, slots.length > 0 && { backgroundColor: colors[appearance.dot] }]}
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: CELL_GAP },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
  },
  dot: { width: 5, height: 5, marginTop: 3, borderRadius: radii.full },
});
