import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import SelectionSummary from './SelectionSummary';
import SlotTakenSheet from './SlotTakenSheet';

export function isSlotLost(error: unknown): boolean {
  return hasErrorCode(error, 'slot_taken', 'slot_not_offered', 'offer_closed', 'offer_expired');
}

/** Says why Checkout's time is not held. Only a listed slot has alternative times. */
export default function HoldFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'Checkout'>['route']>();
  const selection = 'slot' in params ? params : undefined;

  function renderNextStep() {
    if (!isSlotLost(error)) {
      return (
        <StateView
          icon="alert-circle-outline"
          tone="error"
          title={t('checkout.holdFailed')}
          message={formatError(error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    }
    return selection ? (
      <SlotTakenSheet selection={selection} error={error} />
    ) : (
      <StateView
        icon="pricetag-outline"
        tone="warning"
        title={formatError(error)}
        message={t('offers.lostMessage')}
        action={{ label: t('offers.backToChat'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <ScrollContent>
      {selection && <SelectionSummary selection={selection} />}
      {renderNextStep()}
    </ScrollContent>
  );
}
