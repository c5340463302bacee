import { useState } from 'react';

import { hasErrorCode } from '../../api/errors';
import type { CardMethod, WalletMethod } from '../../api/generated';
import { useCardsQuery, useWalletTokenMutation } from '../../queries/payments';

export const WALLET_OPTION_ID = 'wallet';

export type PaymentChoice = ReturnType<typeof usePaymentChoice>;

/** The selected saved card or wallet. It starts as the default card, which is listed first. */
export function usePaymentChoice(paymentMutation: { error: unknown; reset: () => void }) {
  const cardsQuery = useCardsQuery();
  const walletMutation = useWalletTokenMutation();
  const [pickedOptionId, setPickedOptionId] = useState<string>();
  const optionId = pickedOptionId ?? cardsQuery.data?.[0]?.id ?? WALLET_OPTION_ID;
  const isDeclined = hasErrorCode(paymentMutation.error, 'payment_declined');

  function selectOption(selectedOptionId: string) {
    setPickedOptionId(selectedOptionId);
    walletMutation.reset();
    if (isDeclined) {
      paymentMutation.reset();
    }
  }

  /** Calls onReady with the payment method, unless the user closes the wallet sheet. */
  function requestPaymentMethod(
    amountHkd: number,
    onReady: (method: CardMethod | WalletMethod) => void,
  ) {
    if (optionId === WALLET_OPTION_ID) {
      walletMutation.mutate(amountHkd, {
        onSuccess: (token) => token && onReady({ type: 'wallet', token }),
      });
    } else {
      onReady({ type: 'card', cardId: optionId });
    }
  }

  return {
    cardsQuery,
    optionId,
    isBusy: cardsQuery.isLoading || walletMutation.isPending,
    error: walletMutation.error ?? paymentMutation.error,
    isDeclined,
    selectOption,
    requestPaymentMethod,
  };
}
