import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '../store/sessionStore';
import AppBar from './AppBar';
import IconButton from './IconButton';
import NotificationBell from './NotificationBell';
import Wordmark from './Wordmark';

/** The bar at the root of every tab. */
export default function HomeAppBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticketsButton = useIsSignedIn() && (
    <IconButton
      icon="ticket-outline"
      label={t('tickets.title')}
      onPress={() => navigation.navigate('Tickets')}
    />
  );

  return <AppBar leading={ticketsButton} title={<Wordmark />} trailing={<NotificationBell />} />;
}
