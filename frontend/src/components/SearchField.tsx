import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange: (text: string) => void;
}

export default function SearchField({ value, placeholder, onChange }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} color="contentTertiary" />
      <TextInput
        aria-label={t('common.search')}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.contentTertiary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="contentTertiary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.compact,
    borderRadius: radii.field,
    backgroundColor: colors.backgroundCard,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.contentPrimary,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
