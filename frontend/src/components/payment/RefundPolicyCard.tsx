import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefundLevel, RefundTier } from '../../api/generated';
import type { Tone } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import RefundTimeline from '../RefundTimeline';
import Row from '../Row';
import StatusTag from '../StatusTag';

const LEVEL_TONES: Record<RefundLevel, Tone> = {
  full: 'success',
  half: 'warning',
  none: 'warning',
};

interface RefundPolicyCardProps {
  title: string;
  tiers: RefundTier[];
  /** Tags the title with what cancelling now would refund. */
  showsCurrentLevel?: boolean;
  children?: ReactNode;
}

export default function RefundPolicyCard({
  title,
  tiers,
  showsCurrentLevel,
  children,
}: RefundPolicyCardProps) {
  const { t } = useTranslation();
  const level = tiers.find((tier) => tier.isCurrent)?.level;

  return (
    <Card>
      <Row wraps justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {showsCurrentLevel && level && (
          <StatusTag tone={LEVEL_TONES[level]} label={t(`bookings.currentRefund.${level}`)} />
        )}
      </Row>
      <RefundTimeline tiers={tiers} />
      {children}
    </Card>
  );
}
