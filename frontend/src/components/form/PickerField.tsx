import { Keyboard, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldGroup, { type FieldGroupProps } from './FieldGroup';

interface PickerFieldProps extends FieldGroupProps {
  valueLabel: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a TextField, and opens a sheet in which the value is chosen. */
export default function PickerField({
  valueLabel,
  placeholder,
  onPress,
  ...groupProps
}: PickerFieldProps) {
  return (
    <FieldGroup {...groupProps}>
      <Touchable
        aria-label={`${groupProps.label}, ${valueLabel ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.field, Boolean(groupProps.error) && styles.invalid]}
      >
        <AppText color={valueLabel ? 'contentPrimary' : 'contentTertiary'} grows>
          {valueLabel ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} color="contentSecondary" />
      </Touchable>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineControl,
    backgroundColor: colors.backgroundCard,
  },
  invalid: { borderColor: colors.statusError },
});
