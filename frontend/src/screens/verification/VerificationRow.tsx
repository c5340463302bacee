import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useBusinessQuery } from '../../queries/business';

/** The entry point on the Me tab. Only providers see it. */
export default function VerificationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusinessQuery().data;

  return (
    business && (
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('verification.title')}
          value={t(business.verified ? 'common.verified' : 'verification.notVerified')}
          onPress={() => navigation.navigate('Verification')}
        />
      </ListGroup>
    )
  );
}
