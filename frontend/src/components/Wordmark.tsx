import { StyleSheet, Text } from 'react-native';

import { colors, LARGE_FONT_SCALE } from '../constants/theme';

export default function Wordmark({ fontSize = 20 }: { fontSize?: number }) {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
      style={[styles.name, { fontSize }]}
    >
      HARBOUR <Text style={styles.accent}>JAM</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { color: colors.contentPrimary, fontWeight: '800', letterSpacing: 0.3 },
  accent: { color: colors.accent },
});
