import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BlockerKind, DeletionBlocker } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import ListRow from '../../components/ListRow';
import TintedIcon from '../../components/TintedIcon';
import { formatPrice } from '../../i18n/formatters';

/** Opens the screen on which the user can resolve the blocker. */
export default function DeletionBlockerRow({ blocker }: { blocker: DeletionBlocker }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { kind, quantity } = blocker;
  const resolutions: Record<BlockerKind, { icon: IconName; openScreen: () => void }> = {
    client_bookings: {
      icon: 'calendar',
      openScreen: () => navigate('Home', { screen: 'Bookings' }, { pop: true }),
    },
    provider_bookings: { icon: 'people', openScreen: () => navigate('ProviderDashboard') },
    tickets: { icon: 'ticket', openScreen: () => navigate('Tickets') },
    events: { icon: 'megaphone', openScreen: () => navigate('VenueEvents') },
    earnings: { icon: 'wallet', openScreen: () => navigate('Earnings') },
  };

  return (
    <ListRow
      leading={<TintedIcon icon={resolutions[kind].icon} tone="warning" />}
      title={t(`me.deletion.blocker.${kind}.title`, {
        count: quantity,
        amount: formatPrice(quantity),
      })}
      subtitle={t(`me.deletion.blocker.${kind}.detail`)}
      onPress={resolutions[kind].openScreen}
    />
  );
}
