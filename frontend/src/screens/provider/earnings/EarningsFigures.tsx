import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import EarningsChart from './EarningsChart';

interface EarningsFiguresProps {
  earnings: EarningsResponse;
  feePercent: number;
}

/** The totals, or the amounts of the bar that the user has pressed. */
export default function EarningsFigures({ earnings, feePercent }: EarningsFiguresProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrow();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPeriod = selectedIndex === null ? undefined : earnings.periods[selectedIndex];
  const { grossHKD, feeHKD, netHKD } = selectedPeriod ?? earnings;
  const dateStyle = earnings.interval === 'month' ? 'month' : 'monthDay';

  return (
    <>
      <Row justify="space-between" align="flex-end" wraps>
        <Column style={isNarrow && styles.fullWidth}>
          <AppText variant="label" color="contentSecondary">
            {selectedPeriod
              ? t(`earnings.netOf.${earnings.interval}`, {
                  date: formatDate(selectedPeriod.firstDate, dateStyle),
                })
              : t('earnings.net')}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatPrice(netHKD)}
          </AppText>
        </Column>
        <Column gap={spacing.tiny} style={isNarrow ? styles.fullWidth : styles.alignedRight}>
          <AmountLine label={t('earnings.gross')} amountHkd={grossHKD} />
          <AmountLine label={t('earnings.fee', { feePercent })} amountHkd={-feeHKD} />
        </Column>
      </Row>
      <EarningsChart
        bars={earnings.periods.map((period) => ({
          label: formatDate(period.firstDate, dateStyle),
          amountHkd: period.netHKD,
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}

function AmountLine({ label, amountHkd }: { label: string; amountHkd: number }) {
  return (
    <Row justify="space-between">
      <AppText variant="label" color="contentSecondary">
        {label}
      </AppText>
      <AppText variant="labelStrong">{formatPrice(amountHkd)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  alignedRight: { flexGrow: 1, alignItems: 'flex-end' },
});
