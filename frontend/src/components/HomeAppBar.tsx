import AppBar from './AppBar';
import NotificationBell from './NotificationBell';
import Wordmark from './Wordmark';

/** The bar at the root of every tab. */
export default function HomeAppBar() {
  return <AppBar leading={null} title={<Wordmark />} trailing={<NotificationBell />} />;
}
