import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PhotoViewer from '../../../components/PhotoViewer';
import RemotePhoto from '../../../components/RemotePhoto';
import { colors } from '../../../constants/theme';
import { isUnsent, isWaiting } from '../threadItems';
import BubbleFrame, { type BubbleProps } from './BubbleFrame';

const WIDTH = 200;
const MIN_HEIGHT = 100;
const MAX_HEIGHT = 280;

export default function ImageBubble({ item, onOpenMenu }: BubbleProps) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = item.message?.image;
  const localImage = item.entry?.image;
  const size = photo ?? localImage;
  const scaledHeight = size ? (WIDTH * size.height) / size.width : WIDTH;
  const style = {
    width: WIDTH,
    height: Math.min(Math.max(scaledHeight, MIN_HEIGHT), MAX_HEIGHT),
    opacity: isUnsent(item) || isWaiting(item) ? 0.6 : 1,
  };

  return (
    <>
      <BubbleFrame
        item={item}
        aria-label={t('chat.kind.image')}
        onOpenMenu={onOpenMenu}
        onPress={() => setIsViewerOpen(Boolean(photo))}
        style={styles.frame}
      >
        {localImage ? (
          <Image source={localImage.uri} style={style} />
        ) : (
          <RemotePhoto photo={photo} style={style} />
        )}
      </BubbleFrame>
      {isViewerOpen && photo && (
        <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.transparent },
});
