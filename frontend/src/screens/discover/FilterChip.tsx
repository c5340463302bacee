import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/text';

const HIT_SLOP = { top: 6, bottom: 6 };

interface FilterChipProps {
  label: string;
  /** Undefined while the filter is not set. */
  value: string | undefined;
  onPress: () => void;
  onClear: () => void;
}

export default function FilterChip({ label, value, onPress, onClear }: FilterChipProps) {
  const { t } = useTranslation();

  return (
    <View style={[styles.chip, value !== undefined && styles.active]}>
      <Touchable
        aria-label={joinDetails(label, value)}
        hitSlop={HIT_SLOP}
        onPress={onPress}
        style={[styles.label, !value && styles.centered]}
      >
        <AppText variant="captionStrong" color={value ? 'accent' : 'contentPrimary'}>
          {value ?? label}
        </AppText>
        {!value && <Icon name="chevron-down" />}
      </Touchable>
      {value !== undefined && (
        <Touchable
          aria-label={t('discover.clearFilter', { name: label })}
          hitSlop={6}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close" color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: 32,
    flexDirection: 'row',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: spacing.compact,
  },
  centered: { justifyContent: 'center', paddingRight: spacing.small },
  clearButton: { justifyContent: 'center', paddingHorizontal: spacing.small },
});
