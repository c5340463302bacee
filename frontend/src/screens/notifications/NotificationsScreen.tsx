import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationResponse } from '../../api/generated';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import ListSectionTitle from '../../components/ListSectionTitle';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import {
  useMarkInboxReadMutation,
  useMarkNotificationReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../../queries/notifications';
import NotificationRow from './NotificationRow';
import PushDeniedNotice from './PushDeniedNotice';
import { useOpenSubject } from './subjects';

export default function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { formatPastDay } = useFormatters();
  const notificationsQuery = useNotificationsQuery();
  const markReadMutation = useMarkNotificationReadMutation();
  const openSubject = useOpenSubject();

  function openNotification(notification: NotificationResponse) {
    if (!notification.isRead) {
      markReadMutation.mutate(notification.id);
    }
    openSubject(notification);
  }

  return (
    <Screen>
      <AppBar
        title={t('notifications.title')}
        trailing={
          <IconButton
            icon="options-outline"
            label={t('notifications.settingsTitle')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PagedList
        query={notificationsQuery}
        header={<InboxHeader />}
        renderItem={(notification, previous) => (
          <>
            <ListSectionTitle
              title={formatPastDay(notification.createdAt)}
              previousTitle={previous && formatPastDay(previous.createdAt)}
            />
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </>
        )}
        skeleton={<CardListSkeleton imageSize={40} />}
        empty={
          <StateView
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('bookings.emptyAction'),
              onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function InboxHeader() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const markAllMutation = useMarkInboxReadMutation();

  return (
    <Column gap={spacing.small}>
      <PushDeniedNotice />
      <ErrorNotice error={markAllMutation.error} />
      {unreadCount > 0 && (
        <Row style={styles.unreadRow}>
          <AppText variant="caption" color="contentSecondary" grows>
            {t('notifications.unreadCount', { count: unreadCount })}
          </AppText>
          <LinkButton
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            disabled={!isOnline || markAllMutation.isPending}
            onPress={markAllMutation.mutate}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  unreadRow: { minHeight: MIN_TOUCH_SIZE },
});
