import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import RingAvatar from '../../components/RingAvatar';
import TextField from '../../components/TextField';
import { showToast } from '../../components/ToastHost';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { useRecipientMutation, useTransferMutation } from '../../queries/tickets';
import { useServices } from '../../services/context';
import { MAX_NAME_LENGTH } from '../../utils/validation';

export default function TransferSheet({
  ticketId,
  onClose,
}: {
  ticketId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { haptics } = useServices();
  const [handle, setHandle] = useState('');
  const recipientMutation = useRecipientMutation(ticketId);
  const transferMutation = useTransferMutation(ticketId);
  const recipient = recipientMutation.data;
  const hasHandle = handle.trim() !== '';

  function changeHandle(text: string) {
    setHandle(text);
    recipientMutation.reset();
    transferMutation.reset();
  }

  function findRecipient() {
    if (hasHandle) {
      recipientMutation.mutate(handle);
    }
  }

  function confirmTransfer({ handle, displayName }: UserSummary) {
    transferMutation.mutate(handle, {
      onSuccess() {
        haptics.playSuccess();
        showToast('success', t('tickets.transfer.done', { name: displayName }));
        onClose();
      },
      onError: haptics.playError,
    });
  }

  const footer = recipient ? (
    <ButtonPair
      secondary={{
        label: t('common.back'),
        disabled: transferMutation.isPending,
        onPress: () => changeHandle(handle),
      }}
      primary={{
        label: t('tickets.transfer.confirm'),
        isLoading: transferMutation.isPending,
        onPress: () => confirmTransfer(recipient),
      }}
    />
  ) : (
    <ActionButton
      label={t('tickets.transfer.continue')}
      isLoading={recipientMutation.isPending}
      disabled={!hasHandle}
      onPress={findRecipient}
    />
  );

  return (
    <BottomSheet title={t('tickets.transfer.title')} footer={footer} onClose={onClose}>
      {recipient ? (
        <>
          <Column accessible align="center" gap={spacing.tiny}>
            <RingAvatar name={recipient.displayName} size={88} ringColor="accent" />
            <AppText variant="title" align="center">
              {recipient.displayName}
            </AppText>
            <AppText color="contentSecondary">{`@${recipient.handle}`}</AppText>
          </Column>
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            message={t('tickets.transfer.warning')}
          />
          <ErrorNotice error={transferMutation.error} />
        </>
      ) : (
        <TextField
          label={t('tickets.transfer.handle')}
          hint={t('tickets.transfer.handleHint')}
          error={recipientMutation.error ? formatError(recipientMutation.error) : undefined}
          placeholder="@"
          value={handle}
          onChangeText={changeHandle}
          onSubmitEditing={findRecipient}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="next"
          keyboardType="ascii-capable"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
    </BottomSheet>
  );
}
