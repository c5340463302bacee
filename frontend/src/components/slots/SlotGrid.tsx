import { StyleSheet, View } from 'react-native';

import type { Slot } from '../../api/generated';
import { type ColorName, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatPrice, formatTime } from '../../i18n/formatters';
import { useServices } from '../../services/context';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

interface SlotGridProps {
  slots: Slot[];
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
  backgroundColor?: ColorName;
}

export default function SlotGrid({
  slots,
  selectedStart,
  onSelect,
  backgroundColor = 'backgroundCard',
}: SlotGridProps) {
  const { haptics } = useServices();
  const width = useIsLargeText() ? '50%' : '25%';
  const hasVaryingPrices = new Set(slots.map((slot) => slot.priceHKD)).size > 1;

  return (
    <Row role="radiogroup" gap={0} wraps style={styles.grid}>
      {slots.map(({ start, priceHKD }) => {
        const isSelected = start === selectedStart;
        return (
          <View key={start} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                haptics.playSelection();
                onSelect(start);
              }}
              style={[
                styles.slot,
                { backgroundColor: colors[isSelected ? 'accent' : backgroundColor] },
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'contentPrimary'}
                isTabular
              >
                {formatTime(start)}
              </AppText>
              {hasVaryingPrices && (
                <AppText variant="micro" color={isSelected ? 'onAccent' : 'contentSecondary'}>
                  {formatPrice(priceHKD)}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.tiny },
  cell: { padding: spacing.tiny },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
