import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Row from './Row';
import type { SegmentedControlProps } from './SegmentedControl';
import Touchable from './Touchable';

export default function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();

  return (
    <Row role="tablist" gap={0} align="stretch" wraps={isLargeText} style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, !isLargeText && styles.equalWidth, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'contentPrimary' : 'contentTertiary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {
    marginHorizontal: -spacing.medium,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outlineSubtle,
  },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  equalWidth: { flexBasis: 0 },
  selected: { borderBottomColor: colors.contentPrimary },
});
