import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Notice from '../../components/Notice';
import { useIsPushDenied } from '../../queries/notifications';

export default function PushDeniedNotice() {
  const { t } = useTranslation();

  return (
    useIsPushDenied() && (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('notifications.permissionDenied')}
        action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
      />
    )
  );
}
