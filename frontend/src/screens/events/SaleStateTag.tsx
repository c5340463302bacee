import { useTranslation } from 'react-i18next';

import type { SaleState } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import StatusTag from '../../components/StatusTag';
import type { Tone } from '../../constants/theme';

export const LOW_STOCK_THRESHOLD = 20;

const APPEARANCES: Record<SaleState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'create' },
  on_sale: { tone: 'success', icon: 'ticket' },
  sold_out: { tone: 'accent', icon: 'flame' },
  ended: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

interface SaleStateTagProps {
  event: { saleState: SaleState; remainingCount?: number };
}

export default function SaleStateTag({ event }: SaleStateTagProps) {
  const { t } = useTranslation();
  const { saleState, remainingCount: count = Infinity } = event;

  return saleState === 'on_sale' && count <= LOW_STOCK_THRESHOLD ? (
    <StatusTag tone="warning" icon="ticket" label={t('events.remaining', { count })} />
  ) : (
    <StatusTag {...APPEARANCES[saleState]} label={t(`events.saleState.${saleState}`)} />
  );
}
