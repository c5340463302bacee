import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';

import type { Photo } from '../api/generated';
import { colors } from '../constants/theme';
import AppBar from './AppBar';
import IconButton from './IconButton';
import RemotePhoto from './RemotePhoto';
import Screen from './Screen';

interface PhotoViewerProps {
  photos: Photo[];
  onClose: () => void;
}

/** Full-screen photos that page sideways. It is open for as long as it is mounted. */
export default function PhotoViewer({ photos, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(0);

  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      <Screen>
        <AppBar
          title={photos.length > 1 ? `${index + 1} / ${photos.length}` : undefined}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <FlatList
          horizontal
          pagingEnabled
          data={photos}
          showsHorizontalScrollIndicator={false}
          onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <RemotePhoto
              photo={item}
              isLarge
              contentFit="contain"
              style={[styles.photo, { width, height: height * 0.8 }]}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.backgroundBase },
});
