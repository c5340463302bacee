import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { usePlayerSetting } from '../../../store/playerStore';
import { formatSpeed } from '../player/labels';

export default function SpeedButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const [speedPercent] = usePlayerSetting('speedPercent');
  const isChanged = speedPercent !== 100;

  return (
    <Touchable
      aria-label={`${t('player.speed.title')} ${formatSpeed(speedPercent)}`}
      hitSlop={spacing.small}
      onPress={onPress}
      style={[styles.button, isChanged && styles.changed]}
    >
      <AppText
        variant="captionStrong"
        color={isChanged ? 'accent' : 'contentPrimary'}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {formatSpeed(speedPercent)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.small,
    paddingVertical: 5,
    borderRadius: radii.tag,
    backgroundColor: colors.backgroundRaised,
  },
  changed: { backgroundColor: colors.accentContainer },
});
