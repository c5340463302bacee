import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RefundLevel, RefundTier } from '../api/generated';
import { type ColorName, colors, radii, spacing } from '../constants/theme';
import { formatPrice, formatTime } from '../i18n/formatters';
import { useFormatters } from '../i18n/useFormatters';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const LEVEL_COLORS: Record<RefundLevel, ColorName> = {
  full: 'statusSuccess',
  half: 'statusWarning',
  none: 'contentTertiary',
};

export default function RefundTimeline({ tiers }: { tiers: RefundTier[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentIndex = tiers.findIndex((tier) => tier.isCurrent);

  return (
    <Column gap={spacing.small}>
      <Row gap={0} align="flex-end">
        {tiers.map((tier, index) => {
          const hasPassed = index < currentIndex;
          const color = LEVEL_COLORS[tier.level];
          return (
            <Column key={tier.level} grows align="center">
              <AppText
                variant="captionStrong"
                color={hasPassed ? 'contentTertiary' : color}
                align="center"
                style={hasPassed && styles.passed}
              >
                {t(`checkout.refundLevel.${tier.level}`)}
              </AppText>
              <AppText variant="caption" color="contentSecondary">
                {formatPrice(tier.refundHKD)}
              </AppText>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: colors[hasPassed ? 'outlineSubtle' : color] },
                ]}
              >
                {index > 0 && <View style={styles.marker} />}
              </View>
            </Column>
          );
        })}
      </Row>
      <Row gap={0} align="flex-start" justify="center">
        {tiers.map(({ level, deadline }) =>
          deadline ? (
            <Column key={level} style={{ width: `${100 / tiers.length}%` }}>
              <AppText variant="labelStrong" align="center">
                {formatDate(deadline)}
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

const styles = StyleSheet.create({
  passed: { textDecorationLine: 'line-through' },
  bar: {
    alignSelf: 'stretch',
    height: 6,
    marginTop: spacing.small,
    marginBottom: 2,
    borderRadius: radii.full,
  },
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
