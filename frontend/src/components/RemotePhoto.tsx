import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo } from '../api/generated';
import { colors } from '../constants/theme';
import { useServices } from '../services/context';
import { useSessionStore } from '../store/sessionStore';
import Icon from './Icon';

interface RemotePhotoProps {
  photo: Photo | null | undefined;
  style: StyleProp<ViewStyle>;
  /** Loads the full-size file instead of the thumbnail. */
  isLarge?: boolean;
  contentFit?: ImageProps['contentFit'];
  /** Shown if photo is missing or fails to load. */
  fallback?: ReactNode;
}

export default function RemotePhoto({
  photo,
  style,
  isLarge,
  contentFit,
  fallback = <Icon name="musical-notes" size={24} color="outlineControl" />,
}: RemotePhotoProps) {
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const { apiUrl } = useServices();
  const token = useSessionStore((session) => (photo?.isPrivate ? session.token : null));
  const path = isLarge ? photo?.url : photo?.thumbnailUrl;
  // A source with headers is loaded again whenever its identity changes.
  const source = useMemo(
    () => ({
      uri: `${apiUrl}${path}`,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [apiUrl, path, token],
  );

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(!photo || photo.id === failedPhotoId) && fallback}
      {photo && (
        <Image
          source={source}
          recyclingKey={photo.id}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPhotoId(photo.id)}
        />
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
