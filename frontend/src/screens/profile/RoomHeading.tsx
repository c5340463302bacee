import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import { formatPrice } from '../../i18n/formatters';
import { joinDetails } from '../../utils/text';
import OfferingDetails from './OfferingDetails';

export default function RoomHeading({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();

  return (
    <Column gap={2}>
      <AppText variant="heading">{room.name}</AppText>
      <OfferingDetails
        details={joinDetails(
          t(`codes.category.${room.type}`),
          t('common.people', { count: room.capacity }),
        )}
        isInstant={room.instantBooking}
      />
      <AppText variant="price" color="accent">
        {formatPrice(room.hourlyHKD)}
        <AppText variant="label" color="contentSecondary">
          {t('profile.hourSuffix')}
        </AppText>
      </AppText>
    </Column>
  );
}
