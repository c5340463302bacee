import { useTranslation } from 'react-i18next';

import type { PriceSegmentResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';

export default function PriceBreakdown({ segments }: { segments: PriceSegmentResponse[] }) {
  const { t } = useTranslation();
  const { formatPeriodDuration, formatTimeRange } = useFormatters();

  return segments.map((segment) => (
    <Row key={segment.start} justify="space-between" wraps>
      <AppText variant="caption" color="contentSecondary" isTabular>
        {formatTimeRange(segment)}
      </AppText>
      <AppText variant="caption">{`${formatPeriodDuration(segment)} × ${formatPrice(segment.hourlyHKD)}${t('profile.hourSuffix')}`}</AppText>
    </Row>
  ));
}
