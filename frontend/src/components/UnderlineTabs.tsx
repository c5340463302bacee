import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';
import type { SegmentedControlProps } from './SegmentedControl';
import Touchable from './Touchable';

export default function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="tablist" gap={0} align="stretch" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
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
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.contentPrimary },
});
