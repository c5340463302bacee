import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Locale } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Wordmark from '../../components/Wordmark';
import { colors, spacing } from '../../constants/theme';
import { LOCALE_NAMES } from '../../i18n/locales';
import type { RootScreenProps } from '../../navigation/types';
import { selectLocale, useLocale } from '../../store/localeStore';
import { startGuestSession, useSessionStore } from '../../store/sessionStore';

export default function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const selectedLocale = useLocale();
  const isSessionExpired = useSessionStore((session) => session.status === 'expired');

  return (
    <Screen>
      <ScrollContent bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.artwork}>
          <Image
            source={require('../../../assets/artwork/harbour.jpg')}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[colors.transparent, colors.backgroundBase]}
            locations={[0.7, 0.95]}
            style={StyleSheet.absoluteFill}
          />
          <Wordmark fontSize={32} />
        </View>
        <AppText color="contentSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
        <Row
          role="radiogroup"
          aria-label={t('common.language')}
          justify="center"
          wraps
          style={styles.languages}
        >
          {Object.values(Locale).map((locale) => (
            <Chip
              key={locale}
              role="radio"
              label={LOCALE_NAMES[locale]}
              icon={locale === selectedLocale ? 'checkmark' : undefined}
              isSelected={locale === selectedLocale}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </Row>
        {isSessionExpired && (
          <Notice tone="warning" icon="time-outline" message={t('errors.unauthenticated')} />
        )}
        <ActionButton
          icon="mail"
          label={t('auth.signInWithEmail')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <ActionButton
          variant="outlined"
          label={t('auth.continueAsGuest')}
          onPress={startGuestSession}
        />
        <AppText variant="caption" color="contentTertiary" align="center">
          {t('auth.guestNote')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.extraLarge },
  artwork: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.extraLarge,
  },
  languages: { marginVertical: spacing.compact },
});
