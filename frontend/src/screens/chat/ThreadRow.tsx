import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MessageResponse, Peer } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import CountBadge from '../../components/CountBadge';
import IconText from '../../components/IconText';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { countLocalDays } from '../../utils/dates';
import { formatMessagePreview } from './messagePreview';
import { buildThreadItems, isUnsent, isWaiting, type ThreadItem } from './threadItems';
import { useOutbox } from './useOutbox';

interface ThreadRowProps {
  peer: Peer;
  /** Absent while the thread exists only in the outbox. */
  lastMessage?: MessageResponse;
  unreadCount?: number;
}

export default function ThreadRow({ peer, lastMessage, unreadCount = 0 }: ThreadRowProps) {
  const { t } = useTranslation();
  const { formatPastDay } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const entries = useOutbox((outbox) => outbox.entries);
  const messages = lastMessage ? [lastMessage] : [];
  const [item] = buildThreadItems({ peerId: peer.id, peerReadSequence: 0, messages, entries });
  const isUnread = unreadCount > 0;

  if (!item) {
    return null;
  }
  return (
    <Card
      padding={spacing.compact}
      onPress={() => navigation.navigate('Thread', { userId: peer.id, peer })}
    >
      <Row gap={spacing.compact}>
        <RingAvatar
          name={peer.name}
          photo={peer.provider?.photo}
          ringColor={isUnread ? 'accent' : undefined}
        />
        <Column grows gap={2}>
          <Row justify="space-between">
            <ProviderName provider={peer.provider ?? { name: peer.name, verified: false }} />
            <CountBadge aria-label={t('chat.unread', { count: unreadCount })} count={unreadCount} />
          </Row>
          <Row justify="space-between" stacksOnLargeText>
            <ThreadPreview peerId={peer.id} item={item} isUnread={isUnread} />
            <AppText
              variant="label"
              color={isUnread ? 'accent' : 'contentTertiary'}
              isTabular
              style={styles.time}
            >
              {countLocalDays(item.timeMs, nowMs) > 0
                ? formatPastDay(item.timeMs, 'monthDay')
                : formatTime(item.timeMs)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

interface ThreadPreviewProps {
  peerId: string;
  item: ThreadItem;
  isUnread: boolean;
}

function ThreadPreview({ peerId, item, isUnread }: ThreadPreviewProps) {
  const { t } = useTranslation();
  const draft = useOutbox((outbox) => outbox.draftsByRecipientId[peerId]?.trim());
  const text = formatMessagePreview(t, item);

  if (draft && !isUnread) {
    return (
      <IconText icon="create-outline" numberOfLines={1}>
        {t('chat.draftPreview', { text: draft })}
      </IconText>
    );
  }
  if (isUnsent(item)) {
    return (
      <IconText icon="alert-circle" iconColor="statusError" color="statusError" numberOfLines={1}>
        {t('chat.unsentPreview', { text })}
      </IconText>
    );
  }
  if (isWaiting(item)) {
    return (
      <IconText icon="time-outline" iconColor="statusWarning" numberOfLines={1}>
        {t('chat.ownPreview', { text })}
      </IconText>
    );
  }
  return (
    <AppText
      style={styles.preview}
      variant={isUnread ? 'captionStrong' : 'caption'}
      color={isUnread ? 'contentPrimary' : 'contentSecondary'}
      numberOfLines={1}
    >
      {item.isOwn ? t('chat.ownPreview', { text }) : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  preview: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
