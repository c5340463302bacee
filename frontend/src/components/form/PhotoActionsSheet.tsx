import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../api/generated';
import { radii } from '../../constants/theme';
import BottomSheet from '../BottomSheet';
import Column from '../Column';
import ListRow from '../ListRow';
import RemotePhoto from '../RemotePhoto';

interface PhotoActionsSheetProps {
  photo: Photo;
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
  onClose: () => void;
}

export default function PhotoActionsSheet({
  photo,
  photos,
  onChange,
  onClose,
}: PhotoActionsSheetProps) {
  const { t } = useTranslation();
  const index = photos.indexOf(photo);
  const otherPhotos = photos.filter((other) => other !== photo);

  function savePhotos(newPhotos: Photo[]) {
    onChange(newPhotos);
    onClose();
  }

  function movePhoto(newIndex: number) {
    savePhotos([...otherPhotos.slice(0, newIndex), photo, ...otherPhotos.slice(newIndex)]);
  }

  return (
    <BottomSheet title={t('form.photoNumber', { number: index + 1 })} onClose={onClose}>
      <RemotePhoto photo={photo} isLarge style={styles.preview} />
      <Column>
        {index > 0 && (
          <ListRow
            icon="star-outline"
            title={t('form.moveFirst')}
            trailing={null}
            onPress={() => movePhoto(0)}
          />
        )}
        {index > 1 && (
          <ListRow
            icon="arrow-back"
            title={t('form.moveEarlier')}
            trailing={null}
            onPress={() => movePhoto(index - 1)}
          />
        )}
        {index < otherPhotos.length && (
          <ListRow
            icon="arrow-forward"
            title={t('form.moveLater')}
            trailing={null}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="statusError"
          title={t('form.removePhoto')}
          trailing={null}
          onPress={() => savePhotos(otherPhotos)}
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radii.card },
});
