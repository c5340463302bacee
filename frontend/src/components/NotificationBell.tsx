import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../queries/notifications';
import { useIsSignedIn } from '../store/sessionStore';
import IconButton from './IconButton';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const count = useUnreadNotificationCount();

  return (
    isSignedIn && (
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title')}
        badgeCount={count}
        onPress={() => navigation.navigate('Notifications')}
      />
    )
  );
}
