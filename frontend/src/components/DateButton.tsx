import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import DateSheet from './DateSheet';
import Icon from './Icon';
import Touchable from './Touchable';
import { colors, radii, spacing } from '../constants/theme';
import { useFormatters } from '../i18n/useFormatters';

interface DateButtonProps {
  date: string;
  onChange: (date: string) => void;
}

export default function DateButton({ date, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('common.chooseDate')}
        hitSlop={4}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="calendar-outline" color="accent" />
        <AppText variant="captionStrong">{formatDate(date)}</AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {isSheetOpen && (
        <DateSheet date={date} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.compact,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
});
