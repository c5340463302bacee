import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EarningsInterval } from '../../../api/generated';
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
import { useEarningsQuery } from '../../../queries/earnings';
import EarningsFigures from './EarningsFigures';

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
