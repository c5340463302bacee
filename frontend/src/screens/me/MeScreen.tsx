import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import packageJson from '../../../package.json';
import { Locale } from '../../api/generated';
import AccountRequiredView from '../../components/AccountRequiredView';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import HomeAppBar from '../../components/HomeAppBar';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import { StaleDataBanner } from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SupportSheet from '../../components/SupportSheet';
import { spacing } from '../../constants/theme';
import { LOCALE_NAMES } from '../../i18n/locales';
import { useAccountQuery } from '../../queries/account';
import { useRefreshBusiness } from '../../queries/business';
import { selectLocale, useLocale } from '../../store/localeStore';
import { useIsSignedIn, useSessionStore } from '../../store/sessionStore';
import ProviderEntryCard from '../provider/ProviderEntryCard';
import VerificationRow from '../verification/VerificationRow';
import AccountHeader from './AccountHeader';
import SignOutRow from './SignOutRow';

export default function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const isSignedIn = useIsSignedIn();
  const hasAccount = useSessionStore((session) => session.accountId !== null);
  const accountQuery = useAccountQuery();
  const refreshBusiness = useRefreshBusiness();
  const [openSheet, setOpenSheet] = useState<'language' | 'support' | null>(null);
  const refreshAccount = () => Promise.all([accountQuery.refetch(), refreshBusiness()]);

  return (
    <Screen>
      <HomeAppBar />
      {isSignedIn && accountQuery.data && <StaleDataBanner query={accountQuery} />}
      <ScrollContent onRefresh={isSignedIn ? refreshAccount : undefined}>
        {isSignedIn ? <AccountHeader /> : <AccountRequiredView isCompact />}
        {isSignedIn && <ProviderEntryCard />}
        {isSignedIn && <VerificationRow />}
        {isSignedIn && (
          <MenuSection title={t('me.paymentsSection')}>
            <ListRow
              icon="card-outline"
              title={t('me.cards.title')}
              onPress={() => navigation.navigate('Cards')}
            />
            <ListRow
              icon="receipt-outline"
              title={t('me.history.title')}
              onPress={() => navigation.navigate('PaymentHistory')}
            />
          </MenuSection>
        )}
        <MenuSection title={t('me.settingsSection')}>
          <ListRow
            icon="language-outline"
            title={t('common.language')}
            value={LOCALE_NAMES[locale]}
            onPress={() => setOpenSheet('language')}
          />
          {isSignedIn && (
            <ListRow
              icon="notifications-outline"
              title={t('notifications.settingsTitle')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="calendar-outline"
              title={t('calendarFeed.title')}
              onPress={() => navigation.navigate('CalendarFeed')}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="ban-outline"
              title={t('safety.blockedUsers')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
        </MenuSection>
        <MenuSection title={t('me.helpSection')}>
          <ListRow
            icon="help-buoy-outline"
            title={t('me.contactSupport')}
            onPress={() => setOpenSheet('support')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
        </MenuSection>
        {hasAccount && (
          <ListGroup>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              color="statusError"
              title={t('me.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
        )}
        <AppText variant="label" color="contentTertiary" align="center">
          {t('me.version', { version: packageJson.version })}
        </AppText>
      </ScrollContent>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('common.language')}
          options={Object.values(Locale).map((value) => ({ value, label: LOCALE_NAMES[value] }))}
          value={locale}
          onChange={selectLocale}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'support' && <SupportSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap={spacing.small}>
      <AppText role="heading" variant="captionStrong" color="contentSecondary">
        {title}
      </AppText>
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}
