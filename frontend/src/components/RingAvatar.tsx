import { StyleSheet, Text, View } from 'react-native';

import type { Photo } from '../api/generated';
import { type ColorName, colors, radii } from '../constants/theme';
import RemotePhoto from './RemotePhoto';

interface RingAvatarProps {
  name: string;
  photo?: Photo | null;
  size?: number;
  ringColor?: ColorName;
}

export default function RingAvatar({ name, photo, size = 48, ringColor }: RingAvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        ringColor && [styles.ring, { borderColor: colors[ringColor] }],
      ]}
    >
      <RemotePhoto
        photo={photo}
        style={styles.face}
        fallback={
          <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
            {[...name][0]?.toUpperCase()}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
  },
  face: { flex: 1, borderRadius: radii.full },
  initial: { color: colors.contentPrimary, fontWeight: '700' },
});
