import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { colors } from '../constants/theme';

/** The root of every screen. Its children are an AppBar, the content and perhaps an ActionBar. */
export default function Screen({ children }: { children: ReactNode }) {
  return (
    // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundBase },
});
