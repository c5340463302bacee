import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import ActionBar from '../ActionBar';
import ActionButton, { type ActionButtonProps } from '../ActionButton';
import Notice from '../Notice';
import PaymentErrorNotice from './PaymentErrorNotice';

/** With large text, taller notes would push the form off a small screen. */
const MAX_NOTES_HEIGHT_RATIO = 0.3;

interface PaymentBarProps {
  action: ActionButtonProps;
  error: unknown;
  /** Defaults to pressing action again. */
  onRetry?: () => void;
  /** Says what action does with the user's money. Hidden while the keyboard needs the space. */
  children: ReactNode;
}

/** The button of a screen that moves money, with the reason why it failed or is unavailable. */
export default function PaymentBar({
  action,
  error,
  onRetry = action.onPress,
  children,
}: PaymentBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const maxHeight = useWindowDimensions().height * MAX_NOTES_HEIGHT_RATIO;
  const notes = (
    <>
      <PaymentErrorNotice error={error} onRetry={onRetry} />
      {isOnline && !isKeyboardVisible && children}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('payment.offlineReason')} />
      )}
    </>
  );

  return (
    <ActionBar>
      {isLargeText ? (
        <ScrollView style={{ maxHeight }} contentContainerStyle={{ gap: spacing.compact }}>
          {notes}
        </ScrollView>
      ) : (
        notes
      )}
      <ActionButton {...action} disabled={action.disabled || !isOnline} />
    </ActionBar>
  );
}
