import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '../../api/errors';
import type { MessageResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import { showToast } from '../../components/ToastHost';
import { colors, radii, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../i18n/useFormatters';
import { useDiscardMessageMutation, useRequestReviewMutation } from '../../queries/chat';
import type { OutboxEntry } from '../../store/outboxStore';
import { useOutbox } from './useOutbox';

const CARD_WIDTH = 318;

interface BlockedNoticeProps {
  message: MessageResponse;
  onEdit: (text: string) => void;
}

/** Explains why screening blocked a message. */
export function BlockedNotice({ message, onEdit }: BlockedNoticeProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const discardMutation = useDiscardMessageMutation(message.recipientId);
  const reviewMutation = useRequestReviewMutation(message.recipientId);
  const isBusy = discardMutation.isPending || reviewMutation.isPending;
  const onError = (error: unknown) => showToast('error', formatError(error));
  const discardMessage = () => discardMutation.mutate(message.id, { onError });

  function editMessage() {
    onEdit(message.text ?? '');
    discardMessage();
  }

  return (
    <NoticeCard reason={t(`chat.blockReason.${message.reason}`, t('errors.content_blocked'))}>
      <Column style={styles.review}>
        {message.isReviewRequested ? (
          <IconText icon="checkmark-circle" iconColor="contentSecondary">
            {t('chat.reviewRequested')}
          </IconText>
        ) : (
          <LinkButton
            color="contentPrimary"
            label={t('chat.requestReview')}
            disabled={isBusy}
            onPress={() => reviewMutation.mutate(message.id, { onError })}
          />
        )}
      </Column>
      <LinkButton
        color="contentPrimary"
        label={t('common.delete')}
        disabled={isBusy}
        onPress={discardMessage}
      />
      {message.kind === 'text' && (
        <LinkButton
          color="contentPrimary"
          label={t('common.edit')}
          disabled={isBusy}
          onPress={editMessage}
        />
      )}
    </NoticeCard>
  );
}

/** Explains why an outbox entry could not be sent. */
export function FailedNotice({
  clientId,
  error,
}: Required<Pick<OutboxEntry, 'clientId' | 'error'>>) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const updateEntry = useOutbox((outbox) => outbox.updateEntry);
  const removeEntry = useOutbox((outbox) => outbox.removeEntry);
  const cause = formatError(new ApiError(error.code, error.context));

  return (
    <NoticeCard reason={t('chat.sendFailed', { cause })}>
      <LinkButton
        color="contentPrimary"
        label={t('common.delete')}
        onPress={() => removeEntry(clientId)}
      />
      <LinkButton
        color="contentPrimary"
        label={t('common.retry')}
        onPress={() => updateEntry(clientId, { error: undefined })}
      />
    </NoticeCard>
  );
}

function NoticeCard({ reason, children }: { reason: string; children: ReactNode }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  return (
    <Column gap={2} style={[styles.card, { width: CARD_WIDTH * fontScale }]}>
      <AppText role="alert" variant="captionStrong" color="statusError">
        {reason}
      </AppText>
      <AppText variant="label" color="contentSecondary">
        {t('chat.onlyVisibleToYou')}
      </AppText>
      <Row wraps justify="flex-end" gap={spacing.extraLarge} style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingTop: 10,
    borderRadius: radii.button,
    backgroundColor: colors.errorContainer,
  },
  actions: { paddingVertical: spacing.compact },
  review: { marginRight: 'auto' },
});
