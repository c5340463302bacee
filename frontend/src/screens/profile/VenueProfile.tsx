import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/generated';
import DateButton from '../../components/DateButton';
import SectionHeader from '../../components/SectionHeader';
import SummaryActionBar from '../../components/SummaryActionBar';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../services/context';
import { getLocalDate } from '../../utils/dates';
import { toggleItem } from '../../utils/lists';
import ProfileLayout from './ProfileLayout';
import RoomCard from './RoomCard';

const MAX_COMPARED_ROOMS = 3;

interface VenueProfileProps {
  provider: ProviderProfile;
  initialDate?: string;
}

export default function VenueProfile({ provider, initialDate }: VenueProfileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [date, setDate] = useState(() => initialDate ?? getLocalDate(Date.now()));
  const [roomIds, setRoomIds] = useState<string[]>([]);

  function toggleRoom(roomId: string) {
    const nextRoomIds = toggleItem(roomIds, roomId);
    if (nextRoomIds.length > MAX_COMPARED_ROOMS) {
      haptics.playError();
      showToast('info', t('profile.compareLimit', { max: MAX_COMPARED_ROOMS }));
    } else {
      setRoomIds(nextRoomIds);
    }
  }

  return (
    <ProfileLayout
      provider={provider}
      actionBar={
        roomIds.length > 0 && (
          <SummaryActionBar
            title={t('discover.roomCount', { count: roomIds.length })}
            caption={t('profile.compareHint', { max: MAX_COMPARED_ROOMS })}
            action={{
              label: t('profile.compareRooms'),
              disabled: roomIds.length < 2,
              onPress: () =>
                navigation.navigate('RoomCompare', { providerId: provider.id, roomIds, date }),
            }}
          />
        )
      }
    >
      <SectionHeader title={t('profile.rooms')}>
        <DateButton date={date} onChange={setDate} />
      </SectionHeader>
      {provider.rooms.map((room) => (
        <RoomCard
          key={room.id}
          providerId={provider.id}
          room={room}
          date={date}
          isCompared={roomIds.includes(room.id)}
          onToggleCompare={provider.rooms.length > 1 ? () => toggleRoom(room.id) : undefined}
        />
      ))}
    </ProfileLayout>
  );
}
