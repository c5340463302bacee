import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import TintedIcon from '../../components/TintedIcon';
import { colors, radii, spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useLocale } from '../../store/localeStore';
import { CATEGORY_ICONS } from './categoryIcons';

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
          <AppText variant={notification.isRead ? 'body' : 'bodyStrong'}>
            {notification.title[locale]}
          </AppText>
          <AppText variant="caption" color="contentSecondary">
            {notification.body[locale]}
          </AppText>
        </Column>
        <Column align="flex-end" gap={spacing.small} style={styles.status}>
          <AppText variant="label" color="contentTertiary" isTabular>
            {formatTime(notification.createdAt)}
          </AppText>
          {!notification.isRead && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: 2 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
});
