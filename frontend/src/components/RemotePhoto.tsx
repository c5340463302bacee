import { Image, type ImageProps } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo } from '../api/generated';
import { colors } from '../constants/theme';
import { useServices } from '../services/context';
import Icon from './Icon';

interface RemotePhotoProps {
  photo: Photo | null | undefined;
  style: StyleProp<ViewStyle>;
  /** Loads the full-size file instead of the thumbnail. */
  isLarge?: boolean;
  contentFit?: ImageProps['contentFit'];
}

export default function RemotePhoto({ photo, style, isLarge, contentFit }: RemotePhotoProps) {
  const { apiUrl } = useServices();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {photo ? (
        <Image
          source={apiUrl + (isLarge ? photo.url : photo.thumbnailUrl)}
          recyclingKey={photo.id}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="musical-notes" size={24} color="outlineControl" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backgroundRaised,
  },
});
