import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import type { ThreadSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import ProviderName from '../../components/ProviderName';
import RingAvatar from '../../components/RingAvatar';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { countLocalDays } from '../../utils/dates';
import { buildThreadItems, describeContent, isUnsent, isWaiting } from './threadItems';
import { useOutbox } from './useOutbox';

export default function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { peer, lastMessage, unreadCount } = thread;
  const dayCount = countLocalDays(lastMessage.at, useCurrentTime());
  const dayLabel = dayCount === 1 ? t('chat.yesterday') : formatDate(lastMessage.at, 'monthDay');

  return (
    <Card
      padding={spacing.compact}
      onPress={() => navigation.navigate('Thread', { userId: peer.id })}
    >
      <Row gap={spacing.compact}>
        <RingAvatar
          name={peer.name}
          photo={peer.provider?.photo}
          size={52}
          ringColor={unreadCount > 0 ? 'accent' : undefined}
        />
        <Column grows gap={2}>
          <Row justify="space-between">
            <ProviderName provider={peer.provider ?? { name: peer.name, verified: false }} />
            <AppText
              variant="label"
              color={unreadCount > 0 ? 'accent' : 'contentTertiary'}
              isTabular
            >
              {dayCount > 0 ? dayLabel : formatTime(lastMessage.at)}
            </AppText>
          </Row>
          <Row justify="space-between">
            <ThreadPreview thread={thread} />
            {unreadCount > 0 && (
              <Badge aria-label={t('chat.unread', { count: unreadCount })} style={styles.badge}>
                {unreadCount}
              </Badge>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function ThreadPreview({ thread: { peer, lastMessage, unreadCount } }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const entries = useOutbox((outbox) => outbox.entries);
  const draft = useOutbox((outbox) => outbox.draftsByRecipientId[peer.id]?.trim());
  const item = buildThreadItems({
    peerId: peer.id,
    peerReadSequence: 0,
    messages: [lastMessage],
    entries,
  })[0]!;
  const text = describeContent(t, item);

  if (draft && unreadCount === 0) {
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
      grows
      variant={unreadCount > 0 ? 'captionStrong' : 'caption'}
      color={unreadCount > 0 ? 'contentPrimary' : 'contentSecondary'}
      numberOfLines={1}
    >
      {item.isOwn ? t('chat.ownPreview', { text }) : text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: 12,
    fontWeight: '700',
  },
});
