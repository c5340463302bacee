import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useServices } from '../services/context';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();

  return (
    <Row role="tablist" align="stretch" wraps={isLargeText}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={2}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onAccent' : 'contentSecondary'}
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
  segment: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.field,
    backgroundColor: colors.backgroundCard,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.accent },
});
