import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '../services/context';
import { CameraPermissionError, type ImageSource, type LocalImage } from '../services/images';
import BottomSheet from './BottomSheet';
import Column from './Column';
import ListRow from './ListRow';
import Notice from './Notice';

const SOURCES = [
  { source: 'library', icon: 'images-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

interface ImageSourceSheetProps {
  title?: string;
  maxCount?: number;
  /** Called once for each image, in the order of selection. */
  onPick: (image: LocalImage) => void;
  onClose: () => void;
}

/** Stays open beneath the system picker, because iOS cannot present one while a Modal closes. */
export default function ImageSourceSheet({
  title,
  maxCount = 1,
  onPick,
  onClose,
}: ImageSourceSheetProps) {
  const { t } = useTranslation();
  const { images } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: ImageSource) => images.pickImages(source, maxCount),
    onSuccess: (pickedImages) => {
      if (pickedImages.length > 0) {
        onClose();
        pickedImages.forEach((image) => onPick(image));
      }
    },
  });

  return (
    <BottomSheet title={title ?? t('media.addPhoto')} onClose={onClose}>
      <Column>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`media.source.${source}`)}
            disabled={isPending}
            onPress={() => mutate(source)}
          />
        ))}
      </Column>
      {error instanceof CameraPermissionError ? (
        <Notice
          tone="warning"
          icon="camera"
          message={t('media.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      ) : (
        error && <Notice tone="error" icon="alert-circle" message={t('errors.image_unreadable')} />
      )}
    </BottomSheet>
  );
}
