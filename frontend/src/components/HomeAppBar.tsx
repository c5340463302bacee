import AppBar from './AppBar';
import Wordmark from './Wordmark';

/** The bar at the root of every tab. */
export default function HomeAppBar() {
  return <AppBar leading={null} title={<Wordmark />} />;
}
