import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import { BlocksSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useAccountQuery } from '../../queries/account';

export default function AccountHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountQuery = useAccountQuery();

  return (
    <QueryView
      query={accountQuery}
      skeleton={<BlocksSkeleton heights={[88]} isPadded={false} />}
      isCompact
    >
      {(account) => (
        <>
          <ErrorNotice error={accountQuery.error} onRetry={accountQuery.refetch} />
          <Row gap={spacing.medium} style={styles.header}>
            <RingAvatar name={account.displayName} size={72} ringColor="accent" />
            <Column grows>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {account.displayName}
              </AppText>
              <AppText variant="bodyStrong" color="accent">
                @{account.handle}
              </AppText>
              <AppText variant="caption" color="contentSecondary" numberOfLines={1}>
                {account.email}
              </AppText>
            </Column>
            <IconButton
              icon="pencil"
              size={18}
              backgroundColor="backgroundCard"
              label={t('me.editProfile')}
              onPress={() => navigation.navigate('EditAccount')}
            />
          </Row>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.small },
});
