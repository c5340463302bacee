import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { OrderResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import EventHeading from '../EventHeading';
import { useEventFormatters } from '../useEventFormatters';

export default function OrderSummary({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatTicketPrice } = useEventFormatters();
  const canTransfer = useCurrentTime() <= Date.parse(order.transferDeadline);

  return (
    <>
      <Card gap={10}>
        <EventHeading event={order.event} />
        <Divider />
        {order.items.map(({ entryTypeId, name, quantity, subtotalHKD }) => (
          <Row key={entryTypeId} accessible>
            <AppText color="contentSecondary" grows>{`${name} × ${quantity}`}</AppText>
            <AppText>{formatTicketPrice(subtotalHKD)}</AppText>
          </Row>
        ))}
        <Row accessible>
          <AppText variant="bodyStrong" grows>
            {t('checkout.total')}
          </AppText>
          <AppText variant="title" color="accent">
            {formatTicketPrice(order.totalHKD)}
          </AppText>
        </Row>
      </Card>
      <Card gap={spacing.small}>
        <AppText role="heading" variant="bodyStrong">
          {t('events.checkout.policyTitle')}
        </AppText>
        <IconText icon="paper-plane-outline">
          {canTransfer
            ? t('events.checkout.transferPolicy', { time: formatDateTime(order.transferDeadline) })
            : t('errors.transfer_closed')}
        </IconText>
        {order.totalHKD > 0 && (
          <IconText icon="shield-checkmark-outline">{t('events.checkout.refundPolicy')}</IconText>
        )}
      </Card>
    </>
  );
}
