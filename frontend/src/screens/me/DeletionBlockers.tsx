import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockerKind, DeletionBlocker } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import SupportSheet from '../../components/SupportSheet';
import TintedIcon from '../../components/TintedIcon';
import { formatPrice } from '../../i18n/formatters';
import { useSessionStore } from '../../store/sessionStore';

/** Each row opens the screen that resolves its blocker. A suspended user is sent to support. */
export default function DeletionBlockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isSuspended = useSessionStore((session) => session.status === 'suspended');
  const [isSupportOpen, setIsSupportOpen] = useState(false);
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
    <>
      <SectionHeader title={t('me.deletion.blockedTitle')} />
      <ListGroup>
        {blockers.map(({ kind, quantity }) => (
          <ListRow
            key={kind}
            leading={<TintedIcon icon={resolutions[kind].icon} tone="warning" />}
            title={t(`me.deletion.blocker.${kind}.title`, {
              count: quantity,
              amount: formatPrice(quantity),
            })}
            subtitle={t(
              isSuspended ? 'me.deletion.suspendedDetail' : `me.deletion.blocker.${kind}.detail`,
            )}
            onPress={isSuspended ? () => setIsSupportOpen(true) : resolutions[kind].openScreen}
          />
        ))}
      </ListGroup>
      {isSupportOpen && <SupportSheet onClose={() => setIsSupportOpen(false)} />}
    </>
  );
}
