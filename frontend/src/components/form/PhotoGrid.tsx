import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/generated';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../AppText';
import Icon from '../Icon';
import ImageSourceSheet from '../ImageSourceSheet';
import PhotoLabel from '../PhotoLabel';
import RemotePhoto from '../RemotePhoto';
import Row from '../Row';
import Touchable from '../Touchable';
import FieldGroup from './FieldGroup';
import PhotoActionsSheet from './PhotoActionsSheet';
import UploadTile from './UploadTile';
import type { PhotoField } from './usePhotoField';

interface PhotoGridProps {
  label: string;
  field: PhotoField;
  maxCount?: number;
  /** What the first photos are used for. */
  positionLabels?: string[];
}

export default function PhotoGrid({
  label,
  field,
  maxCount = 9,
  positionLabels = [],
}: PhotoGridProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const cellStyle = [styles.cell, useIsLargeText() && styles.wideCell];
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [selectedPhoto, setSelectedPhoto] = useState<Photo | null>(null);
  const { photos, uploads } = field;
  const remainingCount = maxCount - photos.length - uploads.length;
  const uploadError = uploads.find(({ error }) => error)?.error;

  return (
    <FieldGroup
      label={label}
      hint={t(photos.length > 1 ? 'form.reorderHint' : 'form.screeningHint')}
      error={uploadError ? formatError(uploadError) : undefined}
    >
      <Row gap={0} wraps style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('form.photoNumber', { number: index + 1 })}
            onPress={() => setSelectedPhoto(photo)}
            style={cellStyle}
          >
            <RemotePhoto photo={photo} style={styles.photo} />
            {positionLabels[index] ? <PhotoLabel label={positionLabels[index]} /> : null}
          </Touchable>
        ))}
        {uploads.map((upload) => (
          <View key={upload.image.uri} style={cellStyle}>
            <UploadTile
              upload={upload}
              onRetry={() => field.startUpload(upload.image)}
              onRemove={() => field.removeUpload(upload.image)}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={cellStyle}>
            <Touchable
              onPress={() => setIsSourceSheetOpen(true)}
              style={[styles.photo, styles.addButton]}
            >
              <Icon name="add" size={28} color="accent" />
              <AppText variant="labelStrong" color="contentSecondary" align="center">
                {t('media.addPhoto')}
              </AppText>
            </Touchable>
          </View>
        )}
      </Row>
      {isSourceSheetOpen && (
        <ImageSourceSheet
          maxCount={remainingCount}
          onPick={field.startUpload}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {selectedPhoto && (
        <PhotoActionsSheet
          photo={selectedPhoto}
          photos={photos}
          onChange={field.setPhotos}
          onClose={() => setSelectedPhoto(null)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.tiny },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.tiny },
  wideCell: { width: '50%' },
  photo: { flex: 1, borderRadius: radii.button },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outlineControl,
  },
});
