import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import Row from '../../../components/Row';

interface ChipRowProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio chips that stretch to fill their row. */
export default function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipRowProps<Value>) {
  return (
    <Row role="radiogroup" gap={6} wraps>
      {options.map((option) => (
        <View key={option.value} style={styles.option}>
          <Chip
            role="radio"
            icon={option.icon}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
});
