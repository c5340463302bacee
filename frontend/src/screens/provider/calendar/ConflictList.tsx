import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '../../../api/generated';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RingAvatar from '../../../components/RingAvatar';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/text';

interface ConflictListProps {
  conflicts: BookingSummary[];
  /** Closes the surrounding sheet before a booking opens. */
  onClose: () => void;
}

export default function ConflictList({ conflicts, onClose }: ConflictListProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle"
        message={t('calendar.conflicts', { count: conflicts.length })}
      />
      <Column>
        {conflicts.map((booking) => (
          <ListRow
            key={booking.id}
            leading={<RingAvatar name={booking.client.displayName} size={40} />}
            title={formatDateTime(booking.start)}
            subtitle={joinDetails(booking.client.displayName, booking.title)}
            onPress={() => {
              onClose();
              navigation.navigate('BookingDetail', { bookingId: booking.id });
            }}
          />
        ))}
      </Column>
    </>
  );
}
