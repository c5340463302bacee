import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { getErrorField } from '../api/errors';
import { useFormatters } from '../i18n/useFormatters';
import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The form's last request error. It is shown here if the server named this field. */
  requestError?: unknown;
  /** Reformats the text on each keystroke. */
  formatText?: (text: string) => string;
}

/** A TextField bound to react-hook-form. */
export default function FormField<Values extends FieldValues, Output>({
  control,
  name,
  requestError,
  formatText,
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const { formatError } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const serverMessage =
    getErrorField(requestError) === name ? formatError(requestError) : undefined;

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message ?? serverMessage}
    />
  );
}
