import { StyleSheet, View } from 'react-native';

import type { Slot } from '../../api/generated';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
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
  /** A filled grid sits on the base background, and a tinted one in a sheet. */
  variant?: 'filled' | 'tinted';
}

export default function SlotGrid({
  slots,
  selectedStart,
  onSelect,
  variant = 'filled',
}: SlotGridProps) {
  const { haptics } = useServices();
  const width = useIsLargeText() ? '50%' : '25%';
  const selectedColor = variant === 'filled' ? 'onAccent' : 'contentPrimary';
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
              style={[styles.slot, styles[variant], isSelected && styles[`${variant}Selected`]]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? selectedColor : 'contentPrimary'}
                isTabular
              >
                {formatTime(start)}
              </AppText>
              {hasVaryingPrices && (
                <AppText variant="micro" color={isSelected ? selectedColor : 'contentSecondary'}>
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
  filled: { backgroundColor: colors.backgroundCard },
  filledSelected: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.backgroundRaised },
  tintedSelected: {
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
});
