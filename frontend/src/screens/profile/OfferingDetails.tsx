import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

interface OfferingDetailsProps {
  details: string;
  isInstant: boolean;
}

export default function OfferingDetails({ details, isInstant }: OfferingDetailsProps) {
  const { t } = useTranslation();

  return (
    <Row wraps style={{ rowGap: 0 }}>
      <AppText variant="caption" color="contentSecondary">
        {details}
      </AppText>
      <Row gap={3}>
        <Icon
          name={isInstant ? 'flash' : 'paper-plane-outline'}
          size={12}
          color={isInstant ? 'statusWarning' : 'contentSecondary'}
        />
        <AppText variant="caption" color="contentSecondary">
          {t(isInstant ? 'profile.instantBooking' : 'profile.byRequest')}
        </AppText>
      </Row>
    </Row>
  );
}
