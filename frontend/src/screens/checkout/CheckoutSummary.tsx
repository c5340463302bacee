import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { HoldResponse, Slot } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import { radii, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import PriceBreakdown from './PriceBreakdown';

interface CheckoutSummaryProps {
  purchase: Slot &
    Pick<HoldResponse, 'title' | 'photo' | 'provider' | 'locationType'> &
    Partial<Pick<HoldResponse, 'priceSegments'>>;
  isFirstOfSeries?: boolean;
}

export default function CheckoutSummary({ purchase, isFirstOfSeries }: CheckoutSummaryProps) {
  const { t } = useTranslation();
  const { formatLocation, formatPeriod, formatPeriodDuration } = useFormatters();
  const isNarrow = useIsNarrow();

  return (
    <Card>
      <Row gap={spacing.compact}>
        {!isNarrow && <RemotePhoto photo={purchase.photo} style={styles.photo} />}
        <Column grows gap={2}>
          <AppText variant="heading">{purchase.title}</AppText>
          <IconText icon="person-outline">
            {joinDetails(purchase.provider.name, formatLocation(purchase))}
          </IconText>
          <IconText icon="calendar-outline">{formatPeriod(purchase)}</IconText>
        </Column>
      </Row>
      <Divider />
      {purchase.priceSegments && <PriceBreakdown segments={purchase.priceSegments} />}
      <Row justify="space-between" wraps>
        <AppText variant="bodyStrong">
          {t(isFirstOfSeries ? 'series.firstSession' : 'checkout.total')}
          <AppText
            variant="caption"
            color="contentSecondary"
          >{` · ${formatPeriodDuration(purchase)}`}</AppText>
        </AppText>
        <AppText variant="title" color="accent">
          {formatPrice(purchase.priceHKD)}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.button },
});
