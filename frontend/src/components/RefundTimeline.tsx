import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RefundLevel, RefundTier } from '../api/generated';
import { type ColorName, colors, radii, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatPrice, formatTime } from '../i18n/formatters';
import { useFormatters } from '../i18n/useFormatters';
import { joinDetails } from '../utils/text';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const LEVEL_COLORS: Record<RefundLevel, ColorName> = {
  full: 'statusSuccess',
  half: 'statusWarning',
  none: 'contentTertiary',
};

interface Segment extends RefundTier {
  label: string;
  amount: string;
  period: string;
  hasPassed: boolean;
}

export default function RefundTimeline({ tiers }: { tiers: RefundTier[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const currentIndex = tiers.findIndex((tier) => tier.isCurrent);
  const segments = tiers.map((tier, index) => ({
    ...tier,
    label: t(`checkout.refundLevel.${tier.level}`),
    amount: formatPrice(tier.refundHKD),
    period: tier.deadline
      ? t('checkout.refundUntil', { time: formatDateTime(tier.deadline) })
      : t('checkout.refundAfterwards'),
    hasPassed: index < currentIndex,
  }));

  return useIsLargeText() ? (
    <VerticalTimeline segments={segments} />
  ) : (
    <HorizontalTimeline segments={segments} />
  );
}

function HorizontalTimeline({ segments }: { segments: Segment[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Column gap={spacing.small}>
      <Row gap={0} align="flex-end">
        {segments.map((segment, index) => (
          <Column
            key={segment.level}
            accessible
            aria-label={joinDetails(segment.label, segment.amount, segment.period)}
            grows
            align="center"
          >
            <SegmentLabel segment={segment} />
            <AppText variant="caption" color="contentSecondary">
              {segment.amount}
            </AppText>
            <View style={[styles.bar, { backgroundColor: getBarColor(segment) }]}>
              {index > 0 && <View style={styles.marker} />}
            </View>
          </Column>
        ))}
      </Row>
      <Row aria-hidden gap={0} align="flex-start" justify="center">
        {segments.map(({ level, deadline }) =>
          deadline ? (
            <Column key={level} style={{ width: `${100 / segments.length}%` }}>
              <AppText variant="labelStrong" align="center">
                {t('checkout.refundDeadline', {
                  weekday: formatDate(deadline, 'weekday'),
                  date: formatDate(deadline, 'monthDay'),
                })}
              </AppText>
              <AppText variant="label" color="contentSecondary" align="center">
                {formatTime(deadline)}
              </AppText>
            </Column>
          ) : null,
        )}
      </Row>
    </Column>
  );
}

function VerticalTimeline({ segments }: { segments: Segment[] }) {
  return (
    <Column gap={spacing.small}>
      {segments.map((segment) => (
        <Row key={segment.level} accessible gap={spacing.compact} align="stretch">
          <View style={[styles.verticalBar, { backgroundColor: getBarColor(segment) }]} />
          <Column grows>
            <Row justify="space-between" wraps>
              <SegmentLabel segment={segment} />
              <AppText variant="caption">{segment.amount}</AppText>
            </Row>
            <AppText variant="label" color="contentSecondary">
              {segment.period}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function SegmentLabel({ segment: { level, label, hasPassed } }: { segment: Segment }) {
  return (
    <AppText
      variant="captionStrong"
      color={hasPassed ? 'contentTertiary' : LEVEL_COLORS[level]}
      align="center"
      style={hasPassed && styles.passed}
    >
      {label}
    </AppText>
  );
}

function getBarColor({ level, hasPassed }: Segment): string {
  return colors[hasPassed ? 'outlineSubtle' : LEVEL_COLORS[level]];
}

const styles = StyleSheet.create({
  passed: { textDecorationLine: 'line-through' },
  bar: {
    alignSelf: 'stretch',
    height: 6,
    marginTop: spacing.small,
    marginBottom: 2,
    borderRadius: radii.full,
  },
  verticalBar: { width: 6, borderRadius: radii.full },
  marker: {
    position: 'absolute',
    top: -4,
    left: -7,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.backgroundCard,
    backgroundColor: colors.contentPrimary,
  },
});
