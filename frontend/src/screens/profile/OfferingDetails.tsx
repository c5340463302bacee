import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

interface OfferingDetailsProps {
  details: string;
  isInstant: boolean;
}

export default function OfferingDetails({ details, isInstant }: OfferingDetailsProps) {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" color="contentSecondary">
      {`${details} · `}
      {isInstant && <Icon name="flash" size={12} color="statusWarning" />}
      {isInstant ? ` ${t('profile.instantBooking')}` : t('profile.byRequest')}
    </AppText>
  );
}
