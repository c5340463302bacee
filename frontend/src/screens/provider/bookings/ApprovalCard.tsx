import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingRequest } from '../../../api/generated';
import ApprovalButtons from '../../../components/ApprovalButtons';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconText from '../../../components/IconText';
import RingAvatar from '../../../components/RingAvatar';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, spacing, tones } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { getRequestKind } from '../../../utils/bookingRequests';

const HEADINGS = {
  booking: { icon: 'radio-button-on', labelKey: 'dashboard.newRequest' },
  series: { icon: 'repeat', labelKey: 'series.request.title' },
  reschedule: { icon: 'swap-horizontal', labelKey: 'dashboard.moveRequest' },
  refund: { icon: 'arrow-undo', labelKey: 'weather.refundRequest.label' },
} as const;

export default function ApprovalCard({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime(15_000);
  const remainingMin = differenceInMinutes(request.requestExpiresAt ?? now, now, {
    roundingMethod: 'ceil',
  });
  const isExpired = remainingMin <= 0;
  const { foreground, container } = tones[isExpired ? 'neutral' : 'accent'];
  const stripTextProps = {
    variant: 'labelStrong',
    color: foreground,
    iconColor: foreground,
  } as const;
  const heading = HEADINGS[getRequestKind(request)];
  const remaining = { hours: Math.floor(remainingMin / 60), minutes: remainingMin % 60 };

  return (
    <Card padding={0} gap={0}>
      <Row
        justify="space-between"
        wraps
        style={[styles.strip, { backgroundColor: colors[container] }]}
      >
        <IconText icon={heading.icon} {...stripTextProps}>
          {t(heading.labelKey)}
        </IconText>
        <IconText icon="timer-outline" {...stripTextProps}>
          {isExpired
            ? t('dashboard.expired')
            : t(remaining.hours ? 'dashboard.hoursToReply' : 'dashboard.minutesToReply', remaining)}
        </IconText>
      </Row>
      <Column gap={spacing.compact} style={styles.body}>
        <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: request.id })}>
          <RequestDetails request={request} />
        </Touchable>
        {isExpired ? (
          <AppText variant="caption" color="contentSecondary">
            {t('dashboard.expiredMessage')}
          </AppText>
        ) : (
          <ApprovalButtons booking={request} isCompact />
        )}
      </Column>
    </Card>
  );
}

function RequestDetails({ request }: { request: BookingRequest }) {
  const { t } = useTranslation();
  const { formatDate, formatPeriod } = useFormatters();
  const proposal = request.pendingReschedule ?? request;
  const lastSeriesSlot = request.slots.slice(1).at(-1);

  return (
    <Column gap={spacing.small}>
      <Row gap={spacing.compact} stacksOnLargeText>
        <RingAvatar name={request.client.displayName} size={44} />
        <Column grows>
          <AppText variant="bodyStrong">{request.client.displayName}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {request.title}
          </AppText>
        </Column>
        <Column align="flex-end">
          <AppText variant="price" color="accent">
            {formatPrice(request.totalHKD)}
          </AppText>
          <AppText variant="caption" color="contentSecondary">
            {request.isRefundRequested
              ? t('bookings.cancel.refund.provider')
              : t('dashboard.netAmount', { price: formatPrice(request.netHKD) })}
          </AppText>
        </Column>
      </Row>
      <IconText icon="calendar-outline">
        <AppText variant="captionStrong">{formatPeriod(proposal)}</AppText>
        {getRequestKind(request) === 'booking' && ` · ${t('dashboard.paymentHeld')}`}
      </IconText>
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
  strip: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  body: { padding: spacing.medium, paddingTop: spacing.compact },
});
