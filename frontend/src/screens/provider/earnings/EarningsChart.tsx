import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AppText, { type AppTextProps } from '../../../components/AppText';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { calculateAxisMaxHkd, formatAxisAmount } from './chartScale';

const PLOT_HEIGHT = 76;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 72;
const AXIS_WIDTH = 30;

interface EarningsChartProps {
  /** Oldest first. */
  bars: { label: string; amountHkd: number }[];
  /** Without a selection, the last bar is highlighted. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export default function EarningsChart({ bars, selectedIndex, onSelect }: EarningsChartProps) {
  const axisMaxHkd = calculateAxisMaxHkd(bars.map((bar) => bar.amountHkd));
  const highlightedIndex = selectedIndex ?? bars.length - 1;

  return (
    <View>
      {[1, 0.5, 0].map((fraction) => (
        <Row
          key={fraction}
          aria-hidden
          gap={0}
          style={[styles.gridRow, { bottom: LABEL_HEIGHT / 2 + PLOT_HEIGHT * fraction }]}
        >
          <ChartText style={styles.axisLabel}>{formatAxisAmount(axisMaxHkd * fraction)}</ChartText>
          <View style={styles.gridLine} />
        </Row>
      ))}
      <Row gap={0} style={styles.bars}>
        {bars.map(({ label, amountHkd }, index) => {
          const isHighlighted = index === highlightedIndex;
          const height = Math.max((amountHkd / axisMaxHkd) * PLOT_HEIGHT, 2);
          return (
            <Touchable
              key={label}
              aria-label={`${label}, ${formatPrice(amountHkd)}`}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index === selectedIndex ? null : index)}
              style={[styles.column, isHighlighted && styles.raised]}
            >
              {isHighlighted && (
                <View style={styles.amountLabel}>
                  <ChartText color="contentPrimary" style={styles.amount}>
                    {formatPrice(amountHkd).replace('HK$', '')}
                  </ChartText>
                </View>
              )}
              <LinearGradient
                colors={
                  isHighlighted
                    ? [colors.accent, colors.accentGradientEnd]
                    : [colors.accentMuted, colors.accentMuted]
                }
                style={[styles.bar, { height }]}
              />
              <ChartText
                color={isHighlighted ? 'contentPrimary' : 'contentTertiary'}
                style={styles.barLabel}
              >
                {(highlightedIndex - index) % 2 === 0 ? label : ''}
              </ChartText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

function ChartText(textProps: AppTextProps) {
  return (
    <AppText
      variant="micro"
      color="contentTertiary"
      maxFontSizeMultiplier={LARGE_FONT_SCALE}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  gridRow: { position: 'absolute', left: 0, right: 0, height: LABEL_HEIGHT },
  axisLabel: { minWidth: AXIS_WIDTH },
  gridLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outlineSubtle },
  bars: { marginLeft: AXIS_WIDTH },
  column: {
    flex: 1,
    height: PLOT_HEIGHT + 2 * LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  raised: { zIndex: 1 },
  amountLabel: {
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The background keeps the amount legible over a taller neighbouring bar.
  amount: { paddingHorizontal: 2, borderRadius: 4, backgroundColor: colors.backgroundCard },
  bar: { width: '66%', maxWidth: 24, borderRadius: 6 },
  barLabel: {
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    paddingTop: 3,
    textAlign: 'center',
    // A label is wider than its column, and must not take a neighbour's presses.
    pointerEvents: 'none',
  },
});
