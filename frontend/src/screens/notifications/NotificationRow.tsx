import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationCategory, NotificationResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import type { IconName } from '../../components/Icon';
import Row from '../../components/Row';
import TintedIcon from '../../components/TintedIcon';
import { colors, radii, spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useLocale } from '../../store/localeStore';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  bookings: 'calendar',
  reminders: 'alarm',
  messages: 'chatbubble',
  tickets: 'ticket',
  payments: 'card',
  account: 'shield-checkmark',
};

interface NotificationRowProps {
  notification: NotificationResponse;
  onPress: () => void;
}

export default function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <Card padding={spacing.compact} onPress={onPress}>
      <Row gap={spacing.compact} align="flex-start">
        <TintedIcon icon={CATEGORY_ICONS[notification.category]} tone={notification.tone} />
        <Column grows gap={2}>
          <Row gap={spacing.tiny} align="baseline" justify="space-between" stacksOnLargeText>
            <AppText variant={notification.isRead ? 'body' : 'bodyStrong'} style={styles.title}>
              {notification.title[locale]}
            </AppText>
            <AppText variant="label" color="contentTertiary" isTabular style={styles.time}>
              {formatTime(notification.createdAt)}
            </AppText>
          </Row>
          <Row>
            <AppText variant="caption" color="contentSecondary" grows>
              {notification.body[locale]}
            </AppText>
            {!notification.isRead && (
              <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
});
