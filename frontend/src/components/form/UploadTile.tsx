import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { PhotoUpload } from '../../queries/media';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import LinkButton from '../LinkButton';

const STATUS_APPEARANCES = {
  uploading: { icon: 'cloud-upload-outline', color: 'contentPrimary' },
  pending: { icon: 'time', color: 'statusWarning' },
  refused: { icon: 'ban', color: 'statusError' },
  failed: { icon: 'alert-circle', color: 'statusError' },
} as const;

interface UploadTileProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

/** A photo that has not been approved, dimmed beneath its status. */
export default function UploadTile({ upload, onRetry, onRemove }: UploadTileProps) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_APPEARANCES[upload.status];

  return (
    <View style={styles.tile}>
      <Image source={upload.image.uri} style={StyleSheet.absoluteFill} />
      <View style={styles.status}>
        <Icon name={icon} size={22} color={color} />
        <AppText aria-live="polite" variant="labelStrong" align="center">
          {t(`form.upload.${upload.status}`)}
        </AppText>
        {upload.status === 'failed' && <LinkButton label={t('common.retry')} onPress={onRetry} />}
      </View>
      <View style={styles.removeButton}>
        <IconButton
          icon="close-circle"
          size={22}
          label={t('form.removePhoto')}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.button },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    backgroundColor: colors.scrim,
  },
  removeButton: { position: 'absolute', top: -4, right: -4 },
});
