import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingRequest } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import IconText from '../../../components/IconText';
import RingAvatar from '../../../components/RingAvatar';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { getRequestKind } from '../../../utils/bookingRequests';

export default function RequestDetails({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useFormatters();
  const isNarrow = useIsNarrow();
  const isPaymentHeld = getRequestKind(request) === 'booking';
  const proposal = request.pendingReschedule ?? request;
  const lastSeriesSlot = request.slots.slice(1).at(-1);
  const amounts = (
    <View style={isNarrow ? styles.amountRow : styles.amountColumn}>
      <AppText variant="price" color="accent">
        {formatPrice(request.totalHKD)}
      </AppText>
      <AppText variant="caption" color="contentSecondary">
        {request.isRefundRequested
          ? t('bookings.cancel.refund.provider')
          : t('dashboard.netAmount', { price: formatPrice(request.netHKD) })}
      </AppText>
    </View>
  );

  return (
    <Column gap={spacing.small}>
      <Row gap={spacing.compact}>
        <RingAvatar name={request.client.displayName} size={44} />
        <Column grows>
          <AppText variant="bodyStrong">{request.client.displayName}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {request.title}
          </AppText>
        </Column>
        {!isNarrow && amounts}
      </Row>
      {isNarrow && amounts}
      <IconText icon="calendar-outline">
        <AppText variant="captionStrong">{formatPeriod(proposal)}</AppText>
        {isPaymentHeld && !isNarrow && ` · ${t('dashboard.paymentHeld')}`}
      </IconText>
      {isPaymentHeld && isNarrow && (
        <IconText icon="card-outline">{t('dashboard.paymentHeld')}</IconText>
      )}
      {request.locationType !== 'provider' && (
        <IconText icon="location-outline">
          {t(`codes.locationType.${request.locationType}`)}
        </IconText>
      )}
      {request.isWeatherAffected && (
        <IconText icon="thunderstorm" iconColor="statusWarning">
          {t('weather.affected')}
        </IconText>
      )}
      {lastSeriesSlot && (
        <IconText icon="repeat">
          {t('series.request.summary', {
            sessions: t('series.sessions', { count: request.slots.length }),
            date: formatDate(lastSeriesSlot.start),
          })}
        </IconText>
      )}
      {request.pendingReschedule && (
        <IconText icon="arrow-undo-outline" iconColor="contentSecondary">
          {t('dashboard.movedFrom', { period: formatPeriod(request) })}
        </IconText>
      )}
      {request.note ? (
        <IconText icon="chatbox-outline" iconColor="contentSecondary" numberOfLines={2}>
          {request.note}
        </IconText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  amountColumn: { alignItems: 'flex-end' },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
});
