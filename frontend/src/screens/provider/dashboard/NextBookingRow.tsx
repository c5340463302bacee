import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import TintedIcon from '../../../components/TintedIcon';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import { useProviderBookingsQuery } from '../../../queries/business';
import { listPageItems } from '../../../queries/pagination';

/** Says that today's schedule is empty, and when the next confirmed booking starts. */
export default function NextBookingRow() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const nextBooking = listPageItems(useProviderBookingsQuery('upcoming').data).find(
    ({ status, start }) => status === 'confirmed' && Date.parse(start) > now,
  );

  return (
    <ListGroup>
      <ListRow
        leading={<TintedIcon icon="cafe" tone="accent" />}
        title={t('dashboard.nothingToday')}
        subtitle={
          nextBooking && t('dashboard.nextBooking', { time: formatDateTime(nextBooking.start) })
        }
        onPress={nextBooking && (() => navigation.navigate('ProviderBookings'))}
      />
    </ListGroup>
  );
}
