import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageResponse, OfferResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import type { IconName } from '../../components/Icon';
import IconText from '../../components/IconText';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { colors, radii, spacing, type Tone } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFontScale } from '../../hooks/useFontScale';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useThreadQuery } from '../../queries/chat';
import BubbleFrame, { type BubbleProps } from '../chat/bubbles/BubbleFrame';
import { isUnsent } from '../chat/threadItems';
import OfferActions from './OfferActions';
import { getOfferStatus, type OfferStatus } from './offerStatus';

const CARD_WIDTH = 300;
const EXPIRY_CHECK_INTERVAL_MS = 10_000;
const STATUS_TAGS: Record<OfferStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'warning', icon: 'time' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'error', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
  expired: { tone: 'neutral', icon: 'timer-outline' },
  unavailable: { tone: 'neutral', icon: 'remove-circle' },
  undelivered: { tone: 'neutral', icon: 'remove-circle' },
};

export default function OfferBubble(bubbleProps: BubbleProps) {
  const { message } = bubbleProps.item;

  return message?.offer && <OfferCard {...bubbleProps} message={message} offer={message.offer} />;
}

interface OfferCardProps extends BubbleProps {
  message: MessageResponse;
  offer: OfferResponse;
}

function OfferCard({ item, onOpenMenu, message, offer }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod, formatPeriodDuration } = useFormatters();
  const width = CARD_WIDTH * useFontScale();
  const peerId = item.isOwn ? message.recipientId : message.senderId;
  const isThreadOpen = useThreadQuery(peerId).data?.canSend ?? true;
  const nowMs = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const status = getOfferStatus(offer, { messageState: message.state, isThreadOpen, nowMs });
  const isOpen = status === 'open';
  const isValid = isOpen || status === 'accepted';

  return (
    <Column
      gap={spacing.compact}
      style={[styles.card, { width }, isOpen && styles.open, isUnsent(item) && styles.unsent]}
    >
      {/* The actions are outside the frame, because screen readers skip nested buttons. */}
      <BubbleFrame item={item} onOpenMenu={onOpenMenu} style={styles.terms}>
        <Row justify="space-between" wraps>
          <IconText icon="pricetag" variant="captionStrong">
            {t('chat.kind.offer')}
          </IconText>
          <StatusTag {...STATUS_TAGS[status]} label={t(`offers.status.${status}`)} />
        </Row>
        <Column gap={2}>
          <AppText variant="heading">{offer.offering.name}</AppText>
          <AppText variant="headline" color={isValid ? 'accent' : 'contentSecondary'}>
            {formatPrice(offer.priceHKD)}
            <AppText variant="caption" color="contentSecondary">
              {` · ${formatPeriodDuration(offer)}`}
            </AppText>
          </AppText>
        </Column>
        <Column gap={spacing.tiny}>
          <IconText icon="calendar-outline" color="contentPrimary">
            {formatPeriod(offer)}
          </IconText>
          {isOpen && (
            <IconText icon="timer-outline">
              {t('offers.expiresAt', { time: formatDateTime(offer.expiresAt) })}
            </IconText>
          )}
        </Column>
        {message.text !== null && <AppText color="contentSecondary">{message.text}</AppText>}
      </BubbleFrame>
      <OfferActions
        offer={offer}
        text={message.text}
        status={status}
        peerId={peerId}
        isOwn={item.isOwn}
        isThreadOpen={isThreadOpen}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    padding: 14,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.backgroundCard,
  },
  open: { borderColor: colors.accent },
  unsent: {
    borderStyle: 'dashed',
    borderColor: colors.statusError,
    backgroundColor: colors.transparent,
  },
  terms: {
    maxWidth: '100%',
    gap: spacing.small,
    overflow: 'visible',
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
});
