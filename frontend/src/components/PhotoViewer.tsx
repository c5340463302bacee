import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import type { Photo } from '../api/generated';
import { colors } from '../constants/theme';
import AppBar from './AppBar';
import AppModal from './AppModal';
import IconButton from './IconButton';
import RemotePhoto from './RemotePhoto';
import Screen from './Screen';
import ZoomableView from './ZoomableView';

interface PhotoViewerProps {
  photos: Photo[];
  onClose: () => void;
}

/** Full-screen photos that zoom and page sideways. It is open for as long as it is mounted. */
export default function PhotoViewer({ photos, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageSize = { width, height: height * 0.8 };

  return (
    <AppModal onRequestClose={onClose}>
      <Screen>
        <AppBar
          title={photos.length > 1 ? `${index + 1} / ${photos.length}` : undefined}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <FlatList
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          data={photos}
          showsHorizontalScrollIndicator={false}
          onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <ZoomableView {...pageSize} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <RemotePhoto
                photo={item}
                isLarge
                contentFit="contain"
                style={[styles.photo, pageSize]}
              />
            </ZoomableView>
          )}
        />
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.backgroundBase },
});
