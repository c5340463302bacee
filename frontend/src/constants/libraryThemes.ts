import { DarkTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './theme';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles the whole library.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentContainer,
    secondaryContainer: colors.accentContainer,
    onSecondaryContainer: colors.accent,
    background: colors.backgroundBase,
    surface: colors.backgroundCard,
    onSurface: colors.contentPrimary,
    surfaceVariant: colors.backgroundRaised,
    onSurfaceVariant: colors.contentSecondary,
    outline: colors.outlineControl,
    outlineVariant: colors.outlineSubtle,
    error: colors.statusError,
    elevation: {
      level0: colors.transparent,
      level1: colors.backgroundCard,
      level2: colors.backgroundCard,
      level3: colors.backgroundRaised,
      level4: colors.backgroundRaised,
      level5: colors.backgroundRaised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.backgroundBase,
    card: colors.backgroundBase,
    text: colors.contentPrimary,
    border: colors.outlineSubtle,
    notification: colors.accent,
  },
};
