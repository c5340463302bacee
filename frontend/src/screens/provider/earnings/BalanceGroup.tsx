import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BusinessResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon, { type IconName } from '../../../components/Icon';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useBalanceQuery, usePayoutsQuery } from '../../../queries/earnings';
import { listPageItems } from '../../../queries/pagination';
import { joinDetails } from '../../../utils/text';
import { useReviewStatus } from '../../verification/reviewStatus';

export default function BalanceGroup({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const balanceQuery = useBalanceQuery();
  const pendingPayouts = listPageItems(usePayoutsQuery().data).filter(
    ({ state }) => state === 'pending',
  );
  const isInReview = useReviewStatus(business.id) === 'pending';
  const { payoutAccount, verified } = business;

  // The list below already shows the offline state.
  if (balanceQuery.isPaused && !balanceQuery.data) {
    return null;
  }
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
            <AmountRow
              icon="wallet-outline"
              title={t('earnings.balance')}
              amountHkd={balanceHKD}
              caption={
                verified && payoutAccount && nextPayoutHKD > 0
                  ? t('earnings.nextPayout', {
                      price: formatPrice(nextPayoutHKD),
                      date: formatDate(nextPayoutDate),
                    })
                  : t('earnings.balanceHint')
              }
            />
            {pendingPayouts.map((payout) => (
              <AmountRow
                key={payout.id}
                icon="paper-plane-outline"
                title={t('earnings.inTransit')}
                amountHkd={payout.amountHKD}
                caption={joinDetails(formatDate(payout.payoutDate), `•••• ${payout.accountLast4}`)}
              />
            ))}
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

interface AmountRowProps {
  icon: IconName;
  title: string;
  amountHkd: number;
  caption: string;
}

function AmountRow({ icon, title, amountHkd, caption }: AmountRowProps) {
  return (
    <Row gap={spacing.compact} style={styles.balance}>
      <Icon name={icon} size={22} />
      <Column grows>
        <Row justify="space-between" wraps>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="price">{formatPrice(amountHkd)}</AppText>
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
