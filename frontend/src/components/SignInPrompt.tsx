import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import HomeAppBar from './HomeAppBar';
import Screen from './Screen';
import StateView from './StateView';

/** What a guest sees on a tab that needs an account. */
export default function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <HomeAppBar />
      <StateView
        icon="person-outline"
        title={t('auth.guestTitle')}
        message={t('auth.guestMessage')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
