import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingRequest } from '../../../api/generated';
import ApprovalButtons from '../../../components/ApprovalButtons';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, spacing, tones } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getRequestKind } from '../../../utils/bookingRequests';
import RequestDetails from './RequestDetails';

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
          {isExpired ? t('dashboard.expired') : formatTimeToReply(t, remainingMin)}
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

function formatTimeToReply(t: TFunction, remainingMin: number): string {
  const hours = Math.floor(remainingMin / 60);
  const minutes = remainingMin % 60;
  if (hours === 0) {
    return t('dashboard.minutesToReply', { minutes });
  }
  return minutes === 0
    ? t('dashboard.hoursToReply', { hours })
    : t('dashboard.hoursAndMinutesToReply', { hours, minutes });
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  body: { padding: spacing.medium, paddingTop: spacing.compact },
});
