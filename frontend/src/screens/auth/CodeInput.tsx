import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { colors, radii } from '../../constants/theme';
import { extractDigits } from '../../utils/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that pasting and autofill work. */
export default function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();

  return (
    <View>
      <Row aria-hidden align="stretch">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineControl,
    backgroundColor: colors.backgroundCard,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.statusError },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
