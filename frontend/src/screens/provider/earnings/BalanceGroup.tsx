import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BusinessResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useBalanceQuery } from '../../../queries/earnings';
import { useReviewStatus } from '../../verification/reviewStatus';

export default function BalanceGroup({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const balanceQuery = useBalanceQuery();
  const isInReview = useReviewStatus(business.id) === 'pending';
  const { payoutAccount, verified } = business;

  return (
    <>
      {!verified && (
        <Notice
          tone="warning"
          icon="shield-outline"
          message={t('earnings.needsVerification')}
          action={{
            label: t(isInReview ? 'verification.pending.step' : 'earnings.verify'),
            onPress: () => navigation.navigate('Verification'),
          }}
        />
      )}
      <QueryView
        query={balanceQuery}
        isCompact
        skeleton={<BlocksSkeleton heights={[110]} isPadded={false} />}
      >
        {({ balanceHKD, nextPayoutHKD, nextPayoutDate }) => (
          <ListGroup>
            <BalanceRow
              balanceHkd={balanceHKD}
              caption={
                verified && payoutAccount && nextPayoutHKD > 0
                  ? t('earnings.nextPayout', {
                      price: formatPrice(nextPayoutHKD),
                      date: formatDate(nextPayoutDate),
                    })
                  : t('earnings.balanceHint')
              }
            />
            <ListRow
              icon="business-outline"
              title={t('earnings.account')}
              subtitle={payoutAccount ? undefined : t('earnings.needsAccount')}
              value={payoutAccount ? `•••• ${payoutAccount.accountLast4}` : undefined}
              onPress={() => navigation.navigate('PayoutAccount')}
            />
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

function BalanceRow({ balanceHkd, caption }: { balanceHkd: number; caption: string }) {
  const { t } = useTranslation();

  return (
    <Row gap={spacing.compact} style={styles.balance}>
      <Icon name="wallet-outline" size={22} />
      <Column grows>
        <Row gap={0} justify="space-between" wraps>
          <AppText variant="bodyStrong">{t('earnings.balance')}</AppText>
          <AppText variant="price">{formatPrice(balanceHkd)}</AppText>
        </Row>
        <AppText variant="caption" color="contentSecondary">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  balance: { paddingVertical: spacing.compact },
});
