import { useTranslation } from 'react-i18next';

import type { BookingResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import IconText from '../../../components/IconText';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import StatusCard from '../StatusCard';
import PendingRefund from './PendingRefund';

/** The warning that affects a booking, and what each party can do about it. */
export default function WeatherCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (!booking.weather) {
    return null;
  }
  const { warning, start, end, optionsEndAt, stage } = booking.weather;
  const viewer = booking.isProviderView ? 'provider' : 'client';
  const name = booking.isProviderView ? booking.client.displayName : booking.provider.name;

  return (
    <StatusCard
      tone={stage === 'rejected' ? 'neutral' : 'warning'}
      icon="thunderstorm"
      title={t(`weather.warning.${warning}`)}
    >
      <Column gap={spacing.tiny}>
        <AppText variant="caption" color="contentSecondary">
          {end
            ? t('weather.period', { start: formatDateTime(start), end: formatDateTime(end) })
            : t('weather.openEndedPeriod', { start: formatDateTime(start) })}
        </AppText>
        <AppText aria-live="polite">{t(`weather.stage.${stage}.${viewer}`, { name })}</AppText>
      </Column>
      {(stage === 'free_choice' || stage === 'consent_required') && (
        <Column gap={spacing.tiny}>
          <IconText icon="swap-horizontal">{t(`weather.moveOption.${viewer}`)}</IconText>
          <IconText icon="card-outline">
            {t(`weather.refundOption.${viewer}`, { price: formatPrice(booking.priceHKD) })}
          </IconText>
          <IconText icon="time-outline">
            {optionsEndAt
              ? t('weather.deadline', { time: formatDateTime(optionsEndAt) })
              : t('weather.openEndedDeadline')}
          </IconText>
          {viewer === 'provider' && (
            <IconText icon="wallet-outline">{t('weather.payoutWaits')}</IconText>
          )}
          {viewer === 'client' && stage === 'free_choice' && (
            <IconText icon="people-outline">{t('weather.consentLater', { name })}</IconText>
          )}
        </Column>
      )}
      {booking.isRefundRequested && <PendingRefund booking={booking} />}
    </StatusCard>
  );
}
