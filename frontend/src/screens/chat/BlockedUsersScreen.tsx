import { useTranslation } from 'react-i18next';

import AppBar from '../../components/AppBar';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import RingAvatar from '../../components/RingAvatar';
import Screen from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { useBlockedUsersQuery } from '../../queries/safety';
import UnblockButton from './UnblockButton';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blockedUsersQuery = useBlockedUsersQuery();

  return (
    <Screen>
      <AppBar title={t('safety.blockedUsers')} />
      <PagedList
        query={blockedUsersQuery}
        renderItem={(peer) => (
          <ListGroup>
            <ListRow
              title={peer.name}
              leading={<RingAvatar name={peer.name} photo={peer.provider?.photo} size={40} />}
              accessory={<UnblockButton key={peer.id} peer={peer} />}
            />
          </ListGroup>
        )}
        skeleton={<CardListSkeleton imageSize={40} />}
        empty={
          <StateView
            icon="shield-checkmark-outline"
            title={t('safety.noBlockedUsers')}
            message={t('safety.noBlockedUsersMessage')}
          />
        }
      />
    </Screen>
  );
}
