import { focusManager, onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalQueue } from './components/AppModal';
import { loadIconFonts } from './components/Icon';
import ToastHost from './components/ToastHost';
import { paperTheme } from './constants/libraryThemes';
import { colors } from './constants/theme';
import RootNavigator from './navigation/RootNavigator';
import ServerDataProvider from './queries/ServerDataProvider';
import { ServicesContext } from './services/context';
import type { AppServices } from './services/types';
import { restoreLocale } from './store/localeStore';
import { restoreSession, useSessionStore } from './store/sessionStore';

export default function App({ services }: { services: AppServices }) {
  const [isRestored, setIsRestored] = useState(false);
  const accountId = useSessionStore((session) => session.accountId);

  useEffect(() => {
    // If a stored value is unreadable, the app starts with its default.
    Promise.allSettled([
      restoreSession(services.secureStorage),
      restoreLocale(services.getLanguageTags()),
      loadIconFonts(),
    ]).then(() => setIsRestored(true));

    onlineManager.setEventListener(services.subscribeToConnectivity);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [services]);

  // The splash screen stays up until the first view is rendered.
  if (!isRestored) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <ServerDataProvider key={accountId} accountId={accountId}>
            {/* PaperProvider would add a 1.3 MB icon font that no screen uses. */}
            <ThemeProvider theme={paperTheme}>
              <StatusBar style="light" />
              <ModalQueue>
                <RootNavigator />
              </ModalQueue>
            </ThemeProvider>
          </ServerDataProvider>
          <ToastHost />
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backgroundBase },
});
