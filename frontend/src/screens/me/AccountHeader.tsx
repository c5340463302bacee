import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import { BlocksSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAccountQuery } from '../../queries/account';
import { useBusinessQuery } from '../../queries/business';

export default function AccountHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountQuery = useAccountQuery();
  const photo = useBusinessQuery().data?.photo;
  const isLargeText = useIsLargeText();

  return (
    <QueryView
      query={accountQuery}
      skeleton={<BlocksSkeleton heights={[88]} isPadded={false} />}
      isCompact
    >
      {(account) => (
        <Row gap={spacing.compact} style={styles.header}>
          {!isLargeText && (
            <RingAvatar name={account.displayName} photo={photo} size={72} ringColor="accent" />
          )}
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
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.small },
});
