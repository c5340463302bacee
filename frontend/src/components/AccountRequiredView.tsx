import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useSuspensionReasonQuery } from '../queries/account';
import { useSessionStore } from '../store/sessionStore';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import ErrorNotice from './ErrorNotice';
import StateView from './StateView';
import SupportSheet from './SupportSheet';

interface AccountRequiredViewProps {
  isCompact?: boolean;
}

/** Tells a guest or a suspended user why the marketplace is closed to them. */
export default function AccountRequiredView({ isCompact }: AccountRequiredViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useSessionStore((session) => session.status === 'suspended');

  return isSuspended ? (
    <SuspendedView isCompact={isCompact} />
  ) : (
    <StateView
      icon="person-outline"
      title={t('auth.guestTitle')}
      message={t('auth.guestMessage')}
      action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
      isCompact={isCompact}
    />
  );
}

function SuspendedView({ isCompact }: AccountRequiredViewProps) {
  const { t } = useTranslation();
  const reasonQuery = useSuspensionReasonQuery();
  const [isSupportOpen, setIsSupportOpen] = useState(false);

  return (
    <StateView
      icon="ban-outline"
      tone="error"
      title={t('me.suspended.title')}
      message={t('me.suspended.message')}
      isCompact={isCompact}
    >
      <Column gap={spacing.compact} style={styles.details}>
        {reasonQuery.data ? (
          <Card gap={spacing.tiny}>
            <AppText variant="captionStrong" color="contentSecondary">
              {t('me.suspended.reason')}
            </AppText>
            <AppText>{reasonQuery.data}</AppText>
          </Card>
        ) : null}
        <ErrorNotice error={reasonQuery.error} />
        <ActionButton label={t('me.contactSupport')} onPress={() => setIsSupportOpen(true)} />
        <ActionButton
          variant="text"
          label={t('me.suspended.checkAgain')}
          isLoading={reasonQuery.isFetching}
          onPress={reasonQuery.refetch}
          isCompact
        />
      </Column>
      {isSupportOpen && <SupportSheet onClose={() => setIsSupportOpen(false)} />}
    </StateView>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', marginTop: spacing.small },
});
