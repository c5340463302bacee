import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Locale } from '../../api/generated';
import HomeAppBar from '../../components/HomeAppBar';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import RingAvatar from '../../components/RingAvatar';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { LOCALE_NAMES } from '../../i18n/locales';
import { useAccountQuery } from '../../queries/account';
import { useSignOutMutation } from '../../queries/auth';
import { selectLocale, useLocale } from '../../store/localeStore';
import { useIsSignedIn } from '../../store/sessionStore';

export default function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const isSignedIn = useIsSignedIn();
  const account = useAccountQuery().data;
  const signOutMutation = useSignOutMutation();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen>
      <HomeAppBar />
      <ScrollContent>
        {account && (
          <ListRow
            title={account.displayName}
            subtitle={`@${account.handle}`}
            leading={<RingAvatar name={account.displayName} ringColor="accent" />}
          />
        )}
        <ListGroup>
          <ListRow
            icon="language-outline"
            title={t('common.language')}
            value={LOCALE_NAMES[locale]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
          {isSignedIn ? (
            <ListRow
              icon="log-out-outline"
              title={t('auth.signOut')}
              onPress={signOutMutation.mutate}
            />
          ) : (
            <ListRow
              icon="log-in-outline"
              title={t('auth.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </ListGroup>
      </ScrollContent>
      {isLanguageSheetOpen && (
        <OptionSheet
          title={t('common.language')}
          options={Object.values(Locale).map((value) => ({ value, label: LOCALE_NAMES[value] }))}
          value={locale}
          onChange={selectLocale}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
