import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessResponse } from '../../api/generated';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useBusinessQuery } from '../../queries/business';
import { useReviewStatus } from './reviewStatus';

/** The entry point on the Me tab. Only providers see it. */
export default function VerificationRow() {
  const business = useBusinessQuery().data;

  return business && <StatusRow business={business} />;
}

function StatusRow({ business }: { business: BusinessResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useReviewStatus(business.id);
  const unverifiedLabel = t(status ? `verification.${status}.step` : 'verification.notVerified');

  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('verification.title')}
        value={business.verified ? t('common.verified') : unverifiedLabel}
        onPress={() => navigation.navigate('Verification')}
      />
    </ListGroup>
  );
}
