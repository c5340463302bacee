import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../api/generated';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../i18n/useFormatters';

export default function VisitDetails({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  // A cached booking can outlive its end, after which the instructions must not show.
  const access = useCurrentTime() < Date.parse(booking.end) ? booking.accessInstructions : null;

  if (!booking.address && !access && !booking.note) {
    return null;
  }
  return (
    <ListGroup>
      {booking.address ? (
        <ListRow icon="location-outline" title={t('bookings.address')} subtitle={booking.address} />
      ) : null}
      {access && (
        <ListRow
          icon="key-outline"
          title={t('bookings.access')}
          subtitle={
            access.text ?? t('bookings.accessFrom', { time: formatDateTime(access.visibleFrom) })
          }
        />
      )}
      {booking.note ? (
        <ListRow icon="document-text-outline" title={t('bookings.note')} subtitle={booking.note} />
      ) : null}
    </ListGroup>
  );
}
