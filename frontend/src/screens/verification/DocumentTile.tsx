import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import type { LocalImage } from '../../services/images';

interface DocumentTileProps {
  image: LocalImage | null;
  disabled: boolean;
  onPress: () => void;
}

export default function DocumentTile({ image, disabled, onPress }: DocumentTileProps) {
  const { t } = useTranslation();

  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.tile}>
      {image ? (
        // An identity document must not be copied into the image cache.
        <Image source={image.uri} contentFit="contain" cachePolicy="none" style={styles.preview} />
      ) : (
        <Icon name="camera-outline" size={32} color="accent" />
      )}
      <AppText variant="bodyStrong" color="accent" align="center">
        {t(image ? 'verification.changePhoto' : 'verification.addPhoto')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.compact,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outlineControl,
    borderRadius: radii.card,
  },
  preview: { width: '100%', height: 160 },
});
