import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useBalanceQuery } from '../../../queries/earnings';

export default function BalanceGroup({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const balanceQuery = useBalanceQuery();
  const { payoutAccount, verified } = business;

  return (
    <>
      {!verified && (
        <Notice
          tone="warning"
          icon="shield-outline"
          message={t('earnings.needsVerification')}
          action={{
            label: t('earnings.verify'),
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
            <ListRow
              icon="wallet-outline"
              title={t('earnings.balance')}
              subtitle={
                verified && payoutAccount && nextPayoutHKD > 0
                  ? t('earnings.nextPayout', {
                      price: formatPrice(nextPayoutHKD),
                      date: formatDate(nextPayoutDate, 'monthDay'),
                    })
                  : t('earnings.balanceHint')
              }
              trailing={<AppText variant="price">{formatPrice(balanceHKD)}</AppText>}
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
