import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Photo } from '../api/generated';
import { colors } from '../constants/theme';
import AppBar from './AppBar';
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
    <Modal animationType="fade" onRequestClose={onClose}>
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.backgroundBase },
});
