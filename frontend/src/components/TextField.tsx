import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '../constants/theme';
import FieldGroup, { type FieldGroupProps } from './form/FieldGroup';

export interface TextFieldProps extends TextInputProps, FieldGroupProps {
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.contentTertiary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // A multiline field grows instead, so that iOS scrolls the form to keep its caret in view.
        scrollEnabled={false}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineControl,
    backgroundColor: colors.backgroundCard,
    color: colors.contentPrimary,
    fontSize: typography.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.compact, textAlignVertical: 'top' },
  focused: { borderColor: colors.contentPrimary },
  invalid: { borderColor: colors.statusError },
});
