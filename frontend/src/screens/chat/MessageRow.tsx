import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageKind } from '../../api/generated';
import { useIsSocketConnected } from '../../api/socketContext';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import IconText from '../../components/IconText';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import OfferBubble from '../offers/OfferBubble';
import type { BubbleProps } from './bubbles/BubbleFrame';
import ImageBubble from './bubbles/ImageBubble';
import PlaceholderBubble from './bubbles/PlaceholderBubble';
import TextBubble from './bubbles/TextBubble';
import { isUnsent, type ThreadItem } from './threadItems';
import { BlockedNotice, FailedNotice } from './UnsentNotices';

const BUBBLES_BY_KIND: Record<MessageKind, ComponentType<BubbleProps>> = {
  text: TextBubble,
  image: ImageBubble,
  offer: OfferBubble,
  removed: PlaceholderBubble,
};

interface MessageRowProps extends BubbleProps {
  showsDay: boolean;
  showsTime: boolean;
  onEdit: (text: string) => void;
}

export default function MessageRow({
  item,
  showsDay,
  showsTime,
  onOpenMenu,
  onEdit,
}: MessageRowProps) {
  // A newer server can send a kind that this version does not know.
  const Bubble = BUBBLES_BY_KIND[item.kind] ?? PlaceholderBubble;
  const side = item.isOwn ? 'flex-end' : 'flex-start';

  return (
    <Column gap={spacing.tiny} style={showsTime ? styles.lastOfGroup : styles.row}>
      {showsDay && <DayLabel timeMs={item.timeMs} />}
      <Row justify={side}>
        {isUnsent(item) && <Icon name="alert-circle" size={22} color="statusError" />}
        <Bubble item={item} onOpenMenu={onOpenMenu} />
      </Row>
      {item.message?.state === 'blocked' && (
        <BlockedNotice message={item.message} onEdit={onEdit} />
      )}
      {item.entry?.error && (
        <FailedNotice clientId={item.entry.clientId} error={item.entry.error} />
      )}
      {showsTime && (
        <Row justify={side}>
          <StatusLabel item={item} />
        </Row>
      )}
    </Column>
  );
}

function DayLabel({ timeMs }: { timeMs: number }) {
  const { formatPastDay } = useFormatters();

  return (
    <AppText
      role="heading"
      variant="label"
      color="contentTertiary"
      align="center"
      style={styles.day}
    >
      {formatPastDay(timeMs)}
    </AppText>
  );
}

function StatusLabel({ item: { status, isOwn, timeMs } }: { item: ThreadItem }) {
  const { t } = useTranslation();
  const isConnected = useIsSocketConnected();
  const disconnectedStatus = useIsOnline() ? 'reconnecting' : 'offline';

  switch (status) {
    case 'blocked':
    case 'failed':
      return null;
    case 'queued':
    case 'pending':
      return (
        <IconText icon="time-outline" iconColor="statusWarning" variant="label">
          {t(`chat.status.${status === 'queued' && !isConnected ? disconnectedStatus : status}`)}
        </IconText>
      );
    case 'sent':
    case 'read':
      return (
        <AppText variant="label" color="contentTertiary" isTabular style={styles.time}>
          {joinDetails(formatTime(timeMs), isOwn && t(`chat.status.${status}`))}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.tiny },
  lastOfGroup: { paddingBottom: 6 },
  day: { paddingVertical: 6 },
  time: { paddingHorizontal: spacing.tiny },
});
