import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

interface CheckboxProps {
  label: string;
  accessibleLabel?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function Checkbox({
  label,
  accessibleLabel = label,
  isChecked,
  onChange,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row style={styles.row}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'accent' : 'outlineControl'}
        />
        <AppText style={styles.label}>{label}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
