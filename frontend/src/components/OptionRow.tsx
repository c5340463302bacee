import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import SelectionMark from './SelectionMark';
import Touchable from './Touchable';

interface OptionRowProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A radio button drawn as a card. */
export default function OptionRow({ isSelected, onPress, children }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.backgroundCard,
    backgroundColor: colors.backgroundCard,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
});
