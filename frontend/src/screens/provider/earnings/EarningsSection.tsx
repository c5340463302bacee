import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EarningsInterval, type EarningsResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import OptionSheet from '../../../components/OptionSheet';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import { BlocksSkeleton } from '../../../components/Skeleton';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useEarningsQuery } from '../../../queries/earnings';
import EarningsChart from './EarningsChart';

interface EarningsSectionProps {
  title: string;
  feePercent: number;
  /** Shown in the card, below the chart. */
  children?: ReactNode;
}

export default function EarningsSection({ title, feePercent, children }: EarningsSectionProps) {
  const { t } = useTranslation();
  const [interval, selectInterval] = useState<EarningsInterval>('week');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const earningsQuery = useEarningsQuery(interval);

  return (
    <Column gap={spacing.small}>
      <SectionHeader title={title}>
        <Touchable hitSlop={13} onPress={() => setIsSheetOpen(true)}>
          <Row gap={spacing.tiny}>
            <AppText variant="caption" color="contentSecondary">
              {t(`earnings.range.${interval}`)}
            </AppText>
            <Icon name="chevron-down" color="contentSecondary" />
          </Row>
        </Touchable>
      </SectionHeader>
      <Card gap={10}>
        <QueryView
          query={earningsQuery}
          isCompact
          skeleton={<BlocksSkeleton heights={[54, 116]} isPadded={false} />}
        >
          {(earnings) => (
            <EarningsFigures key={earnings.interval} earnings={earnings} feePercent={feePercent} />
          )}
        </QueryView>
        {children}
      </Card>
      {isSheetOpen && (
        <OptionSheet
          title={t('earnings.period')}
          options={Object.values(EarningsInterval).map((value) => ({
            value,
            label: t(`earnings.range.${value}`),
          }))}
          value={interval}
          onChange={selectInterval}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

interface EarningsFiguresProps {
  earnings: EarningsResponse;
  feePercent: number;
}

/** The totals, or the amounts of the bar that the user has pressed. */
function EarningsFigures({ earnings, feePercent }: EarningsFiguresProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPeriod = selectedIndex === null ? undefined : earnings.periods[selectedIndex];
  const { grossHKD, feeHKD, netHKD } = selectedPeriod ?? earnings;
  const dateStyle = earnings.interval === 'month' ? 'month' : 'monthDay';

  return (
    <>
      <Row justify="space-between" align="flex-end" wraps>
        <Column>
          <AppText variant="label" color="contentSecondary">
            {selectedPeriod
              ? t(`earnings.netOf.${earnings.interval}`, {
                  date: formatDate(selectedPeriod.firstDate, dateStyle),
                })
              : t('earnings.net')}
          </AppText>
          <AppText variant="display">{formatPrice(netHKD)}</AppText>
        </Column>
        <Column align="flex-end" gap={spacing.tiny}>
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
    <Row>
      <AppText variant="label" color="contentSecondary">
        {label}
      </AppText>
      <AppText variant="labelStrong">{formatPrice(amountHkd)}</AppText>
    </Row>
  );
}
